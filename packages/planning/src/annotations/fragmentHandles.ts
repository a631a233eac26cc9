import { measureAngle, measureLength } from "../format/quantity";
import {
  computeDisplacementPx,
  moveFragmentPivot,
  rotateFragmentByDrag,
} from "../fragments/fragmentMotion";
import type { FragmentTree } from "../fragments/fragmentTree";
import { transformPoint, type Matrix } from "../geometry/matrix";
import { computePerimeter, listEdges } from "../geometry/outline";
import { computeDistance, computeMidpoint, type Point } from "../geometry/point";
import type { Polygon } from "../geometry/polygon";
import type { CutFragment } from "../plan/planSchema";
import type { HandleGeometry, Measurement } from "./definition";

export const PIVOT_HANDLE_ID = "pivot";

/** An edge longer than this fraction of the perimeter gets a handle that inserts a vertex. */
const MIN_SPLITTABLE_EDGE_FRACTION = 0.08;

/** The displacement is that of `referencePoint`, in uncut-image pixels. */
export function measureFragmentMotion(
  fragment: CutFragment,
  referencePoint: Point,
  mmPerPx: number | null,
): Measurement[] {
  return [
    { name: "rotation", ...measureAngle(Math.abs(fragment.rotDeg)) },
    {
      name: "displacement",
      ...measureLength(computeDisplacementPx(fragment, referencePoint), mmPerPx),
    },
  ];
}

/** `rotationHandlePoint`, in uncut-image pixels, is the position of the rotation handle. */
export function getMotionHandles(
  tree: FragmentTree,
  fragment: CutFragment,
  rotationHandlePoint: Point,
): HandleGeometry[] {
  const matrix = tree.getMatrix(fragment.id);
  return [
    { id: PIVOT_HANDLE_ID, role: "pivot", point: transformPoint(matrix, fragment.pivot) },
    { id: "rotation", role: "rotation", point: transformPoint(matrix, rotationHandlePoint) },
  ];
}

/** Returns null if `handleId` is not one of `getMotionHandles`. */
export function moveMotionHandle(
  tree: FragmentTree,
  fragment: CutFragment,
  rotationHandlePoint: Point,
  handleId: string,
  target: Point,
): CutFragment | null {
  if (handleId === PIVOT_HANDLE_ID) return moveFragmentPivot(tree, fragment, target);
  if (handleId !== "rotation") return null;
  const start = transformPoint(tree.getMatrix(fragment.id), rotationHandlePoint);
  return rotateFragmentByDrag(tree, fragment, start, target);
}

export function getOutlineHandles(outline: Polygon, matrix: Matrix): HandleGeometry[] {
  const minEdgeLengthPx = computePerimeter(outline) * MIN_SPLITTABLE_EDGE_FRACTION;
  return listEdges(outline).flatMap(([start, end], index) => {
    const handles: HandleGeometry[] = [
      { id: `vertex-${index}`, role: "point", point: transformPoint(matrix, start) },
    ];
    if (computeDistance(start, end) > minEdgeLengthPx) {
      const point = transformPoint(matrix, computeMidpoint(start, end));
      handles.push({ id: `edge-${index}`, role: "midpoint", point });
    }
    return handles;
  });
}

/** Moves the vertex, or inserts one in the edge, that a handle of `getOutlineHandles` stands for. */
export function moveOutlineHandle(outline: Polygon, handleId: string, uncutTarget: Point): Point[] {
  return outline.flatMap((vertex, index) => {
    if (handleId === `vertex-${index}`) return [uncutTarget];
    return handleId === `edge-${index}` ? [vertex, uncutTarget] : [vertex];
  });
}
