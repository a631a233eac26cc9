import {
  DEFAULT_IMAGE_ADJUSTMENTS,
  type ImageOrientation,
  type Phase,
  type Plan,
} from "@kerf/planning";
import type { TFunction } from "i18next";

import type { Project, Storage } from "../../storage";
import { deleteTemporaryFiles, type ImageServices } from "./imageFiles";
import { writeOrientedImage } from "./writeOrientedImage";
import type { SourceImage } from "./writeSourceImage";
import { checkImageAddition } from "../bundle/bundleLimits";

interface ImportedImage {
  project: Project;
  name: string;
  phase: Phase;
  source: SourceImage;
  orientation: ImageOrientation;
  isUncorrectedPhoto: boolean;
}

/** Numbers the image after the project's others. The name omits the phase, which can change. */
export function createDefaultImageName(t: TFunction, existingNames: string[]): string {
  const usedNames = new Set(existingNames);
  for (let number = existingNames.length + 1; ; number += 1) {
    const name = t("imageImport.defaultName", { number });
    if (!usedNames.has(name)) return name;
  }
}

/** Stores an uncalibrated image. The source file stays, so that a failed call can be repeated. */
export async function addProjectImage(
  services: ImageServices,
  storage: Storage,
  { project, name, phase, source, orientation, isUncorrectedPhoto }: ImportedImage,
): Promise<Plan> {
  const { processedPath, thumbnailPath, size, cropRect } = await writeOrientedImage(
    services,
    source,
    orientation,
  );
  try {
    const existing = storage.getProjectPlans(project.id);
    const plans = existing.status === "ready" ? existing.value.plans : [];
    await checkImageAddition(services.fileSystem, plans, [
      source.path,
      processedPath,
      thumbnailPath,
    ]);
    return await storage.addImage(
      {
        projectId: project.id,
        name,
        phase,
        limbSide: project.limbSide,
        sourceWidthPx: source.size.widthPx,
        sourceHeightPx: source.size.heightPx,
        ...size,
        ...orientation,
        cropRect,
        ...DEFAULT_IMAGE_ADJUSTMENTS,
        mmPerPx: null,
        calibrationLine: null,
        isUncorrectedPhoto,
      },
      { sourcePath: source.path, processedPath, thumbnailPath },
    );
  } finally {
    await deleteTemporaryFiles(services.fileSystem, [processedPath, thumbnailPath]);
  }
}
