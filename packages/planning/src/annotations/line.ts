import { formatLength, measureLength } from "../format/quantity";
import {
  computeDirectionDeg,
  computeDistance,
  computeMidpoint,
  type Point,
} from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import { anchorPoints, createAnchoredPointsBehaviour, resolvePoints } from "./anchoredPoints";
import type { AnnotationDefinition, AnnotationEdit, CreationContext } from "./definition";
import { createLabel, createPolyline, createShape, createTickMark } from "./graphics";

type Line = AnnotationOfKind<"line">;

export function createLine(
  start: Point,
  end: Point,
  { base, tree }: CreationContext,
): AnnotationEdit<Line> {
  return {
    annotation: {
      ...base,
      kind: "line",
      points: anchorPoints(tree, [start, end] as const),
    },
  };
}

export const lineDefinition: AnnotationDefinition<Line> = {
  ...createAnchoredPointsBehaviour<Line>(),

  getMeasurements(line, { tree, mmPerPx }) {
    const [start, end] = resolvePoints(tree, line.points);
    return [{ name: "length", ...measureLength(computeDistance(start, end), mmPerPx) }];
  },

  getGraphics(line, { tree, mmPerPx }) {
    const [start, end] = resolvePoints(tree, line.points);
    const normalDeg = computeDirectionDeg(start, end) - 90;
    const text = formatLength(computeDistance(start, end), mmPerPx);
    return {
      shapes: [
        createShape(line, [
          createPolyline([start, end]),
          createTickMark(start, normalDeg),
          createTickMark(end, normalDeg),
        ]),
      ],
      labels: [createLabel(line, text, computeMidpoint(start, end), normalDeg)],
    };
  },
};
