import type { ImageAdjustments, Plan } from "@kerf/planning";

export function adjustPlan(plan: Plan, changes: Partial<ImageAdjustments>): Plan {
  return { ...plan, image: { ...plan.image, ...changes } };
}
