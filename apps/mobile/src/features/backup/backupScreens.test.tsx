import { fireEvent, screen } from "expo-router/testing-library";

import { createBackupFixture } from "../../../../../dev/testing/backupFixture";
import {
  createFakeServices,
  type FakeServices,
} from "../../../../../dev/testing/createFakeServices";
import { renderApp } from "../../../../../dev/testing/renderApp";
import { advanceTime } from "../../../../../dev/testing/renderEditor";
import { seedProject } from "../../../../../dev/testing/seedProject";
import { openStorage } from "../../storage";

beforeEach(() => jest.useFakeTimers());

async function renderRoute(services: FakeServices, initialUrl: string) {
  (await openStorage(services)).setPreference("isDisclaimerAccepted", true);
  renderApp({ services, initialUrl });
  await advanceTime(0);
}

async function renderBackedUpPhone(initialUrl: string) {
  const fixture = await createBackupFixture();
  fixture.stop();
  await renderRoute(fixture.services, initialUrl);
  return { ...fixture, remoteBackups: fixture.services.server.getBackups(fixture.backupKey) };
}

async function pressButtonAndWait(name: string) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await advanceTime(500);
}

async function turnOnSwitch(name: string) {
  fireEvent.press(await screen.findByRole("switch", { name }));
}

async function openProjectDeletion() {
  await pressButtonAndWait("Options for Left TPLO");
  await pressButtonAndWait("Delete project");
}

it("uploads only after the surgeon has agreed", async () => {
  const services = createFakeServices();
  await seedProject(services);
  await renderRoute(services, "/settings");

  await turnOnSwitch("Cloud backup");
  await screen.findByText(/patient details, notes, radiographs and plans/);
  expect(services.server.requestLog).not.toContain("uploadBackup");

  await pressButtonAndWait("Turn on");
  expect(await screen.findByText("1 of 1 project")).toBeOnTheScreen();
});

it("copies the recovery code", async () => {
  const { services, backupKey } = await renderBackedUpPhone("/settings");

  await pressButtonAndWait("Copy code");

  expect(services.clipboard.copiedTexts[0]?.replace(/-/g, "")).toBe(backupKey);
});

it("restores by a code typed in lower case", async () => {
  const oldPhone = await createBackupFixture();
  oldPhone.stop();
  await renderRoute(createFakeServices(oldPhone.services.server), "/backups/restore");

  fireEvent.changeText(
    await screen.findByLabelText("Recovery code"),
    oldPhone.backupKey.toLowerCase(),
  );
  await pressButtonAndWait("Find backups");
  await pressButtonAndWait("Restore all");

  expect(await screen.findByText("Restored")).toBeOnTheScreen();
  expect(screen.getByText(/backs up under its own recovery code/)).toBeOnTheScreen();
});

it("names a full disk as a cause of a failed download", async () => {
  const oldPhone = await createBackupFixture();
  oldPhone.stop();
  const services = createFakeServices(oldPhone.services.server);
  await renderRoute(services, "/backups/restore");
  fireEvent.changeText(await screen.findByLabelText("Recovery code"), oldPhone.backupKey);
  await pressButtonAndWait("Find backups");
  services.fileSystem.faults.failNthWrite(1);

  await pressButtonAndWait("Restore all");

  expect(
    await screen.findByText(/download failed. Check that this phone has free storage/),
  ).toBeOnTheScreen();
});

it("keeps the backup of a deleted project by default", async () => {
  const { remoteBackups } = await renderBackedUpPhone("/");

  await openProjectDeletion();
  await pressButtonAndWait("Delete");

  await screen.findByText("No projects yet");
  expect(remoteBackups.size).toBe(1);
});

it("deletes the backup with its project on request", async () => {
  const { remoteBackups } = await renderBackedUpPhone("/");

  await openProjectDeletion();
  await turnOnSwitch("Delete its backup too");
  await pressButtonAndWait("Delete");

  expect(remoteBackups.size).toBe(0);
});

it("reports a backup that was not deleted with its project", async () => {
  const { services } = await renderBackedUpPhone("/");
  services.server.fail(503);

  await openProjectDeletion();
  await turnOnSwitch("Delete its backup too");
  await pressButtonAndWait("Delete");

  expect(await screen.findByText(/its backup is still on the server/)).toBeOnTheScreen();
});
