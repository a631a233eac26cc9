import {
  composeMatrices,
  isReflection,
  computeMatrixScale,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
  invertMatrix,
  transformPoint,
  type Matrix,
} from "../geometry/matrix";
import { computeDirectionDeg, computeDistance, scalePoint, type Point } from "../geometry/point";
import type { PlanImage, Registration } from "../plan/imageSchema";
import { computeSourceToProcessedMatrix } from "../plan/orientation";

/** The least distance between two landmarks, as a fraction of the image's longer side. */
const MIN_LANDMARK_DISTANCE_RATIO = 0.1;
const MAX_SCALE_MISMATCH_PERCENT = 5;

export type LandmarkPair = Registration["preopPoints"];

/** A registration as the user sees it: points and mirroring refer to the processed images. */
export type Landmarks = Omit<Registration, "preopImageId">;

export function findRegistration(preop: PlanImage, postop: PlanImage): Registration | null {
  return postop.registrations.find(({ preopImageId }) => preopImageId === preop.id) ?? null;
}

function transformPair(matrix: Matrix, [first, second]: LandmarkPair): LandmarkPair {
  return [transformPoint(matrix, first), transformPoint(matrix, second)];
}

/** Converts between source and processed mirroring, in either direction. */
function convertMirroring(preop: PlanImage, postop: PlanImage, isMirrored: boolean): boolean {
  return preop.mirrored === postop.mirrored ? isMirrored : !isMirrored;
}

/** Returns the pair's registration in the pixels of the current crops, or null if it has none. */
export function findLandmarks(preop: PlanImage, postop: PlanImage): Landmarks | null {
  const registration = findRegistration(preop, postop);
  if (registration === null) return null;
  return {
    preopPoints: transformPair(computeSourceToProcessedMatrix(preop), registration.preopPoints),
    postopPoints: transformPair(computeSourceToProcessedMatrix(postop), registration.postopPoints),
    isMirrored: convertMirroring(preop, postop, registration.isMirrored),
  };
}

/** Over a short distance, a small error in one point turns and scales the whole image. */
export function areLandmarksTooClose(image: PlanImage, [first, second]: LandmarkPair): boolean {
  const minDistancePx = MIN_LANDMARK_DISTANCE_RATIO * Math.max(image.widthPx, image.heightPx);
  return computeDistance(first, second) < minDistancePx;
}

function convertToSourcePoints(image: PlanImage, points: LandmarkPair): LandmarkPair {
  return transformPair(invertMatrix(computeSourceToProcessedMatrix(image)), points);
}

/** Returns `postop` without its registration to `preop`. */
export function removeRegistration(preop: PlanImage, postop: PlanImage): PlanImage {
  const registrations = postop.registrations.filter((entry) => entry.preopImageId !== preop.id);
  return { ...postop, registrations };
}

/** Returns `postop` registered to `preop`. No other field changes. */
export function registerImage(
  preop: PlanImage,
  postop: PlanImage,
  landmarks: Landmarks,
): PlanImage {
  const registration = {
    preopImageId: preop.id,
    preopPoints: convertToSourcePoints(preop, landmarks.preopPoints),
    postopPoints: convertToSourcePoints(postop, landmarks.postopPoints),
    isMirrored: convertMirroring(preop, postop, landmarks.isMirrored),
  };
  const { registrations } = removeRegistration(preop, postop);
  return { ...postop, registrations: [...registrations, registration] };
}

/** Returns the similarity transform that takes each postop landmark to its preop landmark. */
function computeLandmarkMatrix({ preopPoints, postopPoints, isMirrored }: Landmarks): Matrix {
  const scale = computeDistance(...preopPoints) / computeDistance(...postopPoints);
  return composeMatrices(
    createTranslationMatrix(scalePoint(postopPoints[0], -1)),
    createRotationMatrix(-computeDirectionDeg(...postopPoints)),
    // The landmarks now lie on the x axis, so a reflection in it leaves both where they are.
    createScaleMatrix(scale, isMirrored ? -scale : scale),
    createRotationMatrix(computeDirectionDeg(...preopPoints)),
    createTranslationMatrix(preopPoints[0]),
  );
}

/** Returns preop pixels per postop pixel by the calibrations, or null unless both have one. */
function computeCalibratedScale(preop: PlanImage, postop: PlanImage): number | null {
  return preop.mmPerPx === null || postop.mmPerPx === null ? null : postop.mmPerPx / preop.mmPerPx;
}

function computeImageCentre({ widthPx, heightPx }: PlanImage): Point {
  return { x: widthPx / 2, y: heightPx / 2 };
}

/**
 * Maps processed postop pixels to processed preop pixels. Without a registration the images are
 * centred: at the same true scale if both are calibrated, and otherwise at the same height.
 */
export function computeComparisonMatrix(preop: PlanImage, postop: PlanImage): Matrix {
  const landmarks = findLandmarks(preop, postop);
  if (landmarks !== null) return computeLandmarkMatrix(landmarks);
  const scale = computeCalibratedScale(preop, postop) ?? preop.heightPx / postop.heightPx;
  return composeMatrices(
    createTranslationMatrix(scalePoint(computeImageCentre(postop), -1)),
    createScaleMatrix(scale, scale),
    createTranslationMatrix(computeImageCentre(preop)),
  );
}

/**
 * Returns the percentage by which the registration draws `postop` larger (positive) or smaller
 * than the calibrations imply. Returns null within 5%, or unless both images are calibrated.
 */
export function findScaleMismatchPercent(preop: PlanImage, postop: PlanImage): number | null {
  const calibratedScale = computeCalibratedScale(preop, postop);
  if (calibratedScale === null) return null;
  const scale = computeMatrixScale(computeComparisonMatrix(preop, postop));
  // Rounded as it is shown, so that a warning never reads 5.0%.
  const percent = Math.round(1000 * (scale / calibratedScale - 1)) / 10;
  return Math.abs(percent) > MAX_SCALE_MISMATCH_PERCENT ? percent : null;
}

/** Whether `image`, drawn through `matrix`, is the mirror image of the radiograph as it was taken. */
export function isShownMirrored(image: PlanImage, matrix: Matrix): boolean {
  return image.mirrored !== isReflection(matrix);
}
