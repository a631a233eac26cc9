import type {
  ImageOrigin,
  ImagePicker,
  PickedImage,
} from "../../apps/mobile/src/services/imagePicker";
import type { FakeFileSystem } from "./fakeFileSystem";

export interface FakeImagePicker extends ImagePicker {
  deniedOrigins: Set<ImageOrigin>;
  /** The origin of each picker that was opened. */
  openedOrigins: ImageOrigin[];
  /** Sets the file that the next pick, or the pending result, returns. Without one, it cancels. */
  setNextFile(bytes: Uint8Array, mimeType?: string, camera?: PickedImage["camera"]): PickedImage;
}

export function createFakeImagePicker(fileSystem: FakeFileSystem): FakeImagePicker {
  let nextImage: PickedImage | null = null;

  async function takeNextImage(): Promise<PickedImage | null> {
    const image = nextImage;
    nextImage = null;
    return image;
  }

  const imagePicker: FakeImagePicker = {
    deniedOrigins: new Set(),
    openedOrigins: [],
    setNextFile(bytes, mimeType = "image/jpeg", camera = null) {
      nextImage = { uri: fileSystem.createCacheFile(bytes, "jpeg"), mimeType, camera };
      return nextImage;
    },
    requestPermission: async (origin) => !imagePicker.deniedOrigins.has(origin),
    pickImage(origin) {
      imagePicker.openedOrigins.push(origin);
      return takeNextImage();
    },
    getPendingImage: takeNextImage,
  };
  return imagePicker;
}
