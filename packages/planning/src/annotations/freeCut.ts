import { formatQuantity } from "../format/quantity";
import { findFragmentIdAtPoint } from "../fragments/anchoring";
import { hasFragmentMoved, translateFragment } from "../fragments/fragmentMotion";
import {
  convertToUncutPoint,
  getFragmentOfCut,
  type FragmentTree,
} from "../fragments/fragmentTree";
import { transformPoint, transformPoints } from "../geometry/matrix";
import {
  computeDirectionDeg,
  computeDistance,
  computePolarPoint,
  type Point,
} from "../geometry/point";
import { computeCentroid } from "../geometry/outline";
import { computeBounds, isPointInPolygon, type Polygon } from "../geometry/polygon";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import type { ImageSize } from "../plan/orientation";
import type { CutFragment } from "../plan/planSchema";
import type {
  AnnotationDefinition,
  AnnotationEdit,
  CreationContext,
  Measurement,
} from "./definition";
import {
  getMotionHandles,
  getOutlineHandles,
  measureFragmentMotion,
  moveMotionHandle,
  moveOutlineHandle,
} from "./fragmentHandles";
import { createLabel, createPolyline, createShape } from "./graphics";

type FreeCut = AnnotationOfKind<"freeCut">;

const SAMPLE_GRID_SIZE = 12;
/** Of the image's longer side: about half a touch target while the image is fitted. */
const ROTATION_HANDLE_OFFSET_FRACTION = 0.045;

/** `outline` is a simple polygon with an area, in planned positions. */
export function createFreeCut(
  outline: Polygon,
  { base, tree, fragmentId }: CreationContext,
): AnnotationEdit<FreeCut> {
  const samples = sampleInterior(outline);
  const parentId = findParentId(tree, samples);
  return {
    annotation: { ...base, kind: "freeCut" },
    fragment: {
      id: fragmentId,
      cutId: base.id,
      parentId,
      polygon: outline.map((vertex) => convertToUncutPoint(tree, parentId, vertex)),
      excisedPolygon: null,
      sharesPixels: true,
      pivot: convertToUncutPoint(tree, parentId, computeCentroid(outline)),
      rotDeg: 0,
      dx: 0,
      dy: 0,
    },
  };
}

/** Returns evenly spaced points inside `outline`, or its vertices if it is too thin to hold any. */
function sampleInterior(outline: Polygon): readonly Point[] {
  const { minX, minY, maxX, maxY } = computeBounds(outline);
  const fractions = Array.from(
    { length: SAMPLE_GRID_SIZE },
    (_, index) => (index + 0.5) / SAMPLE_GRID_SIZE,
  );
  const samples = fractions
    .flatMap((row) =>
      fractions.map((column) => ({
        x: minX + column * (maxX - minX),
        y: minY + row * (maxY - minY),
      })),
    )
    .filter((sample) => isPointInPolygon(sample, outline));
  return samples.length > 0 ? samples : outline;
}

/**
 * Returns the fragment under most of `samples`. An outline that only overlaps an unmoved free cut
 * becomes its sibling, since a child could not reach outside it.
 */
function findParentId(tree: FragmentTree, samples: readonly Point[]): string | null {
  const sampleCounts = new Map<string | null, number>();
  for (const sample of samples) {
    const ownerId = findFragmentIdAtPoint(tree, sample);
    sampleCounts.set(ownerId, (sampleCounts.get(ownerId) ?? 0) + 1);
  }
  const [ownerId] = [...sampleCounts].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
  if (ownerId === null || sampleCounts.size === 1) return ownerId;
  const owner = tree.getFragment(ownerId);
  return owner.sharesPixels && !hasFragmentMoved(owner) ? owner.parentId : ownerId;
}

/** The vertex farthest from the pivot gives the finest control of the rotation. */
function findFarthestVertex({ polygon, pivot }: CutFragment): Point {
  return polygon.reduce((farthest, vertex) =>
    computeDistance(pivot, vertex) > computeDistance(pivot, farthest) ? vertex : farthest,
  );
}

/** Lies beyond the outline, because its farthest vertex is often the tip that is being reduced. */
function computeRotationHandlePoint(
  fragment: CutFragment,
  { widthPx, heightPx }: ImageSize,
): Point {
  const vertex = findFarthestVertex(fragment);
  const offsetPx = ROTATION_HANDLE_OFFSET_FRACTION * Math.max(widthPx, heightPx);
  return computePolarPoint(vertex, offsetPx, computeDirectionDeg(fragment.pivot, vertex));
}

function measureMotion(fragment: CutFragment, mmPerPx: number | null): Measurement[] {
  return measureFragmentMotion(fragment, computeCentroid(fragment.polygon), mmPerPx);
}

export const freeCutDefinition: AnnotationDefinition<FreeCut> = {
  initialHandleMode: "fragment",

  getFragmentIds: (cut, tree) => [getFragmentOfCut(tree, cut.id).id],

  getMeasurements: (cut, { tree, mmPerPx }) =>
    measureMotion(getFragmentOfCut(tree, cut.id), mmPerPx),

  getGraphics(cut, { tree, mmPerPx }) {
    const fragment = getFragmentOfCut(tree, cut.id);
    const matrix = tree.getMatrix(fragment.id);
    const shapes = [
      createShape(cut, [createPolyline(transformPoints(matrix, fragment.polygon), true)]),
    ];
    if (!hasFragmentMoved(fragment)) return { shapes, labels: [] };

    const text = measureMotion(fragment, mmPerPx).map(formatQuantity).join(" · ");
    const anchor = transformPoint(matrix, findFarthestVertex(fragment));
    const directionDeg = computeDirectionDeg(transformPoint(matrix, fragment.pivot), anchor);
    return { shapes, labels: [createLabel(cut, text, anchor, directionDeg)] };
  },

  getHandles(cut, { tree, imageSize }, handleMode) {
    const fragment = getFragmentOfCut(tree, cut.id);
    return handleMode === "outline"
      ? getOutlineHandles(fragment.polygon, tree.getMatrix(fragment.id))
      : getMotionHandles(tree, fragment, computeRotationHandlePoint(fragment, imageSize));
  },

  moveHandle(cut, handleId, target, { tree, imageSize }) {
    const fragment = getFragmentOfCut(tree, cut.id);
    const moved = moveMotionHandle(
      tree,
      fragment,
      computeRotationHandlePoint(fragment, imageSize),
      handleId,
      target,
    );
    if (moved !== null) return { annotation: cut, fragment: moved };
    const uncutTarget = convertToUncutPoint(tree, fragment.id, target);
    const polygon = moveOutlineHandle(fragment.polygon, handleId, uncutTarget);
    return { annotation: cut, fragment: { ...fragment, polygon } };
  },

  translate: (cut, offset, { tree }) => ({
    annotation: cut,
    fragment: translateFragment(tree, getFragmentOfCut(tree, cut.id), offset),
  }),

  transform: (cut) => cut,
};
