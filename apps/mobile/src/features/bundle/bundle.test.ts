import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";

import { createZipArchiver } from "../../../../../dev/services/zipArchiver";
import {
  addTestImage,
  createStorageFixture,
  listPlans,
  readLayout,
} from "../../../../../dev/testing/storageFixture";
import { editedPlan } from "../../../../../packages/planning/src/testing/planArbitrary";
import { getImageFileUris, getProjectFilePath } from "../../storage";
import { checkImageAddition } from "./bundleLimits";
import { readBundle } from "./readBundle";
import { writeBundle } from "./writeBundle";

const ARCHIVE_PATH = "exports/bundle.zip";
const UUID_PATTERN = /"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"/g;

async function createFixture() {
  const fixture = await createStorageFixture();
  const { fileSystem, storage, project } = fixture;
  const bundleServices = { fileSystem, archiver: createZipArchiver(fileSystem) };
  const exportProject = (options = {}) =>
    writeBundle({
      project: storage.getProject(project.id).value,
      plans: listPlans(storage, project.id),
      services: bundleServices,
      targetPath: ARCHIVE_PATH,
      ...options,
    });
  const importProject = () => readBundle(bundleServices, ARCHIVE_PATH, storage.importProject);

  /** Exports, then replaces the archive's files with the result of `editFiles`. */
  async function exportEdited(editFiles) {
    await exportProject();
    const files = unzipSync(await fileSystem.readBytes(ARCHIVE_PATH));
    await fileSystem.writeBytes(ARCHIVE_PATH, zipSync(editFiles(files, fixture)));
  }
  return { ...fixture, bundleServices, exportProject, importProject, exportEdited };
}

/** Returns a project's records and files, with each id replaced by its order of first appearance. */
async function readContent({ storage, fileSystem }, projectId) {
  const plans = listPlans(storage, projectId);
  const ids = [];
  const records = JSON.stringify([storage.getProject(projectId), plans]).replace(
    UUID_PATTERN,
    (id) => String(ids.includes(id) ? ids.indexOf(id) : ids.push(id) - 1),
  );
  const paths = plans
    .flatMap(({ image }) => getImageFileUris(image))
    .map((uri) => getProjectFilePath(projectId, uri));
  return { records, files: await Promise.all(paths.map(fileSystem.readBytes)) };
}

function encodeJson(value) {
  return strToU8(JSON.stringify(value));
}

function renameEntries(files, getName) {
  return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [getName(name), bytes]));
}

function replacePlan(files, plan, changes) {
  return { ...files, [`records/image-${plan.image.id}.json`]: encodeJson({ ...plan, ...changes }) };
}

it("imports an equal project from an export", async () => {
  await fc.assert(
    fc.asyncProperty(
      editedPlan,
      fc.string({ unit: "grapheme", maxLength: 30 }),
      async (drawn, notes) => {
        const fixture = await createFixture();
        const { storage, project, plan } = fixture;
        await storage.updateProject(project.id, { ...project, notes });
        await storage.savePlan({ ...drawn, image: { ...plan.image, mmPerPx: 0.1 } });
        await addTestImage(fixture, project.id, { phase: "postop" });
        await fixture.exportProject();
        const imported = await fixture.importProject();
        expect(await readContent(fixture, imported.id)).toEqual(
          await readContent(fixture, project.id),
        );
      },
    ),
    { seed: 20270110, numRuns: 15 },
  );
});

it("imports beside the original, never over it", async () => {
  const fixture = await createFixture();
  await fixture.exportProject();
  await fixture.importProject();
  expect(fixture.storage.getProjectList().projects).toHaveLength(2);
});

it("names each picture after its image", async () => {
  const { exportProject, fileSystem } = await createFixture();
  await exportProject({ writePicture: (_plan, path) => fileSystem.writeText(path, "<svg/>") });
  expect(unzipSync(await fileSystem.readBytes(ARCHIVE_PATH))).toHaveProperty([
    "pictures/1_Lateral.svg",
  ]);
});

