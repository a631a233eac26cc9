import { planSchema, type Plan } from "@kerf/planning";
import { v4 as createUuid } from "uuid";

/** Returns `plan` for the project `projectId`, with a new id for the image and everything on it. */
export function duplicatePlan(plan: Plan, projectId: string): Plan {
  const records = [plan.image, ...plan.annotations, ...plan.fragments];
  const newIds = new Map<unknown, string>(records.map(({ id }) => [id, createUuid()]));
  newIds.set(plan.image.projectId, projectId);

  // Replacing by value covers the references of every annotation kind without naming their fields.
  return planSchema.parse(
    JSON.parse(JSON.stringify(plan), (_key, value: unknown) => newIds.get(value) ?? value),
  );
}
