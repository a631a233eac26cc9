import type { ColorRole } from "../../theme";

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

export const TONE_COLORS: Record<Tone, { background: ColorRole; foreground: ColorRole }> = {
  neutral: { background: "surfaceMuted", foreground: "heading" },
  accent: { background: "accentTint", foreground: "accentText" },
  success: { background: "successTint", foreground: "success" },
  warning: { background: "warningTint", foreground: "warning" },
  danger: { background: "dangerTint", foreground: "danger" },
};
