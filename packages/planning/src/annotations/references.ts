import { convertToUncutPoint, getFragmentOfCut } from "../fragments/fragmentTree";
import type { Matrix } from "../geometry/matrix";
import type { Point } from "../geometry/point";
import type { AnnotationKind, AnnotationOfKind } from "../plan/annotationSchema";
import type { PlanContext } from "./definition";

export function findAnnotationOfKind<Kind extends AnnotationKind>(
  { annotations }: Pick<PlanContext, "annotations">,
  annotationId: string | null,
  kind: Kind,
): AnnotationOfKind<Kind> | undefined {
  return annotations.find(
    (annotation): annotation is AnnotationOfKind<Kind> =>
      annotation.id === annotationId && annotation.kind === kind,
  );
}

export function getAnnotationOfKind<Kind extends AnnotationKind>(
  source: Pick<PlanContext, "annotations">,
  annotationId: string,
  kind: Kind,
): AnnotationOfKind<Kind> {
  const annotation = findAnnotationOfKind(source, annotationId, kind);
  if (annotation === undefined)
    throw new Error(`annotationId ${annotationId} is not a ${kind} in the plan`);
  return annotation;
}

/** Maps uncut-image pixels to their planned position on the bone that the cut leaves in place. */
export function getCutParentMatrix({ tree }: PlanContext, cutId: string): Matrix {
  return tree.getMatrix(getFragmentOfCut(tree, cutId).parentId);
}

export function convertToCutPoint(
  { tree }: PlanContext,
  cutId: string,
  plannedPoint: Point,
): Point {
  return convertToUncutPoint(tree, getFragmentOfCut(tree, cutId).parentId, plannedPoint);
}
