import { dequal } from "dequal/lite";

import { reshapeCircularCut } from "../annotations/circularCutGeometry";
import type { CtwoGuide } from "../annotations/ctwoGuide";
import { findAnnotationOfKind, getAnnotationOfKind } from "../annotations/references";
import { createPlanContext } from "../annotations/registry";
import { convertToLandmarks } from "../annotations/tpa";
import type { TploGuide } from "../annotations/tploGuide";
import { updateWedge } from "../annotations/wedgeEdits";
import { applyWedgeCorrection, computeWedgeAngleDeg } from "../annotations/wedgeGeometry";
import { solveEditedDeformities } from "../deformity/solveDeformity";
import { getFragmentOfCut, getFragmentTree } from "../fragments/fragmentTree";
import { convertRadiansToDegrees } from "../geometry/angle";
import { computeSignedDistanceToLine } from "../geometry/line";
import { computeDirectionDeg, type Point } from "../geometry/point";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import { applyAnnotationEdit } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { findDistalCutEnd, solveCtwoWedge, type CtwoInput } from "../procedures/ctwo";
import { getCranialSign, type TibialLandmarks } from "../procedures/tibialPlateauAngle";
import { solveTploRotation } from "../procedures/tplo";
import {
  closeCtwoWedge,
  getLandmarksBeforeCut,
  listOtherCutIds,
  listTibialGuides,
  type TibialGuide,
} from "./tibia";

type CircularCut = AnnotationOfKind<"circularCut">;

/** The segment's straight edge clears the plateau by this fraction of the radius. */
const PLATEAU_MARGIN_FRACTION = 0.14;
const MAX_CHORD_HEIGHT_FRACTION = 0.95;

/** Returns the arc whose chord runs parallel to the plateau, just proximal to all three landmarks. */
function computeSegmentArc(
  cut: CircularCut,
  landmarks: TibialLandmarks,
): Pick<CircularCut, "arcStartDeg" | "arcSweepDeg"> {
  const { cranialPlateau, caudalPlateau, intercondylarEminence } = landmarks;
  const cranialSign = getCranialSign(landmarks);
  const measureHeightPx = (point: Point) =>
    -cranialSign * computeSignedDistanceToLine(point, [caudalPlateau, cranialPlateau]);
  const heightPx =
    Math.max(0, measureHeightPx(intercondylarEminence)) - measureHeightPx(cut.points[0]);
  const heightFraction = Math.min(
    MAX_CHORD_HEIGHT_FRACTION,
    Math.max(0, heightPx) / cut.radiusPx + PLATEAU_MARGIN_FRACTION,
  );
  const halfSweepDeg = 90 + convertRadiansToDegrees(Math.asin(heightFraction));
  const distalDeg = computeDirectionDeg(caudalPlateau, cranialPlateau) + 90 * cranialSign;
  return { arcStartDeg: distalDeg - halfSweepDeg, arcSweepDeg: 2 * halfSweepDeg };
}

export function doesSegmentHoldPlateau(plan: Plan, { tpaId, cutId }: TploGuide): boolean {
  const segment = getFragmentOfCut(getFragmentTree(plan.fragments), cutId);
  const [cranialPlateau, , , talusCentre] = getAnnotationOfKind(plan, tpaId, "tpa").points;
  return cranialPlateau.fragmentId === segment.id && talusCentre.fragmentId !== segment.id;
}

/** Fits the segment around the plateau and rotates it to the target, or to 0° if there is no solution. */
export function solveTplo(plan: Plan, guide: TploGuide): Plan {
  const cut = getAnnotationOfKind(plan, guide.cutId, "circularCut");
  const arc = computeSegmentArc(
    cut,
    convertToLandmarks(getAnnotationOfKind(plan, guide.tpaId, "tpa").points),
  );
  const { annotation, fragment } = reshapeCircularCut(cut, arc, createPlanContext(plan));
  const fittedPlan = applyAnnotationEdit(plan, { annotation, fragment });

  const landmarks = getLandmarksBeforeCut(fittedPlan, guide);
  const rotationDeg = doesSegmentHoldPlateau(fittedPlan, guide)
    ? solveTploRotation({ landmarks, sawCentre: cut.points[0], targetTpaDeg: guide.targetTpaDeg })
    : null;
  const rotDeg = rotationDeg === null ? 0 : rotationDeg * getCranialSign(landmarks);
  return applyAnnotationEdit(fittedPlan, { annotation, fragment: { ...fragment, rotDeg } });
}

