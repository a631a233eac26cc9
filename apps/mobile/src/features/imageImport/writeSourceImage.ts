import { MAX_IMAGE_SIDE_PX, type ImageSize } from "@kerf/planning";

import type { PickedImage } from "../../services/imagePicker";
import { createTemporaryPath } from "../../storage";
import {
  deleteTemporaryFiles,
  consumeAndReleaseImage,
  writeImageFile,
  type ImageServices,
} from "./imageFiles";

/** An upright file without metadata, at most `MAX_IMAGE_SIDE_PX` a side. */
export interface SourceImage {
  /** Relative to the document directory. */
  path: string;
  size: ImageSize;
}

export class UnreadableImageError extends Error {
  override name = "UnreadableImageError";
}

/** Writes the source to a temporary path and deletes the picked file. A failure leaves no file. */
export async function writeSourceImage(
  { fileSystem, imageProcessor }: ImageServices,
  pickedImage: PickedImage,
): Promise<SourceImage> {
  // A PNG stays a PNG. It loses nothing, and its transparent areas show the black background of
  // the canvas, where the JPEG encoder of iOS would fill them with white, the colour of metal.
  const extension = pickedImage.mimeType === "image/png" ? "png" : "jpg";
  const pickedPath = createTemporaryPath(extension);
  const path = createTemporaryPath(extension);

  try {
    await fileSystem.importFile(pickedImage.uri, pickedPath);
    const pendingImage = imageProcessor
      .decodeDownsampledImage(fileSystem.getUri(pickedPath), MAX_IMAGE_SIDE_PX)
      .catch((cause: unknown) => {
        throw new UnreadableImageError(`Cannot decode ${pickedImage.uri}`, { cause });
      });
    const size = await consumeAndReleaseImage(pendingImage, (image) =>
      writeImageFile(fileSystem, image, path, MAX_IMAGE_SIDE_PX),
    );
    return { path, size };
  } catch (error) {
    await deleteTemporaryFiles(fileSystem, [path]);
    throw error;
  } finally {
    await deleteTemporaryFiles(fileSystem, [pickedPath]);
  }
}
