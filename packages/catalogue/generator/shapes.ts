import {
  EndType,
  FillRule,
  inflatePathsD,
  JoinType,
  unionD,
  type PathD,
  type PathsD,
  type PointD,
} from "clipper2-ts";

/** A region of metal, in millimetres. */
export type Shape = PathsD;

export interface Circle {
  centre: PointD;
  radiusMm: number;
}

const DECIMAL_PLACES = 4;
const ARC_TOLERANCE_MM = 0.0005;
/** Clipper's default; round joins ignore it. */
const MITER_LIMIT = 2;
/** A multiple of 4, so that a disc has a vertex on each side of its bounding box. */
const DISC_VERTEX_COUNT = 180;

export function createDisc(circle: Circle): Shape {
  const vertices = Array.from({ length: DISC_VERTEX_COUNT }, (_, vertexIndex) =>
    getPointOnCircle(circle, (2 * Math.PI * vertexIndex) / DISC_VERTEX_COUNT),
  );
  return [vertices];
}

/** Returns the convex hull of two circles: a bar with round ends, tapered if the radii differ. */
export function createBar(start: Circle, end: Circle): Shape {
  const dx = end.centre.x - start.centre.x;
  const dy = end.centre.y - start.centre.y;
  const axisRad = Math.atan2(dy, dx);
  const tangentOffsetRad = Math.acos((start.radiusMm - end.radiusMm) / Math.hypot(dx, dy));
  const trapezoid: PathD = [
    getPointOnCircle(start, axisRad - tangentOffsetRad),
    getPointOnCircle(end, axisRad - tangentOffsetRad),
    getPointOnCircle(end, axisRad + tangentOffsetRad),
    getPointOnCircle(start, axisRad + tangentOffsetRad),
  ];
  return mergeShapes([createDisc(start), [trapezoid], createDisc(end)]);
}

/** Returns the convex hull of `circles`, which must be the corners of a convex polygon in order. */
export function createRoundedPolygon(circles: Circle[]): Shape {
  const sides = circles.map((circle, index) => createBar(circles.at(index - 1) ?? circle, circle));
  const interior = mergeShapes([[circles.map(({ centre }) => centre)]]);
  return mergeShapes([...sides, interior]);
}

export function mergeShapes(shapes: Shape[]): Shape {
  return unionD(shapes.flat(), FillRule.NonZero, DECIMAL_PLACES);
}

/** Merges `shapes` and rounds every concave corner to `filletRadiusMm` (morphological closing). */
export function blendShapes(shapes: Shape[], filletRadiusMm: number): Shape {
  return offsetShape(offsetShape(mergeShapes(shapes), filletRadiusMm), -filletRadiusMm);
}

function offsetShape(shape: Shape, deltaMm: number): Shape {
  return inflatePathsD(
    shape,
    deltaMm,
    JoinType.Round,
    EndType.Polygon,
    MITER_LIMIT,
    DECIMAL_PLACES,
    ARC_TOLERANCE_MM,
  );
}

function getPointOnCircle({ centre, radiusMm }: Circle, angleRad: number): PointD {
  return {
    x: centre.x + radiusMm * Math.cos(angleRad),
    y: centre.y + radiusMm * Math.sin(angleRad),
  };
}
