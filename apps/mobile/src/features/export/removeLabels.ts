import type { Plan } from "@kerf/planning";

/** Removes the surgeon's free-text labels, which may name the patient. */
export function removeLabels(plan: Plan): Plan {
  const annotations = plan.annotations.map((annotation) => ({ ...annotation, label: null }));
  return { ...plan, annotations };
}
