import { findRegistration, type Phase, type Plan } from "@kerf/planning";

export type ComparisonPair = Record<Phase, Plan>;
export type ChosenImageIds = Partial<Record<Phase, string>>;

export function listPlansOfPhase(plans: readonly Plan[], phase: Phase): Plan[] {
  return plans.filter(({ image }) => image.phase === phase);
}

/**
 * Returns the chosen images, or null if a phase has none. The defaults are the latest postop image
 * and a preop image that it is aligned with, or else the first one.
 */
export function selectComparisonPair(
  plans: readonly Plan[],
  chosenIds: ChosenImageIds = {},
): ComparisonPair | null {
  const postopPlans = listPlansOfPhase(plans, "postop");
  const postop =
    postopPlans.find(({ image }) => image.id === chosenIds.postop) ?? postopPlans.at(-1);
  if (postop === undefined) return null;

  const preopPlans = listPlansOfPhase(plans, "preop");
  const preop =
    preopPlans.find(({ image }) => image.id === chosenIds.preop) ??
    preopPlans.find(({ image }) => findRegistration(image, postop.image) !== null) ??
    preopPlans[0];
  return preop === undefined ? null : { preop, postop };
}
