import { defineConfig } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../dev/scripts/paths";
import testConfig, { PREVIEW_SERVER } from "../../playwright.config";

export default defineConfig({
  ...testConfig,
  testDir: ".",
  testMatch: "*.scenes.ts",
  timeout: 300_000,
  webServer: { ...PREVIEW_SERVER, cwd: ROOT_DIRECTORY },
});
