import { computeRotatedSize, convertDegreesToRadians, type ImageSize } from "@kerf/planning";

import { fitWithinSide } from "../../../apps/mobile/src/features/imageImport/imageFiles";
import type {
  DecodedImage,
  ImageOperation,
  ImageProcessor,
} from "../../../apps/mobile/src/services/imageProcessor";

type Bitmap = ImageBitmap | OffscreenCanvas;

function drawCanvas(
  { widthPx, heightPx }: ImageSize,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): OffscreenCanvas {
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const context = canvas.getContext("2d");
  if (context === null) throw new Error(`No 2D context for a ${widthPx} × ${heightPx} px canvas`);
  context.imageSmoothingQuality = "high";
  draw(context);
  return canvas;
}

function getSize(bitmap: Bitmap): ImageSize {
  return { widthPx: bitmap.width, heightPx: bitmap.height };
}

function applyOperation(bitmap: Bitmap, operation: ImageOperation): OffscreenCanvas {
  switch (operation.kind) {
    case "mirror":
      return drawCanvas(getSize(bitmap), (context) => {
        context.scale(-1, 1);
        context.drawImage(bitmap, -bitmap.width, 0);
      });
    case "rotate": {
      const size = computeRotatedSize(getSize(bitmap), operation.rotationDeg);
      return drawCanvas(size, (context) => {
        context.translate(size.widthPx / 2, size.heightPx / 2);
        context.rotate(convertDegreesToRadians(operation.rotationDeg));
        context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
      });
    }
    case "crop": {
      const { x, y, w, h } = operation.rect;
      return drawCanvas({ widthPx: w, heightPx: h }, (context) =>
        context.drawImage(bitmap, -x, -y),
      );
    }
    case "resize": {
      const { size } = operation;
      return drawCanvas(size, (context) =>
        context.drawImage(bitmap, 0, 0, size.widthPx, size.heightPx),
      );
    }
  }
}

function wrapCanvas(canvas: OffscreenCanvas): DecodedImage {
  return {
    size: getSize(canvas),
    async applyOperations(operations) {
      // The result owns a copy, also when there is no operation.
      const copy = applyOperation(canvas, { kind: "resize", size: getSize(canvas) });
      return wrapCanvas(operations.reduce(applyOperation, copy));
    },
    async saveTemporaryFile({ format, quality }) {
      return URL.createObjectURL(await canvas.convertToBlob({ type: `image/${format}`, quality }));
    },
    release() {
      canvas.width = 0;
    },
  };
}

async function decodeDownsampledImage(uri: string, maxSidePx: number): Promise<DecodedImage> {
  const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
  const size = fitWithinSide(getSize(bitmap), maxSidePx);
  const canvas = applyOperation(bitmap, { kind: "resize", size });
  bitmap.close();
  return wrapCanvas(canvas);
}

/** Uses the browser's decoders, which apply the EXIF orientation. Chromium cannot decode HEIC. */
export function createBrowserImageProcessor(): ImageProcessor {
  return { decodeImage: (uri) => decodeDownsampledImage(uri, Infinity), decodeDownsampledImage };
}
