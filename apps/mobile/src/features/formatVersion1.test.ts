import { findLandmarks } from "@kerf/planning";

import { createFakeServices } from "../../../../dev/testing/createFakeServices";
import {
  describeFigures,
  readVersion1Bundle,
  readVersion1Keys,
  VERSION_1_FIGURES,
  writeVersion1Data,
} from "../../../../dev/testing/formatVersion1";
import { listPlans } from "../../../../dev/testing/storageFixture";
import { getImageFileUris, getProjectFilePath, openStorage } from "../storage";
import { createBackupRecords } from "./backup/backupRecords";
import { importBundleFile } from "./bundle/importBundleFile";
import { createSupportRepository } from "./support/supportRepository";

async function createServicesWithData() {
  const services = createFakeServices();
  await writeVersion1Data(services);
  return services;
}

async function createServicesWithoutKeys() {
  const services = await createServicesWithData();
  services.keyValueStore.listKeys().forEach(services.keyValueStore.removeKey);
  return services;
}

async function createServicesFromBundle() {
  const services = createFakeServices();
  const uri = services.fileSystem.createCacheFile(readVersion1Bundle(), "zip");
  await importBundleFile(services, await openStorage(services), uri);
  return services;
}

describe.each([
  { label: "the stored data", createServices: createServicesWithData },
  { label: "the stored files without MMKV", createServices: createServicesWithoutKeys },
  { label: "the bundle", createServices: createServicesFromBundle },
])("$label", ({ createServices }) => {
  async function openProject() {
    const services = await createServices();
    const storage = await openStorage(services);
    const { projects } = storage.getProjectList();
    const plans = listPlans(storage, projects[0].id);
    const [tplo, ctwo, , fracture, postop] = plans;
    return { services, projects, plans, tplo, ctwo, fracture, postop };
  }

  it("lists the project", async () => {
    expect((await openProject()).projects).toMatchObject([
      {
        title: "Left TPLO",
        patientName: "Bella",
        bodyWeightKg: 32.5,
        notes: "Synthetic case",
        imageCount: 5,
        hasPostopImage: true,
      },
    ]);
  });

  it("measures every annotation as before", async () => {
    expect(describeFigures((await openProject()).plans)).toEqual(VERSION_1_FIGURES);
  });

  it("has every image file", async () => {
    const { services, plans } = await openProject();
    const paths = plans.flatMap(({ image }) =>
      getImageFileUris(image).map((fileUri) => getProjectFilePath(image.projectId, fileUri)),
    );
    expect(await Promise.all(paths.map(services.fileSystem.exists))).toEqual(Array(15).fill(true));
  });

  it("keeps the motion of a fragment", async () => {
    expect((await openProject()).fracture.fragments).toMatchObject([{ dx: 30, dy: 40 }]);
  });

  it("keeps the screws of a plate", async () => {
    const plate = (await openProject()).fracture.annotations.at(-1);
    expect(plate.screws).toEqual([{ size: "3.5", lengthMm: 24 }]);
  });

  it("keeps the points of an unfinished guide", async () => {
    expect((await openProject()).fracture.guide).toMatchObject({
      name: "tpa",
      points: [
        { x: 450, y: 614 },
        { x: 580, y: 686 },
      ],
    });
  });

  it("keeps the mark of an uncorrected photo", async () => {
    expect((await openProject()).fracture.image.isUncorrectedPhoto).toBe(true);
  });

  it("keeps the registration of the postop image", async () => {
    const { tplo, postop } = await openProject();
    expect(findLandmarks(tplo.image, postop.image).postopPoints).toEqual([
      { x: 488, y: 908 },
      { x: 500, y: 2000 },
    ]);
  });

  it("keeps the limb template", async () => {
    const { tplo, ctwo } = await openProject();
    expect(ctwo.limbTemplate).toMatchObject({ imageId: tplo.image.id, opacityPercent: 50 });
  });
});

describe("the records outside the project", () => {
  it.each([
    ["isDisclaimerAccepted", true],
    ["isCameraTipSeen", true],
    ["isBackupEnabled", true],
    ["isRecoveryCodeUnseen", true],
    ["isSawSnappingEnabled", true],
    ["bladeRadiiMm", [18, 21, 24]],
    ["defaultTargetTpaDeg", 6],
    ["defaultLineColor", "#FF00FF"],
    ["recentImplantIds", ["test-plate"]],
    ["supportReplyAddress", "surgeon@example.com"],
  ])("hold the preference %s", async (name, expectedValue) => {
    const storage = await openStorage(await createServicesWithData());
    expect(storage.getPreference(name)).toEqual(expectedValue);
  });

  it("hold the support request", async () => {
    expect(createSupportRepository(await createServicesWithData()).store.getState()).toMatchObject({
      requests: [{ status: "queued", message: "Is this blade too small?", isAnonymous: true }],
      unreadableCount: 0,
    });
  });

  it("keep the support request's snapshot through start-up", async () => {
    const services = await createServicesWithData();
    const repository = createSupportRepository(services);
    await repository.deleteUnusedSnapshots();
    const [{ attachmentUri }] = repository.store.getState().requests;
    expect(await services.fileSystem.exists(attachmentUri)).toBe(true);
  });

  it("hold the backup record", async () => {
    const { keyValueStore } = await createServicesWithData();
    expect(createBackupRecords(keyValueStore).listAll()).toMatchObject([{ status: "ok" }]);
  });
});

it("changes no other key and deletes no file, whichever record is corrupt", async () => {
  for (const corruptKey of Object.keys(readVersion1Keys())) {
    const services = await createServicesWithData();
    const expectedPaths = services.fileSystem.listFilePaths();
    services.keyValueStore.setString(corruptKey, "{");

    (await openStorage(services)).getProjectList();
    createBackupRecords(services.keyValueStore);
    await createSupportRepository(services).deleteUnusedSnapshots();

    expect(services.fileSystem.listFilePaths()).toEqual(expectedPaths);
    for (const [key, text] of Object.entries(readVersion1Keys())) {
      if (key !== corruptKey) expect(services.keyValueStore.getString(key)).toBe(text);
    }
  }
});
