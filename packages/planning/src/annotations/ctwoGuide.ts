import { formatLength, measureLength } from "../format/quantity";
import { getFragmentOfCut } from "../fragments/fragmentTree";
import { transformPoint } from "../geometry/matrix";
import { computeDirectionDeg, computeDistance, computeMidpoint } from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import { mapPoints } from "./anchoredPoints";
import type { AnnotationDefinition } from "./definition";
import { createCross, createDashedShape, createLabel, createPolyline } from "./graphics";
import { convertToCutPoint, getAnnotationOfKind, getCutParentMatrix } from "./references";

export type CtwoGuide = AnnotationOfKind<"ctwoGuide">;

export const ctwoGuideDefinition: AnnotationDefinition<CtwoGuide> = {
  getReferencedIds: ({ tpaId, cutId }) => [tpaId, cutId],

  getFragmentIds: ({ cutId }, tree) => [getFragmentOfCut(tree, cutId).id],

  getMeasurements({ cutId, points: [tendonInsertion] }, context) {
    const [apex, proximalEnd, distalEnd] = getAnnotationOfKind(context, cutId, "wedgeCut").points;
    return [
      {
        name: "insertionToCut",
        ...measureLength(computeDistance(tendonInsertion, proximalEnd), context.mmPerPx),
      },
      {
        name: "proximalCut",
        ...measureLength(computeDistance(apex, proximalEnd), context.mmPerPx),
      },
      { name: "distalCut", ...measureLength(computeDistance(apex, distalEnd), context.mmPerPx) },
    ];
  },

  getGraphics(guide, context) {
    const matrix = getCutParentMatrix(context, guide.cutId);
    const wedge = getAnnotationOfKind(context, guide.cutId, "wedgeCut");
    const [apex, proximalEnd] = mapPoints(wedge.points, (point) => transformPoint(matrix, point));
    const tendonInsertion = transformPoint(matrix, guide.points[0]);
    const anchor = computeMidpoint(tendonInsertion, proximalEnd);
    const text = formatLength(computeDistance(tendonInsertion, proximalEnd), context.mmPerPx);
    return {
      shapes: [
        createDashedShape(guide, [
          createPolyline([tendonInsertion, proximalEnd]),
          ...createCross(tendonInsertion),
        ]),
      ],
      labels: [createLabel(guide, text, anchor, computeDirectionDeg(apex, anchor))],
    };
  },

  getHandles(guide, context) {
    const matrix = getCutParentMatrix(context, guide.cutId);
    return guide.points.map((point, index) => ({
      id: String(index),
      role: "point",
      point: transformPoint(matrix, point),
    }));
  },

  moveHandle(guide, handleId, target, context) {
    const movedPoint = guide.points[Number(handleId)];
    const uncutTarget = convertToCutPoint(context, guide.cutId, target);
    return {
      annotation: {
        ...guide,
        points: mapPoints(guide.points, (point) => (point === movedPoint ? uncutTarget : point)),
      },
    };
  },

  // The landmarks are anatomy, so they move only one at a time.
  translate: (guide) => ({ annotation: guide }),

  transform: (guide, matrix) => ({
    ...guide,
    points: mapPoints(guide.points, (point) => transformPoint(matrix, point)),
  }),
};
