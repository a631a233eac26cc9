import type { Haptics } from "../../apps/mobile/src/services/haptics";

export interface FakeHaptics extends Haptics {
  feedbackCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    feedbackCount: 0,
    triggerSelectionFeedback() {
      haptics.feedbackCount += 1;
    },
  };
  return haptics;
}
