import { convertRadiansToDegrees } from "../geometry/angle";
import { listEdges } from "../geometry/outline";
import {
  computeCrossProduct,
  computeDistance,
  computeSignedAngleDeg,
  subtractPoints,
  type Point,
} from "../geometry/point";
import { MAX_IMAGE_SIDE_PX } from "../plan/imageSchema";

/** Row-major. */
type Matrix3 = [number, number, number, number, number, number, number, number, number];

interface PerspectiveInput {
  /** Clockwise from the top left. */
  corners: readonly Point[];
  /** The size of the uncropped photo, whose centre is on the optical axis. */
  widthPx: number;
  heightPx: number;
  focalLength35mm?: number | null;
}

export interface PerspectiveCorrection {
  /** Row-major 3 × 3, from photo pixels to corrected pixels. */
  homographyMatrix: number[];
  widthPx: number;
  heightPx: number;
}

/** A phone's main camera. */
const DEFAULT_FOCAL_LENGTH_35MM = 26;
const FULL_FRAME_DIAGONAL_MM = 43.27;
const MIN_CORNER_ANGLE_DEG = 10;
const MIN_EDGE_LENGTH_PX = 20;
/** Corners that are 2 px out give under 1°, so more than this is a misplaced corner. */
const MAX_SKEW_DEG = 3;

function isConvexAndClockwise(corners: readonly Point[]): boolean {
  return listEdges(corners).every(([previous, corner], index) => {
    const angleDeg = computeSignedAngleDeg(
      corners[(index + 2) % corners.length] ?? corner,
      corner,
      previous,
    );
    return (
      computeDistance(previous, corner) >= MIN_EDGE_LENGTH_PX &&
      angleDeg >= MIN_CORNER_ANGLE_DEG &&
      angleDeg <= 180 - MIN_CORNER_ANGLE_DEG
    );
  });
}

/** Returns the homography that maps the unit square's corners to these. */
function mapUnitSquare(
  topLeft: Point,
  topRight: Point,
  bottomRight: Point,
  bottomLeft: Point,
): Matrix3 {
  const rightEdge = subtractPoints(topRight, bottomRight);
  const bottomEdge = subtractPoints(bottomLeft, bottomRight);
  const skew = subtractPoints(subtractPoints(topLeft, topRight), bottomEdge);
  const determinant = computeCrossProduct(rightEdge, bottomEdge);
  const g = computeCrossProduct(skew, bottomEdge) / determinant;
  const h = computeCrossProduct(rightEdge, skew) / determinant;
  // prettier-ignore
  return [
    topRight.x * (1 + g) - topLeft.x, bottomLeft.x * (1 + h) - topLeft.x, topLeft.x,
    topRight.y * (1 + g) - topLeft.y, bottomLeft.y * (1 + h) - topLeft.y, topLeft.y,
    g, h, 1,
  ];
}

function invertMatrix3([a, b, c, d, e, f, g, h, i]: Matrix3): number[] {
  // prettier-ignore
  const adjugate = [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
  const determinant = a * (e * i - f * h) + b * (f * g - d * i) + c * (d * h - e * g);
  return adjugate.map((value) => value / determinant);
}

/** Returns the photographed parallelogram's width over its height, and its departure from a right angle. */
function computeTrueShape(
  [a, b, , d, e, , g, h]: Matrix3,
  { widthPx, heightPx, focalLength35mm }: PerspectiveInput,
): { aspectRatio: number; skewDeg: number } {
  const focalLengthPx =
    ((focalLength35mm || DEFAULT_FOCAL_LENGTH_35MM) / FULL_FRAME_DIAGONAL_MM) *
    Math.hypot(widthPx, heightPx);
  const computeEdge = (x: number, y: number, w: number) => ({
    x: x - (w * widthPx) / 2,
    y: y - (w * heightPx) / 2,
    z: w * focalLengthPx,
  });
  const top = computeEdge(a, d, g);
  const left = computeEdge(b, e, h);
  const topLength = Math.hypot(top.x, top.y, top.z);
  const leftLength = Math.hypot(left.x, left.y, left.z);
  const cosine = (top.x * left.x + top.y * left.y + top.z * left.z) / (topLength * leftLength);
  return {
    aspectRatio: topLength / leftLength,
    skewDeg: Math.abs(convertRadiansToDegrees(Math.asin(cosine))),
  };
}

/**
 * Maps a photographed rectangle to its true shape. Returns null unless `corners` are convex and
 * clockwise and, if the focal length is known, can be those of a rectangle.
 */
export function computePerspectiveCorrection(
  input: PerspectiveInput,
): PerspectiveCorrection | null {
  const [topLeft, topRight, bottomRight, bottomLeft] = input.corners;
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) return null;
  if (input.corners.length !== 4 || !isConvexAndClockwise(input.corners)) return null;

  const squareMatrix = mapUnitSquare(topLeft, topRight, bottomRight, bottomLeft);
  const { aspectRatio, skewDeg } = computeTrueShape(squareMatrix, input);
  if (input.focalLength35mm && skewDeg > MAX_SKEW_DEG) return null;
  // The nearest edge keeps its resolution, up to the limit.
  const fullResolutionHeightPx = Math.max(
    computeDistance(topLeft, bottomLeft),
    computeDistance(topRight, bottomRight),
    computeDistance(topLeft, topRight) / aspectRatio,
    computeDistance(bottomLeft, bottomRight) / aspectRatio,
  );
  const exactHeightPx = Math.min(
    fullResolutionHeightPx,
    MAX_IMAGE_SIDE_PX / Math.max(1, aspectRatio),
  );
  const exactWidthPx = exactHeightPx * aspectRatio;

  // The matrix uses the exact sizes, since rounding them would change the aspect ratio.
  const rowScales = [exactWidthPx, exactHeightPx, 1];
  return {
    homographyMatrix: invertMatrix3(squareMatrix).map(
      (value, index) => value * (rowScales[Math.floor(index / 3)] ?? 1),
    ),
    widthPx: Math.max(1, Math.round(exactWidthPx)),
    heightPx: Math.max(1, Math.round(exactHeightPx)),
  };
}
