import type { Implant } from "@kerf/shared";

import { resolvePoints } from "../annotations/anchoredPoints";
import {
  computeHoleRims,
  computeImplantMatrix,
  createPlacedImplant,
  type PlacedImplant,
} from "../annotations/implant";
import {
  findAnnotationOfKind,
  getAnnotationOfKind,
  getCutParentMatrix,
} from "../annotations/references";
import { createPlanContext } from "../annotations/registry";
import { convertToLandmarks } from "../annotations/tpa";
import { getSaw, type TploGuide } from "../annotations/tploGuide";
import type { EditorEnvironment } from "../editor/editorState";
import { roundRotationDeg } from "../geometry/angle";
import { computeSignedDistanceToLine, projectPointOntoLine } from "../geometry/line";
import { transformPoint } from "../geometry/matrix";
import {
  computeDirectionDeg,
  computeDistance,
  computePolarPoint,
  interpolatePoints,
  subtractPoints,
  type Point,
} from "../geometry/point";
import { applyAnnotationEdit, deleteAnnotation } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { getCranialSign, type TibialLandmarks } from "../procedures/tibialPlateauAngle";
import { createGuideContext } from "./guideStep";
import { listTibialGuides, type TibialGuide } from "./tibia";

export type PlateWarning = "holeOnCut" | "holeNearJoint" | "fewHolesInSegment";

/** The shaft starts this far from the tibial axis towards the tendon insertion. */
const CRANIAL_OFFSET_FRACTION = 0.25;
/** The plate crosses a wedge this far from its apex towards the cranial cortex. */
const WEDGE_CROSSING_FRACTION = 0.4;
const HEAD_CLEARANCE_MM = 1.5;
const MIN_CUT_CLEARANCE_MM = 0.5;
const MIN_JOINT_CLEARANCE_MM = 2;
const MIN_SEGMENT_HOLE_COUNT = 3;

function getPlannedLandmarks(plan: Plan, { tpaId }: TibialGuide): TibialLandmarks {
  return convertToLandmarks(
    resolvePoints(createPlanContext(plan).tree, getAnnotationOfKind(plan, tpaId, "tpa").points),
  );
}

/** Returns the point of the shaft's line just distal to the head's holes, in catalogue mm. */
function findNeckPoint({ holeCentres, holeDiametersMm }: Implant): Point {
  const holes = [...holeCentres].sort((first, second) => first.y - second.y);
  const gaps = holes.slice(1).map((hole, index) => ({
    x: hole.x,
    y: hole.y,
    lengthMm: hole.y - (holes[index]?.y ?? hole.y),
  }));
  const [longest] = gaps.sort((first, second) => second.lengthMm - first.lengthMm);
  if (longest === undefined) return { x: 0, y: 0 };
  // The head sits low in the segment, which keeps its screws away from the joint.
  const offsetMm = Math.min(
    longest.lengthMm / 2,
    Math.max(...holeDiametersMm) / 2 + HEAD_CLEARANCE_MM,
  );
  return { x: longest.x, y: longest.y - longest.lengthMm + offsetMm };
}

/** Returns the planned position at which the plate's neck should cross the cut. */
function findCrossingPoint(plan: Plan, guide: TibialGuide, landmarks: TibialLandmarks): Point {
  const context = createPlanContext(plan);
  const matrix = getCutParentMatrix(context, guide.cutId);
  if (guide.kind === "ctwoGuide") {
    const [apex, proximalEnd] = getAnnotationOfKind(plan, guide.cutId, "wedgeCut").points;
    return transformPoint(matrix, interpolatePoints(apex, proximalEnd, WEDGE_CROSSING_FRACTION));
  }
  const { centre, radiusPx } = getSaw(guide, context);
  const { intercondylarEminence, talusCentre } = landmarks;
  const tendonInsertion = transformPoint(matrix, guide.points[0]);
  const axisPoint = projectPointOntoLine(tendonInsertion, [intercondylarEminence, talusCentre]);
  const shaftPoint = interpolatePoints(axisPoint, tendonInsertion, CRANIAL_OFFSET_FRACTION);
  const plannedCentre = transformPoint(matrix, centre);
  const foot = projectPointOntoLine(plannedCentre, [shaftPoint, talusCentre]);
  const halfChordPx = Math.sqrt(
    Math.max(0, radiusPx ** 2 - computeDistance(plannedCentre, foot) ** 2),
  );
  return computePolarPoint(foot, halfChordPx, computeDirectionDeg(shaftPoint, talusCentre));
}

