import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsLargeText } from "../hooks/useIsLargeText";
import { Figure, type FigureProps } from "./Figure";

const MAX_EQUAL_COLUMN_COUNT = 3;
const NARROW_WIDTH_FRACTION = 0.8;

interface GroupedFigure extends FigureProps {
  /** In a crowded row, a short value such as an angle gives some of its width to the others. */
  isNarrow?: boolean;
}

/** A row of figures. With large text, a crowded row becomes two columns. */
export function FigureGroup({ figures }: { figures: readonly GroupedFigure[] }): ReactElement {
  const isCrowded = figures.length > MAX_EQUAL_COLUMN_COUNT;
  const hasTwoColumns = useIsLargeText() && isCrowded;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {figures.map(({ isNarrow, ...figure }) => (
        <View
          key={figure.caption}
          className="flex-row"
          style={
            hasTwoColumns
              ? { width: "48%" }
              : { flex: isCrowded && isNarrow ? NARROW_WIDTH_FRACTION : 1 }
          }
        >
          <Figure {...figure} />
        </View>
      ))}
    </View>
  );
}
