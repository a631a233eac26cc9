import type { Services } from "../../apps/mobile/src/services/services";
import { createBrowserFileSystem } from "./services/browserFileSystem";
import { createBrowserHaptics } from "./services/browserHaptics";
import { createBrowserImagePicker } from "./services/browserImagePicker";
import { createBrowserImageProcessor } from "./services/browserImageProcessor";
import { createBrowserKeyValueStore } from "./services/browserKeyValueStore";
import { createBrowserLinkOpener } from "./services/browserLinkOpener";
import { createBrowserShareSheet } from "./services/browserShareSheet";
import { createBrowserViewCapture } from "./services/browserViewCapture";

export async function createBrowserServices(): Promise<Services> {
  const fileSystem = await createBrowserFileSystem();
  return {
    fileSystem,
    haptics: createBrowserHaptics(),
    imagePicker: createBrowserImagePicker(),
    imageProcessor: createBrowserImageProcessor(),
    keyValueStore: createBrowserKeyValueStore(),
    linkOpener: createBrowserLinkOpener(),
    shareSheet: createBrowserShareSheet(fileSystem),
    viewCapture: createBrowserViewCapture(),
  };
}
