import type { Page } from "@playwright/test";

import { PHONE_CONTEXT_OPTIONS } from "../support/browser";
import { captureState, SMALL_PHONE_VIEWPORT } from "./capture";

const FONT_SCALE = 2;
const KEYBOARD_HEIGHT_PX = 300;

/** Captures the screen at 200% text size, then restores the size. */
export async function captureLargeText(page: Page, name: string): Promise<void> {
  await page.evaluate(`kerfSetFontScale(${FONT_SCALE})`);
  await captureState(page, name);
  await page.evaluate("kerfSetFontScale(1)");
}

/** Like `captureLargeText`, also on the small phone, where a panel has the least room. */
export async function captureLargeTextOnBothPhones(page: Page, name: string): Promise<void> {
  await captureLargeText(page, name);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await captureLargeText(page, name);
  await page.setViewportSize(PHONE_CONTEXT_OPTIONS.viewport);
}

/** Captures the screen in a viewport shortened by a keyboard's height, with the focus in view. */
export async function captureWithKeyboard(page: Page, name: string): Promise<void> {
  const { viewport } = PHONE_CONTEXT_OPTIONS;
  await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT_PX });
  await page.evaluate(() => document.activeElement?.scrollIntoView({ block: "nearest" }));
  await captureState(page, name);
  await page.setViewportSize(viewport);
}
