import type { ReactElement } from "react";
import { View } from "react-native";

import { usePalette } from "../../theme";

/** A placeholder block whose size and radius come from `className`. */
export function Skeleton({ className }: { className: string }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className={className} style={{ backgroundColor: palette.surfaceMuted }} />
  );
}
