import type { Matrix } from "../geometry/matrix";
import type { Point } from "../geometry/point";

/** Positions and `Px` sizes are image pixels and follow the zoom. `Pt` sizes are screen points. */
export type Primitive =
  | { kind: "polyline"; points: readonly Point[]; isClosed: boolean }
  /** `sweepDeg` is clockwise from `startDeg`, in 0..360; 360 is a circle. */
  | { kind: "arc"; centre: Point; radiusPx: number; startDeg: number; sweepDeg: number }
  /** A stroke centred on `centre`, such as the end of a dimension line or one arm of a cross. */
  | { kind: "tickMark"; centre: Point; directionDeg: number; lengthPt: number };

/** Primitives that are drawn as one path. A fill uses the even-odd rule, which leaves holes clear. */
export interface Shape {
  primitives: readonly Primitive[];
  color: string;
  strokeWidthPt: number;
  isDashed: boolean;
  fillOpacity: number;
}

export interface Label {
  text: string;
  color: string;
  /** The label is laid out beside this point, never over it. */
  anchor: Point;
  /** The preferred direction from `anchor` to the label. */
  directionDeg: number;
  /** Set when the opposite direction would cover anatomy, such as the inside of a circular cut. */
  isOneSided?: boolean;
  /** Keeps the label on the line through `anchor`, so that a row of labels keeps its anchors' order. */
  isAligned?: boolean;
}

/** The graphics of one annotation. The object keeps its identity while they are unchanged. */
export interface DisplayItem {
  id: string;
  shapes: readonly Shape[];
  labels: readonly Label[];
}

export interface Handle {
  id: string;
  /** Dragging a `midpoint` inserts a vertex into an outline. */
  role: "point" | "midpoint" | "rotation" | "pivot";
  point: Point;
  color: string;
  /** Left out of an ordinary selection, because only a guide's step shows the bone that it is on. */
  isGuideOnly?: boolean;
}

/**
 * The pixels of the uncut image that lie inside every `includePolygons` entry and outside every
 * `excludePolygons` entry (non-zero winding), drawn through `matrix`. The object keeps its identity
 * while it is unchanged.
 */
export interface PixelLayer {
  id: string;
  matrix: Matrix;
  includePolygons: readonly (readonly Point[])[];
  excludePolygons: readonly (readonly Point[])[];
}

/** `scale` is the zoom in screen points per image pixel; `point` is in image pixels. */
export type PointerEvent =
  { type: "down" | "move" | "up"; point: Point; scale: number } | { type: "cancel" };
