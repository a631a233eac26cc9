import simplify from "simplify-js";

import { computeSignedDistanceToLine, intersectSegments, type Line } from "./line";
import {
  addPoints,
  computeMeanPoint,
  scalePoint,
  computeCrossProduct,
  computeDistance,
  interpolatePoints,
  type Point,
} from "./point";
import type { Polygon } from "./polygon";

/** A loop smaller than this fraction of the other is an overshoot, not a part of the outline. */
const MIN_LOOP_AREA_FRACTION = 0.25;

/** Returns the edges of a closed polygon; edge `i` starts at vertex `i`. */
export function listEdges(polygon: Polygon): Line[] {
  return polygon.map((start, index) => [start, polygon[(index + 1) % polygon.length] ?? start]);
}

/** Positive for a polygon that runs clockwise on screen. */
export function computeSignedArea(polygon: Polygon): number {
  return listEdges(polygon).reduce((sum, edge) => sum + computeCrossProduct(...edge), 0) / 2;
}

/** Returns the centre of area, or the mean vertex of a polygon that has almost none. */
export function computeCentroid(polygon: Polygon): Point {
  const area = computeSignedArea(polygon);
  if (Math.abs(area) < 1) return computeMeanPoint(polygon);
  const moments = listEdges(polygon).map((edge) =>
    scalePoint(addPoints(...edge), computeCrossProduct(...edge)),
  );
  return scalePoint(moments.reduce(addPoints), 1 / (6 * area));
}

export function computePerimeter(polygon: Polygon): number {
  return listEdges(polygon).reduce((sum, edge) => sum + computeDistance(...edge), 0);
}

export function computePathLength(points: readonly Point[]): number {
  return listEdges(points)
    .slice(0, -1)
    .reduce((sum, edge) => sum + computeDistance(...edge), 0);
}

/** Keeps the part on one side of `line`: 1 is the side clockwise from its direction. */
export function clipPolygonToHalfPlane(polygon: Polygon, line: Line, side: number): Point[] {
  return listEdges(polygon).flatMap(([start, end]) => {
    const startDistance = side * computeSignedDistanceToLine(start, line);
    const endDistance = side * computeSignedDistanceToLine(end, line);
    const vertices = startDistance >= 0 ? [start] : [];
    if (startDistance * endDistance < 0) {
      vertices.push(interpolatePoints(start, end, startDistance / (startDistance - endDistance)));
    }
    return vertices;
  });
}

/** Removes a finger's jitter, then every point that is within `tolerance` of the remaining path. */
export function smoothPath(points: readonly Point[], tolerance: number): Point[] {
  const smoothedPoints = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (previous === undefined || next === undefined) return point;
    // The shift is limited, so that a corner of a quick stroke is not cut off.
    const midpoint = interpolatePoints(previous, next, 0.5);
    const fraction = Math.min(0.5, (2 * tolerance) / computeDistance(point, midpoint));
    return interpolatePoints(point, midpoint, fraction);
  });
  return simplify(smoothedPoints, tolerance, true);
}

export function mergeCloseVertices(points: readonly Point[], minSpacing: number): Point[] {
  const keptPoints: Point[] = [];
  for (const point of points) {
    const previous = keptPoints.at(-1);
    if (previous === undefined || computeDistance(previous, point) >= minSpacing)
      keptPoints.push(point);
  }
  return keptPoints;
}

/** Returns the simple polygon that a self-crossing outline stands for. */
export function removeSelfIntersections(polygon: Polygon): Polygon {
  let result = polygon;
  // Each step shortens the perimeter. The bound guards against rounding in near-collinear edges.
  for (let stepCount = 0; stepCount < polygon.length ** 2; stepCount++) {
    const nextResult = resolveFirstCrossing(result);
    if (nextResult === null) break;
    result = nextResult;
  }
  return result;
}

/** Returns null if no edges cross. */
function resolveFirstCrossing(polygon: Polygon): Polygon | null {
  const edges = listEdges(polygon);
  for (const [firstIndex, firstEdge] of edges.entries()) {
    for (const [secondIndex, secondEdge] of edges.entries()) {
      const crossing = secondIndex > firstIndex + 1 && intersectSegments(firstEdge, secondEdge);
      if (!crossing) continue;
      const head = polygon.slice(0, firstIndex + 1);
      const middle = polygon.slice(firstIndex + 1, secondIndex + 1);
      const tail = polygon.slice(secondIndex + 1);
      const innerLoop = [crossing, ...middle];
      const outerLoop = [...head, crossing, ...tail];
      const innerArea = computeSignedArea(innerLoop);
      const outerArea = computeSignedArea(outerLoop);

      const areaRatio = innerArea / outerArea;
      const isFigureOfEight =
        areaRatio <= -MIN_LOOP_AREA_FRACTION && areaRatio >= -1 / MIN_LOOP_AREA_FRACTION;
      if (isFigureOfEight) return [...head, ...middle.reverse(), ...tail];
      return Math.abs(innerArea) > Math.abs(outerArea) ? innerLoop : outerLoop;
    }
  }
  return null;
}
