import { buildProjectFields } from "../../../../dev/testing/seedProject";
import {
  addTestImage,
  changeImage,
  createStorageFixture,
  listPlans,
  readLayout,
} from "../../../../dev/testing/storageFixture";
import { MissingRecordError } from "./errors";
import { openStorage } from "./openStorage";

afterEach(() => jest.useRealTimers());

describe("addImage", () => {
  it("stores paths relative to the project's directory", async () => {
    const { fileSystem, project, plan } = await createStorageFixture();
    const { id, sourceUri } = plan.image;
    expect(sourceUri).toBe(`${id}-source.png`);
    expect(await fileSystem.exists(`projects/${project.id}/${id}-source.png`)).toBe(true);
  });

  it("keeps both of two concurrent additions", async () => {
    const fixture = await createStorageFixture();
    await Promise.all([
      addTestImage(fixture, fixture.project.id, { name: "Second" }),
      addTestImage(fixture, fixture.project.id, { name: "Third" }),
    ]);
    const names = listPlans(fixture.storage, fixture.project.id).map(({ image }) => image.name);
    expect(names).toEqual(["Lateral", "Second", "Third"]);
  });

  it("rejects for a deleted project", async () => {
    const fixture = await createStorageFixture();
    await fixture.storage.deleteProject(fixture.project.id);
    await expect(addTestImage(fixture, fixture.project.id)).rejects.toThrow(MissingRecordError);
  });
});

describe("savePlan", () => {
  it("sets the project's updatedAt", async () => {
    const { storage, project, plan } = await createStorageFixture();
    jest.useFakeTimers({ now: new Date("2030-01-02T10:00:00Z") });
    await storage.savePlan(plan);
    expect(storage.getProject(project.id)).toMatchObject({
      value: { updatedAt: "2030-01-02T10:00:00.000Z" },
    });
  });

  it("keeps the stored plan when the new one is invalid", async () => {
    const { storage, plan } = await createStorageFixture();
    await expect(storage.savePlan(changeImage(plan, { mmPerPx: NaN }))).rejects.toThrow("mmPerPx");
    expect(storage.getPlan(plan.image.id)).toEqual({ status: "ready", value: plan });
  });

  it("rejects a plan that names another project", async () => {
    const { storage, plan } = await createStorageFixture();
    const { id: projectId } = await storage.createProject(buildProjectFields());
    await expect(storage.savePlan(changeImage(plan, { projectId }))).rejects.toThrow(
      "image.projectId must be",
    );
  });

  it("does not restore an image whose deletion is in progress", async () => {
    const { storage, project, plan } = await createStorageFixture();
    void storage.deleteImage(project.id, plan.image.id);
    await expect(storage.savePlan(plan)).rejects.toThrow(MissingRecordError);
    expect(storage.getPlan(plan.image.id)).toEqual({ status: "missing" });
  });

  it("writes nothing for a project whose deletion is in progress", async () => {
    const { storage, services, project, plan } = await createStorageFixture();
    void storage.deleteProject(project.id);
    await expect(storage.savePlan(plan)).rejects.toThrow(MissingRecordError);
    expect(readLayout(services)).toEqual({ keys: [], paths: [] });
  });

  it("keeps a replaced file until the next start-up", async () => {
    const { storage, services, fileSystem, project, plan } = await createStorageFixture();
    const replacedPath = `projects/${project.id}/${plan.image.processedUri}`;
    await fileSystem.copyFile(replacedPath, `projects/${project.id}/rotated.png`);

    await storage.savePlan(changeImage(plan, { processedUri: "rotated.png" }));
    expect(await fileSystem.exists(replacedPath)).toBe(true);

    await openStorage(services);
    expect(await fileSystem.exists(replacedPath)).toBe(false);
  });
});

describe("updateImage", () => {
  it("applies its changes on top of a save in progress", async () => {
    const { storage, plan } = await createStorageFixture();
    await Promise.all([
      storage.savePlan(changeImage(plan, { contrast: 20 })),
      storage.updateImage(plan.image.id, { phase: "postop" }),
    ]);
    expect(storage.getPlan(plan.image.id)).toMatchObject({
      value: { image: { contrast: 20, phase: "postop" } },
    });
  });
});

describe("deleteImage", () => {
  it("removes that image's key and files, and no others", async () => {
    const fixture = await createStorageFixture();
    const expectedLayout = readLayout(fixture.services);
    const { image } = await addTestImage(fixture, fixture.project.id);
    await fixture.storage.deleteImage(fixture.project.id, image.id);
    expect(readLayout(fixture.services)).toEqual(expectedLayout);
  });
});
