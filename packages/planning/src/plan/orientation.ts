import { convertDegreesToRadians } from "../geometry/angle";
import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
  transformPoints,
  type Matrix,
} from "../geometry/matrix";
import type { Point } from "../geometry/point";
import type { PlanImage } from "./imageSchema";

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

/** Returns the whole-pixel bounding box of `size` rotated by `rotationDeg`. */
export function computeRotatedSize(size: ImageSize, rotationDeg: number): ImageSize {
  const rotationRad = convertDegreesToRadians(rotationDeg);
  const cosine = Math.abs(Math.cos(rotationRad));
  const sine = Math.abs(Math.sin(rotationRad));
  return {
    widthPx: Math.round(size.widthPx * cosine + size.heightPx * sine),
    heightPx: Math.round(size.widthPx * sine + size.heightPx * cosine),
  };
}

/** Maps source pixels to pixels of the mirrored and rotated bounding box that `cropRect` is in. */
export function computeSourceToRotatedMatrix(
  sourceSize: ImageSize,
  { mirrored, rotationDeg }: Pick<PlanImage, "mirrored" | "rotationDeg">,
): Matrix {
  const rotatedSize = computeRotatedSize(sourceSize, rotationDeg);
  return composeMatrices(
    createTranslationMatrix({ x: -sourceSize.widthPx / 2, y: -sourceSize.heightPx / 2 }),
    createScaleMatrix(mirrored ? -1 : 1, 1),
    createRotationMatrix(rotationDeg),
    createTranslationMatrix({ x: rotatedSize.widthPx / 2, y: rotatedSize.heightPx / 2 }),
  );
}

/** The scale is below 1 only when a rotated crop exceeded the maximum side and was downscaled. */
export function computeSourceToProcessedMatrix(image: PlanImage): Matrix {
  const { cropRect } = image;
  const scale = Math.max(image.widthPx, image.heightPx) / Math.max(cropRect.w, cropRect.h);
  return composeMatrices(
    computeSourceToRotatedMatrix(getSourceSize(image), image),
    createTranslationMatrix({ x: -cropRect.x, y: -cropRect.y }),
    createScaleMatrix(scale, scale),
  );
}

export function getSourceSize(image: PlanImage): ImageSize {
  return { widthPx: image.sourceWidthPx, heightPx: image.sourceHeightPx };
}

/** Returns the corners clockwise from the top left. */
export function getImageCorners({ widthPx, heightPx }: ImageSize): Point[] {
  return [
    { x: 0, y: 0 },
    { x: widthPx, y: 0 },
    { x: widthPx, y: heightPx },
    { x: 0, y: heightPx },
  ];
}

/** Returns the source's corners in processed pixels. Outside them is padding from the rotation. */
export function computeSourceOutline(image: PlanImage): Point[] {
  return transformPoints(
    computeSourceToProcessedMatrix(image),
    getImageCorners(getSourceSize(image)),
  );
}
