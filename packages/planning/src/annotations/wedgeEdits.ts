import { findFragmentIdAtPoint } from "../fragments/anchoring";
import { haveSamePosition } from "../fragments/fragmentMotion";
import {
  computeLocalMatrix,
  convertToUncutPoint,
  getFragmentOfCut,
} from "../fragments/fragmentTree";
import { normaliseSignedAngleDeg } from "../geometry/angle";
import { transformPoint } from "../geometry/matrix";
import {
  computeDirectionDeg,
  computeDistance,
  computeMeanPoint,
  computePolarPoint,
  subtractPoints,
  type Point,
} from "../geometry/point";
import type { CutFragment } from "../plan/planSchema";
import { mapPoints } from "./anchoredPoints";
import type { AnnotationEdit, CreationContext, PlanContext } from "./definition";
import {
  applyWedgeCorrection,
  computeExcisedPolygon,
  computeSignedWedgeAngleDeg,
  createUnboundedOutline,
  hasSideChanged,
  isWedgeValid,
  moveOutlineWithCut,
  type WedgeCut,
} from "./wedgeGeometry";

type WedgeChanges = Partial<
  Pick<WedgeCut, "points" | "correction" | "areEndsAligned" | "isOutlineEdited">
>;

/** The lower arm on screen is taken as distal. Returns null if the angle is out of range. */
export function createWedgeCut(
  [apex, firstEnd, secondEnd]: readonly [Point, Point, Point],
  context: CreationContext,
): AnnotationEdit<WedgeCut> | null {
  const getSlope = (end: Point) => (end.y - apex.y) / computeDistance(apex, end);
  const isSecondLower = getSlope(secondEnd) >= getSlope(firstEnd);
  return createOrientedWedgeCut(
    isSecondLower ? [apex, firstEnd, secondEnd] : [apex, secondEnd, firstEnd],
    context,
  );
}

/** `points` are the apex, the proximal arm's end and the distal arm's end, in planned positions. */
export function createOrientedWedgeCut(
  points: WedgeCut["points"],
  { base, tree, fragmentId }: CreationContext,
): AnnotationEdit<WedgeCut> | null {
  if (!isWedgeValid(points)) return null;
  const parentId = findFragmentIdAtPoint(tree, computeMeanPoint(points));
  const wedge: WedgeCut = {
    ...base,
    kind: "wedgeCut",
    points: mapPoints(points, (point) => convertToUncutPoint(tree, parentId, point)),
    correction: "none",
    areEndsAligned: false,
    isOutlineEdited: false,
  };
  return fitFragment(wedge, { id: fragmentId, parentId }, createUnboundedOutline(wedge));
}

function fitFragment(
  wedge: WedgeCut,
  { id, parentId }: Pick<CutFragment, "id" | "parentId">,
  polygon: Point[],
): Required<AnnotationEdit<WedgeCut>> {
  const fragment = applyWedgeCorrection(wedge, {
    id,
    cutId: wedge.id,
    parentId,
    polygon,
    excisedPolygon: computeExcisedPolygon(wedge, polygon),
    sharesPixels: false,
    pivot: wedge.points[0],
    rotDeg: 0,
    dx: 0,
    dy: 0,
  });
  return { annotation: wedge, fragment };
}

/** Applies `changes` and positions the fragment again. An angle out of range changes nothing. */
export function updateWedge(
  previous: WedgeCut,
  changes: WedgeChanges,
  { tree }: PlanContext,
): AnnotationEdit<WedgeCut> {
  const wedge = { ...previous, ...changes };
  if (!isWedgeValid(wedge.points)) return { annotation: previous };
  // An edited outline describes the bone on one side, so it is dropped when the sides change.
  if (hasSideChanged(previous, wedge)) wedge.isOutlineEdited = false;

  const fragment = getFragmentOfCut(tree, wedge.id);
  const polygon = wedge.isOutlineEdited
    ? moveOutlineWithCut(fragment.polygon, previous, wedge)
    : createUnboundedOutline(wedge);
  const edit = fitFragment(wedge, fragment, polygon);
  if (hasSideChanged(previous, wedge) || wedge.correction !== previous.correction) return edit;
  return { ...edit, fragment: addManualMotion(edit.fragment, previous, fragment) };
}

/** Adds to `corrected` what the surgeon had done by hand on top of the previous correction. */
function addManualMotion(
  corrected: CutFragment,
  previousWedge: WedgeCut,
  previousFragment: CutFragment,
): CutFragment {
  const previousCorrected = applyWedgeCorrection(previousWedge, previousFragment);
  if (haveSamePosition(previousFragment, previousCorrected)) return corrected;
  const locateApex = (fragment: CutFragment) =>
    transformPoint(computeLocalMatrix(fragment), previousWedge.points[0]);
  const offset = subtractPoints(locateApex(previousFragment), locateApex(previousCorrected));
  return {
    ...corrected,
    rotDeg: normaliseSignedAngleDeg(
      corrected.rotDeg + previousFragment.rotDeg - previousCorrected.rotDeg,
    ),
    dx: corrected.dx + offset.x,
    dy: corrected.dy + offset.y,
  };
}

/** Turns the distal arm about the apex; its length and the proximal arm stay. */
export function setWedgeAngle(
  wedge: WedgeCut,
  angleDeg: number,
  context: PlanContext,
): AnnotationEdit<WedgeCut> {
  const [apex, proximalEnd, distalEnd] = wedge.points;
  const distalDeg =
    computeDirectionDeg(apex, proximalEnd) +
    angleDeg * Math.sign(computeSignedWedgeAngleDeg(wedge));
  const rotatedEnd = computePolarPoint(apex, computeDistance(apex, distalEnd), distalDeg);
  return updateWedge(wedge, { points: [apex, proximalEnd, rotatedEnd] }, context);
}

export function swapWedgeSide(wedge: WedgeCut, context: PlanContext): AnnotationEdit<WedgeCut> {
  const [apex, proximalEnd, distalEnd] = wedge.points;
  return updateWedge(wedge, { points: [apex, distalEnd, proximalEnd] }, context);
}
