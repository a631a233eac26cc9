import type { ImagePicker } from "../../../apps/mobile/src/services/imagePicker";
import { showPickerDialog } from "./pickerDialog";
import { denyPermission, isPermissionGranted } from "./simulatedPermissions";

const DIALOG_TITLES = { camera: "Preview camera", library: "Preview photo library" };

export function createBrowserImagePicker(): ImagePicker {
  return {
    requestPermission: async (origin) => isPermissionGranted(origin),

    async pickImage(origin) {
      const choice = await showPickerDialog(DIALOG_TITLES[origin]);
      if (choice.kind === "denyAccess") denyPermission(origin);
      if (choice.kind !== "file") return null;
      return { uri: URL.createObjectURL(choice.file), mimeType: choice.file.type || null };
    },

    // A page is not destroyed while its picker is open.
    getPendingImage: async () => null,
  };
}
