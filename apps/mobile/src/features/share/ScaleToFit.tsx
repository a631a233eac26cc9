import { useState, type ReactElement, type ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import type { Size } from "../canvas/viewport";

function computeFitStyle(containerSize: Size, contentSize: Size): ViewStyle {
  const scale = Math.min(
    containerSize.width / contentSize.width,
    containerSize.height / contentSize.height,
  );
  return {
    left: (containerSize.width - contentSize.width) / 2,
    top: (containerSize.height - contentSize.height) / 2,
    transform: [{ scale }],
  };
}

/** Centres and scales its content by a transform, which leaves the content's layout unchanged. */
export function ScaleToFit({ children }: { children: ReactNode }): ReactElement {
  const [containerSize, setContainerSize] = useState<Size | null>(null);
  const [contentSize, setContentSize] = useState<Size | null>(null);
  const fitStyle =
    containerSize?.width && contentSize?.width
      ? computeFitStyle(containerSize, contentSize)
      : { opacity: 0 };

  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={(event) => setContainerSize(event.nativeEvent.layout)}
    >
      <View
        className="absolute"
        style={fitStyle}
        onLayout={(event) => setContentSize(event.nativeEvent.layout)}
      >
        {children}
      </View>
    </View>
  );
}
