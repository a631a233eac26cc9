import {
  addTestImage,
  changeImage,
  createStorageFixture,
  listPlans,
  readLayout,
  removeAllKeys,
} from "../../../../dev/testing/storageFixture";
import { buildProjectFields } from "../../../../dev/testing/seedProject";
import { openStorage } from "./openStorage";

const NEWER_RECORD = '{"schemaVersion":2,"data":{"futureField":1}}';

describe("missing keys", () => {
  it.each(["project", "images", "image", "index"])("restores a lost %s key", async (prefix) => {
    const { storage, services, keyValueStore, project, plan } = await createStorageFixture();
    const expectedList = storage.getProjectList();
    const key = `${prefix}:${prefix === "image" ? plan.image.id : project.id}`;
    keyValueStore.removeKey(key);

    const reopened = await openStorage(services);

    expect(keyValueStore.listKeys()).toContain(key);
    expect(reopened.getProjectList()).toEqual(expectedList);
    expect(listPlans(reopened, project.id)).toEqual([plan]);
  });

  it("prefers a key to its JSON copy", async () => {
    const { storage, services, fileSystem, keyValueStore, project, plan } =
      await createStorageFixture();
    const copyPath = `projects/${project.id}/records/image-${plan.image.id}.json`;
    const staleCopy = await fileSystem.readText(copyPath);
    await storage.savePlan(changeImage(plan, { brightness: 40 }));
    await fileSystem.writeText(copyPath, staleCopy);
    keyValueStore.removeKey(`project:${project.id}`);

    expect(listPlans(await openStorage(services), project.id)[0]?.image.brightness).toBe(40);
  });

  it("keeps a directory that has neither keys nor copies", async () => {
    const { services, fileSystem, project } = await createStorageFixture();
    removeAllKeys(services);
    await fileSystem.deleteDirectory(`projects/${project.id}/records`);
    await openStorage(services);
    expect(fileSystem.listFilePaths()).toHaveLength(3);
  });
});

describe.each([
  { label: "truncated JSON", text: '{"schemaVersion":1,"da', reason: "corrupt" },
  { label: "a schema mismatch", text: '{"schemaVersion":1,"data":{}}', reason: "corrupt" },
  { label: "no version", text: "null", reason: "corrupt" },
  { label: "a newer version", text: NEWER_RECORD, reason: "newer" },
])("a record with $label", ({ text, reason }) => {
  it("is reported as unreadable", async () => {
    const { services, keyValueStore, plan } = await createStorageFixture();
    keyValueStore.setString(`image:${plan.image.id}`, text);
    expect((await openStorage(services)).getPlan(plan.image.id)).toEqual({
      status: "unreadable",
      reason,
    });
  });

  it("is not overwritten by a save", async () => {
    const { services, keyValueStore, plan } = await createStorageFixture();
    keyValueStore.setString(`image:${plan.image.id}`, text);
    await expect((await openStorage(services)).savePlan(plan)).rejects.toThrow("unreadable");
    expect(keyValueStore.getString(`image:${plan.image.id}`)).toBe(text);
  });
});

describe("an unreadable record", () => {
  it.each(["project", "images", "image"])(
    "under %s: keeps its text and files through a repair",
    async (prefix) => {
      const { services, fileSystem, keyValueStore, project, plan } = await createStorageFixture();
      const expectedPaths = fileSystem.listFilePaths();
      const key = `${prefix}:${prefix === "image" ? plan.image.id : project.id}`;
      keyValueStore.setString(key, NEWER_RECORD);
      keyValueStore.removeKey(`index:${project.id}`);

      await openStorage(services);

      expect(keyValueStore.getString(key)).toBe(NEWER_RECORD);
      expect(fileSystem.listFilePaths()).toEqual(expectedPaths);
    },
  );

  it.each(["project", "images", "image"])(
    "under %s: is deleted with its project",
    async (prefix) => {
      const { services, keyValueStore, project, plan } = await createStorageFixture();
      keyValueStore.setString(`${prefix}:${prefix === "image" ? plan.image.id : project.id}`, "{");
      await (await openStorage(services)).deleteProject(project.id);
      expect(readLayout(services)).toEqual({ keys: [], paths: [] });
    },
  );

  it("leaves the other projects listed", async () => {
    const { storage, services, keyValueStore, project } = await createStorageFixture();
    await storage.createProject(buildProjectFields({ title: "Readable" }));
    keyValueStore.setString(`project:${project.id}`, "{");

    expect((await openStorage(services)).getProjectList()).toMatchObject({
      projects: [{ title: "Readable" }],
      unreadableProjectIds: [project.id],
    });
  });

  it("leaves the other images editable", async () => {
    const fixture = await createStorageFixture();
    const { image } = await addTestImage(fixture, fixture.project.id);
    fixture.keyValueStore.setString(`image:${image.id}`, "{");
    const storage = await openStorage(fixture.services);

    await storage.savePlan(changeImage(fixture.plan, { contrast: 20 }));

    expect(storage.getProjectPlans(fixture.project.id)).toMatchObject({
      value: { plans: [{ image: { contrast: 20 } }], unreadableImageIds: [image.id] },
    });
  });

  it("loses its files at the start-up after the surgeon deletes it", async () => {
    const fixture = await createStorageFixture();
    const expectedLayout = readLayout(fixture.services);
    const { image } = await addTestImage(fixture, fixture.project.id);
    fixture.keyValueStore.setString(`image:${image.id}`, "{");

    await (await openStorage(fixture.services)).deleteImage(fixture.project.id, image.id);
    await openStorage(fixture.services);

    expect(readLayout(fixture.services)).toEqual(expectedLayout);
  });
});

it.each(["staging", "trash", "exports", "temporary"])("empties %s/", async (directory) => {
  const { services, fileSystem } = await createStorageFixture();
  await fileSystem.writeText(`${directory}/nested/file.txt`, "text");
  await openStorage(services);
  expect(await fileSystem.listDirectory(directory)).toEqual([]);
});

describe("cost", () => {
  it("starts and lists the projects without reading a plan", async () => {
    const { services, keyValueStore } = await createStorageFixture();
    const getString = jest.spyOn(keyValueStore, "getString");
    const { projects } = (await openStorage(services)).getProjectList();

    expect(projects).toHaveLength(1);
    expect(getString).not.toHaveBeenCalledWith(expect.stringMatching(/^image:/));
  });

  it("saves a plan with the same reads and writes at 1 and at 20 projects", async () => {
    async function measureSave(projectCount: number) {
      const { storage, services, keyValueStore, plan } = await createStorageFixture();
      for (let count = 1; count < projectCount; count += 1)
        await storage.createProject(buildProjectFields());
      const reopened = await openStorage(services);
      reopened.getProjectList();
      const getString = jest.spyOn(keyValueStore, "getString");
      const setString = jest.spyOn(keyValueStore, "setString");
      await reopened.savePlan(plan);
      reopened.getProjectList();
      return {
        readCount: getString.mock.calls.length,
        writtenLengths: setString.mock.calls.map(([, text]) => text.length),
      };
    }
    expect(await measureSave(20)).toEqual(await measureSave(1));
  });
});
