export const DEFAULT_BLADE_RADII_MM: readonly number[] = [12, 15, 18, 21, 24, 27, 30];

/** `bladeRadiiMm` must not be empty. */
export function findNearestBladeRadiusMm(
  bladeRadiiMm: readonly number[],
  radiusMm: number,
): number {
  return bladeRadiiMm.reduce((nearestMm, candidateMm) =>
    Math.abs(candidateMm - radiusMm) < Math.abs(nearestMm - radiusMm) ? candidateMm : nearestMm,
  );
}

/** Returns the next larger (1) or smaller (-1) blade, or `radiusMm` if there is none. */
export function findAdjacentBladeRadiusMm(
  bladeRadiiMm: readonly number[],
  radiusMm: number,
  direction: -1 | 1,
): number {
  const candidatesMm = bladeRadiiMm.filter((bladeMm) => (bladeMm - radiusMm) * direction > 0);
  return candidatesMm.length === 0 ? radiusMm : findNearestBladeRadiusMm(candidatesMm, radiusMm);
}
