import { expect, type Page } from "@playwright/test";

/** A path, or the content of a file. */
export type ImageFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Taps the button with exactly this accessible name, or whose name matches the pattern. */
export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).tap();
}

/** Opens the app for the first time, and ends on the project list. The page needs a `baseURL`. */
export async function acceptDisclaimer(page: Page): Promise<void> {
  await page.goto("/");
  await tapButton(page, "I understand");
  await expect(page.getByRole("button", { name: "New project" })).toBeVisible();
}

/** Starts on the project list, and ends on the new project's detail screen. */
export async function createProject(page: Page, title: string, patientName = ""): Promise<void> {
  await tapButton(page, "New project");
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("textbox", { name: "Patient name" }).fill(patientName);
  await tapButton(page, "Save");
  await expect(page.getByRole("button", { name: "Add image" })).toBeVisible();
}

/** Starts on a project's detail screen, imports `file` uncropped, and ends on calibration. */
export async function importImage(page: Page, file: ImageFile): Promise<void> {
  await tapButton(page, "Add image");
  await tapButton(page, /^Choose from library/);
  await page.locator("dialog input[type=file]").setInputFiles(file);
  await tapButton(page, "Use image");
  await page.waitForURL(/\/calibrate\?next=planner$/);
}
