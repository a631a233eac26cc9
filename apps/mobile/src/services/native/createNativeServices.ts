import type { Services } from "../services";
import { createNativeFileSystem } from "./nativeFileSystem";
import { createNativeHaptics } from "./nativeHaptics";
import { createNativeImagePicker } from "./nativeImagePicker";
import { createNativeImageProcessor } from "./nativeImageProcessor";
import { createNativeKeyValueStore } from "./nativeKeyValueStore";
import { createNativeLinkOpener } from "./nativeLinkOpener";
import { createNativeShareSheet } from "./nativeShareSheet";
import { createNativeViewCapture } from "./nativeViewCapture";

export function createNativeServices(): Services {
  const fileSystem = createNativeFileSystem();
  return {
    fileSystem,
    haptics: createNativeHaptics(),
    imagePicker: createNativeImagePicker(),
    imageProcessor: createNativeImageProcessor(),
    keyValueStore: createNativeKeyValueStore(),
    linkOpener: createNativeLinkOpener(),
    shareSheet: createNativeShareSheet(fileSystem),
    viewCapture: createNativeViewCapture(),
  };
}
