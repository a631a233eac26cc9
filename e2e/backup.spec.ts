import type { Page } from "@playwright/test";

import { expect } from "./support/fixtures";
import { acceptDisclaimer, tapButton } from "./support/flows";
import { getCanvasLabel, openCalibratedPlanner } from "./support/planner";
import { connectToServer, test } from "./support/serverFixture";

/** Returns the stored project, image list and plan records by key. */
async function readProjectRecords(page: Page): Promise<Record<string, unknown>> {
  return page.evaluate(() =>
    Object.fromEntries(
      Object.entries(localStorage)
        .filter(([key]) => /^(project|images?):/.test(key))
        .map(([key, json]) => [key, JSON.parse(json)]),
    ),
  );
}

/** Turns on cloud backup, waits until the only project is uploaded, and returns the recovery code. */
async function backUpProject(page: Page): Promise<string> {
  await page.goto("/settings");
  await page.getByRole("switch", { name: "Cloud backup" }).tap();
  await tapButton(page, "Turn on");
  await expect(page.getByText("1 of 1 project")).toBeVisible();
  return page.getByTestId("recovery-code").innerText();
}

async function restoreProjects(page: Page, recoveryCode: string): Promise<void> {
  await page.goto("/settings");
  await tapButton(page, "Restore with a recovery code");
  await page.getByRole("textbox", { name: "Recovery code" }).fill(recoveryCode);
  await tapButton(page, "Find backups");
  await tapButton(page, "Restore all");
  await tapButton(page, "Show projects");
}

test("a backup restores by its code to an equal project on a phone with empty storage", async ({
  page,
  browser,
  apiUrl,
}) => {
  const canvas = await openCalibratedPlanner(page);
  await tapButton(page, "Line");
  await canvas.drag({ x: 200, y: 500 }, { x: 600, y: 500 });
  await expect.poll(async () => JSON.stringify(await readProjectRecords(page))).toContain('"line"');
  const recoveryCode = await backUpProject(page);
  const expectedRecords = await readProjectRecords(page);

  const newPhoneContext = await browser.newContext();
  await connectToServer(newPhoneContext, apiUrl);
  const newPhone = await newPhoneContext.newPage();
  await acceptDisclaimer(newPhone);
  await restoreProjects(newPhone, recoveryCode.toLowerCase());

  expect(await readProjectRecords(newPhone)).toEqual(expectedRecords);
  await tapButton(newPhone, /^Test/);
  await tapButton(newPhone, /^Radiograph 1/);
  await expect(getCanvasLabel(newPhone, "40.0 mm")).toBeVisible();
  await newPhoneContext.close();
});
