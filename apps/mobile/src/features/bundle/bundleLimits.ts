import type { Plan } from "@kerf/planning";

import type { FileSystem } from "../../services/fileSystem";
import { getImageFileUris, getProjectFilePath } from "../../storage";
import { BundleError, MAX_IMAGE_COUNT, MAX_UNPACKED_SIZE_MB } from "./bundleError";

const BYTES_PER_MB = 1_000_000;
/** Room for the record and the picture that an export adds to each image. */
const RESERVED_BYTES_PER_IMAGE = 2 * BYTES_PER_MB;

export function checkImageCount(imageCount: number): void {
  if (imageCount > MAX_IMAGE_COUNT) {
    throw new BundleError(
      "tooManyImages",
      `imageCount must be at most ${MAX_IMAGE_COUNT}, received ${imageCount}`,
    );
  }
}

export function checkUnpackedSize(sizeBytes: number): void {
  const maxSizeBytes = MAX_UNPACKED_SIZE_MB * BYTES_PER_MB;
  if (sizeBytes > maxSizeBytes) {
    throw new BundleError(
      "tooLarge",
      `sizeBytes must be at most ${maxSizeBytes}, received ${sizeBytes}`,
    );
  }
}

export async function sumFileSizes(
  fileSystem: FileSystem,
  paths: readonly string[],
): Promise<number> {
  const sizes = await Promise.all(paths.map((path) => fileSystem.getSizeBytes(path)));
  return sizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0);
}

export function listImagePaths(plans: readonly Plan[]): string[] {
  return plans.flatMap(({ image }) =>
    getImageFileUris(image).map((fileUri) => getProjectFilePath(image.projectId, fileUri)),
  );
}

/** Throws a `BundleError` if the project could not be exported with one more image, of `newPaths`. */
export async function checkImageAddition(
  fileSystem: FileSystem,
  plans: readonly Plan[],
  newPaths: readonly string[],
): Promise<void> {
  const imageCount = plans.length + 1;
  checkImageCount(imageCount);
  const fileSizeBytes = await sumFileSizes(fileSystem, [...listImagePaths(plans), ...newPaths]);
  checkUnpackedSize(fileSizeBytes + imageCount * RESERVED_BYTES_PER_IMAGE);
}
