import type { Plan } from "@kerf/planning";

import { openStorage } from "../../apps/mobile/src/storage/openStorage";
import { getImageFileUris, getProjectFilePath } from "../../apps/mobile/src/storage/paths";
import type { Project } from "../../apps/mobile/src/storage/projectSchema";
import type { NewImage, Storage } from "../../apps/mobile/src/storage/storageTypes";
import { createFakeFileSystem, type FakeFileSystem } from "./fakeFileSystem";
import { createFakeKeyValueStore, type FakeKeyValueStore } from "./fakeKeyValueStore";
import { buildNewImage, buildProjectFields, writeImageFiles } from "./seedProject";
import { createWriteFaults, type WriteFaults } from "./writeFaults";
import type { StorageServices } from "../../apps/mobile/src/storage/database";

export interface FakeStorageServices {
  faults: WriteFaults;
  fileSystem: FakeFileSystem;
  keyValueStore: FakeKeyValueStore;
}

export interface StorageFixture extends FakeStorageServices {
  services: FakeStorageServices;
  storage: Storage;
  project: Project;
  plan: Plan;
}

export function createFakeStorageServices(): FakeStorageServices {
  const faults = createWriteFaults();
  return {
    faults,
    fileSystem: createFakeFileSystem(faults),
    keyValueStore: createFakeKeyValueStore(faults),
  };
}

export async function addTestImage(
  { services, storage }: { services: StorageServices; storage: Storage },
  projectId: string,
  overrides: Partial<NewImage> = {},
): Promise<Plan> {
  const image = buildNewImage(projectId, { widthPx: 4, heightPx: 4, ...overrides });
  const files = await writeImageFiles(services, image);
  const plan = await storage.addImage(image, files);
  for (const path of Object.values(files)) await services.fileSystem.deleteFile(path);
  return plan;
}

/** Open storage with one project that has one image. */
export async function createStorageFixture(): Promise<StorageFixture> {
  const services = createFakeStorageServices();
  const storage = await openStorage(services);
  const project = await storage.createProject(buildProjectFields());
  const plan = await addTestImage({ services, storage }, project.id);
  return { ...services, services, storage, project, plan };
}

export function changeImage(plan: Plan, changes: Partial<Plan["image"]>): Plan {
  return { ...plan, image: { ...plan.image, ...changes } };
}

export function listPlans(storage: Storage, projectId: string): Plan[] {
  const result = storage.getProjectPlans(projectId);
  if (result.status !== "ready") throw new Error(`Plans of ${projectId} are ${result.status}`);
  return result.value.plans;
}

export function removeAllKeys({ keyValueStore }: FakeStorageServices): void {
  keyValueStore.listKeys().forEach(keyValueStore.removeKey);
}

/** The keys and files that docs/formats.md prescribes for the listed projects, and no others. */
export function computeExpectedLayout(storage: Storage): { keys: string[]; paths: string[] } {
  const keys: string[] = [];
  const paths: string[] = [];
  for (const { id } of storage.getProjectList().projects) {
    const images = listPlans(storage, id).map(({ image }) => image);
    const recordKeys = [
      `project:${id}`,
      `images:${id}`,
      ...images.map((image) => `image:${image.id}`),
    ];
    const copyUris = recordKeys.map((key) => `records/${key.replace(":", "-")}.json`);
    keys.push(`index:${id}`, ...recordKeys);
    for (const fileUri of [...copyUris, ...images.flatMap(getImageFileUris)]) {
      paths.push(getProjectFilePath(id, fileUri));
    }
  }
  return { keys: keys.sort(), paths: paths.sort() };
}

export function readLayout(services: FakeStorageServices): { keys: string[]; paths: string[] } {
  return {
    keys: services.keyValueStore.listKeys().sort(),
    paths: services.fileSystem.listFilePaths(),
  };
}
