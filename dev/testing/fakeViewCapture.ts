import type { ViewCapture } from "../../apps/mobile/src/services/viewCapture";

const PNG_SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];

/** Jest lays out no views, so a capture holds only the PNG signature. */
export function createFakeViewCapture(): ViewCapture {
  return { capturePng: () => Promise.resolve(new Uint8Array(PNG_SIGNATURE)) };
}
