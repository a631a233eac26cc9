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

/** Every capability that needs a device. The entry point chooses the implementations. */
export interface Services {
  archiver: Archiver;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
}
