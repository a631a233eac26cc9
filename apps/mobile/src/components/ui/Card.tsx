import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Card as PaperCard } from "react-native-paper";

import { radii, shadows } from "../../theme";

interface CardProps {
  children: ReactNode;
  /** Lays out the content. */
  className?: string;
  /** Positions and decorates the card itself. */
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, className = "p-4", style }: CardProps): ReactElement {
  return (
    <PaperCard mode="contained" style={[{ borderRadius: radii.card }, shadows.card, style]}>
      <View className={`overflow-hidden rounded-card ${className}`}>{children}</View>
    </PaperCard>
  );
}
