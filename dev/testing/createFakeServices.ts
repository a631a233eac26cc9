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
import { createFakeClients } from "../services/fakeClients";
import { createFakeServer, type FakeServer } from "../services/fakeServer";
import { createFakeNetworkMonitor } from "./fakeNetworkMonitor";
import { createFakeSecureStore } from "./fakeSecureStore";
import { createFakeClipboard } from "./fakeClipboard";

export interface FakeServices extends Services {
  clipboard: ReturnType<typeof createFakeClipboard>;
  documentPicker: ReturnType<typeof createFakeDocumentPicker>;
  fileSystem: ReturnType<typeof createFakeFileSystem>;
  haptics: ReturnType<typeof createFakeHaptics>;
  imagePicker: ReturnType<typeof createFakeImagePicker>;
  imageProcessor: ReturnType<typeof createFakeImageProcessor>;
  keyValueStore: ReturnType<typeof createFakeKeyValueStore>;
  linkOpener: ReturnType<typeof createFakeLinkOpener>;
  networkMonitor: ReturnType<typeof createFakeNetworkMonitor>;
  pdfPrinter: ReturnType<typeof createFakePdfPrinter>;
  secureStore: ReturnType<typeof createFakeSecureStore>;
  /** What `uploader` and `downloadClient` talk to. */
  server: FakeServer;
  shareSheet: ReturnType<typeof createFakeShareSheet>;
  viewCapture: ReturnType<typeof createFakeViewCapture>;
}

/** Pass another phone's `server` to share its backups. */
export function createFakeServices(server: FakeServer = createFakeServer()): FakeServices {
  const fileSystem = createFakeFileSystem();
  const networkMonitor = createFakeNetworkMonitor();
  return {
    ...createFakeClients(server, fileSystem, networkMonitor),
    archiver: createZipArchiver(fileSystem),
    clipboard: createFakeClipboard(),
    documentPicker: createFakeDocumentPicker(fileSystem),
    fileSystem,
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(fileSystem),
    imageProcessor: createFakeImageProcessor(fileSystem),
    keyValueStore: createFakeKeyValueStore(),
    linkOpener: createFakeLinkOpener(),
    networkMonitor,
    pdfPrinter: createFakePdfPrinter(fileSystem),
    secureStore: createFakeSecureStore(),
    server,
    shareSheet: createFakeShareSheet(),
    viewCapture: createFakeViewCapture(),
  };
}
