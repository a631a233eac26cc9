import { useWindowDimensions } from "react-native";

import { useAppearance } from "../../theme";

export const MAX_CONTENT_WIDTH_PT = 600;

/**
 * Returns the margin on each side that centres a light screen's content on a tablet.
 * It is 0 on a phone, and on a dark screen, whose radiograph takes the whole width.
 */
export function useContentMargin(): number {
  const windowWidth = useWindowDimensions().width;
  const isDark = useAppearance() === "dark";
  return isDark ? 0 : Math.max(0, (windowWidth - MAX_CONTENT_WIDTH_PT) / 2);
}
