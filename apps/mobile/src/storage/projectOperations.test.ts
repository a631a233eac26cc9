import { buildProjectFields } from "../../../../dev/testing/seedProject";
import {
  addTestImage,
  changeImage,
  createFakeStorageServices,
  createStorageFixture,
  listPlans,
  readLayout,
} from "../../../../dev/testing/storageFixture";
import { MissingRecordError } from "./errors";
import { openStorage } from "./openStorage";
import { getProjectFilePath } from "./paths";

beforeEach(() => jest.useFakeTimers({ now: new Date("2030-01-01T10:00:00Z") }));
afterEach(() => jest.useRealTimers());

describe("the project list", () => {
  it("is empty on a fresh install", async () => {
    const storage = await openStorage(createFakeStorageServices());
    expect(storage.getProjectList()).toEqual({ projects: [], unreadableProjectIds: [] });
  });

  it("puts the last edited project first", async () => {
    const { storage, plan } = await createStorageFixture();
    jest.setSystemTime(new Date("2030-01-02T10:00:00Z"));
    await storage.createProject(buildProjectFields({ title: "Created later" }));
    jest.setSystemTime(new Date("2030-01-03T10:00:00Z"));
    await storage.savePlan(plan);

    expect(storage.getProjectList().projects.map(({ title }) => title)).toEqual([
      "Left TPLO",
      "Created later",
    ]);
  });

  it("summarises a project's images", async () => {
    const fixture = await createStorageFixture();
    await addTestImage(fixture, fixture.project.id, { phase: "postop", mmPerPx: 0.1 });

    expect(fixture.storage.getProjectList().projects[0]).toMatchObject({
      thumbnailUri: `${fixture.plan.image.id}-thumbnail.png`,
      imageCount: 2,
      hasPostopImage: true,
      hasUncalibratedImage: true,
    });
  });

  it("follows a calibration", async () => {
    const { storage, plan } = await createStorageFixture();
    storage.getProjectList();
    await storage.savePlan(changeImage(plan, { mmPerPx: 0.1 }));
    expect(storage.getProjectList().projects[0]?.hasUncalibratedImage).toBe(false);
  });
});

describe("createProject", () => {
  it.each(["", "   ", "a".repeat(81)])("rejects the title %j and stores nothing", async (title) => {
    const services = createFakeStorageServices();
    const storage = await openStorage(services);
    await expect(storage.createProject(buildProjectFields({ title }))).rejects.toThrow("title");
    expect(readLayout(services)).toEqual({ keys: [], paths: [] });
  });
});

describe("updateProject", () => {
  it("changes the fields and updatedAt, not createdAt", async () => {
    const { storage, project } = await createStorageFixture();
    jest.setSystemTime(new Date("2030-01-02T10:00:00Z"));
    await storage.updateProject(project.id, buildProjectFields({ bodyWeightKg: 31.5 }));

    expect(storage.getProject(project.id)).toMatchObject({
      value: {
        bodyWeightKg: 31.5,
        createdAt: "2030-01-01T10:00:00.000Z",
        updatedAt: "2030-01-02T10:00:00.000Z",
      },
    });
  });

  it("rejects for a deleted project", async () => {
    const { storage, project } = await createStorageFixture();
    await storage.deleteProject(project.id);
    await expect(storage.updateProject(project.id, project)).rejects.toThrow(MissingRecordError);
  });
});

describe("duplicateProject", () => {
  it("keeps the fields under a new title", async () => {
    const { storage, project } = await createStorageFixture();
    const duplicate = await storage.duplicateProject(project.id, "Left TPLO copy");
    expect(duplicate).toMatchObject({ title: "Left TPLO copy", patientName: "Bella" });
  });

  it("keeps its files when the original is deleted during the copy", async () => {
    const { storage, fileSystem, project, plan } = await createStorageFixture();
    const { processedUri } = plan.image;
    const expectedBytes = await fileSystem.readBytes(getProjectFilePath(project.id, processedUri));

    const [duplicate] = await Promise.all([
      storage.duplicateProject(project.id, "Copy"),
      storage.deleteProject(project.id),
    ]);

    const path = getProjectFilePath(
      duplicate.id,
      listPlans(storage, duplicate.id)[0]!.image.processedUri,
    );
    expect(await fileSystem.readBytes(path)).toEqual(expectedBytes);
  });

  it("does not change with the original", async () => {
    const { storage, project, plan } = await createStorageFixture();
    const duplicate = await storage.duplicateProject(project.id, "Copy");
    await storage.savePlan(changeImage(plan, { brightness: 40 }));
    expect(listPlans(storage, duplicate.id)[0]?.image.brightness).toBe(0);
  });
});

describe("deleteProject", () => {
  it("removes every key and file of a project with two images", async () => {
    const fixture = await createStorageFixture();
    await addTestImage(fixture, fixture.project.id);
    await fixture.storage.deleteProject(fixture.project.id);
    expect(readLayout(fixture.services)).toEqual({ keys: [], paths: [] });
  });

  it("deletes a project whose directory is gone", async () => {
    const { storage, services, project } = await createStorageFixture();
    await services.fileSystem.deleteDirectory(`projects/${project.id}`);
    await storage.deleteProject(project.id);
    expect(readLayout(services)).toEqual({ keys: [], paths: [] });
  });

  it("accepts a second call for the same project", async () => {
    const { storage, project } = await createStorageFixture();
    await Promise.all([storage.deleteProject(project.id), storage.deleteProject(project.id)]);
    expect(storage.getProject(project.id)).toEqual({ status: "missing" });
  });
});
