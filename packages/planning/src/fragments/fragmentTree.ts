import { createDependencyCache } from "../dependencyCache";
import {
  composeMatrices,
  createRotationMatrix,
  createTranslationMatrix,
  IDENTITY_MATRIX,
  invertMatrix,
  transformPoint,
  type Matrix,
} from "../geometry/matrix";
import type { Point } from "../geometry/point";
import type { CutFragment } from "../plan/planSchema";

/** An index over a plan's fragments. The id null stands for the image, which never moves. */
export interface FragmentTree {
  fragments: readonly CutFragment[];
  getFragment(fragmentId: string): CutFragment;
  findFragmentOfCut(cutId: string): CutFragment | undefined;
  /** Maps uncut-image pixels to their planned position. Its identity is stable while unchanged. */
  getMatrix(fragmentId: string | null): Matrix;
}

const cacheTree = createDependencyCache<readonly CutFragment[], FragmentTree>();
const cacheMatrix = createDependencyCache<CutFragment, Matrix>();

export function getFragmentTree(fragments: readonly CutFragment[]): FragmentTree {
  return cacheTree(fragments, [], () => buildFragmentTree(fragments));
}

function buildFragmentTree(fragments: readonly CutFragment[]): FragmentTree {
  const fragmentById = new Map(fragments.map((fragment) => [fragment.id, fragment]));
  const fragmentByCutId = new Map(fragments.map((fragment) => [fragment.cutId, fragment]));
  const matrixById = new Map<string, Matrix>();

  function getFragment(fragmentId: string): CutFragment {
    const fragment = fragmentById.get(fragmentId);
    if (fragment === undefined) throw new Error(`fragmentId ${fragmentId} is not in the plan`);
    return fragment;
  }

  function getMatrix(fragmentId: string | null): Matrix {
    if (fragmentId === null) return IDENTITY_MATRIX;
    let matrix = matrixById.get(fragmentId);
    if (matrix === undefined) {
      const fragment = getFragment(fragmentId);
      const parentMatrix = getMatrix(fragment.parentId);
      matrix = cacheMatrix(fragment, [parentMatrix], () =>
        composeMatrices(computeLocalMatrix(fragment), parentMatrix),
      );
      matrixById.set(fragmentId, matrix);
    }
    return matrix;
  }

  return {
    fragments,
    getFragment,
    findFragmentOfCut: (cutId) => fragmentByCutId.get(cutId),
    getMatrix,
  };
}

/** Returns the fragment's movement relative to its parent. */
export function computeLocalMatrix({ rotDeg, pivot, dx, dy }: CutFragment): Matrix {
  return composeMatrices(
    createRotationMatrix(rotDeg, pivot),
    createTranslationMatrix({ x: dx, y: dy }),
  );
}

export function getFragmentOfCut(tree: FragmentTree, cutId: string): CutFragment {
  const fragment = tree.findFragmentOfCut(cutId);
  if (fragment === undefined) throw new Error(`cutId ${cutId} has no fragment in the plan`);
  return fragment;
}

/** Converts a planned position to uncut-image pixels, as seen from `fragmentId`. */
export function convertToUncutPoint(
  tree: FragmentTree,
  fragmentId: string | null,
  plannedPoint: Point,
): Point {
  return transformPoint(invertMatrix(tree.getMatrix(fragmentId)), plannedPoint);
}
