import type { PerspectiveCorrection } from "@kerf/planning";
import { ImageFormat, Skia, type SkImage } from "@shopify/react-native-skia";

import { colors } from "../../theme";

const JPEG_QUALITY = 95;
/** The cubic filter that blurs edges least. It needs no mipmaps, as a correction mostly enlarges. */
const CATMULL_ROM = { b: 0, c: 0.5 };

/** Resamples `image` through the homography and returns the file's bytes. The caller keeps `image`. */
export function encodeCorrectedImage(
  image: SkImage,
  { homographyMatrix, widthPx, heightPx }: PerspectiveCorrection,
  extension: "png" | "jpg",
): Uint8Array {
  // A raster surface has no GPU texture size limit.
  const surface = Skia.Surface.Make(widthPx, heightPx);
  if (surface === null) throw new Error(`Cannot allocate a surface of ${widthPx}×${heightPx} px`);
  let snapshot: SkImage | undefined;
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(colors.canvas.background));
    canvas.concat(homographyMatrix);
    canvas.drawImageCubic(image, 0, 0, CATMULL_ROM.b, CATMULL_ROM.c);
    snapshot = surface.makeImageSnapshot();
    return extension === "jpg"
      ? snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY)
      : snapshot.encodeToBytes();
  } finally {
    snapshot?.dispose();
    surface.dispose();
  }
}
