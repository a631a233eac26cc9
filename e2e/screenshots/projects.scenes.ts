import { expect, test } from "../support/fixtures";
import { acceptDisclaimer, createProject, tapButton } from "../support/flows";
import { captureMainState } from "./capture";
import { captureLargeText, captureWithKeyboard } from "./emulation";
import {
  captureText,
  fillField,
  LONG_PATIENT_NAME,
  LONG_TITLE,
  setWriteFailure,
  tapDialogButton,
  tapRadio,
  waitForText,
} from "./sceneSteps";

test("first launch and the project form", async ({ page }) => {
  await page.goto("/");
  await waitForText(page, "Welcome to Kerf");
  await captureMainState(page, "disclaimer");
  await captureLargeText(page, "disclaimer-large-text");
  await tapButton(page, "I understand");
  await captureText(page, "projects-empty", "No projects yet");

  const fileChooser = page.waitForEvent("filechooser");
  await tapButton(page, "Import project");
  await (
    await fileChooser
  ).setFiles({ name: "plan.zip", mimeType: "application/zip", buffer: Buffer.from("text") });
  await captureText(page, "projects-import-error", "Cannot import project");

  await tapButton(page, "New project");
  await captureText(page, "project-form-empty", "Patient name");
  await fillField(page, "Body weight", "900");
  await tapButton(page, "Save");
  await captureText(page, "project-form-invalid", "Enter a title");
  await fillField(page, "Title", "Left stifle");
  await fillField(page, "Patient name", "Bruno");
  await fillField(page, "Body weight", "22");
  await tapRadio(page, "Left");
  await expect(page.getByText("Enter a title")).toBeHidden();
  await captureMainState(page, "project-form");
  await captureLargeText(page, "project-form-large-text");
  await fillField(page, "Notes", "Lame for three weeks. Positive cranial drawer.");
  await captureWithKeyboard(page, "project-form-keyboard");
  await setWriteFailure(page, true);
  await tapButton(page, "Save");
  await captureText(page, "project-form-error", "could not be saved");
  await tapButton(page, "Back");
  await captureText(page, "project-form-discard", "Discard changes?");
});

test("long text, search and deletion", async ({ page }) => {
  await acceptDisclaimer(page);
  await createProject(page, LONG_TITLE, LONG_PATIENT_NAME);
  await captureText(page, "project-long-text", LONG_PATIENT_NAME);
  await tapButton(page, "Back");
  await captureText(page, "projects-long-text", LONG_TITLE);

  await page.getByRole("searchbox").fill("Rex");
  await captureText(page, "projects-no-results", "No matching projects");
  await captureWithKeyboard(page, "projects-keyboard");
  await tapButton(page, "Show all projects");

  await tapButton(page, /^Options for/);
  await captureText(page, "projects-options", "Duplicate");
  await tapButton(page, "Delete project");
  await captureText(page, "projects-delete", "Delete project?");
  await captureLargeText(page, "projects-delete-large-text");
  await tapDialogButton(page, "Cancel");
  await setWriteFailure(page, true);
  await tapButton(page, /^Options for/);
  await tapButton(page, "Duplicate");
  await captureText(page, "projects-duplicate-error", "could not be duplicated");
});

test("links that lead to nothing", async ({ page }) => {
  await acceptDisclaimer(page);
  await page.goto("/unknown");
  await waitForText(page, "Nothing to show here");
  await captureMainState(page, "not-found");
  await page.goto("/projects/deleted");
  await captureText(page, "project-missing", "Project not found");
  await captureLargeText(page, "project-missing-large-text");
  await page.goto("/images/deleted");
  await captureText(page, "image-missing", "Image not found");
  await page.goto("/implants/withdrawn");
  await captureText(page, "implant-missing", "Implant not found");
});
