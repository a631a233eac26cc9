import { DEFAULT_IMAGE_ADJUSTMENTS, type ImageAdjustments } from "@kerf/planning";
import { dequal } from "dequal/lite";

/** Returns the adjustments of an image record without its other fields. */
export function getAdjustments(image: ImageAdjustments): ImageAdjustments {
  const { brightness, contrast, gamma, greyscale, inverted } = image;
  return { brightness, contrast, gamma, greyscale, inverted };
}

export function hasAdjustments(image: ImageAdjustments): boolean {
  return !dequal(getAdjustments(image), DEFAULT_IMAGE_ADJUSTMENTS);
}
