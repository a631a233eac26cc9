import { MAX_IMAGE_SIDE_PX, type ImageOrientation, type ImageSize } from "@kerf/planning";

import type { DecodedImage, ImageOperation } from "../../services/imageProcessor";
import { createTemporaryPath } from "../../storage";
import { isDefaultOrientation } from "./cropOrientation";
import { clampCropRect, type CropRect } from "./cropRect";
import {
  deleteTemporaryFiles,
  consumeAndReleaseImage,
  writeImageFile,
  type ImageServices,
} from "./imageFiles";
import type { SourceImage } from "./writeSourceImage";

const THUMBNAIL_SIDE_PX = 640;

interface OrientedImage {
  processedPath: string;
  thumbnailPath: string;
  /** The size of the processed file. */
  size: ImageSize;
  /** The crop that was applied, which the platform's rounding can move or shrink by a pixel. */
  cropRect: CropRect;
}

function listRotationOperations({ mirrored, rotationDeg }: ImageOrientation): ImageOperation[] {
  const operations: ImageOperation[] = [];
  if (mirrored) operations.push({ kind: "mirror" });
  if (rotationDeg !== 0) operations.push({ kind: "rotate", rotationDeg });
  return operations;
}

/** Writes the processed file and the thumbnail to temporary paths. A failure leaves neither. */
export async function writeOrientedImage(
  { fileSystem, imageProcessor }: ImageServices,
  source: SourceImage,
  orientation: ImageOrientation,
): Promise<OrientedImage> {
  const processedPath = createTemporaryPath(source.path.endsWith(".png") ? "png" : "jpg");
  // A PNG keeps the corners of a rotated image transparent.
  const thumbnailPath = createTemporaryPath("png");

  async function writeProcessedFile(croppedImage: DecodedImage): Promise<ImageSize> {
    if (!isDefaultOrientation(source.size, orientation)) {
      return writeImageFile(fileSystem, croppedImage, processedPath, MAX_IMAGE_SIDE_PX);
    }
    // A copy avoids a second lossy compression.
    await fileSystem.copyFile(source.path, processedPath);
    return source.size;
  }

  function writeCroppedFiles(rotatedImage: DecodedImage): Promise<OrientedImage> {
    const cropRect = clampCropRect(orientation.cropRect, rotatedImage.size);
    const pendingImage = rotatedImage.applyOperations([{ kind: "crop", rect: cropRect }]);
    return consumeAndReleaseImage(pendingImage, async (croppedImage) => {
      const size = await writeProcessedFile(croppedImage);
      await writeImageFile(fileSystem, croppedImage, thumbnailPath, THUMBNAIL_SIDE_PX);
      return { processedPath, thumbnailPath, size, cropRect };
    });
  }

  try {
    const pendingRotatedImage = consumeAndReleaseImage(
      imageProcessor.decodeImage(fileSystem.getUri(source.path)),
      (sourceImage) => sourceImage.applyOperations(listRotationOperations(orientation)),
    );
    return await consumeAndReleaseImage(pendingRotatedImage, writeCroppedFiles);
  } catch (error) {
    await deleteTemporaryFiles(fileSystem, [processedPath, thumbnailPath]);
    throw error;
  }
}
