import type { FileSystem } from "./fileSystem";
import type { Haptics } from "./haptics";
import type { ImagePicker } from "./imagePicker";
import type { ImageProcessor } from "./imageProcessor";
import type { KeyValueStore } from "./keyValueStore";
import type { LinkOpener } from "./linkOpener";
import type { ShareSheet } from "./shareSheet";
import type { ViewCapture } from "./viewCapture";

/** Every capability that needs a device. The entry point chooses the implementations. */
export interface Services {
  fileSystem: FileSystem;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageProcessor: ImageProcessor;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
}
