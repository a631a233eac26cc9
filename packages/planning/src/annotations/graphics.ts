import type { Label, Primitive, Shape } from "../display/displayTypes";
import {
  computeDirectionDeg,
  computeDistance,
  computeSignedAngleDeg,
  type Point,
} from "../geometry/point";
import type { AnnotationBase } from "../plan/annotationSchema";

const TICK_MARK_LENGTH_PT = 10;
const ANGLE_ARC_FRACTION = 0.3;

export function createShape(
  { color, strokeWidth }: AnnotationBase,
  primitives: Primitive[],
  overrides: Partial<Shape> = {},
): Shape {
  return {
    primitives,
    color,
    strokeWidthPt: strokeWidth,
    isDashed: false,
    fillOpacity: 0,
    ...overrides,
  };
}

/** Creates a thin dashed shape, for construction lines. */
export function createDashedShape(annotation: AnnotationBase, primitives: Primitive[]): Shape {
  return createShape(annotation, primitives, { isDashed: true, strokeWidthPt: 1 });
}

export function createPolyline(points: readonly Point[], isClosed = false): Primitive {
  return { kind: "polyline", points, isClosed };
}

export function createTickMark(centre: Point, directionDeg: number): Primitive {
  return { kind: "tickMark", centre, directionDeg, lengthPt: TICK_MARK_LENGTH_PT };
}

export function createCross(centre: Point): Primitive[] {
  return [createTickMark(centre, 0), createTickMark(centre, 90)];
}

/** Creates the small arc that marks the angle at `vertex`. */
export function createAngleArc(start: Point, vertex: Point, end: Point): Primitive {
  const angleDeg = computeSignedAngleDeg(start, vertex, end);
  const armLengthPx = Math.min(computeDistance(vertex, start), computeDistance(vertex, end));
  return {
    kind: "arc",
    centre: vertex,
    radiusPx: armLengthPx * ANGLE_ARC_FRACTION,
    startDeg: computeDirectionDeg(vertex, angleDeg >= 0 ? start : end),
    sweepDeg: Math.abs(angleDeg),
  };
}

export function createLabel(
  { color }: AnnotationBase,
  text: string,
  anchor: Point,
  directionDeg: number,
): Label {
  return { text, color, anchor, directionDeg };
}
