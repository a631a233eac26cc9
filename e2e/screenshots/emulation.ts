import type { Page } from "@playwright/test";

import { PHONE_CONTEXT_OPTIONS } from "../support/browser";
import { captureState } from "./capture";

const FONT_SCALE = 2;
const KEYBOARD_HEIGHT_PX = 300;

/**
 * Captures the screen with every font size and line height doubled, then restores them.
 * A browser ignores `maxFontSizeMultiplier`, so text that a phone caps is doubled here too.
 */
export async function captureLargeText(page: Page, name: string): Promise<void> {
  const animations = await page.evaluateHandle((fontScale) => {
    const elements = [...document.querySelectorAll("[dir], input, textarea")];
    // All styles are read before the first changes, because nested text inherits its size.
    const keyframes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `calc(${fontSize} * ${fontScale})`,
        lineHeight: lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${fontScale})`,
      };
    });
    // An animation overrides a style without changing the attributes that React owns.
    return elements.map((element, index) =>
      element.animate(keyframes[index] ?? null, { fill: "forwards" }),
    );
  }, FONT_SCALE);
  await captureState(page, name);
  await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

/** Captures the screen in a viewport shortened by a keyboard's height, with the focus in view. */
export async function captureWithKeyboard(page: Page, name: string): Promise<void> {
  const { viewport } = PHONE_CONTEXT_OPTIONS;
  await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT_PX });
  await page.evaluate(() => document.activeElement?.scrollIntoView({ block: "nearest" }));
  await captureState(page, name);
  await page.setViewportSize(viewport);
}
