import { File } from "expo-file-system";
import { captureRef, releaseCapture } from "react-native-view-shot";

import type { ViewCapture } from "../viewCapture";

const FILE_SCHEME = "file://";

export function createNativeViewCapture(): ViewCapture {
  return {
    async capturePng(view) {
      // Android returns a file URI and iOS a bare path.
      const location = await captureRef(view, { format: "png", result: "tmpfile" });
      const uri = location.startsWith(FILE_SCHEME) ? location : FILE_SCHEME + location;
      try {
        return await new File(uri).bytes();
      } finally {
        releaseCapture(location);
      }
    },
  };
}
