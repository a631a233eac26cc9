import { anchorPoint, findFragmentIdAtPoint, resolvePoint } from "../fragments/anchoring";
import { convertToUncutPoint, type FragmentTree } from "../fragments/fragmentTree";
import { transformPoint } from "../geometry/matrix";
import { addPoints, type Point } from "../geometry/point";
import type { Annotation } from "../plan/annotationSchema";
import type { AnchoredPoint } from "../plan/pointSchema";
import type { AnnotationDefinition } from "./definition";

type AnchoredAnnotation = Annotation & { points: AnchoredPoint[] };
type Behaviour<Kind extends Annotation> = Omit<
  AnnotationDefinition<Kind>,
  "getMeasurements" | "getGraphics"
>;
type MappedPoints<Points, Result> = { -readonly [Index in keyof Points]: Result };

/** Maps a tuple to a tuple of the same length. */
export function mapPoints<Points extends readonly Point[], Result>(
  points: Points,
  mapPoint: (point: Points[number]) => Result,
): MappedPoints<Points, Result> {
  return points.map(mapPoint) as MappedPoints<Points, Result>;
}

export function resolvePoints<Points extends readonly AnchoredPoint[]>(
  tree: FragmentTree,
  points: Points,
): MappedPoints<Points, Point> {
  return mapPoints(points, (point) => resolvePoint(tree, point));
}

/** Attaches each point to the bone under it. */
export function anchorPoints<Points extends readonly Point[]>(
  tree: FragmentTree,
  points: Points,
): MappedPoints<Points, AnchoredPoint> {
  return mapPoints(points, (point) => anchorPoint(tree, point));
}

/** Attaches all points to the bone under `referencePoint`. */
export function anchorPointsAsUnit<Points extends readonly Point[]>(
  tree: FragmentTree,
  points: Points,
  referencePoint: Point,
): MappedPoints<Points, AnchoredPoint> {
  const fragmentId = findFragmentIdAtPoint(tree, referencePoint);
  return mapPoints(points, (point) => ({
    ...convertToUncutPoint(tree, fragmentId, point),
    fragmentId,
  }));
}

function replacePoints<Kind extends AnchoredAnnotation>(
  annotation: Kind,
  mapPoint: (point: AnchoredPoint, index: number) => AnchoredPoint,
): Kind {
  return { ...annotation, points: annotation.points.map(mapPoint) };
}

/** The editing behaviour of kinds in which each point is a handle and follows its own bone. */
export function createAnchoredPointsBehaviour<Kind extends AnchoredAnnotation>(): Behaviour<Kind> {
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

    transform: (annotation, matrix) =>
      replacePoints(annotation, (point) => ({ ...point, ...transformPoint(matrix, point) })),

    reassignOwners: (annotation, findOwner) =>
      annotation.points.every((point) => findOwner(point) === point.fragmentId)
        ? annotation
        : replacePoints(annotation, (point) => ({ ...point, fragmentId: findOwner(point) })),
  };
}

/**
 * The editing behaviour of kinds that follow one fragment as a rigid unit: the one that holds
 * `getReferencePoint`, which is in uncut-image pixels.
 */
export function createUnitBehaviour<Kind extends AnchoredAnnotation>(
  getReferencePoint: (annotation: Kind) => Point,
): Behaviour<Kind> {
  const getOwnerId = (annotation: { points: AnchoredPoint[] }) =>
    annotation.points[0]?.fragmentId ?? null;
  const getAnchor = (annotation: Kind): AnchoredPoint => ({
    ...getReferencePoint(annotation),
    fragmentId: getOwnerId(annotation),
  });

  return {
    ...createAnchoredPointsBehaviour<Kind>(),

    getFragmentIds: (annotation) => [getOwnerId(annotation)],

    moveHandle: (annotation, handleId, target, { tree }) => ({
      annotation: replacePoints(annotation, (point, index) =>
        String(index) === handleId
          ? { ...point, ...convertToUncutPoint(tree, point.fragmentId, target) }
          : point,
      ),
    }),

    translate(annotation, offset, { tree }) {
      const movePoint = (point: AnchoredPoint) => addPoints(resolvePoint(tree, point), offset);
      const referencePoint = movePoint(getAnchor(annotation));
      const points = anchorPointsAsUnit(tree, annotation.points.map(movePoint), referencePoint);
      return { annotation: { ...annotation, points } };
    },

    reassignOwners(annotation, findOwner) {
      const fragmentId = findOwner(getAnchor(annotation));
      if (fragmentId === getOwnerId(annotation)) return annotation;
      return replacePoints(annotation, (point) => ({ ...point, fragmentId }));
    },
  };
}
