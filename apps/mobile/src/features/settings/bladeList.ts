import { parseDecimal } from "@kerf/planning";

export const BLADE_RADIUS_RANGE_MM = { min: 5, max: 50 };

export type BladeInputError = "outOfRange" | "tooPrecise" | "duplicate";

type AddBladeResult =
  { status: "added"; bladeRadiiMm: number[] } | { status: "rejected"; error: BladeInputError };

/** Parses the radius in `text` and returns the list that includes it, in ascending order. */
export function addBladeRadius(bladeRadiiMm: readonly number[], text: string): AddBladeResult {
  const radiusMm = parseDecimal(text, /mm/);
  const { min, max } = BLADE_RADIUS_RANGE_MM;
  if (radiusMm === null || radiusMm < min || radiusMm > max) {
    return { status: "rejected", error: "outOfRange" };
  }
  // Radii are displayed to 0.1 mm, so a finer value would differ from its label.
  if (Number(radiusMm.toFixed(1)) !== radiusMm) return { status: "rejected", error: "tooPrecise" };
  if (bladeRadiiMm.includes(radiusMm)) return { status: "rejected", error: "duplicate" };

  return {
    status: "added",
    bladeRadiiMm: [...bladeRadiiMm, radiusMm].sort((first, second) => first - second),
  };
}

export function formatBladeRadius(radiusMm: number): string {
  return `${radiusMm} mm`;
}
