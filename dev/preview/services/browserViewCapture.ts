import { toBlob } from "html-to-image";

import type { ViewCapture } from "../../../apps/mobile/src/services/viewCapture";

export function createBrowserViewCapture(): ViewCapture {
  return {
    async capturePng(view) {
      // The ref of a react-native-web view is its DOM element.
      const blob = await toBlob(view as unknown as HTMLElement);
      if (blob === null) throw new Error("toBlob returned null for the captured view");
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}
