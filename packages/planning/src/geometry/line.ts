import {
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  interpolatePoints,
  subtractPoints,
  type Point,
} from "./point";

/** Two points. Functions treat it as an infinite line unless their name says segment. */
export type Line = readonly [start: Point, end: Point];

/** The sine of the angle below which two lines count as parallel. */
const PARALLEL_TOLERANCE = 1e-9;

/** Positive on the side that is clockwise from the line's direction; 0 if it has no length. */
export function computeSignedDistanceToLine(point: Point, [start, end]: Line): number {
  const length = computeDistance(start, end);
  if (length === 0) return 0;
  return computeCrossProduct(subtractPoints(end, start), subtractPoints(point, start)) / length;
}

export function projectPointOntoLine(point: Point, [start, end]: Line): Point {
  const direction = subtractPoints(end, start);
  const squaredLength = computeDotProduct(direction, direction);
  if (squaredLength === 0) return start;
  const fraction = computeDotProduct(subtractPoints(point, start), direction) / squaredLength;
  return interpolatePoints(start, end, fraction);
}

/** Returns null when the lines are parallel, or either has no length. */
export function intersectLines(first: Line, second: Line): Point | null {
  const startDistance = computeSignedDistanceToLine(first[0], second);
  const endDistance = computeSignedDistanceToLine(first[1], second);
  const difference = startDistance - endDistance;
  if (Math.abs(difference) <= PARALLEL_TOLERANCE * computeDistance(...first)) return null;
  return interpolatePoints(first[0], first[1], startDistance / difference);
}

/** Returns null unless each segment has its ends strictly on opposite sides of the other. */
export function intersectSegments(first: Line, second: Line): Point | null {
  const isCrossing = ([start, end]: Line, line: Line) =>
    computeSignedDistanceToLine(start, line) * computeSignedDistanceToLine(end, line) < 0;
  return isCrossing(first, second) && isCrossing(second, first)
    ? intersectLines(first, second)
    : null;
}
