import type { ImageOrientation, ImageSize, Point } from "@kerf/planning";

import { clampValue } from "../canvas/viewport";

export type CropRect = ImageOrientation["cropRect"];

/** The edges that a handle moves on each axis: 0 is left or top, 1 right or bottom, 0.5 neither. */
export interface CropAnchor {
  x: 0 | 0.5 | 1;
  y: 0 | 0.5 | 1;
}

/** Corners come first, so that they win a tie in hit testing. */
export const CROP_ANCHORS: readonly CropAnchor[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
  { x: 0.5, y: 0 },
  { x: 1, y: 0.5 },
  { x: 0.5, y: 1 },
  { x: 0, y: 0.5 },
];

const MIN_CROP_SIDE_PX = 32;

export function createFullCropRect({ widthPx, heightPx }: ImageSize): CropRect {
  return { x: 0, y: 0, w: widthPx, h: heightPx };
}

export function getAnchorPoint(rect: CropRect, anchor: CropAnchor): Point {
  return { x: rect.x + rect.w * anchor.x, y: rect.y + rect.h * anchor.y };
}

/** Rounds `rect` to whole pixels and moves it inside `bounds`, shrinking it only if it must. */
export function clampCropRect(rect: CropRect, bounds: ImageSize): CropRect {
  const w = clampValue(Math.round(rect.w), 1, bounds.widthPx);
  const h = clampValue(Math.round(rect.h), 1, bounds.heightPx);
  return {
    x: clampValue(Math.round(rect.x), 0, bounds.widthPx - w),
    y: clampValue(Math.round(rect.y), 0, bounds.heightPx - h),
    w,
    h,
  };
}

export function moveCropRect(rect: CropRect, offset: Point, bounds: ImageSize): CropRect {
  return clampCropRect({ ...rect, x: rect.x + offset.x, y: rect.y + offset.y }, bounds);
}

function resizeInterval(
  [start, length]: [number, number],
  anchor: CropAnchor["x"],
  offsetPx: number,
  limitPx: number,
): [start: number, length: number] {
  const minLength = Math.min(MIN_CROP_SIDE_PX, length);
  const end = start + length;
  if (anchor === 0) {
    const movedStart = clampValue(Math.round(start + offsetPx), 0, end - minLength);
    return [movedStart, end - movedStart];
  }
  if (anchor === 1) {
    return [start, clampValue(Math.round(length + offsetPx), minLength, limitPx - start)];
  }
  return [start, length];
}

/** Moves the edges at `anchor` by `offset`. The opposite edges stay where they are. */
export function resizeCropRect(
  rect: CropRect,
  anchor: CropAnchor,
  offset: Point,
  bounds: ImageSize,
): CropRect {
  const [x, w] = resizeInterval([rect.x, rect.w], anchor.x, offset.x, bounds.widthPx);
  const [y, h] = resizeInterval([rect.y, rect.h], anchor.y, offset.y, bounds.heightPx);
  return { x, y, w, h };
}
