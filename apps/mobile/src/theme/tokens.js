// CommonJS, because tailwind.config.js requires this file. Each key is also a Tailwind name:
// `bg-surface`, `bg-dark-surface`, `rounded-card`.

const lightPalette = {
  page: "#F4F6FA",
  surface: "#FFFFFF",
  surfaceMuted: "#E6EBF1",
  header: "#FFFFFF",
  border: "#E6EBF1",
  borderStrong: "#CFD7E1",
  heading: "#223D69",
  text: "#0E1B2C",
  textSecondary: "#5B6A82",
  primary: "#223D69",
  onPrimary: "#FFFFFF",
  onPrimaryTint: "rgba(255, 255, 255, 0.14)",
  accent: "#1A8FA1",
  accentStrong: "#0F7A8A",
  accentText: "#0B6573",
  accentTint: "#E8F4F6",
  success: "#17714A",
  successTint: "#DEF5E9",
  warning: "#75602F",
  warningTint: "#F6F1E6",
  danger: "#9A4750",
  dangerStrong: "#9A4750",
  dangerTint: "#F8ECED",
  backdrop: "rgba(14, 27, 44, 0.5)",
};

/** @type {typeof lightPalette} */
const darkPalette = {
  page: "#0E1B2C",
  surface: "#1B2A40",
  surfaceMuted: "#2A3B52",
  header: "#0E1B2C",
  border: "#2A3B52",
  borderStrong: "#465972",
  heading: "#FFFFFF",
  text: "#F4F6FA",
  textSecondary: "#AAB6C5",
  primary: "#0F7A8A",
  onPrimary: "#FFFFFF",
  onPrimaryTint: "rgba(255, 255, 255, 0.14)",
  accent: "#1A8FA1",
  accentStrong: "#0F7A8A",
  accentText: "#5FDCEC",
  accentTint: "#123B4B",
  success: "#86DDAE",
  successTint: "#153A37",
  warning: "#FFC857",
  warningTint: "#38352B",
  danger: "#F2A7AD",
  dangerStrong: "#9A4750",
  dangerTint: "#3A2837",
  backdrop: "rgba(0, 0, 0, 0.6)",
};

/** Annotation colours. With the dark outline, each is visible on white bone and on black air. */
const swatches = {
  cyan: "#5FDCEC",
  teal: "#3FB8C9",
  green: "#8BE28B",
  amber: "#FFC857",
  coral: "#FF8A7A",
  violet: "#C9A2FF",
};

const colors = {
  ...lightPalette,
  dark: darkPalette,
  canvas: {
    background: "#000000",
    invertedBackground: "#FFFFFF",
    measurement: swatches.cyan,
    cut: swatches.amber,
    implant: swatches.teal,
    swatches,
    outline: "rgba(14, 27, 44, 0.6)",
    labelBackground: "rgba(14, 27, 44, 0.88)",
  },
};

const radii = { card: 22, tile: 14, control: 14, segment: 12, sheet: 26 };

const shadows = {
  card: { boxShadow: "0 4px 18px rgba(15, 42, 68, 0.08)" },
  floating: { boxShadow: "0 10px 28px rgba(15, 42, 68, 0.26)" },
};

const fonts = {
  regular: "Tajawal_400Regular",
  medium: "Tajawal_500Medium",
  bold: "Tajawal_700Bold",
  extraBold: "Tajawal_800ExtraBold",
};

module.exports = { colors, radii, shadows, fonts };
