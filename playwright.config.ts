import { defineConfig } from "@playwright/test";

import { PREVIEW_EXPORT_DIRECTORY } from "./dev/scripts/paths";
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from "./e2e/support/browser";

const port = Number(process.env.E2E_PORT ?? 4173);
const exportDirectory = process.env.E2E_EXPORT_DIRECTORY ?? PREVIEW_EXPORT_DIRECTORY;
const exportCommand = `npm run preview:export -- "${exportDirectory}"`;
const serveCommand = `npm run preview:serve -- "${exportDirectory}" --port ${port} --quiet`;
const baseURL = `http://127.0.0.1:${port}`;

export const PREVIEW_SERVER = {
  command:
    process.env.E2E_REUSE_EXPORT === "1" ? serveCommand : `${exportCommand} && ${serveCommand}`,
  url: baseURL,
  timeout: 600_000,
};

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  outputDir: process.env.E2E_RESULTS_DIRECTORY ?? "test-results",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // WebGL runs in software, so decoding and drawing a radiograph takes seconds.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  webServer: PREVIEW_SERVER,
});
