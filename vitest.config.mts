import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{packages,dev}/**/*.test.ts"],
    testTimeout: 60_000,
  },
});
