import { expect, it } from "vitest";

import { listUsageDescriptionKeys, mergeAndroidPermissions } from "./parsePermissions";

it("lists each permission of several manifests once, in order", () => {
  const appXml = '<uses-permission android:name="VIBRATE"/>';
  const libraryXml = `
    <uses-permission android:name="VIBRATE" />
    <uses-permission
      android:maxSdkVersion="32"
      android:name="CAMERA" />`;
  expect(mergeAndroidPermissions([appXml, libraryXml])).toEqual(["CAMERA", "VIBRATE"]);
});

it("omits a library's permission that the app removes", () => {
  const appXml = '<uses-permission android:name="RECORD_AUDIO" tools:node="remove"/>';
  const libraryXml = '<uses-permission android:name="RECORD_AUDIO"/>';
  expect(mergeAndroidPermissions([appXml, libraryXml])).toEqual([]);
});

it("ignores a permission inside a comment", () => {
  expect(mergeAndroidPermissions(['<!--\n<uses-permission android:name="NFC"/> -->'])).toEqual([]);
});

it("lists only the usage descriptions of an Info.plist", () => {
  const infoPlistXml = `
    <key>CFBundleVersion</key><string>1</string>
    <key>NSCameraUsageDescription</key><string>Photographs a radiograph.</string>`;
  expect(listUsageDescriptionKeys(infoPlistXml)).toEqual(["NSCameraUsageDescription"]);
});
