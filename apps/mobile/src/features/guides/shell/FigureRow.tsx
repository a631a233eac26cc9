import { formatQuantity, type Quantity } from "@kerf/planning";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Figure } from "../../../components/ui/Figure";
import { colors } from "../../../theme";

export interface GuideFigure {
  caption: string;
  /** Null shows a dash. */
  quantity: Quantity | null;
  color?: "measurement" | "cut";
}

export function FigureRow({ figures }: { figures: readonly GuideFigure[] }): ReactElement {
  return (
    <View className="flex-row gap-1.5">
      {figures.map(({ caption, quantity, color }) => (
        // A length has more characters than an angle.
        <View key={caption} className="flex-row" style={{ flex: quantity?.unit === "deg" ? 3 : 4 }}>
          <Figure
            caption={caption}
            value={quantity ? formatQuantity(quantity) : "–"}
            valueColor={color && colors.canvas[color]}
          />
        </View>
      ))}
    </View>
  );
}
