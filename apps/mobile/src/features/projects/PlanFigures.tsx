import { formatQuantity } from "@kerf/planning";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../components/ui/Text";
import type { KeyFigure } from "../keyFigures/keyFigureTypes";

/** Each figure is as wide as its text, and the row wraps, so that no value is ever shortened. */
export function PlanFigures({ figures }: { figures: readonly KeyFigure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({ caption, quantity }) => (
        <View
          key={caption}
          accessible
          aria-label={`${caption}: ${formatQuantity(quantity)}`}
          className="grow"
        >
          <Text variant="figure">{formatQuantity(quantity)}</Text>
          <Text variant="caption">{caption}</Text>
        </View>
      ))}
    </View>
  );
}
