import { reorientPlan } from "@kerf/planning";
import { PNG } from "pngjs";

import { createFakeServices } from "../../../../dev/testing/createFakeServices";
import { createBlankImageFile } from "../../../../dev/testing/fakeImageProcessor";
import { describeState, runWithFaultAtEachWrite } from "../../../../dev/testing/faultRuns";
import { createFakeKeyValueStore } from "../../../../dev/testing/fakeKeyValueStore";
import { buildProjectFields } from "../../../../dev/testing/seedProject";
import {
  addTestImage,
  changeImage,
  computeExpectedLayout,
  listPlans,
  readLayout,
  removeAllKeys,
} from "../../../../dev/testing/storageFixture";
import { getImageFileUris, getProjectFilePath, openStorage, type Storage } from "../storage";
import { restoreBackup } from "./backup/restoreBackup";
import { importBundleFile } from "./bundle/importBundleFile";
import { writeBundle } from "./bundle/writeBundle";
import { addProjectImage } from "./imageImport/addProjectImage";
import { deleteTemporaryFiles } from "./imageImport/imageFiles";
import { writeReorientedFiles } from "./imageImport/writeReorientedFiles";
import { writeSourceImage } from "./imageImport/writeSourceImage";

const BACKUP_KEY = "backup-key";
const ARCHIVE_PATH = "exports/bundle.zip";
const IMAGE_SIZE = { widthPx: 4, heightPx: 4 };
const ORIENTATION = { mirrored: true, rotationDeg: 90, cropRect: { x: 0, y: 0, w: 4, h: 4 } };
const ORIGINAL = "Left TPLO (1): Lateral";

