import { z } from "zod";

export interface CameraMetadata {
  /** Null when the camera did not record it. */
  focalLength35mm: number | null;
}

/** EXIF writes 0 for an unknown value. A missing or malformed tag is unknown too. */
const tagValueSchema = z.number().positive().nullable().catch(null);

const cameraTagsSchema = z.object({
  /** Tag 0xA405, by its name in the EXIF standard and in Android's ExifInterface. */
  FocalLengthIn35mmFilm: tagValueSchema,
  /** The same tag, by its name in iOS's ImageIO. */
  FocalLenIn35mmFilm: tagValueSchema,
  FocalLength: tagValueSchema,
  FNumber: tagValueSchema,
});

/**
 * Returns null unless `exifTags` describe a lens. Make, Model and ExposureTime are no evidence,
 * since scanners and X-ray exports write them too.
 */
export function parseCameraMetadata(exifTags: object | null | undefined): CameraMetadata | null {
  const tags = cameraTagsSchema.parse(exifTags ?? {});
  const focalLength35mm = tags.FocalLengthIn35mmFilm ?? tags.FocalLenIn35mmFilm;
  const hasLens = focalLength35mm !== null || tags.FocalLength !== null || tags.FNumber !== null;
  return hasLens ? { focalLength35mm } : null;
}
