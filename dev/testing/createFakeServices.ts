import type { Services } from "../../apps/mobile/src/services/services";
import { createFakeFileSystem } from "./fakeFileSystem";
import { createFakeHaptics } from "./fakeHaptics";
import { createFakeImagePicker } from "./fakeImagePicker";
import { createFakeImageProcessor } from "./fakeImageProcessor";
import { createFakeKeyValueStore } from "./fakeKeyValueStore";
import { createFakeLinkOpener } from "./fakeLinkOpener";
import { createFakePdfPrinter } from "./fakePdfPrinter";
import { createFakeShareSheet } from "./fakeShareSheet";
import { createFakeViewCapture } from "./fakeViewCapture";
import { createZipArchiver } from "../services/zipArchiver";
import { createFakeDocumentPicker } from "./fakeDocumentPicker";

export interface FakeServices extends Services {
  documentPicker: ReturnType<typeof createFakeDocumentPicker>;
  fileSystem: ReturnType<typeof createFakeFileSystem>;
  haptics: ReturnType<typeof createFakeHaptics>;
  imagePicker: ReturnType<typeof createFakeImagePicker>;
  imageProcessor: ReturnType<typeof createFakeImageProcessor>;
  keyValueStore: ReturnType<typeof createFakeKeyValueStore>;
  linkOpener: ReturnType<typeof createFakeLinkOpener>;
  pdfPrinter: ReturnType<typeof createFakePdfPrinter>;
  shareSheet: ReturnType<typeof createFakeShareSheet>;
  viewCapture: ReturnType<typeof createFakeViewCapture>;
}

export function createFakeServices(): FakeServices {
  const fileSystem = createFakeFileSystem();
  return {
    archiver: createZipArchiver(fileSystem),
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(fileSystem),
    imageProcessor: createFakeImageProcessor(fileSystem),
    keyValueStore: createFakeKeyValueStore(),
    linkOpener: createFakeLinkOpener(),
    pdfPrinter: createFakePdfPrinter(fileSystem),
    shareSheet: createFakeShareSheet(),
    viewCapture: createFakeViewCapture(),
  };
}
