import type { Plan } from "@kerf/planning";

import type { Services } from "../../services/services";
import {
  createTemporaryPath,
  getImageFileUris,
  getProjectFilePath,
  type Project,
} from "../../storage";
import { buildExportFileName } from "../export/exportFileName";
import { enqueueArchiveTask } from "./archiveQueue";
import {
  BUNDLE_FORMAT,
  BUNDLE_FORMAT_VERSION,
  getPlanRecordPath,
  IMAGES_DIRECTORY,
  MANIFEST_PATH,
  PICTURES_DIRECTORY,
  PROJECT_RECORD_PATH,
  type Manifest,
} from "./bundleFormat";
import { checkImageCount, checkUnpackedSize, listImagePaths, sumFileSizes } from "./bundleLimits";

export type BundleServices = Pick<Services, "archiver" | "fileSystem">;

interface BundleRequest {
  project: Project;
  plans: readonly Plan[];
  services: BundleServices;
  targetPath: string;
  /** Writes an SVG picture of one plan. Without it, the bundle has no pictures. */
  writePicture?: (plan: Plan, targetPath: string) => Promise<void>;
  onProgress?: (fraction: number) => void;
}

/** Throws a `BundleError` for a project that is past the limits of an import. */
export async function writeBundle(request: BundleRequest): Promise<void> {
  const { fileSystem, archiver } = request.services;
  checkImageCount(request.plans.length);
  checkUnpackedSize(await sumFileSizes(fileSystem, listImagePaths(request.plans)));

  const workDirectory = createTemporaryPath("bundle");
  const contentDirectory = `${workDirectory}/content`;
  const archivePath = `${workDirectory}/bundle.zip`;
  try {
    const writtenPaths = await writeContent(request, contentDirectory);
    checkUnpackedSize(await sumFileSizes(fileSystem, writtenPaths));
    await enqueueArchiveTask(() => archiver.zipDirectory(contentDirectory, archivePath));
    await fileSystem.moveFile(archivePath, request.targetPath);
    request.onProgress?.(1);
  } finally {
    await fileSystem.deleteDirectory(workDirectory);
  }
}

/** Returns the paths of the files that it wrote. */
async function writeContent(
  { project, plans, services: { fileSystem }, writePicture, onProgress }: BundleRequest,
  directory: string,
): Promise<string[]> {
  const writtenPaths: string[] = [];
  function reservePath(entryPath: string): string {
    const path = `${directory}/${entryPath}`;
    writtenPaths.push(path);
    return path;
  }
  const writeJson = (entryPath: string, value: unknown) =>
    fileSystem.writeText(reservePath(entryPath), JSON.stringify(value));

  const imageIds = plans.map(({ image }) => image.id);
  const manifest: Manifest = {
    format: BUNDLE_FORMAT,
    formatVersion: BUNDLE_FORMAT_VERSION,
    imageIds,
  };
  await writeJson(MANIFEST_PATH, manifest);
  await writeJson(PROJECT_RECORD_PATH, project);

  for (const [index, plan] of plans.entries()) {
    await writeJson(getPlanRecordPath(plan.image.id), plan);
    for (const fileUri of getImageFileUris(plan.image)) {
      await fileSystem.copyFile(
        getProjectFilePath(project.id, fileUri),
        reservePath(`${IMAGES_DIRECTORY}/${fileUri}`),
      );
    }
    if (writePicture) {
      const fileName = buildExportFileName([String(index + 1), plan.image.name], "svg");
      await writePicture(plan, reservePath(`${PICTURES_DIRECTORY}/${fileName}`));
    }
    onProgress?.((index + 1) / (plans.length + 1));
  }
  return writtenPaths;
}
