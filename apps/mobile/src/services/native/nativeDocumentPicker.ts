import { getDocumentAsync } from "expo-document-picker";

import type { DocumentPicker } from "../documentPicker";

/** Windows and some mail apps give a zip file the second or third type. */
const ZIP_MIME_TYPES = [
  "application/zip",
  "application/x-zip-compressed",
  "application/octet-stream",
];

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    async pickZipFile() {
      const { assets } = await getDocumentAsync({
        type: ZIP_MIME_TYPES,
        copyToCacheDirectory: true,
      });
      return assets?.[0]?.uri ?? null;
    },
  };
}
