import {
  createBackupFixture,
  startBackupRuntime,
  type BackupFixture,
} from "../../../../../dev/testing/backupFixture";
import { buildProjectFields } from "../../../../../dev/testing/seedProject";
import { openStorage } from "../../storage";

let fixture: BackupFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createBackupFixture();
  fixture.services.server.requestLog.length = 0;
});

afterEach(() => jest.clearAllTimers());

const getStatus = (manager = fixture.manager) => manager.records.get(fixture.projectId)?.status;
const getUploadCount = () => fixture.services.server.requestLog.length;
const getRemoteTitle = (backupKey = fixture.backupKey) =>
  fixture.services.server.getBackups(backupKey).get(fixture.projectId)?.title;

async function renameProject(title: string, storage = fixture.storage) {
  await jest.advanceTimersByTimeAsync(1);
  await storage.updateProject(fixture.projectId, buildProjectFields({ title }));
}

async function restartRuntime() {
  fixture.stop();
  return startBackupRuntime(fixture.services);
}

it("uploads nothing and creates no key by default", async () => {
  const { storage, services } = await startBackupRuntime();
  await storage.createProject(buildProjectFields());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.server.requestLog).toEqual([]);
  expect(services.secureStore.items.size).toBe(0);
});

it("backs up existing projects when it is turned on", () => {
  expect([getStatus(), getRemoteTitle()]).toEqual(["ok", "Left TPLO"]);
});

it("uploads once after a run of edits", async () => {
  await renameProject("First");
  await jest.advanceTimersByTimeAsync(9000);
  await renameProject("Second");
  await jest.advanceTimersByTimeAsync(10_000);

  expect([getUploadCount(), getRemoteTitle()]).toEqual([1, "Second"]);
});

it("uploads again after an edit during an upload", async () => {
  fixture.services.server.hang();
  await renameProject("First");
  await jest.advanceTimersByTimeAsync(10_000);
  await renameProject("Second");
  fixture.services.server.answer();
  await jest.advanceTimersByTimeAsync(0);
  expect([getStatus(), getRemoteTitle()]).toEqual(["queued", "First"]);

  await jest.advanceTimersByTimeAsync(10_000);
  expect([getStatus(), getRemoteTitle()]).toEqual(["ok", "Second"]);
});

it.each([
  [503, "queued"],
  [413, "failed"],
])("maps status %i to %s", async (httpStatus, expectedStatus) => {
  fixture.services.server.fail(httpStatus);
  await renameProject("Edited");
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getStatus()).toBe(expectedStatus);
});

it("does not repeat a refused upload after a restart", async () => {
  fixture.services.server.fail(413);
  await renameProject("Edited");
  await jest.advanceTimersByTimeAsync(10_000);
  await restartRuntime();

  expect(getUploadCount()).toBe(1);
});

it("does not upload an unchanged project after a restart", async () => {
  await restartRuntime();

  expect(getUploadCount()).toBe(0);
});

it("uploads an edit that was waiting at a restart", async () => {
  await renameProject("Edited");
  await restartRuntime();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getRemoteTitle()).toBe("Edited");
});

it("uploads an edit that was stored but never queued", async () => {
  fixture.stop();
  await renameProject("Edited", await openStorage(fixture.services));
  await restartRuntime();

  expect(getRemoteTitle()).toBe("Edited");
});

it("uploads again under a new key", async () => {
  fixture.services.secureStore.items.clear();
  const { manager } = await restartRuntime();

  const newKey = manager.keyStore.getState().deviceKey;
  expect(newKey).not.toBe(fixture.backupKey);
  expect(getRemoteTitle(newKey ?? "")).toBe("Left TPLO");
});

it("keeps the backup of a project that has an unreadable image", async () => {
  fixture.services.keyValueStore.setString(`image:${fixture.imageId}`, "{");
  const { storage, manager } = await restartRuntime();
  await renameProject("Edited", storage);
  await jest.advanceTimersByTimeAsync(10_000);

  expect([getStatus(manager), getRemoteTitle()]).toEqual(["failed", "Left TPLO"]);
});

it("cancels a waiting upload when it is turned off", async () => {
  await renameProject("Edited");
  fixture.manager.disable();
  await jest.advanceTimersByTimeAsync(60_000);

  expect([getStatus(), getUploadCount()]).toEqual(["idle", 0]);
});

it("uploads an edit made while it was off once it is turned on", async () => {
  fixture.manager.disable();
  await renameProject("Edited");
  await fixture.manager.enable();
  await jest.advanceTimersByTimeAsync(0);

  expect(getRemoteTitle()).toBe("Edited");
});

it("cancels the upload of a deleted project and keeps its backup", async () => {
  await renameProject("Edited");
  await fixture.storage.deleteProject(fixture.projectId);
  await jest.advanceTimersByTimeAsync(60_000);

  expect([getStatus(), getRemoteTitle()]).toEqual([undefined, "Left TPLO"]);
});

it("stops calling a project backed up once its backup is deleted", async () => {
  await fixture.manager.deleteBackup(fixture.projectId, fixture.backupKey);

  expect([getStatus(), getRemoteTitle()]).toEqual(["idle", undefined]);
});

it("reads no other project on a save", async () => {
  const getProjectList = jest.spyOn(fixture.storage, "getProjectList");
  const listKeys = jest.spyOn(fixture.services.keyValueStore, "listKeys");
  await renameProject("Edited");

  expect(getProjectList).not.toHaveBeenCalled();
  expect(listKeys).not.toHaveBeenCalled();
});
