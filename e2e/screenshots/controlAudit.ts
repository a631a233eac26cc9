import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE_PT = 44;
/** A `SwitchRow` is the control, and the switch that it draws is hidden from screen readers. */
const CONTROL_SELECTOR = [
  "[role=button], [role=tab], [role=radio], [role=link], input[type=text]",
  "[role=switch]:not([aria-hidden=true] *)",
].join(", ");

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