/** One project with one image. Its bundle is in `archive`, and on the server as a backup. */
async function createFixture() {
  const baseServices = createFakeServices();
  const { fileSystem, server } = baseServices;
  const { faults } = fileSystem;
  const services = { ...baseServices, faults, keyValueStore: createFakeKeyValueStore(faults) };
  const storage = await openStorage(services);
  const project = await storage.createProject(buildProjectFields());
  const plan = await addTestImage({ services, storage }, project.id);

  await writeBundle({ project, plans: [plan], services, targetPath: ARCHIVE_PATH });
  const archive = await fileSystem.readBytes(ARCHIVE_PATH);
  await fileSystem.deleteFile(ARCHIVE_PATH);
  const { id: projectId, title, updatedAt } = project;
  const backup = { projectId, title, updatedAt, sizeBytes: archive.length };
  server.getBackups(BACKUP_KEY).set(projectId, { ...backup, archive });
  return { services, faults, storage, project, plan, archive, backup };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function importImage({ services, storage, project }: Fixture) {
  const uri = services.fileSystem.createCacheFile(createBlankImageFile(IMAGE_SIZE), "png");
  const source = await writeSourceImage(services, { uri, mimeType: "image/png" });
  await addProjectImage(services, storage, {
    project,
    name: "Added",
    phase: "preop",
    source,
    orientation: ORIENTATION,
    isUncorrectedPhoto: false,
  });
  await deleteTemporaryFiles(services.fileSystem, [source.path]);
}

async function reorientImage({ services, storage, plan }: Fixture) {
  const reorientation = await writeReorientedFiles(services, storage, plan.image, ORIENTATION);
  await storage.savePlan(changeImage(reorientPlan(plan, reorientation), { name: "Rotated" }));
}

function importBundle({ services, storage, archive }: Fixture) {
  return importBundleFile(services, storage, services.fileSystem.createCacheFile(archive, "zip"));
}

function restoreProject({ services, storage, backup }: Fixture) {
  const { signal } = new AbortController();
  return restoreBackup({ services, storage, backup, backupKey: BACKUP_KEY, signal });
}

interface Flow {
  name: string;
  prepare?: (fixture: Fixture) => Promise<unknown>;
  run: (fixture: Fixture) => Promise<unknown>;
  stateBefore: string[];
  stateAfter: string[];
}

const FLOWS: Flow[] = [
  {
    name: "an image import",
    run: importImage,
    stateBefore: [ORIGINAL],
    stateAfter: ["Left TPLO (2): Lateral, Added"],
  },
  {
    name: "a reorientation",
    run: reorientImage,
    stateBefore: [ORIGINAL],
    stateAfter: ["Left TPLO (1): Rotated"],
  },
  {
    name: "a bundle import",
    run: importBundle,
    stateBefore: [ORIGINAL],
    stateAfter: [ORIGINAL, ORIGINAL],
  },
  {
    name: "a restore of a deleted project",
    prepare: ({ storage, project }) => storage.deleteProject(project.id),
    run: restoreProject,
    stateBefore: [],
    stateAfter: [ORIGINAL],
  },
  {
    name: "a restore beside an edited project",
    prepare: ({ storage, plan }) => storage.updateImage(plan.image.id, { name: "Edited" }),
    run: restoreProject,
    stateBefore: ["Left TPLO (1): Edited"],
    stateAfter: ["Left TPLO (1): Edited", "Left TPLO (restored) (1): Lateral"],
  },
];

function listImagePaths(storage: Storage): string[] {
  return storage
    .getProjectList()
    .projects.flatMap(({ id }) => listPlans(storage, id))
    .flatMap(({ image }) =>
      getImageFileUris(image).map((fileUri) => getProjectFilePath(image.projectId, fileUri)),
    );
}

beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe.each(FLOWS)("$name", ({ prepare, run, stateBefore, stateAfter }) => {
  async function createPreparedFixture() {
    const fixture = await createFixture();
    await prepare?.(fixture);
    return fixture;
  }

  describe.each([
    { label: "one failed write", faultName: "failNthWrite" },
    { label: "a crash or a full disk at any write", faultName: "failWritesFrom" },
  ] as const)("after $label", ({ faultName }) => {
    const runWithEachFault = () => runWithFaultAtEachWrite(createPreparedFixture, run, faultName);

    it("shows the change only if it resolved", async () => {
      for (const { fixture, hasResolved } of await runWithEachFault()) {
        expect(describeState(fixture.storage)).toEqual(hasResolved ? stateAfter : stateBefore);
      }
    });

    it("is complete or absent after a restart", async () => {
      for (const { fixture, hasResolved } of await runWithEachFault()) {
        const allowedStates = hasResolved ? [stateAfter] : [stateBefore, stateAfter];
        expect(allowedStates).toContainEqual(describeState(await openStorage(fixture.services)));
      }
    });

    it("leaves no extra or missing key or file after a restart", async () => {
      for (const { fixture } of await runWithEachFault()) {
        const storage = await openStorage(fixture.services);
        expect(readLayout(fixture.services)).toEqual(computeExpectedLayout(storage));
      }
    });

    it("leaves no truncated image after a restart", async () => {
      for (const { fixture } of await runWithEachFault()) {
        for (const path of listImagePaths(await openStorage(fixture.services))) {
          const bytes = await fixture.services.fileSystem.readBytes(path);
          expect(PNG.sync.read(Buffer.from(bytes))).toMatchObject({ width: 4, height: 4 });
        }
      }
    });

    it("is complete or absent after a restart that lost every key", async () => {
      for (const { fixture } of await runWithEachFault()) {
        removeAllKeys(fixture.services);
        const state = describeState(await openStorage(fixture.services));
        expect([stateBefore, stateAfter]).toContainEqual(state);
      }
    });
  });

  it("takes effect once when it is retried after a rejection", async () => {
    const runs = await runWithFaultAtEachWrite(createPreparedFixture, run, "failNthWrite");
    for (const { fixture, hasResolved } of runs) {
      if (!hasResolved) await run(fixture);
      expect(describeState(await openStorage(fixture.services))).toEqual(stateAfter);
    }
  });
});
