import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE_PT = 44;
/** A switch is smaller than its target, which `hitSlop` extends. */
const CONTROL_SELECTOR = "[role=button], [role=tab], [role=radio], [role=link], input[type=text]";

/** Describes each visible control that has no name or is smaller than a thumb. */
export function listControlProblems(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSizePt) =>
        controls.flatMap(({ ariaLabel, textContent, offsetWidth, offsetHeight, outerHTML }) => {
          const name = ariaLabel || textContent;
          if (!name) return `no name: ${outerHTML.slice(0, 200)}`;
          if (Math.min(offsetWidth, offsetHeight) >= minSizePt) return [];
          return `${name}: ${offsetWidth} × ${offsetHeight} pt`;
        }),
      MIN_TARGET_SIZE_PT,
    );
}
