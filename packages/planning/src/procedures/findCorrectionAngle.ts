const MAX_ANGLE_DEG = 90;
const SCAN_STEP_DEG = 2;
/** Narrows a 2° interval to under 1e-7°. */
const BISECTION_COUNT = 25;

/**
 * Returns the smallest angle in 0..90° at which `computeExcessDeg` falls to 0. Returns null if it
 * starts below 0, never gets there, or becomes undefined (null) first.
 */
export function findCorrectionAngleDeg(
  computeExcessDeg: (angleDeg: number) => number | null,
): number | null {
  const isShortOfTarget = (angleDeg: number) => (computeExcessDeg(angleDeg) ?? 0) > 0;
  const initialExcessDeg = computeExcessDeg(0);
  if (initialExcessDeg === null || initialExcessDeg < 0) return null;

  let highDeg = SCAN_STEP_DEG;
  while (isShortOfTarget(highDeg)) {
    if (highDeg >= MAX_ANGLE_DEG) return null;
    highDeg += SCAN_STEP_DEG;
  }
  let lowDeg = highDeg - SCAN_STEP_DEG;
  for (let count = 0; count < BISECTION_COUNT; count++) {
    const middleDeg = (lowDeg + highDeg) / 2;
    if (isShortOfTarget(middleDeg)) lowDeg = middleDeg;
    else highDeg = middleDeg;
  }
  return computeExcessDeg(highDeg) === null ? null : highDeg;
}
