import { getGuidePrompt, type DisplayItem, type Plan } from "@kerf/planning";

/**
 * Removes the labels that would cover the bone in an open guide: a cut's, whose values are in the
 * panel, and all of them while a point or the plate is being placed.
 */
export function removeCoveringLabels(items: DisplayItem[], plan: Plan): DisplayItem[] {
  const isPlacing = getGuidePrompt(plan) !== null || plan.guide?.stepName === "plate";
  const cutIds = new Set(plan.fragments.map(({ cutId }) => cutId));
  return items.map((item) => (isPlacing || cutIds.has(item.id) ? { ...item, labels: [] } : item));
}
