import type { PlanContext } from "../annotations/definition";
import { createPlanContext, getDefinition } from "../annotations/registry";
import { createDependencyCache } from "../dependencyCache";
import type { Annotation } from "../plan/annotationSchema";
import type { Plan } from "../plan/planSchema";
import type { DisplayItem, Handle } from "./displayTypes";

const cacheDisplayItem = createDependencyCache<Annotation, DisplayItem>();

/** Returns one item for each annotation, in drawing order. */
export function buildDisplayList(plan: Plan): DisplayItem[] {
  const context = createPlanContext(plan);
  return plan.annotations.map((annotation) => buildDisplayItem(annotation, context));
}

function buildDisplayItem(annotation: Annotation, context: PlanContext): DisplayItem {
  const definition = getDefinition(annotation);
  const matrices = definition.getFragmentIds(annotation, context.tree).map(context.tree.getMatrix);
  return cacheDisplayItem(annotation, [context.mmPerPx, ...matrices], () => ({
    id: annotation.id,
    ...definition.getGraphics(annotation, context),
  }));
}

export function buildHandles(plan: Plan, annotation: Annotation): Handle[] {
  return getDefinition(annotation)
    .getHandles(annotation, createPlanContext(plan))
    .map((handle) => ({ ...handle, color: annotation.color }));
}
