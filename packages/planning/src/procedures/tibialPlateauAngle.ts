import { convertRadiansToDegrees } from "../geometry/angle";
import {
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  computeMidpoint,
  subtractPoints,
  type Point,
} from "../geometry/point";

export interface TibialLandmarks {
  cranialPlateau: Point;
  caudalPlateau: Point;
  intercondylarEminence: Point;
  talusCentre: Point;
}

function getVectors(landmarks: TibialLandmarks): [axis: Point, plateau: Point] {
  return [
    subtractPoints(landmarks.intercondylarEminence, landmarks.talusCentre),
    subtractPoints(landmarks.cranialPlateau, landmarks.caudalPlateau),
  ];
}

/** In degrees, negative when over-rotated. Scale, rotation and mirroring do not change it. */
export function measureTibialPlateauAngle(landmarks: TibialLandmarks): number {
  const vectors = getVectors(landmarks);
  return convertRadiansToDegrees(
    Math.atan2(computeDotProduct(...vectors), Math.abs(computeCrossProduct(...vectors))),
  );
}

/** Returns 1 if cranial is clockwise from proximal on screen, as when a limb faces right, else -1. */
export function getCranialSign(landmarks: TibialLandmarks): 1 | -1 {
  return computeCrossProduct(...getVectors(landmarks)) >= 0 ? 1 : -1;
}

/** Returns the order that makes sense on an uncut tibia, or null if `landmarks` already have it. */
export function correctReversedLandmarks(landmarks: TibialLandmarks): TibialLandmarks | null {
  const { cranialPlateau, caudalPlateau, intercondylarEminence, talusCentre } = landmarks;
  const plateauCentre = computeMidpoint(cranialPlateau, caudalPlateau);
  const isAxisReversed =
    computeDistance(plateauCentre, intercondylarEminence) >
    computeDistance(plateauCentre, talusCentre);
  const corrected = isAxisReversed
    ? { ...landmarks, intercondylarEminence: talusCentre, talusCentre: intercondylarEminence }
    : landmarks;
  if (measureTibialPlateauAngle(corrected) >= 0) return isAxisReversed ? corrected : null;
  return { ...corrected, cranialPlateau: caudalPlateau, caudalPlateau: cranialPlateau };
}
