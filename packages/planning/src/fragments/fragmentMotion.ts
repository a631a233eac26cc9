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

/** Returns how far the pivot has moved relative to the parent. */
export function computeDisplacementPx({ dx, dy }: CutFragment): number {
  return computeDistance({ x: 0, y: 0 }, { x: dx, y: dy });
}

export function hasFragmentMoved({ rotDeg, dx, dy }: CutFragment): boolean {
  return rotDeg !== 0 || dx !== 0 || dy !== 0;
}
