import type { TextStyle } from "react-native";

import { computeBaselineOffset, typography, type TextVariant } from "../../theme";

/** Omits `lineHeight`, which misplaces the caret of a single-line input on iOS. */
export function getInputTextStyle(variant: TextVariant, fontScale: number): TextStyle {
  const { fontFamily, fontSize } = typography[variant];
  // Text is centred in the padding box, so it moves down by half of the padding.
  return {
    fontFamily,
    fontSize,
    paddingTop: 2 * computeBaselineOffset(fontSize, fontScale),
    paddingBottom: 0,
  };
}
