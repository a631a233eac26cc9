import { resolvePoints } from "../annotations/anchoredPoints";
import { resetFragmentMotion } from "../fragments/fragmentMotion";
import { getFragmentTree, type FragmentTree } from "../fragments/fragmentTree";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import type { CutFragment } from "../plan/planSchema";
import { computeBoneAxes, type AxesInput, type BoneAxes } from "./boneAxes";

export type Deformity = AnnotationOfKind<"deformity">;

/** Returns undefined before the cut is placed, and after it has been deleted. */
export function findOsteotomyFragment(
  { osteotomy }: Deformity,
  tree: FragmentTree,
): CutFragment | undefined {
  return osteotomy ? tree.findFragmentOfCut(osteotomy.cutId) : undefined;
}

export function resolveAxesInput(deformity: Deformity, tree: FragmentTree): AxesInput {
  const { setup, axisPoints, isLateralClockwise } = deformity;
  return {
    setup,
    isLateralClockwise,
    axisPoints: {
      proximal: resolvePoints(tree, axisPoints.proximal),
      distal: resolvePoints(tree, axisPoints.distal),
    },
  };
}

export function computePlannedAxes(deformity: Deformity, tree: FragmentTree): BoneAxes | null {
  return computeBoneAxes(resolveAxesInput(deformity, tree));
}

/** Returns the axes with every movement applied except that of the deformity's own cut. */
export function computeUncorrectedAxes(deformity: Deformity, tree: FragmentTree): BoneAxes | null {
  const ownFragment = findOsteotomyFragment(deformity, tree);
  const fragments = tree.fragments.map((fragment) =>
    fragment === ownFragment ? resetFragmentMotion(fragment) : fragment,
  );
  return computePlannedAxes(deformity, getFragmentTree(fragments));
}
