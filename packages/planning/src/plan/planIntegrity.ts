import { getDefinition } from "../annotations/registry";
import { getFragmentTree } from "../fragments/fragmentTree";
import { isCut, type Annotation } from "./annotationSchema";
import type { Plan } from "./planSchema";
import { findAnnotationOfKind } from "../annotations/references";

/** Checks what `planSchema` cannot: that the references in a plan from outside the app resolve. */
export function isPlanConsistent(plan: Plan): boolean {
  const { image, annotations, fragments } = plan;
  const cutIds = new Set(annotations.filter(isCut).map(({ id }) => id));
  const tree = getFragmentTree(fragments);
  const hasFragmentForEachCut =
    cutIds.size === fragments.length && [...cutIds].every((id) => tree.findFragmentOfCut(id));
  if (
    !hasFragmentForEachCut ||
    !annotations.every((annotation) => hasGuideReferences(plan, annotation))
  )
    return false;

  const rootedIds = findRootedFragmentIds(plan);
  return (
    rootedIds.size === fragments.length + 1 &&
    annotations.every(
      (annotation) =>
        (annotation.kind !== "implant" || image.mmPerPx !== null) &&
        getDefinition(annotation)
          .getFragmentIds(annotation, tree)
          .every((id) => rootedIds.has(id)),
    )
  );
}

function hasGuideReferences(plan: Plan, annotation: Annotation): boolean {
  if (annotation.kind !== "tploGuide" && annotation.kind !== "ctwoGuide") return true;
  const cutKind = annotation.kind === "tploGuide" ? "circularCut" : "wedgeCut";
  return Boolean(
    findAnnotationOfKind(plan, annotation.tpaId, "tpa") &&
    findAnnotationOfKind(plan, annotation.cutId, cutKind),
  );
}

/** Returns null, for the image, and the fragments that descend from it. A cycle does not. */
function findRootedFragmentIds({ fragments }: Plan): Set<string | null> {
  const childIds = new Map<string | null, string[]>();
  for (const { id, parentId } of fragments)
    childIds.set(parentId, [...(childIds.get(parentId) ?? []), id]);
  const rootedIds = new Set<string | null>([null]);
  // A set's iterator also visits the entries that are added on the way.
  for (const parentId of rootedIds) childIds.get(parentId)?.forEach((id) => rootedIds.add(id));
  return rootedIds;
}
