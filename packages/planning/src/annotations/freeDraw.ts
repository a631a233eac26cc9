import { measureLength } from "../format/quantity";
import { computePathLength } from "../geometry/outline";
import { computeMeanPoint, type Point } from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import { anchorPointsAsUnit, createUnitBehaviour, resolvePoints } from "./anchoredPoints";
import type { AnnotationDefinition, AnnotationEdit, CreationContext } from "./definition";
import { createPolyline, createShape } from "./graphics";

type FreeDraw = AnnotationOfKind<"freeDraw">;

export function createFreeDraw(
  points: readonly Point[],
  { base, tree }: CreationContext,
): AnnotationEdit<FreeDraw> {
  const anchoredPoints = anchorPointsAsUnit(tree, points, computeMeanPoint(points));
  return { annotation: { ...base, kind: "freeDraw", points: anchoredPoints } };
}

export const freeDrawDefinition: AnnotationDefinition<FreeDraw> = {
  ...createUnitBehaviour<FreeDraw>(({ points }) => computeMeanPoint(points)),

  getHandles: () => [],

  getMeasurements: ({ points }, { mmPerPx }) => [
    { name: "length", ...measureLength(computePathLength(points), mmPerPx) },
  ],

  getGraphics: (drawing, { tree }) => ({
    shapes: [createShape(drawing, [createPolyline(resolvePoints(tree, drawing.points))])],
    labels: [],
  }),
};
