/**
 * Rounds angles that sum to 180° to tenths of a degree that also sum to exactly 180°, by giving
 * the spare tenths to the largest remainders.
 */
export function roundAnglesToStraightAngle(anglesDeg: readonly number[]): number[] {
  const tenths = anglesDeg.map((angleDeg) => Math.max(0, angleDeg) * 10);
  const remainderCount = 1800 - tenths.reduce((sum, value) => sum + Math.floor(value), 0);
  const roundedUpIndices = tenths
    .map((value, index) => ({ index, remainder: value % 1 }))
    .sort((first, second) => second.remainder - first.remainder)
    .slice(0, remainderCount)
    .map(({ index }) => index);
  return tenths.map(
    (value, index) => (Math.floor(value) + (roundedUpIndices.includes(index) ? 1 : 0)) / 10,
  );
}
