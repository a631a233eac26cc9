import { transformPoint } from "../geometry/matrix";
import type { Point } from "../geometry/point";
import type { AnchoredPoint } from "../plan/pointSchema";
import { convertToUncutPoint, type FragmentTree } from "./fragmentTree";
import { getRegion, isPointInRegion } from "./regions";

/** Returns the id of the topmost fragment drawn at `plannedPoint`, or null for the image. */
export function findFragmentIdAtPoint(tree: FragmentTree, plannedPoint: Point): string | null {
  const fragment = tree.fragments.findLast(({ id }) =>
    isPointInRegion(convertToUncutPoint(tree, id, plannedPoint), getRegion(tree, id)),
  );
  return fragment?.id ?? null;
}

/** Attaches `plannedPoint` to the bone that is drawn under it. */
export function anchorPoint(tree: FragmentTree, plannedPoint: Point): AnchoredPoint {
  const fragmentId = findFragmentIdAtPoint(tree, plannedPoint);
  return { ...convertToUncutPoint(tree, fragmentId, plannedPoint), fragmentId };
}

/** Returns the planned position of `point`, after its bone has moved. */
export function resolvePoint(tree: FragmentTree, point: AnchoredPoint): Point {
  return transformPoint(tree.getMatrix(point.fragmentId), point);
}
