import { test } from "../support/fixtures";
import { acceptDisclaimer, createProject, tapButton } from "../support/flows";
import { connectToServer } from "../support/serverFixture";
import { suspendCalls } from "./callSuspension";
import { captureMainState } from "./capture";
import { captureLargeText, captureWithKeyboard } from "./emulation";
import {
  captureText,
  fillField,
  LONG_TITLE,
  setWriteFailure,
  tapDialogButton,
  tapTab,
  waitForText,
} from "./sceneSteps";

test("settings", async ({ page, context }) => {
  await acceptDisclaimer(page);
  await tapTab(page, "Settings");
  await waitForText(page, "Default line colour");
  await captureMainState(page, "settings");
  await captureLargeText(page, "settings-large-text");

  await tapButton(page, "Add size");
  await fillField(page, "Blade radius", "900");
  await tapButton(page, "Add");
  await captureText(page, "settings-saw-invalid", "Enter a radius between");
  await captureWithKeyboard(page, "settings-saw-keyboard");
  await tapDialogButton(page, "Cancel");
  await setWriteFailure(page, true);
  await page.getByRole("switch", { name: "Snap to saw sizes" }).tap();
  await captureText(page, "settings-error", "The change could not be saved.");
  await setWriteFailure(page, false);

  await context.setOffline(true);
  await tapButton(page, "Check for an update");
  await captureText(page, "settings-offline", "No update could be fetched.");
  await captureText(page, "settings-about", "App version");
});

test("backing up and restoring", async ({ page, context }) => {
  await acceptDisclaimer(page);
  for (const title of ["Left stifle", LONG_TITLE]) {
    await createProject(page, title);
    await tapButton(page, "Back");
  }
  await tapTab(page, "Settings");
  await page.getByRole("switch", { name: "Cloud backup" }).tap();
  await captureText(page, "settings-backup-consent", "Turn on cloud backup?");
  await context.setOffline(true);
  await tapDialogButton(page, "Turn on");
  await captureText(page, "settings-backup-offline", "Kerf backs up when you are back online.");
  await tapButton(page, "This phone’s backups");
  await captureText(page, "backups-offline", "Cannot load backups");
  await tapButton(page, "Back");
  await context.setOffline(false);
  await captureText(page, "settings-backup", "2 of 2 projects");
  const recoveryCode = await page.getByTestId("recovery-code").innerText();

  await tapButton(page, "This phone’s backups");
  await waitForText(page, "2 backups.");
  await captureMainState(page, "backups");
  await captureLargeText(page, "backups-large-text");
  await tapButton(page, "Delete the backup of Left stifle");
  await captureText(page, "backups-delete", "Delete backup?");
  await tapDialogButton(page, "Cancel");
  await tapButton(page, "Back");

  await tapButton(page, "Restore with a recovery code");
  await waitForText(page, "Enter the code from Settings");
  await captureMainState(page, "restore");
  await captureLargeText(page, "restore-large-text");
  await fillField(page, "Recovery code", "1234");
  await tapButton(page, "Find backups");
  await captureText(page, "restore-invalid", "You have entered 4.");
  await captureWithKeyboard(page, "restore-keyboard");
  await fillField(page, "Recovery code", recoveryCode.replace(/\w/g, "0"));
  await tapButton(page, "Find backups");
  await captureText(page, "restore-empty", "Nothing is stored under this code.");
  await tapButton(page, "Check the code");
  await fillField(page, "Recovery code", recoveryCode);
  await tapButton(page, "Find backups");
  const resumeDownload = await suspendCalls(page, "downloadClient", "downloadBackup");
  await tapButton(page, "Restore all");
  await captureText(page, "restore-working", "Restoring 1 of 2.");
  await context.setOffline(true);
  await resumeDownload();
  await captureText(page, "restore-error", "2 backups could not be restored.");
  await captureLargeText(page, "restore-error-large-text");
  await context.setOffline(false);
  await tapButton(page, "Restore all");
  await captureText(page, "restore-finished", "Show projects");
});

test("a backup server that does not answer", async ({ page, context, baseURL }) => {
  await connectToServer(context, `${baseURL}/api`);
  // A route that is never fulfilled keeps its request pending.
  await page.route("**/api/**", () => {});
  await acceptDisclaimer(page);
  await tapTab(page, "Settings");
  await page.getByRole("switch", { name: "Cloud backup" }).tap();
  await tapDialogButton(page, "Turn on");
  await tapButton(page, "This phone’s backups");
  await captureText(page, "backups-loading", "Looking for backups…");
});