export function getCtwoInput(plan: Plan, guide: CtwoGuide): CtwoInput & { targetTpaDeg: number } {
  const { points, areEndsAligned } = getAnnotationOfKind(plan, guide.cutId, "wedgeCut");
  return {
    landmarks: getLandmarksBeforeCut(plan, guide),
    apex: points[0],
    proximalCutEnd: points[1],
    cranialCortexPoint: guide.points[1],
    cortexAlignment: areEndsAligned ? "cranial" : "caudal",
    targetTpaDeg: guide.targetTpaDeg,
  };
}

/** Moves the distal cut to the solution. If there is none, the wedge stays as it is. */
export function solveCtwo(plan: Plan, guide: CtwoGuide): Plan {
  const input = getCtwoInput(plan, guide);
  const solution = solveCtwoWedge(input);
  if (solution === null) return plan;
  const wedge = getAnnotationOfKind(plan, guide.cutId, "wedgeCut");
  const { annotation, fragment } = updateWedge(
    wedge,
    { points: [input.apex, input.proximalCutEnd, solution.distalCutEnd] },
    createPlanContext(plan),
  );
  return applyAnnotationEdit(plan, {
    annotation,
    fragment: fragment && applyWedgeCorrection(annotation, fragment),
  });
}

/** After the wedge's angle is set by hand, ends the distal cut on the cortex, where the base is marked. */
function extendDistalCutToCortex(previousPlan: Plan, plan: Plan, guide: CtwoGuide): Plan {
  const wedge = getAnnotationOfKind(plan, guide.cutId, "wedgeCut");
  const { points: previousPoints } = getAnnotationOfKind(previousPlan, guide.cutId, "wedgeCut");
  if (dequal(wedge.points, previousPoints)) return plan;
  const input = getCtwoInput(plan, guide);
  const distalCutEnd = findDistalCutEnd(input, computeWedgeAngleDeg(wedge.points));
  if (distalCutEnd === null) return plan;
  return applyAnnotationEdit(
    plan,
    updateWedge(
      wedge,
      { points: [input.apex, input.proximalCutEnd, distalCutEnd] },
      createPlanContext(plan),
    ),
  );
}

function listEarlierMotions(plan: Plan, guide: TibialGuide): number[][] {
  return listOtherCutIds(plan, guide).earlierCutIds.map((cutId) => {
    const tree = getFragmentTree(closeCtwoWedge(plan).fragments);
    const { rotDeg, dx, dy } = getFragmentOfCut(tree, cutId);
    return [rotDeg, dx, dy];
  });
}

/** Returns what the solution depends on. The rotation and the distal cut are left out: they are it. */
function listSolverInputs(plan: Plan, guide: TibialGuide): unknown[] {
  const landmarks = getAnnotationOfKind(plan, guide.tpaId, "tpa").points.map(({ x, y }) => [x, y]);
  const commonInputs = [landmarks, guide.targetTpaDeg, listEarlierMotions(plan, guide)];
  if (guide.kind === "tploGuide") {
    const { points, radiusPx } = getAnnotationOfKind(plan, guide.cutId, "circularCut");
    return [...commonInputs, points, radiusPx];
  }
  const { points, areEndsAligned } = getAnnotationOfKind(plan, guide.cutId, "wedgeCut");
  // Only the cortex's direction counts, so confirming its point keeps an angle that was set by hand.
  const cortexDeg = computeDirectionDeg(points[1], guide.points[1]).toFixed(6);
  return [...commonInputs, points[0], points[1], cortexDeg, areEndsAligned];
}

/** Solves again each guided cut whose inputs an edit has changed. Any other edit is an override. */
export function solveGuides(previousPlan: Plan, editedPlan: Plan): Plan {
  let plan = solveEditedDeformities(previousPlan, editedPlan);
  for (const guide of listTibialGuides(editedPlan)) {
    const previousGuide = findAnnotationOfKind(previousPlan, guide.id, guide.kind);
    const haveInputsChanged =
      !previousGuide ||
      !dequal(listSolverInputs(previousPlan, previousGuide), listSolverInputs(plan, guide));
    if (haveInputsChanged) {
      plan = guide.kind === "tploGuide" ? solveTplo(plan, guide) : solveCtwo(plan, guide);
    } else if (guide.kind === "ctwoGuide") {
      plan = extendDistalCutToCortex(previousPlan, plan, guide);
    }
  }
  return plan;
}
