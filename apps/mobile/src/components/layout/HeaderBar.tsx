import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance, usePalette } from "../../theme";
import { useContentMargin } from "./useContentMargin";

/** The header's background, which extends under the status bar and across the content margins. */
export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const borderBottomWidth = useAppearance() === "light" ? 1 : 0;
  const insets = useSafeAreaInsets();
  const contentMargin = useContentMargin();
  return (
    <View
      style={{
        paddingTop: insets.top,
        marginHorizontal: -contentMargin,
        paddingHorizontal: contentMargin,
        backgroundColor: palette.header,
        borderColor: palette.border,
        borderBottomWidth,
      }}
    >
      <View className="min-h-[60px] flex-row items-center px-2.5 py-1.5">{children}</View>
    </View>
  );
}
