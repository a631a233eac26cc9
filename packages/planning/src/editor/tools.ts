import { createCircularCut } from "../annotations/circularCut";
import type { AnnotationEdit, CreationContext } from "../annotations/definition";
import { createLine } from "../annotations/line";
import type { Point } from "../geometry/point";

export type ColorCategory = "measurement" | "cut" | "implant";

interface DrawingToolDefinition {
  colorCategory: ColorCategory;
  pointCount: number;
  /** Returns null while `points` are too few to make the annotation. */
  create(points: readonly Point[], context: CreationContext): AnnotationEdit | null;
}

export const DRAWING_TOOLS = {
  line: {
    colorCategory: "measurement",
    pointCount: 2,
    create: ([start, end], context) => (start && end ? createLine(start, end, context) : null),
  },
  circularCut: {
    colorCategory: "cut",
    pointCount: 2,
    create: ([centre, rimPoint], context) =>
      centre && rimPoint ? createCircularCut(centre, rimPoint, context) : null,
  },
} satisfies Record<string, DrawingToolDefinition>;

export type DrawingTool = keyof typeof DRAWING_TOOLS;
export type Tool = "select" | DrawingTool;
