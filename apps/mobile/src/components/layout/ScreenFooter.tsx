import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppearance, usePalette } from "../../theme";
import { useContentMargin } from "./useContentMargin";

interface ScreenFooterProps extends Pick<ViewProps, "style" | "onLayout" | "testID"> {
  children: ReactNode;
}

/** A pinned column that clears the home indicator and moves up with the keyboard. */
export function ScreenFooter({ children, ...viewProps }: ScreenFooterProps): ReactElement {
  const palette = usePalette();
  const borderTopWidth = useAppearance() === "light" ? 1 : 0;
  const insets = useSafeAreaInsets();
  const contentMargin = useContentMargin();
  return (
    <KeyboardStickyView {...viewProps} offset={{ opened: insets.bottom }}>
      <View
        className="gap-3 pt-3"
        style={{
          paddingBottom: insets.bottom + 12,
          marginHorizontal: -contentMargin,
          paddingHorizontal: contentMargin + 20,
          backgroundColor: palette.header,
          borderColor: palette.border,
          borderTopWidth,
        }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
