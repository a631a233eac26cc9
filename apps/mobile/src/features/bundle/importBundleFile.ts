import { createTemporaryPath, type Project, type Storage } from "../../storage";
import { runDeferrable } from "../../storage/errors";
import { readBundle } from "./readBundle";
import type { BundleServices } from "./writeBundle";

/** Adds the picked bundle at `uri` as a new project. Resolves if, and only if, it is stored. */
export async function importBundleFile(
  services: BundleServices,
  storage: Storage,
  uri: string,
): Promise<Project> {
  const { fileSystem } = services;
  const archivePath = createTemporaryPath("zip");
  try {
    await fileSystem.importFile(uri, archivePath);
    return await readBundle(services, archivePath, storage.importProject);
  } finally {
    await runDeferrable(`deletion of ${archivePath}`, () => fileSystem.deleteFile(archivePath));
  }
}
