import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { shadows } from "../../theme";

/** Floats a button over the bottom right of a list. */
export function FloatingAction({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      className="absolute rounded-control bg-surface"
      style={[shadows.floating, { right: 20, bottom: 20 }]}
    >
      {children}
    </View>
  );
}
