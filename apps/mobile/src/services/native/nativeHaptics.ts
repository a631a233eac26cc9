import { selectionAsync } from "expo-haptics";

import type { Haptics } from "../haptics";

export function createNativeHaptics(): Haptics {
  return {
    triggerSelectionFeedback() {
      // A device without a vibration motor may reject, which must not interrupt a gesture.
      selectionAsync().catch(() => undefined);
    },
  };
}
