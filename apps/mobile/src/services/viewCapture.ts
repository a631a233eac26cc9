import type { View } from "react-native";

export interface ViewCapture {
  /**
   * Returns a PNG of `view` at its layout size in physical pixels; its ancestors' transforms do not
   * apply. The view must be mounted with `collapsable={false}`, and its images must have loaded.
   */
  capturePng(view: View): Promise<Uint8Array>;
}
