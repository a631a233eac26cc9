import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "./Text";

export interface FigureProps {
  value: string;
  caption: string;
  /** A canvas colour that ties the value to its shape. */
  valueColor?: string;
}

/** Figures in a row share its width equally, so a live value does not move its neighbours. */
export function Figure({ value, caption, valueColor }: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${caption}: ${value}`} className="flex-1">
      <Text
        variant="figure"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={valueColor !== undefined && { color: valueColor }}
      >
        {value}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.5}>
        {caption}
      </Text>
    </View>
  );
}
