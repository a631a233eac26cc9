import type { Page } from "@playwright/test";

import { PREOP_TIBIA } from "../../dev/radiographs/preopTibia";
import { WIDTH_PX } from "../../dev/radiographs/rendering/detector";
import { createCanvasDriver } from "../support/canvas";
import { expect, test } from "../support/fixtures";
import { acceptDisclaimer, createProject, tapButton } from "../support/flows";
import { suspendCalls } from "./callSuspension";
import { captureState } from "./capture";
import { captureLargeText } from "./emulation";
import { createPatientProject, importCalibratedRadiograph } from "./radiographFlows";
import { captureText, fillField, tapDialogButton, tapRadio, tapTab } from "./sceneSteps";

const FILM_CORNERS = [
  { x: 150, y: 200 },
  { x: 950, y: 200 },
  { x: 950, y: 1700 },
  { x: 150, y: 1700 },
];

async function captureBusyButton(page: Page, name: string, label: string): Promise<void> {
  const button = page.getByRole("button", { name: label, exact: true });
  await expect(button).toHaveAttribute("aria-busy", "true");
  await captureState(page, name);
}

async function captureSpinner(page: Page, name: string, label: string): Promise<void> {
  await expect(page.getByRole("progressbar", { name: label }).last()).toBeVisible();
  await captureState(page, name);
}

test("opening, straightening and saving an image", async ({ page }) => {
  await createPatientProject(page);
  const resumeDecoding = await suspendCalls(page, "imageProcessor", "decodeDownsampledImage");
  await tapButton(page, "Add image");
  await tapButton(page, /^Choose from library/);
  await tapButton(page, PREOP_TIBIA.title);
  await captureText(page, "import-opening", "Opening image…");
  await resumeDecoding();

  await tapButton(page, "Perspective");
  await createCanvasDriver(page, WIDTH_PX).tap(...FILM_CORNERS);
  const resumeWriting = await suspendCalls(page, "fileSystem", "writeBytes");
  await tapButton(page, "Straighten");
  await captureText(page, "corners-straightening", "Straightening…");
  await resumeWriting();

  const resumeSaving = await suspendCalls(page, "imageProcessor", "decodeImage");
  await tapButton(page, "Use image");
  await captureBusyButton(page, "crop-saving", "Use image");
  const resumeReading = await suspendCalls(page, "fileSystem", "readBytes");
  await resumeSaving();
  await captureSpinner(page, "calibration-loading", "Opening radiograph");

  await tapButton(page, "Skip");
  await expect(page.getByRole("toolbar")).toBeVisible();
  await captureSpinner(page, "planner-loading", "Opening radiograph");
  await resumeReading();

  await suspendCalls(page, "imageProcessor", "decodeImage");
  await tapButton(page, "Mirror");
  await captureSpinner(page, "planner-mirroring", "Mirroring…");
});

test("preparing a PNG, a PDF and a bundle", async ({ page }) => {
  await createPatientProject(page);
  await importCalibratedRadiograph(page, PREOP_TIBIA);
  const resumeReading = await suspendCalls(page, "fileSystem", "readBytes");
  await tapButton(page, "Share");
  await captureText(page, "share-png-preparing", "Preparing the picture");
  await resumeReading();

  const resumeCapture = await suspendCalls(page, "viewCapture", "capturePng");
  await tapButton(page, "Share PNG");
  await captureBusyButton(page, "share-png-working", "Share PNG");
  await resumeCapture();
  await expect(page.getByRole("button", { name: "Share PNG" })).toBeEnabled();

  await tapRadio(page, "PDF");
  const resumePrinting = await suspendCalls(page, "pdfPrinter", "printToFile");
  await tapButton(page, "Share PDF");
  await captureText(page, "share-pdf-working", "90%");
  await captureLargeText(page, "share-pdf-working-large-text");
  await resumePrinting();
  await expect(page.getByRole("button", { name: "Share PDF" })).toBeEnabled();

  await tapRadio(page, "Bundle");
  await suspendCalls(page, "archiver", "zipDirectory");
  await tapButton(page, "Share bundle");
  await captureText(page, "share-bundle-working", "50%");
});

test("duplicating and importing a project", async ({ page }) => {
  await createPatientProject(page);
  await tapButton(page, "Back");
  const resumeDuplication = await suspendCalls(page, "fileSystem", "moveDirectory");
  await tapButton(page, /^Options for/);
  await tapButton(page, "Duplicate");
  await captureText(page, "projects-duplicating", "Duplicating the project…");
  await resumeDuplication();
  await expect(page.getByText("Duplicating the project…")).toBeHidden();

  await suspendCalls(page, "documentPicker", "pickZipFile");
  await tapButton(page, "Import project");
  await captureText(page, "projects-importing", "Importing the project…");
});

test("uploading a backup and a message", async ({ page }) => {
  await acceptDisclaimer(page);
  await createProject(page, "Left stifle", "Bruno");
  await tapButton(page, "Back");
  await tapTab(page, "Settings");
  const resumeBackup = await suspendCalls(page, "uploader", "uploadBackup");
  await page.getByRole("switch", { name: "Cloud backup" }).tap();
  await tapDialogButton(page, "Turn on");
  await captureBusyButton(page, "settings-backup-uploading", "Backing up");
  await tapTab(page, "Projects");
  await captureText(page, "projects-backup-uploading", "Backing up");
  await captureLargeText(page, "projects-backup-uploading-large-text");
  await resumeBackup();

  await suspendCalls(page, "uploader", "uploadSupportRequest");
  await tapTab(page, "Support");
  await tapButton(page, "New message");
  await fillField(page, "Message", "Which plate suits a 4 kg cat?");
  await tapButton(page, "Send");
  await captureText(page, "support-request-sending", "Sending…");
});
