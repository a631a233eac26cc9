export function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

export function clampToUnitInterval(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** Returns 0 at `start`, 1 at `end` and a cubic transition between them. */
export function computeSmoothstep(start: number, end: number, value: number): number {
  const fraction = clampToUnitInterval((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}
