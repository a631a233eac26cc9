import type { Point } from "@kerf/planning";

import { createAnchoredViewport, type Viewport } from "./viewport";

export const MAGNIFIER_DIAMETER_PT = 124;
export const MAGNIFIER_MARGIN_PT = 12;
export const MAGNIFIER_CENTRE = { x: MAGNIFIER_DIAMETER_PT / 2, y: MAGNIFIER_DIAMETER_PT / 2 };

const MAGNIFICATION = 3;
const FINGER_CLEARANCE_PT = 44;

export function computeMagnifierViewport(imagePoint: Point, canvasViewport: Viewport): Viewport {
  "worklet";
  return createAnchoredViewport(imagePoint, MAGNIFIER_CENTRE, canvasViewport.scale * MAGNIFICATION);
}

/** Returns the magnifier's left edge: the top left corner, unless `screenPoint` is near it. */
export function computeMagnifierLeft(screenPoint: Point, availableWidthPt: number): number {
  "worklet";
  const extentPt = MAGNIFIER_MARGIN_PT + MAGNIFIER_DIAMETER_PT;
  const isNearTopLeft =
    screenPoint.x < Math.min(extentPt + FINGER_CLEARANCE_PT, availableWidthPt / 2) &&
    screenPoint.y < extentPt + FINGER_CLEARANCE_PT;
  return isNearTopLeft ? availableWidthPt - extentPt : MAGNIFIER_MARGIN_PT;
}
