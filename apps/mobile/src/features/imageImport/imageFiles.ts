import type { ImageSize } from "@kerf/planning";

import type { FileSystem } from "../../services/fileSystem";
import type { DecodedImage, ImageEncoding } from "../../services/imageProcessor";
import type { Services } from "../../services/services";

export type ImageServices = Pick<Services, "fileSystem" | "imageProcessor">;

const PNG_ENCODING: ImageEncoding = { format: "png", quality: 1 };
const JPEG_ENCODING: ImageEncoding = { format: "jpeg", quality: 0.95 };

/** Scales `size` down uniformly until its longest side is at most `maxSidePx`. Never scales up. */
export function fitWithinSide({ widthPx, heightPx }: ImageSize, maxSidePx: number): ImageSize {
  const scale = Math.min(1, maxSidePx / Math.max(widthPx, heightPx));
  return {
    widthPx: Math.max(1, Math.round(widthPx * scale)),
    heightPx: Math.max(1, Math.round(heightPx * scale)),
  };
}

/** Passes the image to `consumeImage` and releases it afterwards, also on failure. */
export async function consumeAndReleaseImage<Result>(
  pendingImage: Promise<DecodedImage>,
  consumeImage: (image: DecodedImage) => Promise<Result>,
): Promise<Result> {
  const image = await pendingImage;
  try {
    return await consumeImage(image);
  } finally {
    image.release();
  }
}

/** Writes `image` with at most `maxSidePx` a side, in the format of the extension of `path`. */
export function writeImageFile(
  fileSystem: FileSystem,
  image: DecodedImage,
  path: string,
  maxSidePx: number,
): Promise<ImageSize> {
  async function saveImage(fittedImage: DecodedImage): Promise<ImageSize> {
    const encoding = path.endsWith(".png") ? PNG_ENCODING : JPEG_ENCODING;
    await fileSystem.importFile(await fittedImage.saveTemporaryFile(encoding), path);
    return fittedImage.size;
  }

  if (Math.max(image.size.widthPx, image.size.heightPx) <= maxSidePx) return saveImage(image);
  const size = fitWithinSide(image.size, maxSidePx);
  return consumeAndReleaseImage(image.applyOperations([{ kind: "resize", size }]), saveImage);
}

/** Never rejects: start-up empties the temporary directory of whatever remains. */
export async function deleteTemporaryFiles(fileSystem: FileSystem, paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileSystem.deleteFile(path)));
}
