import { expect, type Page } from "@playwright/test";
import path from "node:path";

import { ROOT_DIRECTORY } from "../../dev/scripts/paths";
import { PHONE_CONTEXT_OPTIONS } from "../support/browser";
import { listControlProblems } from "./controlAudit";

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOTS_DIRECTORY ?? path.join(ROOT_DIRECTORY, "screenshots");
export const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
const OTHER_VIEWPORTS = [SMALL_PHONE_VIEWPORT, { width: 820, height: 1180 }];
/** Longer than a sheet's or a dialog's transition. */
const TRANSITION_DURATION_MS = 450;

/** Writes `<width>x<height>/<name>.png` and checks the controls. `name` is `<screen>-<state>`. */
export async function captureState(page: Page, name: string): Promise<void> {
  const { width, height } = page.viewportSize() ?? PHONE_CONTEXT_OPTIONS.viewport;
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${width}x${height}`, `${name}.png`) });
  expect.soft(await listControlProblems(page), `controls of ${name} at ${width} pt`).toEqual([]);
}

/** Captures a screen's main state at all three sizes, and ends at the phone's size. */
export async function captureMainState(page: Page, name: string): Promise<void> {
  await captureState(page, name);
  for (const viewport of OTHER_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await captureState(page, name);
  }
  await page.setViewportSize(PHONE_CONTEXT_OPTIONS.viewport);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}
