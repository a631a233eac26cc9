import { mapPoints, resolvePoints } from "../annotations/anchoredPoints";
import type { CtwoGuide } from "../annotations/ctwoGuide";
import { findAnnotationOfKind, getAnnotationOfKind } from "../annotations/references";
import { createPlanContext } from "../annotations/registry";
import { anchorTpaPoints, convertToLandmarks, measureTpa, type Tpa } from "../annotations/tpa";
import type { TploGuide } from "../annotations/tploGuide";
import { updateWedge } from "../annotations/wedgeEdits";
import { resetFragmentMotion } from "../fragments/fragmentMotion";
import { convertToUncutPoint, getFragmentOfCut, getFragmentTree } from "../fragments/fragmentTree";
import { applyAnnotationEdit } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { correctReversedLandmarks, type TibialLandmarks } from "../procedures/tibialPlateauAngle";

export type TibialGuide = TploGuide | CtwoGuide;

export const MIN_TARGET_TPA_DEG = 0;
export const MAX_TARGET_TPA_DEG = 15;
export const EXCESSIVE_TPA_DEG = 35;

/** Returns the plan's latest TPA. */
export function findTpa(plan: Plan): Tpa | undefined {
  return plan.annotations.findLast((annotation) => annotation.kind === "tpa");
}

export function findTploGuide(plan: Plan): TploGuide | undefined {
  return plan.annotations.findLast((annotation) => annotation.kind === "tploGuide");
}

export function findCtwoGuide(plan: Plan): CtwoGuide | undefined {
  return plan.annotations.findLast((annotation) => annotation.kind === "ctwoGuide");
}

/** In the order of their cuts. Each is solved for the bone that the earlier ones leave. */
export function listTibialGuides({ annotations }: Plan): TibialGuide[] {
  const getCutIndex = ({ cutId }: TibialGuide) => annotations.findIndex(({ id }) => id === cutId);
  return annotations
    .filter((annotation) => annotation.kind === "tploGuide" || annotation.kind === "ctwoGuide")
    .sort((first, second) => getCutIndex(first) - getCutIndex(second));
}

/** Returns the cuts of the guides before and after `guide`. */
export function listOtherCutIds(
  plan: Plan,
  guide: TibialGuide,
): { earlierCutIds: string[]; laterCutIds: string[] } {
  const cutIds = listTibialGuides(plan).map(({ cutId }) => cutId);
  const index = cutIds.indexOf(guide.cutId);
  return { earlierCutIds: cutIds.slice(0, index), laterCutIds: cutIds.slice(index + 1) };
}

/** A CTWO counts as closed in every solution and figure, also while its wedge is shown open. */
export function closeCtwoWedge(plan: Plan): Plan {
  const wedge = findAnnotationOfKind(plan, findCtwoGuide(plan)?.cutId ?? null, "wedgeCut");
  if (wedge === undefined || wedge.correction === "closing") return plan;
  return applyAnnotationEdit(
    plan,
    updateWedge(wedge, { correction: "closing" }, createPlanContext(plan)),
  );
}

/** Measures the TPA `tpaId` on the uncut bone, and as planned with any CTWO closed. */
export function measureClosedTpa(plan: Plan, tpaId: string): ReturnType<typeof measureTpa> {
  const closedPlan = closeCtwoWedge(plan);
  return measureTpa(
    getAnnotationOfKind(closedPlan, tpaId, "tpa"),
    getFragmentTree(closedPlan.fragments),
  );
}

export function resetCutMotions(plan: Plan, cutIds: readonly string[]): Plan {
  const fragments = plan.fragments.map((fragment) =>
    cutIds.includes(fragment.cutId) ? resetFragmentMotion(fragment) : fragment,
  );
  return { ...plan, fragments };
}

/** Returns the landmarks in the cut's own pixels, before it and the cuts of later guides move. */
export function getLandmarksBeforeCut(plan: Plan, guide: TibialGuide): TibialLandmarks {
  const { tpaId, cutId } = guide;
  const { laterCutIds } = listOtherCutIds(plan, guide);
  const { fragments } = resetCutMotions(closeCtwoWedge(plan), [cutId, ...laterCutIds]);
  const tree = getFragmentTree(fragments);
  const { parentId } = getFragmentOfCut(tree, cutId);
  const points = resolvePoints(tree, getAnnotationOfKind(plan, tpaId, "tpa").points);
  return convertToLandmarks(
    mapPoints(points, (point) => convertToUncutPoint(tree, parentId, point)),
  );
}

/** Returns the TPA with its landmarks in the right order, or null unless they are reversed on a preop image. */
export function swapReversedLandmarks(plan: Plan, tpaId: string): Tpa | null {
  const tpa = findAnnotationOfKind(plan, tpaId, "tpa");
  const landmarks =
    tpa && plan.image.phase === "preop" && correctReversedLandmarks(convertToLandmarks(tpa.points));
  if (!landmarks) return null;
  const { cranialPlateau, caudalPlateau, intercondylarEminence, talusCentre } = landmarks;
  // The corrected landmarks are the TPA's own point objects, so each keeps its bone.
  const findPoint = (landmark: unknown) =>
    tpa.points.find((point) => point === landmark) ?? tpa.points[0];
  const points = mapPoints(
    [cranialPlateau, caudalPlateau, intercondylarEminence, talusCentre] as const,
    findPoint,
  );
  const tree = getFragmentTree(plan.fragments);
  return { ...tpa, points: anchorTpaPoints(tree, resolvePoints(tree, points)) };
}
