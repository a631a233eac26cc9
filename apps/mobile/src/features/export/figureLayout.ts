import type { Bounds } from "@kerf/planning";

import {
  computeCentre,
  createAnchoredViewport,
  type Size,
  type Viewport,
} from "../canvas/viewport";

/** An export is designed in canvas points, with its long side at about this length. */
const EXPORT_LONG_SIDE_PT = 800;
const EXPORT_LONG_SIDE_PX = 2048;
export const EXPORT_PIXELS_PER_POINT = EXPORT_LONG_SIDE_PX / EXPORT_LONG_SIDE_PT;

export const FIGURE_MARGIN_PT = 20;

const TYPICAL_CAPTION_HEIGHT_PT = 125;
/** Leaves room for labels and for the caption beside a narrow or flat image. */
const MIN_FIGURE_SIZE: Size = { width: 450, height: 225 };
/** With the margin, a strip under the radiograph that holds the scale bar. */
const SCALE_BAR_INSET_PT = 20;
/** 25 pt is 64 px, so that a figure's sides are whole pixels. */
const SIZE_STEP_PT = 25;

export interface FigureLayout {
  /** In points. */
  size: Size;
  viewport: Viewport;
}

function roundUpToStep(lengthPt: number): number {
  return Math.ceil(Math.round(lengthPt) / SIZE_STEP_PT) * SIZE_STEP_PT;
}

/** Fits `extent`, in image pixels, into the part of an export above its caption. */
export function computeFigureLayout(extent: Bounds, hasScaleBar: boolean): FigureLayout {
  const widthPx = extent.maxX - extent.minX;
  const heightPx = extent.maxY - extent.minY;
  const bottomInsetPt = hasScaleBar ? SCALE_BAR_INSET_PT : 0;
  const horizontalPaddingPt = 2 * FIGURE_MARGIN_PT;
  const verticalPaddingPt = 2 * FIGURE_MARGIN_PT + bottomInsetPt;
  const scale = Math.min(
    (EXPORT_LONG_SIDE_PT - horizontalPaddingPt) / widthPx,
    (EXPORT_LONG_SIDE_PT - TYPICAL_CAPTION_HEIGHT_PT - verticalPaddingPt) / heightPx,
  );
  const size = {
    width: Math.max(roundUpToStep(widthPx * scale + horizontalPaddingPt), MIN_FIGURE_SIZE.width),
    height: Math.max(roundUpToStep(heightPx * scale + verticalPaddingPt), MIN_FIGURE_SIZE.height),
  };
  const viewport = createAnchoredViewport(
    { x: extent.minX + widthPx / 2, y: extent.minY + heightPx / 2 },
    computeCentre({ width: size.width, height: size.height - bottomInsetPt }),
    scale,
  );
  return { size, viewport };
}
