import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";

import { parseCameraMetadata } from "../cameraMetadata";
import type { ImagePicker, PickedImage } from "../imagePicker";

// Quality 1 returns the original file where the platform can, with no second compression.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], quality: 1, exif: true };

function convertPickerResult(result: ImagePickerResult): PickedImage | null {
  const asset = result.assets?.[0];
  if (asset === undefined) return null;
  return {
    uri: asset.uri,
    mimeType: asset.mimeType ?? null,
    camera: parseCameraMetadata(asset.exif),
  };
}

export function createNativeImagePicker(): ImagePicker {
  return {
    async requestPermission(origin) {
      const response = await (origin === "camera"
        ? requestCameraPermissionsAsync()
        : requestMediaLibraryPermissionsAsync());
      return response.granted;
    },

    async pickImage(origin) {
      const launchPicker = origin === "camera" ? launchCameraAsync : launchImageLibraryAsync;
      return convertPickerResult(await launchPicker(PICKER_OPTIONS));
    },

    async getPendingImage() {
      const result = await getPendingResultAsync();
      if (result === null) return null;
      if ("code" in result) {
        throw new Error(`Pending picker result failed with ${result.code}: ${result.message}`);
      }
      return convertPickerResult(result);
    },
  };
}
