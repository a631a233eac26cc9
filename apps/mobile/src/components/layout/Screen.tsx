import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palettes, type Appearance } from "../../theme";
import { AppearanceProvider } from "../../theme/AppearanceProvider";
import { useContentMargin } from "./useContentMargin";

interface ScreenProps {
  appearance?: Appearance;
  /** `ScreenHeader` clears the top inset and `ScreenFooter` the bottom inset. */
  children: ReactNode;
}

function ContentColumn({ children }: { children: ReactNode }): ReactElement {
  const marginHorizontal = useContentMargin();
  return (
    <View className="flex-1" style={{ marginHorizontal }}>
      {children}
    </View>
  );
}

export function Screen({ appearance = "light", children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <AppearanceProvider appearance={appearance}>
      <StatusBar style={appearance === "dark" ? "light" : "dark"} />
      <View
        className="flex-1"
        style={{
          backgroundColor: palettes[appearance].page,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        <ContentColumn>{children}</ContentColumn>
      </View>
    </AppearanceProvider>
  );
}
