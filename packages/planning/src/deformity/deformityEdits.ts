import { convertToCutPoint, getCutParentMatrix } from "../annotations/references";
import { createPlanContext } from "../annotations/registry";
import { updateWedge } from "../annotations/wedgeEdits";
import { projectPointOntoLine } from "../geometry/line";
import { transformPoint } from "../geometry/matrix";
import { applyAnnotationEdit, deleteAnnotation } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { findBisector } from "./cora";
import { computeUncorrectedAxes, type Deformity } from "./deformityAxes";
import { mapCortexPoints } from "./deformityDefinition";
import { BONE_ENDS, type DeformitySetup, type WedgeType } from "./deformitySchema";
import { findDeformity, findDeformityWedge, solveDeformity } from "./solveDeformity";

export const DEFAULT_DEFORMITY_SETUP: DeformitySetup = {
  plane: "frontal",
  jointReferences: { proximal: null, distal: null },
};

export function getDeformitySetup(plan: Plan): DeformitySetup {
  return findDeformity(plan)?.setup ?? plan.guide?.deformitySetup ?? DEFAULT_DEFORMITY_SETUP;
}

/** An axis from another source needs other landmarks, so that change deletes the axes and the cut. */
export function setDeformitySetup(plan: Plan, setup: DeformitySetup): Plan {
  const setUpPlan = plan.guide
    ? { ...plan, guide: { ...plan.guide, deformitySetup: setup } }
    : plan;
  const deformity = findDeformity(plan);
  if (deformity === undefined) return setUpPlan;

  const hasSameSources = BONE_ENDS.every(
    (end) =>
      (setup.jointReferences[end] === null) === (deformity.setup.jointReferences[end] === null),
  );
  if (hasSameSources)
    return applyAnnotationEdit(setUpPlan, { annotation: { ...deformity, setup } });
  const wedge = findDeformityWedge(plan, deformity);
  return deleteAnnotation(wedge ? deleteAnnotation(setUpPlan, wedge.id) : setUpPlan, deformity.id);
}

export function swapDeformitySides(plan: Plan, deformity: Deformity): Plan {
  return applyAnnotationEdit(plan, {
    annotation: { ...deformity, isLateralClockwise: !deformity.isLateralClockwise },
  });
}

export function setDeformityWedgeType(
  plan: Plan,
  deformity: Deformity,
  wedgeType: WedgeType,
): Plan {
  const osteotomy = deformity.osteotomy && { ...deformity.osteotomy, wedgeType };
  return applyAnnotationEdit(plan, { annotation: { ...deformity, osteotomy } });
}

/** Moves both cortex points to the transverse bisector, which leaves no offset. */
export function moveCutToBisector(plan: Plan, deformity: Deformity): Plan {
  const context = createPlanContext(plan);
  const wedge = findDeformityWedge(plan, deformity);
  const axes = computeUncorrectedAxes(deformity, context.tree);
  const bisector = axes && findBisector(axes);
  if (!wedge || !bisector) return plan;
  const matrix = getCutParentMatrix(context, wedge.id);
  const annotation = mapCortexPoints(deformity, (point) =>
    convertToCutPoint(
      context,
      wedge.id,
      projectPointOntoLine(transformPoint(matrix, point), bisector),
    ),
  );
  return solveDeformity(applyAnnotationEdit(plan, { annotation }), annotation);
}

/** Closes or opens the wedge, or returns the bone to its uncut position. */
export function setDeformityCorrected(
  plan: Plan,
  deformity: Deformity,
  isCorrected: boolean,
): Plan {
  const wedge = findDeformityWedge(plan, deformity);
  if (!wedge || !deformity.osteotomy || isCorrected === (wedge.correction !== "none")) return plan;
  const correction = isCorrected ? deformity.osteotomy.wedgeType : "none";
  return applyAnnotationEdit(plan, updateWedge(wedge, { correction }, createPlanContext(plan)));
}
