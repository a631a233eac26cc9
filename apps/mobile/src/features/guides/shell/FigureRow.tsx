import { formatQuantity, type Quantity } from "@kerf/planning";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Figure } from "../../../components/ui/Figure";
import { colors } from "../../../theme";

const MAX_EQUAL_COLUMN_COUNT = 3;
/** In a longer row, an angle gives some of its width to the lengths. */
const ANGLE_WIDTH_FRACTION = 0.8;

export interface GuideFigure {
  caption: string;
  /** Null shows a dash. */
  quantity: Quantity | null;
  color?: "measurement" | "cut";
}

export function FigureRow({ figures }: { figures: readonly GuideFigure[] }): ReactElement {
  const isCrowded = figures.length > MAX_EQUAL_COLUMN_COUNT;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {figures.map(({ caption, quantity, color }) => (
        <Figure
          key={caption}
          caption={caption}
          value={quantity ? formatQuantity(quantity) : "–"}
          valueColor={color && colors.canvas[color]}
          widthFraction={isCrowded && quantity?.unit === "deg" ? ANGLE_WIDTH_FRACTION : 1}
        />
      ))}
    </View>
  );
}
