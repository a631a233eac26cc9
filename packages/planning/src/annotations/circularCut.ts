import { measureAngle, measureLength } from "../format/quantity";
import { rotateFragmentByDrag } from "../fragments/fragmentMotion";
import { convertToUncutPoint, getFragmentOfCut } from "../fragments/fragmentTree";
import { normaliseAngleDeg } from "../geometry/angle";
import { computeArcPoint, computeChordLength } from "../geometry/arc";
import {
  computeMatrixScale,
  isReflection,
  transformDirectionDeg,
  transformPoint,
} from "../geometry/matrix";
import { addPoints, computeDirectionDeg, computeDistance, type Point } from "../geometry/point";
import type { AnnotationDefinition, AnnotationEdit, EditContext, PlanContext } from "./definition";
import {
  getPlannedArcs,
  reshapeCircularCut,
  resizeCircularCut,
  type CircularCut,
} from "./circularCutGeometry";
import { buildCircularCutGraphics, RADIUS_HANDLE_FRACTION } from "./circularCutGraphics";

const MIN_SWEEP_DEG = 20;
const MAX_SWEEP_DEG = 340;

function clampSweepDeg(sweepDeg: number): number {
  return Math.min(MAX_SWEEP_DEG, Math.max(MIN_SWEEP_DEG, normaliseAngleDeg(sweepDeg)));
}

function rotateSegment(
  cut: CircularCut,
  start: Point,
  end: Point,
  context: PlanContext,
): AnnotationEdit<CircularCut> {
  const fragment = getFragmentOfCut(context.tree, cut.id);
  return { annotation: cut, fragment: rotateFragmentByDrag(context.tree, fragment, start, end) };
}

function moveHandle(
  cut: CircularCut,
  handleId: string,
  target: Point,
  context: EditContext,
): AnnotationEdit<CircularCut> {
  const { parentId } = getFragmentOfCut(context.tree, cut.id);
  const uncutTarget = convertToUncutPoint(context.tree, parentId, target);
  const targetDeg = computeDirectionDeg(cut.points[0], uncutTarget);
  switch (handleId) {
    case "centre":
      return reshapeCircularCut(cut, { points: [uncutTarget] }, context);
    case "radius":
      return resizeCircularCut(cut, computeDistance(cut.points[0], uncutTarget), context);
    case "arcStart": {
      const endDeg = cut.arcStartDeg + cut.arcSweepDeg;
      const arcSweepDeg = clampSweepDeg(endDeg - targetDeg);
      return reshapeCircularCut(cut, { arcStartDeg: endDeg - arcSweepDeg, arcSweepDeg }, context);
    }
    case "arcEnd":
      return reshapeCircularCut(
        cut,
        { arcSweepDeg: clampSweepDeg(targetDeg - cut.arcStartDeg) },
        context,
      );
    default: {
      const handlePoint = computeArcPoint(getPlannedArcs(cut, context).rotated, 0.5);
      return rotateSegment(cut, handlePoint, target, context);
    }
  }
}

export const circularCutDefinition: AnnotationDefinition<CircularCut> = {
  initialHandleMode: "fragment",

  getFragmentIds: (cut, tree) => [getFragmentOfCut(tree, cut.id).id],

  getMeasurements(cut, { tree, mmPerPx }) {
    const { rotDeg } = getFragmentOfCut(tree, cut.id);
    return [
      { name: "radius", ...measureLength(cut.radiusPx, mmPerPx) },
      { name: "rotation", ...measureAngle(Math.abs(rotDeg)) },
      { name: "chord", ...measureLength(computeChordLength(cut.radiusPx, rotDeg), mmPerPx) },
    ];
  },

  getGraphics: buildCircularCutGraphics,

  getHandles(cut, context) {
    const { fixed, rotated } = getPlannedArcs(cut, context);
    return [
      { id: "centre", role: "pivot", point: fixed.centre },
      { id: "radius", role: "point", point: computeArcPoint(fixed, RADIUS_HANDLE_FRACTION) },
      { id: "arcStart", role: "point", point: computeArcPoint(fixed, 0) },
      { id: "arcEnd", role: "point", point: computeArcPoint(fixed, 1) },
      { id: "rotation", role: "rotation", point: computeArcPoint(rotated, 0.5) },
    ];
  },

  moveHandle,

  translate(cut, offset, context) {
    const { centre } = getPlannedArcs(cut, context).fixed;
    return moveHandle(cut, "centre", addPoints(centre, offset), context);
  },

  dragBody: rotateSegment,

  transform(cut, matrix) {
    // A reflection reverses the arc, so its end becomes its start.
    const startDeg = cut.arcStartDeg + (isReflection(matrix) ? cut.arcSweepDeg : 0);
    return {
      ...cut,
      points: [transformPoint(matrix, cut.points[0])],
      radiusPx: cut.radiusPx * computeMatrixScale(matrix),
      arcStartDeg: transformDirectionDeg(matrix, startDeg),
    };
  },

  applyScale(cut, context) {
    if (cut.bladeRadiusMm === null || context.mmPerPx === null) return { annotation: cut };
    return reshapeCircularCut(cut, { radiusPx: cut.bladeRadiusMm / context.mmPerPx }, context);
  },
};
