import type { DocumentPicker } from "../../apps/mobile/src/services/documentPicker";
import type { FakeFileSystem } from "./fakeFileSystem";

export interface FakeDocumentPicker extends DocumentPicker {
  /** Until this is called, the user cancels the picker. */
  setPickedFile(bytes: Uint8Array): void;
}

export function createFakeDocumentPicker(fileSystem: FakeFileSystem): FakeDocumentPicker {
  let pickedBytes: Uint8Array | null = null;
  return {
    setPickedFile(bytes) {
      pickedBytes = bytes;
    },
    pickZipFile: async () => pickedBytes && fileSystem.createCacheFile(pickedBytes, "zip"),
  };
}