it.each([
  [
    "macOS",
    (files) => ({
      ...renameEntries(files, (name) => `Plan 2/${name}`),
      ...renameEntries(files, (name) => `__MACOSX/${name}`),
      "Plan 2/.DS_Store": strToU8(""),
    }),
  ],
  ["Windows", (files) => renameEntries(files, (name) => `Plan\\${name.replace("/", "\\")}`)],
])("imports a bundle that %s zipped again", async (_system, editFiles) => {
  const fixture = await createFixture();
  await fixture.exportEdited(editFiles);
  expect((await fixture.importProject()).title).toBe("Left TPLO");
});

describe.each([
  ["another app's archive", "foreign", () => ({ "notes.txt": strToU8("text") })],
  ["another app's manifest", "foreign", () => ({ "manifest.json": encodeJson({ name: "app" }) })],
  [
    "a later format",
    "newer",
    () => ({ "manifest.json": encodeJson({ format: "kerf-bundle", formatVersion: 2 }) }),
  ],
  [
    "41 images",
    "tooManyImages",
    (files, { plan }) => ({
      ...files,
      "manifest.json": encodeJson({
        format: "kerf-bundle",
        formatVersion: 1,
        imageIds: Array(41).fill(plan.image.id),
      }),
    }),
  ],
  [
    "an entry outside the archive",
    "unsafePath",
    (files) => ({ ...files, "../a.png": strToU8("") }),
  ],
  [
    "a file name with a directory",
    "unsafePath",
    (files, { plan }) =>
      replacePlan(files, plan, { image: { ...plan.image, sourceUri: "../a.png" } }),
  ],
  [
    "a missing image",
    "damaged",
    (files) => renameEntries(files, (name) => name.replace("source", "other")),
  ],
  [
    "a record that is not JSON",
    "damaged",
    (files) => ({ ...files, "records/project.json": strToU8("{") }),
  ],
])("a bundle with %s", (_description, reason, editFiles) => {
  it(`is rejected as ${reason}`, async () => {
    const fixture = await createFixture();
    await fixture.exportEdited(editFiles);
    await expect(fixture.importProject()).rejects.toMatchObject({ reason });
  });

  it("leaves nothing behind", async () => {
    const fixture = await createFixture();
    await fixture.exportEdited(editFiles);
    const expectedLayout = readLayout(fixture);
    await Promise.allSettled([fixture.importProject()]);
    expect(readLayout(fixture)).toEqual(expectedLayout);
  });
});

it("rejects a truncated file", async () => {
  const { exportProject, importProject, fileSystem } = await createFixture();
  await exportProject();
  await fileSystem.writeBytes(
    ARCHIVE_PATH,
    (await fileSystem.readBytes(ARCHIVE_PATH)).slice(0, 900),
  );
  await expect(importProject()).rejects.toMatchObject({ reason: "notZip" });
});

describe("over 500 MB", () => {
  it("is not imported", async () => {
    const { bundleServices, importProject } = await createFixture();
    bundleServices.archiver.listEntries = async () => [
      { path: "manifest.json", sizeBytes: 500_000_001, isDirectory: false },
    ];
    await expect(importProject()).rejects.toMatchObject({ reason: "tooLarge" });
  });

  it("is not exported", async () => {
    const { fileSystem, exportProject } = await createFixture();
    fileSystem.getSizeBytes = async () => 200_000_000;
    await expect(exportProject()).rejects.toMatchObject({ reason: "tooLarge" });
  });

  it("is not reached by adding an image", async () => {
    const { fileSystem, plan } = await createFixture();
    fileSystem.getSizeBytes = async () => 125_000_000;
    await expect(checkImageAddition(fileSystem, [plan], ["new.jpg"])).rejects.toMatchObject({
      reason: "tooLarge",
    });
  });
});

it("refuses a 41st image", async () => {
  const { fileSystem, plan } = await createFixture();
  await expect(checkImageAddition(fileSystem, Array(40).fill(plan), [])).rejects.toMatchObject({
    reason: "tooManyImages",
  });
});
