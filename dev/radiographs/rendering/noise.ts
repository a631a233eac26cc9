/** Returns a repeatable pseudo-random value in -1..1 for a pair of integers. */
export function sampleWhiteNoise(column: number, row: number): number {
  let hash = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1);
  hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) / 2 ** 31;
}

/** Returns continuous noise in -1..1 whose features are about one unit wide. */
export function sampleValueNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const weightX = easeFraction(x - column);
  const weightY = easeFraction(y - row);
  const top =
    sampleWhiteNoise(column, row) * (1 - weightX) + sampleWhiteNoise(column + 1, row) * weightX;
  const bottom =
    sampleWhiteNoise(column, row + 1) * (1 - weightX) +
    sampleWhiteNoise(column + 1, row + 1) * weightX;
  return top * (1 - weightY) + bottom * weightY;
}

function easeFraction(fraction: number): number {
  return fraction * fraction * (3 - 2 * fraction);
}
