import { computeDistance, type Point } from "./point";

export type Polygon = readonly Point[];

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function computeBounds(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
  }
  return bounds;
}

const boundsByPolygon = new WeakMap<Polygon, Bounds>();

/** Like `computeBounds`, cached for the lifetime of the immutable `polygon`. */
export function getPolygonBounds(polygon: Polygon): Bounds {
  let bounds = boundsByPolygon.get(polygon);
  if (bounds === undefined) {
    bounds = computeBounds(polygon);
    boundsByPolygon.set(polygon, bounds);
  }
  return bounds;
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.minX <= second.maxX &&
    second.minX <= first.maxX &&
    first.minY <= second.maxY &&
    second.minY <= first.maxY
  );
}

export function isPointInBounds({ x, y }: Point, bounds: Bounds, margin = 0): boolean {
  return (
    x >= bounds.minX - margin &&
    x <= bounds.maxX + margin &&
    y >= bounds.minY - margin &&
    y <= bounds.maxY + margin
  );
}

/** Uses the non-zero winding rule, as the clips that draw fragments do. */
export function isPointInPolygon(point: Point, polygon: Polygon): boolean {
  let start = polygon.at(-1);
  if (start === undefined || !isPointInBounds(point, getPolygonBounds(polygon))) return false;
  let windingNumber = 0;
  for (const end of polygon) {
    if (start.y <= point.y !== end.y <= point.y) {
      const crossingX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
      if (crossingX > point.x) windingNumber += end.y > start.y ? 1 : -1;
    }
    start = end;
  }
  return windingNumber !== 0;
}

export function computeDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return computeDistance(point, start);
  const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(start.x + fraction * deltaX - point.x, start.y + fraction * deltaY - point.y);
}

export function computeDistanceToPolyline(
  point: Point,
  vertices: readonly Point[],
  isClosed: boolean,
): number {
  let start = isClosed ? vertices.at(-1) : vertices[0];
  if (start === undefined) return Infinity;
  let minDistance = Infinity;
  for (const end of vertices) {
    minDistance = Math.min(minDistance, computeDistanceToSegment(point, start, end));
    start = end;
  }
  return minDistance;
}
