import { formatLength, measureLength } from "../format/quantity";
import { getFragmentOfCut } from "../fragments/fragmentTree";
import type { Line } from "../geometry/line";
import { transformPoint } from "../geometry/matrix";
import {
  computeDirectionDeg,
  computeDistance,
  computePolarPoint,
  type Point,
} from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import { findSafePoint, type Saw } from "../procedures/tplo";
import { mapPoints } from "./anchoredPoints";
import type { AnnotationDefinition, PlanContext } from "./definition";
import {
  createCross,
  createDashedShape,
  createLabel,
  createPolyline,
  createShape,
} from "./graphics";
import { convertToCutPoint, getAnnotationOfKind, getCutParentMatrix } from "./references";

export type TploGuide = AnnotationOfKind<"tploGuide">;

const ON_CUT_TOLERANCE_PX = 1e-6;

export function getSaw({ cutId }: TploGuide, context: PlanContext): Saw {
  const { points, radiusPx } = getAnnotationOfKind(context, cutId, "circularCut");
  return { centre: points[0], radiusPx };
}

export function projectOntoSaw({ centre, radiusPx }: Saw, point: Point): Point {
  return computePolarPoint(centre, radiusPx, computeDirectionDeg(centre, point));
}

/** The exits count only while both lie on the cut, so moving the cut withdraws them. */
export function getConfirmedExits(guide: TploGuide, context: PlanContext): TploGuide["exits"] {
  const { centre, radiusPx } = getSaw(guide, context);
  const isOnCut = (exit: Point) =>
    Math.abs(computeDistance(centre, exit) - radiusPx) < ON_CUT_TOLERANCE_PX;
  return guide.exits?.every(isOnCut) ? guide.exits : null;
}

/** Returns those of D1, D2 and D3 that exist, in uncut-image pixels: before the rotation. */
function listDistances(
  guide: TploGuide,
  context: PlanContext,
): { name: "d1" | "d2" | "d3"; line: Line }[] {
  const [tendonInsertion, crestPoint] = guide.points;
  const safePoint = findSafePoint(getSaw(guide, context), tendonInsertion, crestPoint);
  const exits = getConfirmedExits(guide, context);
  const caudalPlateau = getAnnotationOfKind(context, guide.tpaId, "tpa").points[1];
  const distances: ReturnType<typeof listDistances> = [];
  if (safePoint) distances.push({ name: "d1", line: [tendonInsertion, safePoint] });
  if (exits)
    distances.push(
      { name: "d2", line: [tendonInsertion, exits[0]] },
      { name: "d3", line: [caudalPlateau, exits[1]] },
    );
  return distances;
}

export const tploGuideDefinition: AnnotationDefinition<TploGuide> = {
  getReferencedIds: ({ tpaId, cutId }) => [tpaId, cutId],

  getFragmentIds: ({ cutId }, tree) => [getFragmentOfCut(tree, cutId).id],

  getMeasurements: (guide, context) =>
    listDistances(guide, context).map(({ name, line }) => ({
      name,
      ...measureLength(computeDistance(...line), context.mmPerPx),
    })),

  getGraphics(guide, context) {
    const fixedMatrix = getCutParentMatrix(context, guide.cutId);
    const segmentMatrix = context.tree.getMatrix(getFragmentOfCut(context.tree, guide.cutId).id);
    const centre = transformPoint(fixedMatrix, getSaw(guide, context).centre);
    const distances = listDistances(guide, context).map(({ name, line }) => ({
      name,
      // Both ends of D3 are on the segment.
      line: mapPoints(line, (point) =>
        transformPoint(name === "d3" ? segmentMatrix : fixedMatrix, point),
      ),
    }));
    const crest = mapPoints(guide.points, (point) => transformPoint(fixedMatrix, point));
    return {
      shapes: [
        createDashedShape(guide, [createPolyline(crest)]),
        createShape(
          guide,
          [...createCross(crest[0]), ...distances.map(({ line }) => createPolyline(line))],
          { strokeWidthPt: guide.strokeWidth * 0.75 },
        ),
      ],
      labels: distances.map(({ name, line }) => {
        const anchor = name === "d1" ? line[0] : line[1];
        const text = `${name.toUpperCase()} · ${formatLength(computeDistance(...line), context.mmPerPx)}`;
        return createLabel(guide, text, anchor, computeDirectionDeg(centre, anchor));
      }),
    };
  },

  getHandles(guide, context) {
    const matrix = getCutParentMatrix(context, guide.cutId);
    const exits = guide.exits?.map((exit) => projectOntoSaw(getSaw(guide, context), exit)) ?? [];
    return [...guide.points, ...exits].map((point, index) => ({
      id: String(index),
      role: "point",
      point: transformPoint(matrix, point),
      isGuideOnly: index >= guide.points.length,
    }));
  },

  moveHandle(guide, handleId, target, context) {
    const uncutTarget = convertToCutPoint(context, guide.cutId, target);
    const movedPoint = [...guide.points, ...(guide.exits ?? [])][Number(handleId)];
    const movedExit = projectOntoSaw(getSaw(guide, context), uncutTarget);
    return {
      annotation: {
        ...guide,
        points: mapPoints(guide.points, (point) => (point === movedPoint ? uncutTarget : point)),
        exits:
          guide.exits && mapPoints(guide.exits, (exit) => (exit === movedPoint ? movedExit : exit)),
      },
    };
  },

  // The landmarks are anatomy, so they move only one at a time.
  translate: (guide) => ({ annotation: guide }),

  transform: (guide, matrix) => ({
    ...guide,
    points: mapPoints(guide.points, (point) => transformPoint(matrix, point)),
    exits: guide.exits && mapPoints(guide.exits, (exit) => transformPoint(matrix, exit)),
  }),
};
