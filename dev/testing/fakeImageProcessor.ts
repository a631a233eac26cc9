import { computeRotatedSize, type ImageSize } from "@kerf/planning";
import { PNG } from "pngjs";

import { fitWithinSide } from "../../apps/mobile/src/features/imageImport/imageFiles";
import type {
  DecodedImage,
  ImageOperation,
  ImageProcessor,
} from "../../apps/mobile/src/services/imageProcessor";
import type { FakeFileSystem } from "./fakeFileSystem";

const GREYSCALE_COLOR_TYPE = 0;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

export interface FakeImageProcessor extends ImageProcessor {
  appliedOperations: ImageOperation[];
  unreleasedImageCount: number;
  /** Added to both sides of a rotated image, to imitate a platform's rounding. */
  rotationErrorPx: number;
}

/** Returns a black PNG, the only kind of file that the fake processor reads and writes. */
export function createBlankImageFile({ widthPx, heightPx }: ImageSize): Uint8Array {
  const png = Object.assign(new PNG(), {
    width: widthPx,
    height: heightPx,
    data: Buffer.alloc(widthPx * heightPx),
  });
  return PNG.sync.write(png, {
    colorType: GREYSCALE_COLOR_TYPE,
    inputColorType: GREYSCALE_COLOR_TYPE,
    inputHasAlpha: false,
    filterType: 0,
  });
}

export function readImageFileSize(bytes: Uint8Array): ImageSize {
  const buffer = Buffer.from(bytes);
  if (buffer.toString("latin1", 1, 4) !== "PNG") throw new Error("bytes must be a PNG file");
  return {
    widthPx: buffer.readUInt32BE(PNG_WIDTH_OFFSET),
    heightPx: buffer.readUInt32BE(PNG_HEIGHT_OFFSET),
  };
}

/** Tracks sizes and not pixels. As on a phone, a crop outside the image rejects. */
export function createFakeImageProcessor(fileSystem: FakeFileSystem): FakeImageProcessor {
  function computeResultSize(size: ImageSize, operation: ImageOperation): ImageSize {
    switch (operation.kind) {
      case "mirror":
        return size;
      case "rotate": {
        const { widthPx, heightPx } = computeRotatedSize(size, operation.rotationDeg);
        const errorPx = processor.rotationErrorPx;
        return { widthPx: widthPx + errorPx, heightPx: heightPx + errorPx };
      }
      case "crop": {
        const { x, y, w, h } = operation.rect;
        if (x < 0 || y < 0 || x + w > size.widthPx || y + h > size.heightPx) {
          throw new Error(`rect ${JSON.stringify(operation.rect)} exceeds ${JSON.stringify(size)}`);
        }
        return { widthPx: w, heightPx: h };
      }
      case "resize":
        return operation.size;
    }
  }

  function createImage(size: ImageSize): DecodedImage {
    processor.unreleasedImageCount += 1;
    return {
      size,
      async applyOperations(operations) {
        processor.appliedOperations.push(...operations);
        return createImage(operations.reduce(computeResultSize, size));
      },
      saveTemporaryFile: async ({ format }) =>
        fileSystem.createCacheFile(createBlankImageFile(size), format),
      release() {
        processor.unreleasedImageCount -= 1;
      },
    };
  }

  const readSize = (uri: string) => readImageFileSize(fileSystem.readUri(uri));
  const processor: FakeImageProcessor = {
    appliedOperations: [],
    unreleasedImageCount: 0,
    rotationErrorPx: 0,
    decodeImage: async (uri) => createImage(readSize(uri)),
    decodeDownsampledImage: async (uri, maxSidePx) =>
      createImage(fitWithinSide(readSize(uri), maxSidePx)),
  };
  return processor;
}
