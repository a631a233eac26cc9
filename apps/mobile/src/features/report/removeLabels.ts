import type { Plan } from "@kerf/planning";

/** Returns `plan` without the labels that the surgeon typed. */
export function removeLabels(plan: Plan): Plan {
  const annotations = plan.annotations.map((annotation) => ({ ...annotation, label: null }));
  return { ...plan, annotations };
}
