import type { Implant } from "@kerf/shared";

import { listUsualSizes } from "../../implants/bodyWeightBands";

/** A plate is about this many times as long as the blade's radius, or as a wedge's proximal cut. */
const PLATE_LENGTH_FACTORS = { tplo: 2.6, ctwo: 1.9 };

/** Of the sizes that are usual for the body weight, or else of all, returns the one that suits the cut. */
export function chooseDefaultPlate(
  implants: readonly Implant[],
  type: "tplo" | "ctwo",
  bodyWeightKg: number | null,
  cutSizeMm: number,
): Implant | undefined {
  const usualSizes = listUsualSizes(bodyWeightKg);
  const plates = implants.filter((implant) => implant.type === type);
  const usualPlates = plates.filter(({ size }) => usualSizes.includes(size));
  const computeMismatchMm = ({ lengthMm }: Implant) =>
    Math.abs(lengthMm - PLATE_LENGTH_FACTORS[type] * cutSizeMm);
  return (usualPlates.length > 0 ? usualPlates : plates).sort(
    (first, second) => computeMismatchMm(first) - computeMismatchMm(second),
  )[0];
}
