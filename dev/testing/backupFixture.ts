import {
  createBackupManager,
  type BackupManager,
} from "../../apps/mobile/src/features/backup/backupManager";
import { createUploadQueue } from "../../apps/mobile/src/features/uploadQueue/uploadQueue";
import { openStorage } from "../../apps/mobile/src/storage/openStorage";
import type { Storage } from "../../apps/mobile/src/storage/storageTypes";
import { createFakeServices, type FakeServices } from "./createFakeServices";
import { buildProjectFields } from "./seedProject";
import { addTestImage } from "./storageFixture";

export interface BackupRuntime {
  services: FakeServices;
  storage: Storage;
  manager: BackupManager;
  stop: () => void;
}

export interface BackupFixture extends BackupRuntime {
  projectId: string;
  imageId: string;
  backupKey: string;
}

/** Starts storage, the upload queue and the backup manager without React. Needs fake timers. */
export async function startBackupRuntime(services = createFakeServices()): Promise<BackupRuntime> {
  const storage = await openStorage(services);
  const queue = createUploadQueue(services);
  const manager = createBackupManager(services, storage, queue);
  const stopFunctions = [manager.start(), queue.start()];
  await jest.advanceTimersByTimeAsync(0);
  return { services, storage, manager, stop: () => stopFunctions.forEach((stop) => stop()) };
}

/** A phone with backup on, whose one project, "Left TPLO", has one image and is backed up. */
export async function createBackupFixture(): Promise<BackupFixture> {
  const runtime = await startBackupRuntime();
  const project = await runtime.storage.createProject(buildProjectFields());
  const plan = await addTestImage(runtime, project.id);
  await runtime.manager.enable();
  await jest.advanceTimersByTimeAsync(0);
  const backupKey = runtime.manager.keyStore.getState().deviceKey;
  if (backupKey === null) throw new Error("deviceKey is null after enable");
  return { ...runtime, projectId: project.id, imageId: plan.image.id, backupKey };
}
