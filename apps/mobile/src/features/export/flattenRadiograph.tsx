import type { ImageAdjustments, PixelLayer } from "@kerf/planning";
import { drawAsPicture, Skia, type SkImage } from "@shopify/react-native-skia";

import { colors } from "../../theme";
import { RadiographLayers } from "../canvas/RadiographLayers";
import { EXPORT_PIXELS_PER_POINT, type FigureLayout } from "./figureLayout";

/** Returns a PNG of the whole figure that holds the radiograph and its fragments on black. */
export async function flattenRadiograph(
  image: SkImage,
  adjustments: ImageAdjustments,
  layers: readonly PixelLayer[],
  { size, viewport }: FigureLayout,
): Promise<Uint8Array> {
  const widthPx = Math.round(size.width * EXPORT_PIXELS_PER_POINT);
  const heightPx = Math.round(size.height * EXPORT_PIXELS_PER_POINT);
  const picture = await drawAsPicture(
    <RadiographLayers image={image} adjustments={adjustments} layers={layers} />,
  );

  // A raster surface needs no GPU context, and its pixels can be encoded without a read-back.
  const surface = Skia.Surface.Make(widthPx, heightPx);
  if (surface === null) throw new Error(`Cannot allocate a surface of ${widthPx}×${heightPx} px`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(colors.canvas.background));
  canvas.scale(EXPORT_PIXELS_PER_POINT, EXPORT_PIXELS_PER_POINT);
  canvas.translate(viewport.offsetX, viewport.offsetY);
  canvas.scale(viewport.scale, viewport.scale);
  canvas.drawPicture(picture);

  const snapshot = surface.makeImageSnapshot();
  const pngBytes = snapshot.encodeToBytes();
  for (const resource of [snapshot, surface, picture]) resource.dispose();
  return pngBytes;
}
