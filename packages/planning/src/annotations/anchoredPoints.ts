import { anchorPoint, resolvePoint } from "../fragments/anchoring";
import type { FragmentTree } from "../fragments/fragmentTree";
import { addPoints, type Point } from "../geometry/point";
import type { Annotation } from "../plan/annotationSchema";
import type { AnchoredPoint } from "../plan/pointSchema";
import type { AnnotationDefinition } from "./definition";

type AnchoredAnnotation = Annotation & { points: AnchoredPoint[] };

/** Maps a tuple to a tuple of the same length. */
function mapPoints<Points extends readonly Point[], Result>(
  points: Points,
  mapPoint: (point: Points[number], index: number) => Result,
): { -readonly [Index in keyof Points]: Result } {
  return points.map(mapPoint) as { -readonly [Index in keyof Points]: Result };
}

export function resolvePoints<Points extends readonly AnchoredPoint[]>(
  tree: FragmentTree,
  points: Points,
): { -readonly [Index in keyof Points]: Point } {
  return mapPoints(points, (point) => resolvePoint(tree, point));
}

/** The editing behaviour of kinds in which each point is a handle and follows its own bone. */
export function createAnchoredPointsBehaviour<Kind extends AnchoredAnnotation>(): Omit<
  AnnotationDefinition<Kind>,
  "getMeasurements" | "getGraphics"
> {
  function replacePoints(
    annotation: Kind,
    mapPoint: (point: AnchoredPoint, index: number) => AnchoredPoint,
  ): Kind {
    return { ...annotation, points: annotation.points.map(mapPoint) };
  }

  return {
    getFragmentIds: (annotation) => annotation.points.map((point) => point.fragmentId),

    getHandles: (annotation, { tree }) =>
      annotation.points.map((point, index) => ({
        id: String(index),
        role: "point",
        point: resolvePoint(tree, point),
      })),

    moveHandle: (annotation, handleId, target, { tree }) => ({
      annotation: replacePoints(annotation, (point, index) =>
        String(index) === handleId ? anchorPoint(tree, target) : point,
      ),
    }),

    translate: (annotation, offset, { tree }) => ({
      annotation: replacePoints(annotation, (point) =>
        anchorPoint(tree, addPoints(resolvePoint(tree, point), offset)),
      ),
    }),

    reassignOwners: (annotation, findOwner) =>
      annotation.points.every((point) => findOwner(point) === point.fragmentId)
        ? annotation
        : replacePoints(annotation, (point) => ({ ...point, fragmentId: findOwner(point) })),
  };
}
