import type { Haptics } from "../../../apps/mobile/src/services/haptics";

/** A desktop browser has no haptic output. */
export function createBrowserHaptics(): Haptics {
  return { triggerSelectionFeedback: () => undefined };
}
