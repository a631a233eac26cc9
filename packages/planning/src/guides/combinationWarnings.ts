import { isFragmentMovedByHand } from "../annotations/registry";
import { DISPLAY_TOLERANCE_DEG } from "../format/quantity";
import { findAnnotation } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import {
  closeCtwoWedge,
  findCtwoGuide,
  listTibialGuides,
  measureClosedTpa,
  resetCutMotions,
  type TibialGuide,
} from "./tibia";

/** The planned TPA rests on more than one guide's own cut. Every guide of the plan reports these. */
export type CombinationWarning =
  | "twoGuidedCuts"
  /** The two cuts together miss the target of the later one. */
  | "finalTargetMissed"
  | "unguidedCut"
  | "wedgeMovedByHand";

export function isCtwoWedgeMovedByHand(plan: Plan): boolean {
  const closedPlan = closeCtwoWedge(plan);
  const guide = findCtwoGuide(closedPlan);
  const wedge = guide && findAnnotation(closedPlan, guide.cutId);
  return wedge !== undefined && isFragmentMovedByHand(closedPlan, wedge);
}

export function listCombinationWarnings(plan: Plan, { tpaId }: TibialGuide): CombinationWarning[] {
  const guides = listTibialGuides(plan);
  const unguidedCutIds = plan.fragments
    .map(({ cutId }) => cutId)
    .filter((cutId) => !guides.some((guide) => guide.cutId === cutId));
  const { plannedTpaDeg } = measureClosedTpa(plan, tpaId);
  const differsFromPlanned = (tpaDeg: number) =>
    Math.abs(tpaDeg - plannedTpaDeg) > DISPLAY_TOLERANCE_DEG;

  const warnings: CombinationWarning[] = [];
  const [, laterGuide] = guides;
  if (laterGuide !== undefined) {
    warnings.push(
      differsFromPlanned(laterGuide.targetTpaDeg) ? "finalTargetMissed" : "twoGuidedCuts",
    );
  }
  const guidedTpa = measureClosedTpa(resetCutMotions(plan, unguidedCutIds), tpaId);
  if (differsFromPlanned(guidedTpa.plannedTpaDeg)) warnings.push("unguidedCut");
  if (isCtwoWedgeMovedByHand(plan)) warnings.push("wedgeMovedByHand");
  return warnings;
}
