import type { Services } from "../../apps/mobile/src/services/services";
import { createFakeFileSystem } from "./fakeFileSystem";
import { createFakeHaptics } from "./fakeHaptics";
import { createFakeImagePicker } from "./fakeImagePicker";
import { createFakeImageProcessor } from "./fakeImageProcessor";
import { createFakeKeyValueStore } from "./fakeKeyValueStore";
import { createFakeLinkOpener } from "./fakeLinkOpener";
import { createFakeShareSheet } from "./fakeShareSheet";
import { createFakeViewCapture } from "./fakeViewCapture";

export interface FakeServices extends Services {
  fileSystem: ReturnType<typeof createFakeFileSystem>;
  haptics: ReturnType<typeof createFakeHaptics>;
  imagePicker: ReturnType<typeof createFakeImagePicker>;
  imageProcessor: ReturnType<typeof createFakeImageProcessor>;
  keyValueStore: ReturnType<typeof createFakeKeyValueStore>;
  linkOpener: ReturnType<typeof createFakeLinkOpener>;
  shareSheet: ReturnType<typeof createFakeShareSheet>;
  viewCapture: ReturnType<typeof createFakeViewCapture>;
}

export function createFakeServices(): FakeServices {
  const fileSystem = createFakeFileSystem();
  return {
    fileSystem,
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(fileSystem),
    imageProcessor: createFakeImageProcessor(fileSystem),
    keyValueStore: createFakeKeyValueStore(),
    linkOpener: createFakeLinkOpener(),
    shareSheet: createFakeShareSheet(),
    viewCapture: createFakeViewCapture(),
  };
}
