import { createAngle } from "../annotations/angle";
import { createCircle } from "../annotations/circle";
import { createCircularCut } from "../annotations/circularCutGeometry";
import type { AnnotationEdit, CreationContext } from "../annotations/definition";
import { createFreeCut } from "../annotations/freeCut";
import { createFreeDraw } from "../annotations/freeDraw";
import { createLine } from "../annotations/line";
import { createLineAngle } from "../annotations/lineAngle";
import { createWedgeCut } from "../annotations/wedgeEdits";
import {
  computePerimeter,
  computeSignedArea,
  mergeCloseVertices,
  removeSelfIntersections,
} from "../geometry/outline";
import type { Point } from "../geometry/point";

export type ColorCategory = "measurement" | "cut" | "implant";

export type DrawingTool =
  | "line"
  | "circle"
  | "circleFromRim"
  | "angle"
  | "triangle"
  | "lineAngle"
  | "freeDraw"
  | "freeCut"
  | "wedgeCut"
  | "circularCut";

export type Tool = "select" | DrawingTool;

interface DrawingToolDefinition {
  colorCategory: ColorCategory;
  /** The points that complete the annotation. Infinity for a tool that the surgeon finishes. */
  pointCount: number;
  /** For a tool that can be traced: how far, in screen points, its path may be simplified. */
  traceTolerancePt?: number;
  /** Returns null if `points` make no annotation. `scale` is in screen points per image pixel. */
  create(points: readonly Point[], context: CreationContext, scale: number): AnnotationEdit | null;
}

export const MIN_OUTLINE_POINT_COUNT = 3;

/** An outline that is narrower than this on screen, on average, has no area. */
const MIN_OUTLINE_WIDTH_PT = 3;
/** Closer vertices would have overlapping handles. */
const MIN_VERTEX_SPACING_PT = 8;

function createFreeCutWithArea(
  points: readonly Point[],
  context: CreationContext,
  scale: number,
): AnnotationEdit | null {
  const outline = removeSelfIntersections(
    mergeCloseVertices(points, MIN_VERTEX_SPACING_PT / scale),
  );
  const meanWidthPx = (2 * Math.abs(computeSignedArea(outline))) / computePerimeter(outline);
  return meanWidthPx * scale >= MIN_OUTLINE_WIDTH_PT ? createFreeCut(outline, context) : null;
}

export const DRAWING_TOOLS: Record<DrawingTool, DrawingToolDefinition> = {
  line: {
    colorCategory: "measurement",
    pointCount: 2,
    create: ([start, end], context) => (start && end ? createLine(start, end, context) : null),
  },
  circle: {
    colorCategory: "measurement",
    pointCount: 2,
    create: ([centre, rimPoint], context) =>
      centre && rimPoint ? createCircle([centre, rimPoint], context) : null,
  },
  circleFromRim: {
    colorCategory: "measurement",
    pointCount: 3,
    create: ([first, second, third], context) =>
      first && second && third ? createCircle([first, second, third], context) : null,
  },
  angle: {
    colorCategory: "measurement",
    pointCount: 3,
    create: ([start, vertex, end], context) =>
      start && vertex && end ? createAngle([start, vertex, end], false, context) : null,
  },
  triangle: {
    colorCategory: "measurement",
    pointCount: 3,
    create: ([first, second, third], context) =>
      first && second && third ? createAngle([first, second, third], true, context) : null,
  },
  lineAngle: {
    colorCategory: "measurement",
    pointCount: 4,
    create: ([first, second, third, fourth], context) =>
      first && second && third && fourth
        ? createLineAngle([first, second, third, fourth], context)
        : null,
  },
  freeDraw: {
    colorCategory: "measurement",
    pointCount: Infinity,
    traceTolerancePt: 0.4,
    create: createFreeDraw,
  },
  freeCut: {
    colorCategory: "cut",
    pointCount: Infinity,
    traceTolerancePt: 1.5,
    create: createFreeCutWithArea,
  },
  wedgeCut: {
    colorCategory: "cut",
    pointCount: 3,
    create: ([apex, firstEnd, secondEnd], context) =>
      apex && firstEnd && secondEnd ? createWedgeCut([apex, firstEnd, secondEnd], context) : null,
  },
  circularCut: {
    colorCategory: "cut",
    pointCount: 2,
    create: ([centre, rimPoint], context) =>
      centre && rimPoint ? createCircularCut(centre, rimPoint, context) : null,
  },
};
