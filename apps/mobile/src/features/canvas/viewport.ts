import type { Point } from "@kerf/planning";

export interface Size {
  width: number;
  height: number;
}

/** Maps image pixels to screen points: screen = image × `scale` + offset. */
export interface Viewport {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export interface CanvasLayout {
  /** The extent to fit, in image pixels. */
  imageSize: Size;
  /** The part of the canvas above the bottom panel, in points. */
  visibleSize: Size;
}

/** The positions of two fingers, in points. */
export type PointPair = readonly [Point, Point];

const FIT_MARGIN_PT = 16;
const MAX_SCALE = 16;
const MIN_SCALE_TO_FIT_RATIO = 0.5;
const MIN_VISIBLE_IMAGE_PT = 64;

export function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

export function convertImageToScreen(point: Point, viewport: Viewport): Point {
  "worklet";
  return {
    x: point.x * viewport.scale + viewport.offsetX,
    y: point.y * viewport.scale + viewport.offsetY,
  };
}

export function convertScreenToImage(point: Point, viewport: Viewport): Point {
  "worklet";
  return {
    x: (point.x - viewport.offsetX) / viewport.scale,
    y: (point.y - viewport.offsetY) / viewport.scale,
  };
}

/** Pans up until each of `imageYs` that lies under the panel is above it. Others are ignored. */
export function panRowsAbovePanel(
  viewport: Viewport,
  imageYs: readonly number[],
  panel: { topPt: number; heightPt: number },
): Viewport {
  "worklet";
  const overlapsPt = imageYs
    .map((y) => convertImageToScreen({ x: 0, y }, viewport).y - panel.topPt)
    .filter((overlapPt) => overlapPt > 0 && overlapPt <= panel.heightPt);
  if (overlapsPt.length === 0) return viewport;
  return { ...viewport, offsetY: viewport.offsetY - Math.max(...overlapsPt) - FIT_MARGIN_PT };
}

export function computeCentre(size: Size): Point {
  "worklet";
  return { x: size.width / 2, y: size.height / 2 };
}

/** Returns the viewport that shows `imagePoint` at `screenPoint`. */
export function createAnchoredViewport(
  imagePoint: Point,
  screenPoint: Point,
  scale: number,
): Viewport {
  "worklet";
  return {
    scale,
    offsetX: screenPoint.x - imagePoint.x * scale,
    offsetY: screenPoint.y - imagePoint.y * scale,
  };
}

export function computeFitViewport({ imageSize, visibleSize }: CanvasLayout): Viewport {
  "worklet";
  // The lower bound keeps the scale positive when a panel covers the whole canvas.
  const widthPt = Math.max(visibleSize.width - 2 * FIT_MARGIN_PT, MIN_VISIBLE_IMAGE_PT);
  const heightPt = Math.max(visibleSize.height - 2 * FIT_MARGIN_PT, MIN_VISIBLE_IMAGE_PT);
  const scale = Math.min(widthPt / imageSize.width, heightPt / imageSize.height, MAX_SCALE);
  return createAnchoredViewport(computeCentre(imageSize), computeCentre(visibleSize), scale);
}

function clampOffset(offsetPt: number, imageLengthPt: number, visibleLengthPt: number): number {
  "worklet";
  const overlapPt = Math.min(MIN_VISIBLE_IMAGE_PT, imageLengthPt, visibleLengthPt);
  return clampValue(offsetPt, overlapPt - imageLengthPt, visibleLengthPt - overlapPt);
}

/** Keeps part of the image inside the visible area. */
function clampViewport(viewport: Viewport, { imageSize, visibleSize }: CanvasLayout): Viewport {
  "worklet";
  const { scale, offsetX, offsetY } = viewport;
  return {
    scale,
    offsetX: clampOffset(offsetX, imageSize.width * scale, visibleSize.width),
    offsetY: clampOffset(offsetY, imageSize.height * scale, visibleSize.height),
  };
}

/** Moves the pixel that was at screen point `start` to `end`. */
export function panViewport(
  viewport: Viewport,
  start: Point,
  end: Point,
  layout: CanvasLayout,
): Viewport {
  "worklet";
  const imagePoint = convertScreenToImage(start, viewport);
  return clampViewport(createAnchoredViewport(imagePoint, end, viewport.scale), layout);
}

function measurePointPair([first, second]: PointPair): { midpoint: Point; spanPt: number } {
  "worklet";
  return {
    midpoint: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    // Coincident fingers would otherwise divide by zero.
    spanPt: Math.max(Math.hypot(second.x - first.x, second.y - first.y), 1),
  };
}

/** Zooms by the change in finger span, keeping the same pixel midway between the fingers. */
export function pinchViewport(
  viewport: Viewport,
  startPoints: PointPair,
  endPoints: PointPair,
  layout: CanvasLayout,
): Viewport {
  "worklet";
  const start = measurePointPair(startPoints);
  const end = measurePointPair(endPoints);
  const minScale = Math.min(
    computeFitViewport(layout).scale * MIN_SCALE_TO_FIT_RATIO,
    viewport.scale,
  );
  const scale = clampValue((viewport.scale * end.spanPt) / start.spanPt, minScale, MAX_SCALE);
  const imagePoint = convertScreenToImage(start.midpoint, viewport);
  return clampViewport(createAnchoredViewport(imagePoint, end.midpoint, scale), layout);
}
