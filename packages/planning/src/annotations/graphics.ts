import type { Label, Primitive, Shape } from "../display/displayTypes";
import type { Point } from "../geometry/point";
import type { AnnotationBase } from "../plan/annotationSchema";

const TICK_MARK_LENGTH_PT = 10;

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

export function createLabel(
  { color }: AnnotationBase,
  text: string,
  anchor: Point,
  directionDeg: number,
): Label {
  return { text, color, anchor, directionDeg };
}
