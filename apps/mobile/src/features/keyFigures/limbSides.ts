import type { LimbSide } from "@kerf/planning";

/** A side of "none" is opposite to nothing. */
export function areOppositeLimbs(first: LimbSide, second: LimbSide): boolean {
  return first !== second && first !== "none" && second !== "none";
}
