import { z } from "zod";

export const BUNDLE_FORMAT = "kerf-bundle";
export const BUNDLE_FORMAT_VERSION = 1;

export const MANIFEST_PATH = "manifest.json";
export const PROJECT_RECORD_PATH = "records/project.json";
export const IMAGES_DIRECTORY = "images";
export const PICTURES_DIRECTORY = "pictures";

export function getPlanRecordPath(imageId: string): string {
  return `records/image-${imageId}.json`;
}

/** The part of the manifest that every format version has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BUNDLE_FORMAT),
  formatVersion: z.int().min(1),
});

export const manifestSchema = manifestHeaderSchema.extend({
  /** In the project's order. */
  imageIds: z.array(z.uuid()),
});

export type Manifest = z.infer<typeof manifestSchema>;
