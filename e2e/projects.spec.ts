import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { acceptDisclaimer, createProject, importImage, tapButton } from "./support/flows";
import { createGreyImage } from "./support/images";
import { dragFinger, getCentrePoint } from "./support/touch";

function listFilePaths(page: Page) {
  return page.evaluate<string[]>("kerfStorage.listFilePaths()");
}

async function listRecordKeys(page: Page) {
  const keys = await page.evaluate<string[]>("kerfStorage.listKeys()");
  return keys.filter((key) => /^(project|images|image):/.test(key));
}

function getProjectRow(page: Page, title: string) {
  return page.getByRole("button", { name: new RegExp(`^${title}`) });
}

/** Starts and ends on the project's detail screen. */
async function addUncalibratedImage(page: Page) {
  await importImage(page, createGreyImage(600, 800));
  await tapButton(page, "Skip");
  await page.waitForURL(/\/images\/[^/]+$/);
  await tapButton(page, "Back");
}

test.beforeEach(async ({ page }) => {
  await acceptDisclaimer(page);
});

test("acceptance 1: a fresh install is empty, and a new project appears in the list", async ({
  page,
}) => {
  await expect(page.getByText("No projects yet")).toBeVisible();

  await createProject(page, "Test");
  await tapButton(page, "Back");

  await expect(getProjectRow(page, "Test")).toBeVisible();
  await expect(page.getByText("No projects yet")).toBeHidden();
});

test("acceptance 12: deleting a project with two images removes it and its files", async ({
  page,
}) => {
  await createProject(page, "Test");
  await addUncalibratedImage(page);
  await addUncalibratedImage(page);
  await tapButton(page, "Back");
  expect((await listFilePaths(page)).filter((path) => path.includes("-source"))).toHaveLength(2);
  expect(await listRecordKeys(page)).toHaveLength(4);

  const rowCentre = await getCentrePoint(getProjectRow(page, "Test"));
  await dragFinger(page, { x: 300, y: rowCentre.y }, { x: 60, y: rowCentre.y });
  await page.getByText("Delete", { exact: true }).tap();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).tap();

  await expect(page.getByText("No projects yet")).toBeVisible();
  await expect.poll(() => listFilePaths(page)).toEqual([]);
  expect(await listRecordKeys(page)).toEqual([]);
});
