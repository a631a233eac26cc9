import type { Services } from "../../apps/mobile/src/services/services";
import { createBrowserFileSystem } from "./services/browserFileSystem";
import { createBrowserHaptics } from "./services/browserHaptics";
import { createBrowserImagePicker } from "./services/browserImagePicker";
import { createBrowserImageProcessor } from "./services/browserImageProcessor";
import { createBrowserKeyValueStore } from "./services/browserKeyValueStore";
import { createBrowserLinkOpener } from "./services/browserLinkOpener";
import { createBrowserPdfPrinter } from "./services/browserPdfPrinter";
import { createBrowserSecureStore } from "./services/browserSecureStore";
import { createBrowserServerServices } from "./services/browserServerServices";
import { createBrowserShareSheet } from "./services/browserShareSheet";
import { createBrowserViewCapture } from "./services/browserViewCapture";
import { createZipArchiver } from "../services/zipArchiver";
import { createBrowserDocumentPicker } from "./services/browserDocumentPicker";
import { createBrowserClipboard } from "./services/browserClipboard";

export async function createBrowserServices(): Promise<Services> {
  const fileSystem = await createBrowserFileSystem();
  return {
    ...createBrowserServerServices(fileSystem),
    archiver: createZipArchiver(fileSystem),
    clipboard: createBrowserClipboard(),
    documentPicker: createBrowserDocumentPicker(),
    fileSystem,
    haptics: createBrowserHaptics(),
    imagePicker: createBrowserImagePicker(),
    imageProcessor: createBrowserImageProcessor(),
    keyValueStore: createBrowserKeyValueStore(),
    linkOpener: createBrowserLinkOpener(),
    pdfPrinter: createBrowserPdfPrinter(fileSystem),
    secureStore: createBrowserSecureStore(),
    shareSheet: createBrowserShareSheet(fileSystem),
    viewCapture: createBrowserViewCapture(),
  };
}
