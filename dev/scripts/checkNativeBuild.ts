import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { checkPermissions } from "./checkPermissions";
import { findDevSources } from "./findDevSources";
import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from "./paths";
import { runExpo } from "./runExpo";

const PLATFORMS = ["ios", "android"];
const PREBUILD_INPUTS = ["package.json", "app.config.ts", "assets", "src/theme"];

/** Runs on a copy, because prebuild overwrites ios/ and android/ and may edit package.json. */
function checkPrebuild(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(MOBILE_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  runExpo(projectDirectory, ["prebuild", "--no-install"]);
  checkPermissions(projectDirectory);
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const sourceMapName = fs.readdirSync(bundleDirectory).find((name) => name.endsWith(".hbc.map"));
  if (sourceMapName === undefined) throw new Error(`${bundleDirectory} has no Hermes source map`);

  const sourceMapJson = fs.readFileSync(path.join(bundleDirectory, sourceMapName), "utf8");
  const { sources } = JSON.parse(sourceMapJson) as { sources: string[] };
  const devSources = findDevSources(sources);
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains modules from dev/: ${devSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

function checkExport(outputDirectory: string): void {
  runExpo(MOBILE_DIRECTORY, [
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ]);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "kerf-native-"));
try {
  checkPrebuild(path.join(temporaryDirectory, "prebuild"));
  checkExport(path.join(temporaryDirectory, "export"));
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
