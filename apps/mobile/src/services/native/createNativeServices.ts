import Constants from "expo-constants";

import { createServerServices } from "../http/createServerServices";
import type { Services } from "../services";
import { createNativeFileSystem } from "./nativeFileSystem";
import { createNativeHaptics } from "./nativeHaptics";
import { createNativeImagePicker } from "./nativeImagePicker";
import { createNativeImageProcessor } from "./nativeImageProcessor";
import { createNativeKeyValueStore } from "./nativeKeyValueStore";
import { createNativeLinkOpener } from "./nativeLinkOpener";
import { createNativePdfPrinter } from "./nativePdfPrinter";
import { createNativeShareSheet } from "./nativeShareSheet";
import { createNativeViewCapture } from "./nativeViewCapture";
import { createNativeArchiver } from "./nativeArchiver";
import { createNativeDocumentPicker } from "./nativeDocumentPicker";
import { createNativeHttpTransport } from "./nativeHttpTransport";
import { createNativeNetworkMonitor } from "./nativeNetworkMonitor";
import { createNativeSecureStore } from "./nativeSecureStore";
import { createNativeClipboard } from "./nativeClipboard";

export function createNativeServices(): Services {
  const fileSystem = createNativeFileSystem();
  // app.config.ts validates these build settings.
  const { apiUrl, supportChannel } = Constants.expoConfig?.extra ?? {};
  const transport = createNativeHttpTransport(fileSystem);
  return {
    ...createServerServices(apiUrl, transport, createNativeNetworkMonitor()),
    archiver: createNativeArchiver(fileSystem),
    clipboard: createNativeClipboard(),
    documentPicker: createNativeDocumentPicker(),
    fileSystem,
    haptics: createNativeHaptics(),
    imagePicker: createNativeImagePicker(),
    imageProcessor: createNativeImageProcessor(),
    keyValueStore: createNativeKeyValueStore(),
    linkOpener: createNativeLinkOpener(),
    pdfPrinter: createNativePdfPrinter(fileSystem),
    secureStore: createNativeSecureStore(),
    shareSheet: createNativeShareSheet(fileSystem),
    supportChannel,
    viewCapture: createNativeViewCapture(),
  };
}
