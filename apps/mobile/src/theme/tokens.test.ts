import { palettes } from "./appearance";
import { colors } from "./tokens";

/** The relative luminance of WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_AND_BACKGROUND_ROLES = [
  ...["heading", "text", "textSecondary", "accentText", "success", "warning", "danger"].flatMap(
    (textRole) => ["page", "surface", "surfaceMuted"].map((background) => [textRole, background]),
  ),
  ["onPrimary", "primary"],
  ["onPrimary", "accentStrong"],
  ["onPrimary", "dangerStrong"],
  ["accentText", "accentTint"],
  ["success", "successTint"],
  ["warning", "warningTint"],
  ["danger", "dangerTint"],
];

describe.each(Object.entries(palettes))("the %s palette", (_appearance, palette) => {
  it.each(TEXT_AND_BACKGROUND_ROLES)("gives %s on %s a contrast of 4.5", (text, background) => {
    expect(computeContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(Object.entries(colors.canvas.swatches))(
  "gives a %s figure a contrast of 4.5 on the dark panel",
  (_name, color) => {
    expect(computeContrastRatio(color, colors.dark.surface)).toBeGreaterThanOrEqual(4.5);
  },
);
