import { getAnnotationOfKind } from "../annotations/references";
import { measureTpa } from "../annotations/tpa";
import { getFragmentTree } from "../fragments/fragmentTree";
import type { Plan } from "../plan/planSchema";
import {
  closeCtwoWedge,
  listTibialGuides,
  OVERRIDE_TOLERANCE_DEG,
  resetCutMotions,
  type TibialGuide,
} from "./tibia";

/** The planned TPA rests on more than one guide's own cut. */
export type CombinationWarning = "twoGuidedCuts" | "unguidedCut";

export function listCombinationWarnings(plan: Plan, { tpaId }: TibialGuide): CombinationWarning[] {
  const closedPlan = closeCtwoWedge(plan);
  const guidedCutIds = listTibialGuides(plan).map(({ cutId }) => cutId);
  const unguidedCutIds = plan.fragments
    .map(({ cutId }) => cutId)
    .filter((cutId) => !guidedCutIds.includes(cutId));
  const tpa = getAnnotationOfKind(closedPlan, tpaId, "tpa");
  const measurePlannedDeg = ({ fragments }: Plan) =>
    measureTpa(tpa, getFragmentTree(fragments)).plannedTpaDeg;
  const unguidedChangeDeg =
    measurePlannedDeg(closedPlan) - measurePlannedDeg(resetCutMotions(closedPlan, unguidedCutIds));

  const warnings: CombinationWarning[] = [];
  if (guidedCutIds.length > 1) warnings.push("twoGuidedCuts");
  if (Math.abs(unguidedChangeDeg) > OVERRIDE_TOLERANCE_DEG) warnings.push("unguidedCut");
  return warnings;
}
