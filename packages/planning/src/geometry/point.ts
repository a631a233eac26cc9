import { convertDegreesToRadians, convertRadiansToDegrees, normaliseSignedAngleDeg } from "./angle";

/** A position or a vector. The y axis points down, so positive angles are clockwise on screen. */
export interface Point {
  x: number;
  y: number;
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(minuend: Point, subtrahend: Point): Point {
  return { x: minuend.x - subtrahend.x, y: minuend.y - subtrahend.y };
}

export function scalePoint(point: Point, factor: number): Point {
  return { x: point.x * factor, y: point.y * factor };
}

export function computeDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

export function computeCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function computeDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function computeMidpoint(start: Point, end: Point): Point {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

/** Returns the direction from `origin` to `target` in -180..180, or 0 when they coincide. */
export function computeDirectionDeg(origin: Point, target: Point): number {
  return convertRadiansToDegrees(Math.atan2(target.y - origin.y, target.x - origin.x));
}

export function computePolarPoint(origin: Point, distance: number, directionDeg: number): Point {
  const directionRad = convertDegreesToRadians(directionDeg);
  return {
    x: origin.x + distance * Math.cos(directionRad),
    y: origin.y + distance * Math.sin(directionRad),
  };
}

/** Returns the clockwise angle at `vertex` from `start` to `end`, in (-180, 180]. */
export function computeSignedAngleDeg(start: Point, vertex: Point, end: Point): number {
  return normaliseSignedAngleDeg(
    computeDirectionDeg(vertex, end) - computeDirectionDeg(vertex, start),
  );
}

/** Returns the angle at `vertex` in 0..180, or 0 when an arm has no length. */
export function computeVertexAngleDeg(start: Point, vertex: Point, end: Point): number {
  const firstArm = subtractPoints(start, vertex);
  const secondArm = subtractPoints(end, vertex);
  const sine = Math.abs(computeCrossProduct(firstArm, secondArm));
  return convertRadiansToDegrees(Math.atan2(sine, computeDotProduct(firstArm, secondArm) + 0));
}

/** Returns the point at `fraction` of the way from `start` to `end`. */
export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return addPoints(start, scalePoint(subtractPoints(end, start), fraction));
}

/** `points` must not be empty. */
export function computeMeanPoint(points: readonly Point[]): Point {
  return scalePoint(points.reduce(addPoints), 1 / points.length);
}
