import type { Page } from "@playwright/test";

import { test } from "../support/fixtures";
import { acceptDisclaimer, createProject, importImage, tapButton } from "../support/flows";
import { createGreyImage } from "../support/images";
import { connectToServer } from "../support/serverFixture";
import { captureText, tapDialogButton, tapTab } from "./sceneSteps";

/** Gives each record whose key starts with `keyPrefix` a version that the app cannot read. */
async function raiseSchemaVersion(page: Page, keyPrefix: string): Promise<void> {
  await page.evaluate((prefix) => {
    for (const key of Object.keys(localStorage).filter((name) => name.startsWith(prefix))) {
      localStorage.setItem(key, JSON.stringify({ schemaVersion: 999, data: {} }));
    }
  }, keyPrefix);
}

test("unreadable records", async ({ page }) => {
  await acceptDisclaimer(page);
  await createProject(page, "Left stifle", "Bruno");
  const projectUrl = page.url();
  await importImage(page, createGreyImage(400, 500));
  const imageUrl = page.url().replace(/\/calibrate.*/, "");

  await raiseSchemaVersion(page, "image:");
  await page.goto(imageUrl);
  await captureText(page, "image-unreadable", "Cannot open plan");
  await page.goto(projectUrl);
  await captureText(page, "project-image-unreadable", "1 image cannot be opened.");
  await raiseSchemaVersion(page, "project:");
  await page.goto("/");
  await captureText(page, "projects-unreadable", "1 project cannot be opened.");
});

test("storage that cannot be opened", async ({ page }) => {
  await acceptDisclaimer(page);
  await createProject(page, "Left stifle");
  await page.addInitScript(() => {
    Storage.prototype.getItem = (key) => {
      throw new Error(`Cannot read key ${key}`);
    };
  });
  await page.goto("/");
  await captureText(page, "crash", "Something went wrong");
});

test("a denied photo library", async ({ page }) => {
  await acceptDisclaimer(page);
  await createProject(page, "Left stifle", "Bruno");
  await tapButton(page, "Add image");
  await tapButton(page, /^Choose from library/);
  await tapButton(page, "Deny access from now on");
  await tapButton(page, /^Choose from library/);
  await captureText(page, "project-library-denied", /access is off/);
});

test("a server that refuses a backup", async ({ page, context, baseURL }) => {
  await connectToServer(context, `${baseURL}/api`);
  await page.route("**/api/**", (route) => route.fulfill({ status: 413 }));
  await acceptDisclaimer(page);
  await createProject(page, "Left stifle", "Bruno");
  await tapButton(page, "Back");
  await tapTab(page, "Settings");
  await page.getByRole("switch", { name: "Cloud backup" }).tap();
  await tapDialogButton(page, "Turn on");
  await tapTab(page, "Projects");
  await captureText(page, "projects-backup-failed", "Backup failed");
});
