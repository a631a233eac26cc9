import type { AnnotationEdit, FindOwner } from "../annotations/definition";
import { getDefinition } from "../annotations/registry";
import { getFragmentTree } from "../fragments/fragmentTree";
import { getRegion, isPointInRegion } from "../fragments/regions";
import { addPoints } from "../geometry/point";
import { isPointInPolygon, type Polygon } from "../geometry/polygon";
import type { Annotation } from "./annotationSchema";
import type { CutFragment, Plan } from "./planSchema";

export function findAnnotation(plan: Plan, annotationId: string): Annotation | undefined {
  return plan.annotations.find((annotation) => annotation.id === annotationId);
}

/** Adds or replaces the annotation and its fragment. A new outline takes over the points in it. */
export function applyAnnotationEdit(plan: Plan, { annotation, fragment }: AnnotationEdit): Plan {
  const annotations = upsertById(plan.annotations, annotation);
  if (fragment === undefined) return { ...plan, annotations };

  let fragments = upsertById(plan.fragments, fragment);
  const previousFragment = getFragmentTree(plan.fragments).findFragmentOfCut(annotation.id);
  if (previousFragment?.polygon === fragment.polygon) return { ...plan, annotations, fragments };

  if (annotation.kind === "wedgeCut") {
    fragments = adoptDistalFragments(fragments, fragment, previousFragment?.polygon ?? []);
  }
  const editedPlan = { ...plan, annotations, fragments };
  const region = getRegion(getFragmentTree(editedPlan.fragments), fragment.id);
  return reassignOwners(editedPlan, (point) => {
    if (point.fragmentId !== fragment.id && point.fragmentId !== region.sourceId) {
      return point.fragmentId;
    }
    // A point that was placed in the gap left by the moved fragment was never on its bone.
    const isInGap =
      point.fragmentId === region.sourceId &&
      previousFragment !== undefined &&
      isPointInPolygon(point, previousFragment.polygon);
    return !isInGap && isPointInRegion(point, region) ? fragment.id : region.sourceId;
  });
}

/** Deleting a cut restores its bone, and hands its child cuts and measurements to its parent. */
export function deleteAnnotation(plan: Plan, annotationId: string): Plan {
  const annotations = plan.annotations.filter(
    (annotation) =>
      annotation.id !== annotationId &&
      !getDefinition(annotation).getReferencedIds?.(annotation).includes(annotationId),
  );
  const deletedFragment = getFragmentTree(plan.fragments).findFragmentOfCut(annotationId);
  if (deletedFragment === undefined) return { ...plan, annotations };

  const { id, parentId } = deletedFragment;
  const fragments = plan.fragments
    .filter((fragment) => fragment !== deletedFragment)
    .map((fragment) => (fragment.parentId === id ? { ...fragment, parentId } : fragment));
  return reassignOwners({ ...plan, annotations, fragments }, (point) =>
    point.fragmentId === id ? parentId : point.fragmentId,
  );
}

/**
 * A wedge carries the fragments beside it whose pivot is on its distal side. A later fragment took
 * its pixels from one side, so it changes parent only when the wedge's outline passes over it.
 */
function adoptDistalFragments(
  fragments: CutFragment[],
  wedge: CutFragment,
  previousPolygon: Polygon,
): CutFragment[] {
  const wedgeIndex = fragments.indexOf(wedge);
  return fragments.map((fragment, index) => {
    if (fragment === wedge || ![wedge.id, wedge.parentId].includes(fragment.parentId))
      return fragment;
    const isEarlier = index < wedgeIndex;
    const pivot = isEarlier
      ? addPoints(fragment.pivot, { x: fragment.dx, y: fragment.dy })
      : fragment.pivot;
    const isDistal = isPointInPolygon(pivot, wedge.polygon);
    if (!isEarlier && isDistal === isPointInPolygon(pivot, previousPolygon)) return fragment;
    const parentId = isDistal ? wedge.id : wedge.parentId;
    return parentId === fragment.parentId ? fragment : { ...fragment, parentId };
  });
}

function reassignOwners(plan: Plan, findOwner: FindOwner): Plan {
  const annotations = plan.annotations.map(
    (annotation) => getDefinition(annotation).reassignOwners?.(annotation, findOwner) ?? annotation,
  );
  return { ...plan, annotations };
}

function upsertById<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  const index = items.findIndex(({ id }) => id === item.id);
  const result = items.slice();
  result[index === -1 ? items.length : index] = item;
  return result;
}
