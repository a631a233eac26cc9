import type { Page } from "@playwright/test";

type ResumeFunction = () => Promise<void>;

/** Keeps each call of a preview service's method pending, which holds a working state on screen. */
export async function suspendCalls(
  page: Page,
  serviceName: string,
  methodName: string,
): Promise<ResumeFunction> {
  const resumeHandle = await page.evaluateHandle<() => void>(
    `kerfSuspendCalls("${serviceName}", "${methodName}")`,
  );
  return () => resumeHandle.evaluate((resume) => resume());
}
