import { test as baseTest, expect } from "@playwright/test";

/** Playwright's `test`, which also fails on an uncaught exception or rejection in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: string[] = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
    await runTest(page);
    expect(pageErrors, "uncaught errors in the page").toEqual([]);
  },
});

export { expect };
