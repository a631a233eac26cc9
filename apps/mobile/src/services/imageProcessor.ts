import type { ImageOrientation, ImageSize } from "@kerf/planning";

export type ImageOperation =
  | { kind: "mirror" }
  /** Rotates clockwise into a bounding box, whose size each platform rounds differently. */
  | { kind: "rotate"; rotationDeg: number }
  | { kind: "crop"; rect: ImageOrientation["cropRect"] }
  | { kind: "resize"; size: ImageSize };

export interface ImageEncoding {
  format: "jpeg" | "png";
  /** In 0..1. PNG is lossless at any value. */
  quality: number;
}

/** Upright pixels in memory. The owner calls `release`, as a 4096 px square takes 67 MB. */
export interface DecodedImage {
  readonly size: ImageSize;
  /** Applies `operations` in order and returns a new image. */
  applyOperations(operations: readonly ImageOperation[]): Promise<DecodedImage>;
  /** Writes a temporary file without metadata and returns its URI. */
  saveTemporaryFile(encoding: ImageEncoding): Promise<string>;
  release(): void;
}

/** Both methods apply the EXIF orientation, and reject when the file is not a readable image. */
export interface ImageProcessor {
  decodeImage(uri: string): Promise<DecodedImage>;
  /** Downsamples to at most `maxSidePx` while decoding, so a large photo fits in memory. */
  decodeDownsampledImage(uri: string, maxSidePx: number): Promise<DecodedImage>;
}
