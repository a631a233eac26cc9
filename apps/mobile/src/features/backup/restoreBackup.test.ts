import {
  createBackupFixture,
  startBackupRuntime,
  type BackupFixture,
  type BackupRuntime,
} from "../../../../../dev/testing/backupFixture";
import { createFakeServices } from "../../../../../dev/testing/createFakeServices";
import { buildProjectFields } from "../../../../../dev/testing/seedProject";
import { listPlans } from "../../../../../dev/testing/storageFixture";
import { openStorage } from "../../storage";
import { listRemoteBackups } from "./backupRequests";
import { restoreBackup } from "./restoreBackup";

let fixture: BackupFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createBackupFixture();
});

afterEach(() => jest.clearAllTimers());

async function restoreFirstBackup({ services, storage }: BackupRuntime = fixture) {
  const { backupKey } = fixture;
  const [backup] = await listRemoteBackups(services, backupKey);
  if (backup === undefined) throw new Error("The server has no backup");
  const { signal } = new AbortController();
  return restoreBackup({ services, storage, backup, backupKey, signal });
}

const listTitles = () =>
  fixture.storage
    .getProjectList()
    .projects.map(({ title }) => title)
    .sort();
const editProject = () =>
  fixture.storage.updateProject(fixture.projectId, buildProjectFields({ notes: "Local" }));

it("restores an equal project, with its ids, on another phone", async () => {
  const newPhone = await startBackupRuntime(createFakeServices(fixture.services.server));

  expect(await restoreFirstBackup(newPhone)).toBe("restored");
  expect(newPhone.storage.getProjectList()).toEqual(fixture.storage.getProjectList());
  expect(listPlans(newPhone.storage, fixture.projectId)).toEqual(
    listPlans(fixture.storage, fixture.projectId),
  );
});

it("restores a project deleted in the same run, and keeps it over a restart", async () => {
  await fixture.storage.deleteProject(fixture.projectId);
  await restoreFirstBackup();

  expect(listTitles()).toEqual(["Left TPLO"]);
  expect((await openStorage(fixture.services)).getPlan(fixture.imageId).status).toBe("ready");
});

it("skips a project with identical content", async () => {
  await jest.advanceTimersByTimeAsync(1);
  await fixture.storage.updateProject(fixture.projectId, buildProjectFields());

  expect(await restoreFirstBackup()).toBe("identical");
  expect(listTitles()).toEqual(["Left TPLO"]);
});

it("keeps both where the project differs", async () => {
  await editProject();

  expect(await restoreFirstBackup()).toBe("copied");
  expect(listTitles()).toEqual(["Left TPLO", "Left TPLO (restored)"]);
  expect(fixture.storage.getProject(fixture.projectId)).toMatchObject({
    value: { notes: "Local" },
  });
});

it("keeps both where only a plan differs", async () => {
  await fixture.storage.updateImage(fixture.imageId, { name: "Caudocranial" });

  expect(await restoreFirstBackup()).toBe("copied");
});

it("adds no second copy of the same backup", async () => {
  await editProject();
  await restoreFirstBackup();
  await restoreFirstBackup();

  expect(listTitles()).toEqual(["Left TPLO", "Left TPLO (restored)"]);
});

it("times out when the server does not answer", async () => {
  fixture.services.server.hang();
  const failure = restoreFirstBackup().catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toMatchObject({ reason: "timeout" });
});

it("tells a missing connection from a server fault", async () => {
  fixture.services.networkMonitor.setConnected(false);

  await expect(restoreFirstBackup()).rejects.toMatchObject({ reason: "offline" });
});
