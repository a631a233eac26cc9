import ExifReader from "exifreader";

import { parseCameraMetadata } from "../../../apps/mobile/src/services/cameraMetadata";
import type { ImagePicker } from "../../../apps/mobile/src/services/imagePicker";
import { showPickerDialog } from "./pickerDialog";
import { denyPermission, isPermissionGranted } from "./simulatedPermissions";

const DIALOG_TITLES = { camera: "Preview camera", library: "Preview photo library" };

/** Like the phones' pickers, returns no tags for a file that is not an image. */
async function readExifTags(file: Blob): Promise<object | null> {
  const buffer = await file.arrayBuffer();
  try {
    const { exif = {} } = ExifReader.load(buffer, { expanded: true, computed: true });
    return Object.fromEntries(Object.entries(exif).map(([name, tag]) => [name, tag.computed]));
  } catch {
    return null;
  }
}

export function createBrowserImagePicker(): ImagePicker {
  return {
    requestPermission: async (origin) => isPermissionGranted(origin),

    async pickImage(origin) {
      const choice = await showPickerDialog(DIALOG_TITLES[origin]);
      if (choice.kind === "denyAccess") denyPermission(origin);
      if (choice.kind !== "file") return null;
      const camera = parseCameraMetadata(await readExifTags(choice.file));
      return { uri: URL.createObjectURL(choice.file), mimeType: choice.file.type || null, camera };
    },

    // A page is not destroyed while its picker is open.
    getPendingImage: async () => null,
  };
}
