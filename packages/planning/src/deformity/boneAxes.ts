import { normaliseSignedAngleDeg } from "../geometry/angle";
import { computeSignedDistanceToLine, type Line } from "../geometry/line";
import {
  computeDirectionDeg,
  computeDistance,
  computeMidpoint,
  computePolarPoint,
  type Point,
} from "../geometry/point";
import type { BoneEnd, BoneSide, DeformitySetup } from "./deformitySchema";

/** Two mid-shaft points, or two points on the joint line and the joint's centre. */
export type AxisPoints = readonly [Point, Point] | readonly [Point, Point, Point];

export interface AxesInput {
  setup: DeformitySetup;
  axisPoints: Record<BoneEnd, AxisPoints>;
  isLateralClockwise: boolean;
}

export interface Axis {
  origin: Point;
  /** Points distally. */
  directionDeg: number;
}

export type BoneAxes = Record<BoneEnd, Axis>;

const MIN_DISTANCE_PX = 1e-3;
/** This close to a right angle with the bone, a line has no distal direction. */
const TRANSVERSE_TOLERANCE_DEG = 1e-3;

export function getAxisOrigin([first, second, jointCentre]: AxisPoints): Point {
  return jointCentre ?? computeMidpoint(first, second);
}

export function convertAxisToLine({ origin, directionDeg }: Axis): Line {
  return [origin, computePolarPoint(origin, 1, directionDeg)];
}

/** Returns 1 if `side` is clockwise from the distal direction, otherwise -1. */
export function getSideSign(side: BoneSide, isLateralClockwise: boolean): 1 | -1 {
  return (side === "lateral") === isLateralClockwise ? 1 : -1;
}

/** Returns the mid-shaft line, or the perpendicular to the joint line through the joint's centre. */
function computeBaseAxis(
  { setup, axisPoints }: Omit<AxesInput, "isLateralClockwise">,
  end: BoneEnd,
): Axis | null {
  const [first, second] = axisPoints[end];
  const boneLine = [getAxisOrigin(axisPoints.proximal), getAxisOrigin(axisPoints.distal)] as const;
  if (Math.min(computeDistance(first, second), computeDistance(...boneLine)) < MIN_DISTANCE_PX)
    return null;

  const lineDeg = computeDirectionDeg(first, second) + (setup.jointReferences[end] ? 90 : 0);
  const obliquityDeg = Math.abs(
    normaliseSignedAngleDeg(lineDeg - computeDirectionDeg(...boneLine)),
  );
  if (Math.abs(obliquityDeg - 90) < TRANSVERSE_TOLERANCE_DEG) return null;
  return {
    origin: getAxisOrigin(axisPoints[end]),
    directionDeg: obliquityDeg < 90 ? lineDeg : lineDeg + 180,
  };
}

function computeAxis(input: AxesInput, end: BoneEnd): Axis | null {
  const baseAxis = computeBaseAxis(input, end);
  const reference = input.setup.jointReferences[end];
  if (baseAxis === null || reference === null) return baseAxis;
  // The joint angle opens towards the shaft, so the same angle tilts the two ends opposite ways.
  const tiltDeg = end === "distal" ? reference.angleDeg - 90 : 90 - reference.angleDeg;
  const sideSign = getSideSign(reference.side, input.isLateralClockwise);
  return { ...baseAxis, directionDeg: baseAxis.directionDeg + sideSign * tiltDeg };
}

/** Returns null if points coincide, or an axis runs across the bone. */
export function computeBoneAxes(input: AxesInput): BoneAxes | null {
  const proximal = computeAxis(input, "proximal");
  const distal = computeAxis(input, "distal");
  return proximal && distal && { proximal, distal };
}

/** Judges by the nearer end, since the bone is bent. Returns null if there are no axes. */
export function isPointClockwiseOfBone(
  point: Point,
  input: Omit<AxesInput, "isLateralClockwise">,
): boolean | null {
  const proximal = computeBaseAxis(input, "proximal");
  const distal = computeBaseAxis(input, "distal");
  if (proximal === null || distal === null) return null;
  const isProximalNearer =
    computeDistance(point, proximal.origin) <= computeDistance(point, distal.origin);
  const nearerLine = convertAxisToLine(isProximalNearer ? proximal : distal);
  return computeSignedDistanceToLine(point, nearerLine) > 0;
}
