import type { ReactElement } from "react";
import {
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from "react-native";

import {
  computeBaselineOffset,
  typography,
  usePalette,
  type ColorRole,
  type TextVariant,
} from "../../theme";

const DEFAULT_COLOR_ROLES: Record<TextVariant, ColorRole> = {
  tab: "text",
  badge: "text",
  caption: "textSecondary",
  secondary: "textSecondary",
  label: "heading",
  body: "text",
  input: "text",
  button: "heading",
  title: "heading",
  header: "heading",
  figure: "heading",
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A role of the current palette. For a canvas colour, pass `style={{ color }}`. */
  color?: ColorRole;
  /** Layout and alignment only: `variant` and `color` take precedence. */
  className?: string;
}

export function Text({ variant = "body", color, style, ...textProps }: TextProps): ReactElement {
  const palette = usePalette();
  // On iOS the text size changes while the app runs.
  const { fontScale } = useWindowDimensions();
  const font = typography[variant];
  const maxFontScale = textProps.allowFontScaling === false ? 1 : textProps.maxFontSizeMultiplier;
  const variantStyle = {
    ...font,
    color: palette[color ?? DEFAULT_COLOR_ROLES[variant]],
    top: computeBaselineOffset(font.fontSize, Math.min(fontScale, maxFontScale ?? Infinity)),
  };
  return <NativeText {...textProps} style={[variantStyle, style]} />;
}
