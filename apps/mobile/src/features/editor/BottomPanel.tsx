import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { ScreenFooter } from "../../components/layout/ScreenFooter";

const MAX_WINDOW_FRACTION = 0.5;
const MAX_WINDOW_FRACTION_WITH_FOOTER = 0.38;

interface BottomPanelProps {
  /** Receives the height to pass to the canvas as `bottomInset`. */
  onHeightChange: (heightPt: number) => void;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Lies over the bottom of a canvas, so that a change of its height never moves the image. */
export function BottomPanel({ onHeightChange, footer, children }: BottomPanelProps): ReactElement {
  const maxHeight =
    useWindowDimensions().height * (footer ? MAX_WINDOW_FRACTION_WITH_FOOTER : MAX_WINDOW_FRACTION);
  return (
    <ScreenFooter
      testID="bottom-panel"
      style={styles.panel}
      onLayout={({ nativeEvent }) => {
        if (nativeEvent.layout.height > 0) onHeightChange(nativeEvent.layout.height);
      }}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        alwaysBounceVertical={false}
        className="-mx-5"
        style={{ maxHeight }}
      >
        <View className="w-full max-w-[600px] gap-2.5 self-center px-5">{children}</View>
      </ScrollView>
      {footer && <View className="w-full max-w-[560px] gap-2.5 self-center">{footer}</View>}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  panel: { position: "absolute", left: 0, right: 0, bottom: 0 },
});
