import type { Graphics, HandleMode, PlanContext } from "../annotations/definition";
import { createPlanContext, getDefinition } from "../annotations/registry";
import { createDependencyCache } from "../dependencyCache";
import type { Annotation } from "../plan/annotationSchema";
import type { Plan } from "../plan/planSchema";
import type { DisplayItem, Handle, Label } from "./displayTypes";

const MAX_JOINED_TEXT_LENGTH = 30;

const cacheDisplayItem = createDependencyCache<Annotation, DisplayItem>();

/** Returns one item for each annotation that is not hidden, in drawing order. */
export function buildDisplayList(plan: Plan): DisplayItem[] {
  const context = createPlanContext(plan);
  return plan.annotations
    .filter(({ isHidden }) => !isHidden)
    .map((annotation) => buildDisplayItem(annotation, context));
}

function buildDisplayItem(annotation: Annotation, context: PlanContext): DisplayItem {
  const definition = getDefinition(annotation);
  const matrices = definition.getFragmentIds(annotation, context.tree).map(context.tree.getMatrix);
  const references =
    definition
      .getReferencedIds?.(annotation)
      .map((id) => context.annotations.find((other) => other.id === id)) ?? [];
  return cacheDisplayItem(annotation, [context.mmPerPx, ...matrices, ...references], () => {
    const graphics = definition.getGraphics(annotation, context);
    return {
      id: annotation.id,
      shapes: graphics.shapes,
      labels: addTextLabel(annotation, graphics),
    };
  });
}

/**
 * Puts the surgeon's text before the first value, or beside the shape if it shows none. A long text
 * is a label of its own, so that it cannot push the value off the screen.
 */
function addTextLabel(
  { label, color }: Annotation,
  { shapes, labels }: Graphics,
): readonly Label[] {
  if (label === null) return labels;
  const [first, ...others] = labels;
  if (first !== undefined) {
    const text = `${label} · ${first.text}`;
    const isTooLong = text.length > MAX_JOINED_TEXT_LENGTH;
    return isTooLong
      ? [...labels, { ...first, text: label, isAligned: false }]
      : [{ ...first, text }, ...others];
  }
  const primitive = shapes[0]?.primitives[0];
  const anchor = primitive?.kind === "polyline" ? primitive.points[0] : primitive?.centre;
  return anchor ? [{ text: label, color, anchor, directionDeg: -45 }] : [];
}

export function buildHandles(plan: Plan, annotation: Annotation, handleMode: HandleMode): Handle[] {
  if (annotation.isHidden) return [];
  return getDefinition(annotation)
    .getHandles(annotation, createPlanContext(plan), handleMode)
    .map((handle) => ({ ...handle, color: annotation.color }));
}

/** Returns the handles that a selection offers outside a guide. */
export function buildSelectionHandles(
  plan: Plan,
  annotation: Annotation,
  handleMode: HandleMode,
): Handle[] {
  return buildHandles(plan, annotation, handleMode).filter(({ isGuideOnly }) => !isGuideOnly);
}
