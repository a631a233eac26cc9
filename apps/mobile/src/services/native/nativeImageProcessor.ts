import { Image } from "expo-image";
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";

import type { DecodedImage, ImageOperation, ImageProcessor } from "../imageProcessor";

type ManipulatorSource = Parameters<typeof ImageManipulator.manipulate>[0];

function addOperation(
  context: ImageManipulatorContext,
  operation: ImageOperation,
): ImageManipulatorContext {
  switch (operation.kind) {
    case "mirror":
      return context.flip("horizontal");
    case "rotate":
      return context.rotate(operation.rotationDeg);
    case "crop": {
      const { x, y, w, h } = operation.rect;
      return context.crop({ originX: x, originY: y, width: w, height: h });
    }
    case "resize":
      return context.resize({ width: operation.size.widthPx, height: operation.size.heightPx });
  }
}

async function renderImage(
  source: ManipulatorSource,
  operations: readonly ImageOperation[],
): Promise<DecodedImage> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const operation of operations) addOperation(context, operation);
    return wrapImageRef(await context.renderAsync());
  } finally {
    context.release();
  }
}

function wrapImageRef(imageRef: ImageRef): DecodedImage {
  return {
    size: { widthPx: imageRef.width, heightPx: imageRef.height },
    applyOperations: (operations) => renderImage(imageRef, operations),
    async saveTemporaryFile({ format, quality }) {
      const { uri } = await imageRef.saveAsync({
        format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: quality,
      });
      return uri;
    },
    release: () => imageRef.release(),
  };
}

export function createNativeImageProcessor(): ImageProcessor {
  return {
    decodeImage: (uri) => renderImage(uri, []),

    // The manipulator always decodes at full size; expo-image can downsample.
    async decodeDownsampledImage(uri, maxSidePx) {
      // On iOS `loadAsync` always writes to the disk cache, where a copy would outlive its project.
      const loadedImage = await Image.loadAsync(uri, {
        maxWidth: maxSidePx,
        maxHeight: maxSidePx,
      }).finally(() => Image.clearDiskCache());
      try {
        return await renderImage(loadedImage, []);
      } finally {
        loadedImage.release();
      }
    },
  };
}
