import { roundRotationDeg } from "../geometry/angle";
import { invertMatrix, transformPoint, transformVector } from "../geometry/matrix";
import {
  computeDistance,
  computeSignedAngleDeg,
  subtractPoints,
  type Point,
} from "../geometry/point";
import type { CutFragment } from "../plan/planSchema";
import { computeLocalMatrix, convertToUncutPoint, type FragmentTree } from "./fragmentTree";

const POSITION_TOLERANCE = 1e-6;

export function setFragmentRotation(fragment: CutFragment, rotationDeg: number): CutFragment {
  return { ...fragment, rotDeg: roundRotationDeg(rotationDeg) };
}

/** Rotates by the angle that the drag from `start` to `end`, in planned positions, sweeps. */
export function rotateFragmentByDrag(
  tree: FragmentTree,
  fragment: CutFragment,
  start: Point,
  end: Point,
): CutFragment {
  const pivot = transformPoint(tree.getMatrix(fragment.id), fragment.pivot);
  return setFragmentRotation(fragment, fragment.rotDeg + computeSignedAngleDeg(start, pivot, end));
}

/** `offset` is in the plan's frame, whatever the parent's rotation. */
export function translateFragment(
  tree: FragmentTree,
  fragment: CutFragment,
  offset: Point,
): CutFragment {
  const { x, y } = transformVector(invertMatrix(tree.getMatrix(fragment.parentId)), offset);
  return { ...fragment, dx: fragment.dx + x, dy: fragment.dy + y };
}

/** Moves the pivot to the planned position `target`. The bone stays where it is. */
export function moveFragmentPivot(
  tree: FragmentTree,
  fragment: CutFragment,
  target: Point,
): CutFragment {
  const pivot = convertToUncutPoint(tree, fragment.id, target);
  const { x, y } = subtractPoints(transformPoint(computeLocalMatrix(fragment), pivot), pivot);
  return { ...fragment, pivot, dx: x, dy: y };
}

export function resetFragmentMotion(fragment: CutFragment): CutFragment {
  return { ...fragment, rotDeg: 0, dx: 0, dy: 0 };
}

/** Returns how far `uncutPoint` has moved relative to the parent, wherever the pivot is. */
export function computeDisplacementPx(fragment: CutFragment, uncutPoint: Point): number {
  return computeDistance(uncutPoint, transformPoint(computeLocalMatrix(fragment), uncutPoint));
}

export function hasFragmentMoved({ rotDeg, dx, dy }: CutFragment): boolean {
  return rotDeg !== 0 || dx !== 0 || dy !== 0;
}

export function haveSamePosition(first: CutFragment, second: CutFragment): boolean {
  const locateOrigin = (fragment: CutFragment) =>
    transformPoint(computeLocalMatrix(fragment), { x: 0, y: 0 });
  return (
    Math.abs(first.rotDeg - second.rotDeg) < POSITION_TOLERANCE &&
    computeDistance(locateOrigin(first), locateOrigin(second)) < POSITION_TOLERANCE
  );
}
