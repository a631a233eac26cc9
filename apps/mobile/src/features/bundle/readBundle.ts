import { isPlanConsistent, planSchema, type Plan } from "@kerf/planning";
import type { z } from "zod";

import type { FileSystem } from "../../services/fileSystem";
import {
  createTemporaryPath,
  getImageFileUris,
  parseJson,
  projectSchema,
  type ProjectContent,
} from "../../storage";
import { runDeferrable } from "../../storage/errors";
import { BundleError } from "./bundleError";
import {
  BUNDLE_FORMAT_VERSION,
  getPlanRecordPath,
  IMAGES_DIRECTORY,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  PROJECT_RECORD_PATH,
} from "./bundleFormat";
import { checkImageCount } from "./bundleLimits";
import { extractBundle } from "./extractBundle";
import type { BundleServices } from "./writeBundle";

/** Some fifty times a plan of 200 items. A larger text could exhaust the phone's memory. */
const MAX_RECORD_SIZE_BYTES = 20_000_000;
/** A plain name, which cannot reach outside the project's directory or replace its records. */
const IMAGE_FILE_NAME_PATTERN = /^[\w-]{1,100}\.(jpe?g|png)$/;

/**
 * Unpacks and validates the bundle, passes its content to `consumeContent`, and deletes the
 * unpacked files. Throws a `BundleError` that names what is wrong with it.
 */
export async function readBundle<Result>(
  services: BundleServices,
  archivePath: string,
  consumeContent: (content: ProjectContent) => Promise<Result>,
): Promise<Result> {
  const workDirectory = createTemporaryPath("bundle");
  try {
    const rootDirectory = await extractBundle(services, archivePath, workDirectory);
    return await consumeContent(await readContent(services.fileSystem, rootDirectory));
  } finally {
    await runDeferrable(`deletion of ${workDirectory}/`, () =>
      services.fileSystem.deleteDirectory(workDirectory),
    );
  }
}

/** Returns null if the file is missing, oversized, or not JSON that matches `schema`. */
async function readRecord<Value>(
  fileSystem: FileSystem,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  if (!(await fileSystem.exists(path))) return null;
  if ((await fileSystem.getSizeBytes(path)) > MAX_RECORD_SIZE_BYTES) return null;
  return schema.safeParse(parseJson(await fileSystem.readText(path))).data ?? null;
}

async function readImageIds(fileSystem: FileSystem, rootDirectory: string): Promise<string[]> {
  const path = `${rootDirectory}/${MANIFEST_PATH}`;
  const header = await readRecord(fileSystem, path, manifestHeaderSchema);
  if (header === null) throw new BundleError("foreign", `${MANIFEST_PATH} is not a Kerf manifest`);
  if (header.formatVersion > BUNDLE_FORMAT_VERSION) {
    throw new BundleError(
      "newer",
      `formatVersion must be at most ${BUNDLE_FORMAT_VERSION}, received ${header.formatVersion}`,
    );
  }
  const manifest = await readRecord(fileSystem, path, manifestSchema);
  if (manifest === null) throw new BundleError("damaged", `${MANIFEST_PATH} has no valid imageIds`);
  checkImageCount(manifest.imageIds.length);
  return manifest.imageIds;
}

async function readContent(fileSystem: FileSystem, rootDirectory: string): Promise<ProjectContent> {
  const imageIds = await readImageIds(fileSystem, rootDirectory);
  const project = await readRecord(
    fileSystem,
    `${rootDirectory}/${PROJECT_RECORD_PATH}`,
    projectSchema,
  );
  if (project === null) throw new BundleError("damaged", `${PROJECT_RECORD_PATH} is invalid`);

  const plans: Plan[] = [];
  for (const imageId of imageIds) {
    const plan = await readRecord(
      fileSystem,
      `${rootDirectory}/${getPlanRecordPath(imageId)}`,
      planSchema,
    );
    if (
      plan?.image.id !== imageId ||
      plan.image.projectId !== project.id ||
      !isPlanConsistent(plan)
    ) {
      throw new BundleError("damaged", `${getPlanRecordPath(imageId)} is invalid`);
    }
    plans.push(plan);
  }

  const filesDirectory = `${rootDirectory}/${IMAGES_DIRECTORY}`;
  await checkImageFiles(fileSystem, filesDirectory, plans);
  return { project, plans, filesDirectory };
}

async function checkImageFiles(
  fileSystem: FileSystem,
  filesDirectory: string,
  plans: readonly Plan[],
): Promise<void> {
  const unreferencedFileNames = new Set(await fileSystem.listDirectory(filesDirectory));
  for (const fileUri of plans.flatMap(({ image }) => getImageFileUris(image))) {
    if (!IMAGE_FILE_NAME_PATTERN.test(fileUri))
      throw new BundleError("unsafePath", `fileUri ${fileUri} is not a plain image name`);
    if (!unreferencedFileNames.delete(fileUri))
      throw new BundleError("damaged", `fileUri ${fileUri} is missing or used twice`);
  }
}
