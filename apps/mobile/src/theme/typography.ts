import { fonts } from "./tokens";

export const typography = {
  tab: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  input: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  title: { fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 20 },
  header: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
  figure: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28 },
};

export type TextVariant = keyof typeof typography;

const BASELINE_OFFSET_EM = 0.18;

/** Returns the points by which Tajawal's Latin glyphs sit above the centre of their line. */
export function computeBaselineOffset(fontSize: number, fontScale: number): number {
  return fontSize * BASELINE_OFFSET_EM * fontScale;
}
