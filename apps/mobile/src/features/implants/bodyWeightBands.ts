import { IMPLANT_SIZES, type Implant, type ImplantSize } from "@kerf/shared";

/** The body weights for which each size is usual. Neighbouring bands overlap. */
export const BODY_WEIGHT_BANDS: Record<ImplantSize, { minKg: number; maxKg: number }> = {
  "2.0": { minKg: 0, maxKg: 8 },
  "2.4": { minKg: 7, maxKg: 15 },
  "2.7": { minKg: 12, maxKg: 25 },
  "3.5": { minKg: 20, maxKg: Infinity },
};

export function listUsualSizes(bodyWeightKg: number | null): ImplantSize[] {
  if (bodyWeightKg === null) return [];
  return IMPLANT_SIZES.filter((size) => {
    const { minKg, maxKg } = BODY_WEIGHT_BANDS[size];
    return bodyWeightKg >= minKg && bodyWeightKg <= maxKg;
  });
}

/** The bands describe weight-bearing bones, so they do not apply to the jaw and skull. */
export function isSizedByBodyWeight({ type }: Implant): boolean {
  return type !== "maxillofacial";
}

export function hasUsualSize(implant: Implant, usualSizes: readonly ImplantSize[]): boolean {
  return isSizedByBodyWeight(implant) && usualSizes.includes(implant.size);
}
