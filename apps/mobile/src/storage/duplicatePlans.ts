import { planSchema, type Plan } from "@kerf/planning";
import { v4 as createUuid } from "uuid";

/** Returns one project's `plans` for the project `projectId`, with a new id for every record. */
export function duplicatePlans(plans: readonly Plan[], projectId: string): Plan[] {
  const newIds = new Map<unknown, string>();
  for (const { image, annotations, fragments } of plans) {
    for (const { id } of [image, ...annotations, ...fragments]) newIds.set(id, createUuid());
    newIds.set(image.projectId, projectId);
  }

  // Replacing by value covers every reference, also between plans, without naming its field.
  const replaceId = (_key: string, value: unknown) => newIds.get(value) ?? value;
  return plans.map((plan) => planSchema.parse(JSON.parse(JSON.stringify(plan), replaceId)));
}