/** Places `implant` across the guide's cut, facing as the tibia does, in place of its earlier plate. */
export function placeGuidePlate(
  plan: Plan,
  guide: TibialGuide,
  implant: Implant,
  environment: EditorEnvironment,
): Plan {
  if (plan.image.mmPerPx === null) return plan;
  const landmarks = getPlannedLandmarks(plan, guide);
  const crossing = findCrossingPoint(plan, guide, landmarks);
  const context = createGuideContext(plan, "implant", environment);
  const rotDeg = roundRotationDeg(computeDirectionDeg(crossing, landmarks.talusCentre) - 90);
  // A template is drawn with cranial on the left.
  const oriented: PlacedImplant = {
    ...createPlacedImplant(implant, crossing, context.base).annotation,
    transform: { dx: 0, dy: 0, rotDeg },
    isFlipped: getCranialSign(landmarks) === 1,
  };
  const { x, y } = subtractPoints(
    crossing,
    transformPoint(computeImplantMatrix(oriented, context), findNeckPoint(implant)),
  );
  const plate = { ...oriented, transform: { dx: x, dy: y, rotDeg } };

  const clearedPlan = guide.plateId === null ? plan : deleteAnnotation(plan, guide.plateId);
  const platedPlan = applyAnnotationEdit(clearedPlan, { annotation: plate });
  return applyAnnotationEdit(platedPlan, { annotation: { ...guide, plateId: plate.id } });
}

export function findGuidePlate(plan: Plan, { plateId }: TibialGuide): PlacedImplant | undefined {
  return findAnnotationOfKind(plan, plateId, "implant");
}

/** Gives a new guide the plate of its type that already lies across its cut, if there is one. */
export function adoptCrossingPlate(plan: Plan, guide: TibialGuide): Plan {
  const { mmPerPx } = plan.image;
  if (mmPerPx === null) return plan;
  const type = guide.kind === "tploGuide" ? "tplo" : "ctwo";
  const crossing = findCrossingPoint(plan, guide, getPlannedLandmarks(plan, guide));
  const ownedIds = listTibialGuides(plan).map(({ plateId }) => plateId);
  const plate = plan.annotations
    .filter((annotation) => annotation.kind === "implant")
    .findLast(
      ({ id, implant, transform: { dx, dy } }) =>
        implant.type === type &&
        !ownedIds.includes(id) &&
        computeDistance({ x: dx, y: dy }, crossing) * mmPerPx < implant.lengthMm / 2,
    );
  return plate ? applyAnnotationEdit(plan, { annotation: { ...guide, plateId: plate.id } }) : plan;
}

export function listTploPlateWarnings(plan: Plan, guide: TploGuide): PlateWarning[] {
  const plate = findGuidePlate(plan, guide);
  const { mmPerPx } = plan.image;
  if (plate === undefined || mmPerPx === null) return [];
  const context = createPlanContext(plan);
  const saw = getSaw(guide, context);
  const sawCentre = transformPoint(getCutParentMatrix(context, guide.cutId), saw.centre);
  const landmarks = getPlannedLandmarks(plan, guide);
  const holes = computeHoleRims(plate, context).map(({ centre, radiusPx }) => {
    const cutOffsetPx = computeDistance(sawCentre, centre) - saw.radiusPx;
    const depthPx =
      getCranialSign(landmarks) *
      computeSignedDistanceToLine(centre, [landmarks.caudalPlateau, landmarks.cranialPlateau]);
    return {
      isInSegment: cutOffsetPx + radiusPx < 0 && depthPx > radiusPx,
      isOnCut: (Math.abs(cutOffsetPx) - radiusPx) * mmPerPx < MIN_CUT_CLEARANCE_MM,
      isNearJoint: (depthPx - radiusPx) * mmPerPx < MIN_JOINT_CLEARANCE_MM,
    };
  });

  const warnings: PlateWarning[] = [];
  if (holes.some(({ isOnCut }) => isOnCut)) warnings.push("holeOnCut");
  if (holes.some(({ isNearJoint }) => isNearJoint)) warnings.push("holeNearJoint");
  if (holes.filter(({ isInSegment }) => isInSegment).length < MIN_SEGMENT_HOLE_COUNT)
    warnings.push("fewHolesInSegment");
  return warnings;
}
