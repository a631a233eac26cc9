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

export function createNativeServices(): Services {
  const fileSystem = createNativeFileSystem();
  return {
    archiver: createNativeArchiver(fileSystem),
    documentPicker: createNativeDocumentPicker(),
    fileSystem,
    haptics: createNativeHaptics(),
    imagePicker: createNativeImagePicker(),
    imageProcessor: createNativeImageProcessor(),
    keyValueStore: createNativeKeyValueStore(),
    linkOpener: createNativeLinkOpener(),
    pdfPrinter: createNativePdfPrinter(fileSystem),
    shareSheet: createNativeShareSheet(fileSystem),
    viewCapture: createNativeViewCapture(),
  };
}
