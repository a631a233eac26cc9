import { formatQuantity, type Quantity } from "@kerf/planning";
import type { ReactElement } from "react";

import { FigureGroup } from "../../../components/ui/FigureGroup";
import { colors } from "../../../theme";

export interface GuideFigure {
  caption: string;
  /** Null shows a dash. */
  quantity: Quantity | null;
  color?: "measurement" | "cut";
}

export function FigureRow({ figures }: { figures: readonly GuideFigure[] }): ReactElement {
  return (
    <FigureGroup
      figures={figures.map(({ caption, quantity, color }) => ({
        caption,
        value: quantity ? formatQuantity(quantity) : "–",
        valueColor: color && colors.canvas[color],
        isNarrow: quantity?.unit === "deg",
      }))}
    />
  );
}
