import { MIN_WEDGE_ANGLE_DEG, type WedgeCut } from "../annotations/wedgeGeometry";
import { convertDegreesToRadians, normaliseSignedAngleDeg } from "../geometry/angle";
import {
  computeSignedDistanceToLine,
  intersectLines,
  projectPointOntoLine,
  type Line,
} from "../geometry/line";
import {
  computeDirectionDeg,
  computeDistance,
  computePolarPoint,
  type Point,
} from "../geometry/point";
import { convertAxisToLine, getSideSign, type BoneAxes } from "./boneAxes";
import type { BoneSide, DeformitySetup, JointReference, WedgeType } from "./deformitySchema";

export type DeformityDirection = "varus" | "valgus" | "procurvatum" | "recurvatum";

const DIRECTION_BY_CONVEX_SIDE = {
  frontal: { lateral: "varus", medial: "valgus" },
  sagittal: { lateral: "procurvatum", medial: "recurvatum" },
} as const;

/** Returns the clockwise angle from the proximal axis to the distal axis. */
export function computeDeviationDeg({ proximal, distal }: BoneAxes): number {
  return normaliseSignedAngleDeg(distal.directionDeg - proximal.directionDeg);
}

/** Returns null for axes that are closer to parallel than the smallest wedge. */
export function findCora(axes: BoneAxes): Point | null {
  if (Math.abs(computeDeviationDeg(axes)) < MIN_WEDGE_ANGLE_DEG) return null;
  return intersectLines(convertAxisToLine(axes.proximal), convertAxisToLine(axes.distal));
}

/** Returns the direction midway between the axes, pointing distally. */
export function computeMeanDirectionDeg(axes: BoneAxes): number {
  return axes.proximal.directionDeg + computeDeviationDeg(axes) / 2;
}

/** Returns the transverse bisector, which starts at the CORA. Returns null if there is no CORA. */
export function findBisector(axes: BoneAxes): Line | null {
  const cora = findCora(axes);
  return cora && [cora, computePolarPoint(cora, 1, computeMeanDirectionDeg(axes) + 90)];
}

/** The distal end deviates towards the concave side. */
export function getConvexSide(axes: BoneAxes, isLateralClockwise: boolean): BoneSide {
  const lateralDeviationDeg =
    computeDeviationDeg(axes) * getSideSign("lateral", isLateralClockwise);
  return lateralDeviationDeg > 0 ? "medial" : "lateral";
}

export function getDeformityDirection(
  plane: DeformitySetup["plane"],
  convexSide: BoneSide,
): DeformityDirection {
  return DIRECTION_BY_CONVEX_SIDE[plane][convexSide];
}

/** Returns the angle between a joint line and the other end's axis, on the reference's side. */
export function measureJointAngleDeg(
  axes: BoneAxes,
  { angleDeg, side }: JointReference,
  isLateralClockwise: boolean,
): number {
  return angleDeg - getSideSign(side, isLateralClockwise) * computeDeviationDeg(axes);
}

/** Returns the distance between the axes at the level of `point`. */
export function measureAxisOffsetPx({ proximal, distal }: BoneAxes, point: Point): number {
  const pointOnAxis = projectPointOntoLine(point, convertAxisToLine(proximal));
  return Math.abs(computeSignedDistanceToLine(pointOnAxis, convertAxisToLine(distal)));
}

/**
 * Returns the hinge and the two exits of the wedge that makes the axes parallel. They also become
 * collinear if the hinge is on the bisector. `cortexPoints` may be in either order.
 */
export function computeCorrectiveWedge(
  axes: BoneAxes,
  [first, second]: readonly [Point, Point],
  wedgeType: WedgeType,
): WedgeCut["points"] {
  const deviationDeg = computeDeviationDeg(axes);
  const boneLine = convertAxisToLine({
    origin: first,
    directionDeg: computeMeanDirectionDeg(axes),
  });
  const isSecondConcave = computeSignedDistanceToLine(second, boneLine) * deviationDeg > 0;
  const [concave, convex] = isSecondConcave ? [second, first] : [first, second];
  const widthPx = computeDistance(concave, convex);

  if (wedgeType === "opening") {
    const openedDeg = computeDirectionDeg(convex, concave) - deviationDeg;
    return [convex, concave, computePolarPoint(convex, widthPx, openedDeg)];
  }
  // Each cut meets, at a right angle, a cortex that runs through the convex point.
  const cutLengthPx = widthPx * Math.cos(convertDegreesToRadians(deviationDeg / 2));
  const middleDeg = computeDirectionDeg(concave, convex);
  return [
    concave,
    computePolarPoint(concave, cutLengthPx, middleDeg - deviationDeg / 2),
    computePolarPoint(concave, cutLengthPx, middleDeg + deviationDeg / 2),
  ];
}
