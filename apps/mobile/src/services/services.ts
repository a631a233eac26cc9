import type { FileSystem } from "./fileSystem";
import type { Haptics } from "./haptics";
import type { ImagePicker } from "./imagePicker";
import type { ImageProcessor } from "./imageProcessor";
import type { KeyValueStore } from "./keyValueStore";
import type { LinkOpener } from "./linkOpener";
import type { PdfPrinter } from "./pdfPrinter";
import type { ShareSheet } from "./shareSheet";
import type { ViewCapture } from "./viewCapture";
import type { Archiver } from "./archiver";
import type { DocumentPicker } from "./documentPicker";
import type { DownloadClient } from "./downloadClient";
import type { NetworkMonitor } from "./networkMonitor";
import type { SecureStore } from "./secureStore";
import type { Uploader } from "./uploader";
import type { Clipboard } from "./clipboard";

/** Every capability that needs a device. The entry point chooses the implementations. */
export interface Services {
  archiver: Archiver;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  downloadClient: DownloadClient;
  fileSystem: FileSystem;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  pdfPrinter: PdfPrinter;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  /** The operator's email address. It replaces the bundled catalogue's, which is an example. */
  supportChannel?: string;
  uploader: Uploader;
  viewCapture: ViewCapture;
}
