import { computeDirectionDeg, computeSignedArea, type Point } from "@kerf/planning";

/**
 * Returns the same outline clockwise from its top left corner, so that the order of the taps
 * neither mirrors nor rotates the result. A crossed outline stays crossed.
 */
export function orderCorners(corners: readonly Point[]): Point[] {
  const clockwise = computeSignedArea(corners) < 0 ? [...corners].reverse() : corners;
  // In a clockwise outline the top edge is the one that points most nearly to the right.
  const edgeAnglesDeg = clockwise.map((corner, index) =>
    Math.abs(computeDirectionDeg(corner, clockwise[(index + 1) % clockwise.length] ?? corner)),
  );
  const startIndex = edgeAnglesDeg.indexOf(Math.min(...edgeAnglesDeg));
  return [...clockwise.slice(startIndex), ...clockwise.slice(0, startIndex)];
}
