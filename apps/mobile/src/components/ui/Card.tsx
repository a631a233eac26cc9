import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Card as PaperCard } from "react-native-paper";

import { radii, shadows } from "../../theme";

interface CardProps {
  children: ReactNode;
  /** Lays out the content. */
  className?: string;
  /** Sizes the card in its parent. */
  layoutStyle?: Pick<ViewStyle, "flexBasis" | "flexGrow">;
  /** Decorates the card itself. */
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, className = "p-4", layoutStyle, style }: CardProps): ReactElement {
  // On iOS, Paper would put `flexBasis` and the shadow on an inner view that does not stretch.
  return (
    <View style={[{ borderRadius: radii.card }, shadows.card, layoutStyle]}>
      <PaperCard mode="contained" style={[{ borderRadius: radii.card, flexGrow: 1 }, style]}>
        <View className={`overflow-hidden rounded-card ${className}`}>{children}</View>
      </PaperCard>
    </View>
  );
}
