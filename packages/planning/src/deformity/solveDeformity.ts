import { dequal } from "dequal/lite";

import { mapPoints } from "../annotations/anchoredPoints";
import {
  convertToCutPoint,
  findAnnotationOfKind,
  getCutParentMatrix,
} from "../annotations/references";
import { createPlanContext } from "../annotations/registry";
import { updateWedge } from "../annotations/wedgeEdits";
import { applyWedgeCorrection, type WedgeCut } from "../annotations/wedgeGeometry";
import { transformPoint } from "../geometry/matrix";
import { applyAnnotationEdit } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { computeCorrectiveWedge } from "./cora";
import { computeUncorrectedAxes, type Deformity } from "./deformityAxes";
import { BONE_ENDS } from "./deformitySchema";

export function findDeformity(plan: Plan): Deformity | undefined {
  return plan.annotations.findLast((annotation) => annotation.kind === "deformity");
}

export function findDeformityWedge(plan: Plan, { osteotomy }: Deformity): WedgeCut | undefined {
  return findAnnotationOfKind(plan, osteotomy?.cutId ?? null, "wedgeCut");
}

/** Fits the wedge to the axes and the cortex points. If there is no solution, it stays as it is. */
export function solveDeformity(plan: Plan, deformity: Deformity): Plan {
  const context = createPlanContext(plan);
  const wedge = findDeformityWedge(plan, deformity);
  const axes = computeUncorrectedAxes(deformity, context.tree);
  if (!deformity.osteotomy || !wedge || !axes) return plan;

  const { cortexPoints, wedgeType } = deformity.osteotomy;
  const matrix = getCutParentMatrix(context, wedge.id);
  const plannedCortexPoints = mapPoints(cortexPoints, (point) => transformPoint(matrix, point));
  const points = mapPoints(computeCorrectiveWedge(axes, plannedCortexPoints, wedgeType), (point) =>
    convertToCutPoint(context, wedge.id, point),
  );
  const correction = wedge.correction === "none" ? "none" : wedgeType;
  const { annotation, fragment } = updateWedge(wedge, { points, correction }, context);
  return applyAnnotationEdit(plan, {
    annotation,
    fragment: fragment && applyWedgeCorrection(annotation, fragment),
  });
}

function listSolverInputs({ setup, axisPoints, isLateralClockwise, osteotomy }: Deformity) {
  const positions = BONE_ENDS.map((end) => axisPoints[end].map(({ x, y }) => [x, y]));
  return [setup.jointReferences, positions, isLateralClockwise, osteotomy];
}

/** Solves each deformity whose inputs an edit has changed. An edit of its wedge is an override. */
export function solveEditedDeformities(previousPlan: Plan, editedPlan: Plan): Plan {
  let plan = editedPlan;
  for (const deformity of editedPlan.annotations) {
    if (deformity.kind !== "deformity") continue;
    const previous = findAnnotationOfKind(previousPlan, deformity.id, "deformity");
    if (previous && dequal(listSolverInputs(previous), listSolverInputs(deformity))) continue;
    plan = solveDeformity(plan, deformity);
  }
  return plan;
}
