import { useWindowDimensions } from "react-native";

const MAX_REGULAR_FONT_SCALE = 1.15;

/** Whether the system's text is so large that narrow columns would break words. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
