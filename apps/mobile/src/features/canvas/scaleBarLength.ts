/** Every length that a scale bar can show, in ascending order. */
export const SCALE_BAR_LENGTHS_MM = [
  0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500, 1000,
] as const;

export interface ScaleBarLength {
  lengthMm: number;
  lengthPt: number;
}

/**
 * Returns the longest round length that is drawn no longer than `maxLengthPt`, or the shortest when
 * none is. `scale` is in points per image pixel.
 */
export function computeScaleBarLength(
  mmPerPx: number,
  scale: number,
  maxLengthPt: number,
): ScaleBarLength {
  "worklet";
  const pointsPerMm = scale / mmPerPx;
  let lengthMm: number = SCALE_BAR_LENGTHS_MM[0];
  for (const candidateMm of SCALE_BAR_LENGTHS_MM) {
    if (candidateMm * pointsPerMm <= maxLengthPt) lengthMm = candidateMm;
  }
  return { lengthMm, lengthPt: lengthMm * pointsPerMm };
}
