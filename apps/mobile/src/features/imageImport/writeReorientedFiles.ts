import {
  getSourceSize,
  type ImageOrientation,
  type PlanImage,
  type Reorientation,
} from "@kerf/planning";

import { getProjectFilePath, type Storage } from "../../storage";
import { deleteTemporaryFiles, type ImageServices } from "./imageFiles";
import { writeOrientedImage } from "./writeOrientedImage";
import type { SourceImage } from "./writeSourceImage";

export function getSourceImage(image: PlanImage): SourceImage {
  return { path: getProjectFilePath(image.projectId, image.sourceUri), size: getSourceSize(image) };
}

/** Adds files for `orientation` to the project. The plan is unchanged: see `reorientPlan`. */
export async function writeReorientedFiles(
  services: ImageServices,
  storage: Storage,
  image: PlanImage,
  orientation: ImageOrientation,
): Promise<Reorientation> {
  const { size, cropRect, ...files } = await writeOrientedImage(
    services,
    getSourceImage(image),
    orientation,
  );
  try {
    const fileUris = await storage.addProcessedFiles(image.id, files);
    const { mirrored, rotationDeg } = orientation;
    return { mirrored, rotationDeg, cropRect, ...size, ...fileUris };
  } finally {
    await deleteTemporaryFiles(services.fileSystem, [files.processedPath, files.thumbnailPath]);
  }
}
