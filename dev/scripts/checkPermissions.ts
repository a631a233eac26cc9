import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import { listUsageDescriptionKeys, mergeAndroidPermissions } from "./parsePermissions";

// "Release build" in docs/development.md gives the reason for each entry.
const EXPECTED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];
const EXPECTED_IOS_USAGE_DESCRIPTION_KEYS = [
  "NSCameraUsageDescription",
  "NSLocalNetworkUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

interface ExpoModuleList {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAndroidAutolinking(projectDirectory: string, command: string): unknown {
  const json = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/autolinking"), command, "--platform", "android", "--json"],
    { cwd: projectDirectory, encoding: "utf8" },
  );
  return JSON.parse(json);
}

function listAndroidLibraryDirectories(projectDirectory: string): string[] {
  const { modules } = runAndroidAutolinking(projectDirectory, "resolve") as ExpoModuleList;
  const config = runAndroidAutolinking(
    projectDirectory,
    "react-native-config",
  ) as ReactNativeConfig;
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(config.dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/** Gradle also merges the manifests of Maven dependencies, which are not on disk before a build. */
function readAndroidPermissions(projectDirectory: string): string[] {
  const moduleDirectories = [
    path.join(projectDirectory, "android/app"),
    ...listAndroidLibraryDirectories(projectDirectory),
  ];
  const manifestXmls = moduleDirectories
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, "utf8"));
  return mergeAndroidPermissions(manifestXmls);
}

/** Throws, with the difference, unless the prebuilt project has exactly the expected permissions. */
export function checkPermissions(projectDirectory: string): void {
  const infoPlistXml = fs.readFileSync(path.join(projectDirectory, "ios/Kerf/Info.plist"), "utf8");
  assert.deepEqual(
    {
      android: readAndroidPermissions(projectDirectory),
      ios: listUsageDescriptionKeys(infoPlistXml),
    },
    { android: EXPECTED_ANDROID_PERMISSIONS, ios: EXPECTED_IOS_USAGE_DESCRIPTION_KEYS },
  );
  console.log("The Android permissions and iOS usage descriptions are the expected ones");
}
