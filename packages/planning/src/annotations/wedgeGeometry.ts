import { resetFragmentMotion } from "../fragments/fragmentMotion";
import { computeSignedDistanceToLine, projectPointOntoLine, type Line } from "../geometry/line";
import {
  composeMatrices,
  createRotationMatrix,
  createTranslationMatrix,
  transformPoint,
} from "../geometry/matrix";
import { clipPolygonToHalfPlane } from "../geometry/outline";
import {
  computeDirectionDeg,
  computeDistance,
  computePolarPoint,
  computeSignedAngleDeg,
  computeVertexAngleDeg,
  subtractPoints,
  type Point,
} from "../geometry/point";
import type { Polygon } from "../geometry/polygon";
import type { AnnotationOfKind } from "../plan/annotationSchema";
import { getImageCorners, type ImageSize } from "../plan/orientation";
import type { CutFragment } from "../plan/planSchema";

export type WedgeCut = AnnotationOfKind<"wedgeCut">;

export const MIN_WEDGE_ANGLE_DEG = 0.5;
export const MAX_WEDGE_ANGLE_DEG = 90;

/** Farther than any pixel of any crop of the image can be from the apex. */
const UNBOUNDED_DISTANCE_PX = 10_000;
const ROUNDING_TOLERANCE = 1e-6;

export function computeWedgeAngleDeg([apex, proximalEnd, distalEnd]: WedgeCut["points"]): number {
  return computeVertexAngleDeg(proximalEnd, apex, distalEnd);
}

export function isWedgeValid(points: WedgeCut["points"]): boolean {
  const angleDeg = computeWedgeAngleDeg(points);
  return (
    angleDeg >= MIN_WEDGE_ANGLE_DEG - ROUNDING_TOLERANCE &&
    angleDeg <= MAX_WEDGE_ANGLE_DEG + ROUNDING_TOLERANCE
  );
}

/** Returns the clockwise angle from the proximal arm to the distal arm. */
export function computeSignedWedgeAngleDeg({ points }: WedgeCut): number {
  const [apex, proximalEnd, distalEnd] = points;
  return computeSignedAngleDeg(proximalEnd, apex, distalEnd);
}

export function hasSideChanged(previous: WedgeCut, wedge: WedgeCut): boolean {
  return computeSignedWedgeAngleDeg(previous) * computeSignedWedgeAngleDeg(wedge) < 0;
}

/** Returns the line along which the distal fragment parts from the rest. */
function getCutLine({ points: [apex, proximalEnd, distalEnd], correction }: WedgeCut): Line {
  return [apex, correction === "opening" ? proximalEnd : distalEnd];
}

function isOnCutLine(wedge: WedgeCut, vertex: Point): boolean {
  return Math.abs(computeSignedDistanceToLine(vertex, getCutLine(wedge))) < ROUNDING_TOLERANCE;
}

/** Returns the fragment's outline as the surgeon sees and edits it, within the image. */
export function getEditableOutline(
  wedge: WedgeCut,
  fragment: CutFragment,
  imageSize: ImageSize,
): Polygon {
  if (wedge.isOutlineEdited) return fragment.polygon;
  const distalSide = Math.sign(computeSignedWedgeAngleDeg(wedge));
  const outline = clipPolygonToHalfPlane(getImageCorners(imageSize), getCutLine(wedge), distalSide);
  return outline.length >= 3 ? outline : fragment.polygon;
}

/** Keeps a vertex of the cut surface on the cut, and every other vertex on the distal side. */
export function constrainOutlineVertex(
  wedge: WedgeCut,
  vertex: Point | undefined,
  target: Point,
): Point {
  const cutLine = getCutLine(wedge);
  const isProximal =
    computeSignedDistanceToLine(target, cutLine) * computeSignedWedgeAngleDeg(wedge) < 0;
  const staysOnCut = vertex !== undefined && isOnCutLine(wedge, vertex);
  return isProximal || staysOnCut ? projectPointOntoLine(target, cutLine) : target;
}

/** Returns an edited outline after the wedge has changed: its cut surface follows the cut. */
export function moveOutlineWithCut(outline: Polygon, previous: WedgeCut, wedge: WedgeCut): Point[] {
  const [previousApex, previousEnd] = getCutLine(previous);
  const [apex, end] = getCutLine(wedge);
  const rotationDeg =
    computeDirectionDeg(apex, end) - computeDirectionDeg(previousApex, previousEnd);
  const matrix = composeMatrices(
    createRotationMatrix(rotationDeg, previousApex),
    createTranslationMatrix(subtractPoints(apex, previousApex)),
  );
  return outline.map((vertex) =>
    isOnCutLine(previous, vertex)
      ? transformPoint(matrix, vertex)
      : constrainOutlineVertex(wedge, undefined, vertex),
  );
}

export function createUnboundedOutline(wedge: WedgeCut): Point[] {
  const [apex, end] = getCutLine(wedge);
  const cutDeg = computeDirectionDeg(apex, end);
  const distalDeg = cutDeg + 90 * Math.sign(computeSignedWedgeAngleDeg(wedge));
  const front = computePolarPoint(apex, UNBOUNDED_DISTANCE_PX, cutDeg);
  const back = computePolarPoint(apex, -UNBOUNDED_DISTANCE_PX, cutDeg);
  const moveDistally = (point: Point) => computePolarPoint(point, UNBOUNDED_DISTANCE_PX, distalDeg);
  return [back, front, moveDistally(front), moveDistally(back)];
}

/** The removed bone reaches as far along the arms as the outline does. */
export function computeExcisedPolygon(wedge: WedgeCut, outline: Polygon): Point[] | null {
  if (wedge.correction !== "closing") return null;
  const [apex, proximalEnd, distalEnd] = wedge.points;
  const frontVertices = outline.filter(
    (vertex) => isOnCutLine(wedge, vertex) && computeVertexAngleDeg(vertex, apex, distalEnd) < 90,
  );
  const lengthPx = Math.max(
    ...[proximalEnd, distalEnd, ...frontVertices].map((point) => computeDistance(apex, point)),
  );
  const extendArm = (end: Point) =>
    computePolarPoint(apex, lengthPx, computeDirectionDeg(apex, end));
  return [apex, extendArm(proximalEnd), extendArm(distalEnd)];
}

/** Returns `fragment` in the position that the wedge's correction gives it. */
export function applyWedgeCorrection(wedge: WedgeCut, fragment: CutFragment): CutFragment {
  const [apex, proximalEnd, distalEnd] = wedge.points;
  const uncorrected = resetFragmentMotion({ ...fragment, pivot: apex });
  const angleDeg = computeSignedWedgeAngleDeg(wedge);
  if (wedge.correction === "none") return uncorrected;
  if (wedge.correction === "opening") return { ...uncorrected, rotDeg: angleDeg };

  const closed = { ...uncorrected, rotDeg: -angleDeg };
  if (!wedge.areEndsAligned) return closed;
  const closedEnd = transformPoint(createRotationMatrix(-angleDeg, apex), distalEnd);
  const { x, y } = subtractPoints(proximalEnd, closedEnd);
  return { ...closed, dx: x, dy: y };
}
