import type { ImageAdjustments, PixelLayer } from "@kerf/planning";
import {
  drawAsPicture,
  ImageFormat,
  Skia,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia";

import { colors } from "../../theme";
import { RadiographLayers } from "../canvas/RadiographLayers";
import { EXPORT_PIXELS_PER_POINT, type FigureLayout } from "./figureLayout";

const JPEG_QUALITY = 88;

export interface RadiographSource {
  /** The image is disposed of as soon as it is drawn. */
  decodeImage: () => Promise<SkImage>;
  adjustments: ImageAdjustments;
  layers: readonly PixelLayer[];
  /** From 0 to 1. */
  opacity: number;
}

export interface RasterOptions {
  /** Defaults to the resolution of a shared PNG. */
  longSidePx?: number;
  /** Defaults to PNG. */
  format?: "png" | "jpeg";
}

async function drawRadiograph(canvas: SkCanvas, source: RadiographSource): Promise<void> {
  const image = await source.decodeImage();
  try {
    const picture = await drawAsPicture(
      <RadiographLayers image={image} adjustments={source.adjustments} layers={source.layers} />,
    );
    // One layer for the whole radiograph, so that overlapping fragments are not blended twice.
    const paint = Skia.Paint();
    paint.setAlphaf(source.opacity);
    canvas.saveLayer(paint);
    canvas.drawPicture(picture);
    canvas.restore();
    for (const resource of [paint, picture]) resource.dispose();
  } finally {
    image.dispose();
  }
}

/** Returns an encoded image of the whole figure: `sources` on black, bottom first. */
export async function flattenRadiographs(
  sources: readonly RadiographSource[],
  { size, viewport }: FigureLayout,
  { longSidePx, format = "png" }: RasterOptions = {},
): Promise<Uint8Array> {
  const pixelsPerPoint =
    longSidePx === undefined
      ? EXPORT_PIXELS_PER_POINT
      : longSidePx / Math.max(size.width, size.height);
  const widthPx = Math.round(size.width * pixelsPerPoint);
  const heightPx = Math.round(size.height * pixelsPerPoint);

  // A raster surface needs no GPU context, and its pixels can be encoded without a read-back.
  const surface = Skia.Surface.Make(widthPx, heightPx);
  if (surface === null) throw new Error(`Cannot allocate a surface of ${widthPx}×${heightPx} px`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(colors.canvas.background));
    canvas.scale(widthPx / size.width, heightPx / size.height);
    canvas.translate(viewport.offsetX, viewport.offsetY);
    canvas.scale(viewport.scale, viewport.scale);
    for (const source of sources) await drawRadiograph(canvas, source);

    const snapshot = surface.makeImageSnapshot();
    const bytes =
      format === "jpeg"
        ? snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)
        : snapshot.encodeToBytes();
    snapshot.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}
