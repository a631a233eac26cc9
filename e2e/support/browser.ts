import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: "en-GB",
} satisfies BrowserContextOptions;

function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    throw new Error(
      `CHROMIUM_PATH is not set and PATH has none of ${CHROMIUM_COMMANDS.join(", ")}`,
    );
  }
  return chromiumPath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    // Skia needs WebGL, which SwiftShader provides without a GPU. Compositing the page through it
    // too would double the CPU time of a test.
    args: [
      "--use-angle=swiftshader",
      "--enable-unsafe-swiftshader",
      "--disable-gpu-compositing",
      "--disable-quic",
    ],
  };
}
