import { computeDistance, subtractPoints, type ImageSize, type Point } from "@kerf/planning";

import { HANDLE_TOUCH_RADIUS_PT } from "../canvas/handlePath";
import {
  CROP_ANCHORS,
  getAnchorPoint,
  moveCropRect,
  resizeCropRect,
  type CropAnchor,
  type CropRect,
} from "./cropRect";

export interface CropDrag {
  /** The grabbed handle, or null when the whole frame moves. */
  anchor: CropAnchor | null;
  startPoint: Point;
  startRect: CropRect;
}

function findNearestAnchor(rect: CropRect, point: Point, radiusPx: number): CropAnchor | null {
  let nearestAnchor: CropAnchor | null = null;
  let nearestDistancePx = radiusPx;
  for (const anchor of CROP_ANCHORS) {
    const distancePx = computeDistance(point, getAnchorPoint(rect, anchor));
    if (distancePx < nearestDistancePx) {
      nearestAnchor = anchor;
      nearestDistancePx = distancePx;
    }
  }
  return nearestAnchor;
}

/**
 * Returns the drag that a touch at `point` starts, or null when it should pan the view instead.
 * `scale` is the zoom in screen points per image pixel.
 */
export function startCropDrag(
  rect: CropRect,
  bounds: ImageSize,
  point: Point,
  scale: number,
): CropDrag | null {
  const anchor = findNearestAnchor(rect, point, HANDLE_TOUCH_RADIUS_PT / scale);
  const isInside =
    point.x >= rect.x &&
    point.x <= rect.x + rect.w &&
    point.y >= rect.y &&
    point.y <= rect.y + rect.h;
  const isMovable = rect.w < bounds.widthPx || rect.h < bounds.heightPx;
  if (anchor === null && !(isInside && isMovable)) return null;
  return { anchor, startPoint: point, startRect: rect };
}

/** Applies the finger's offset, not its position, so a grabbed handle does not jump. */
export function computeDraggedRect(drag: CropDrag, point: Point, bounds: ImageSize): CropRect {
  const offset = subtractPoints(point, drag.startPoint);
  return drag.anchor === null
    ? moveCropRect(drag.startRect, offset, bounds)
    : resizeCropRect(drag.startRect, drag.anchor, offset, bounds);
}
