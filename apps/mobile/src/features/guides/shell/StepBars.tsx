import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { colors } from "../../../theme";

interface StepBarsProps {
  /** The bars up to and including this one are filled. */
  stageIndex: number;
  stageCount: number;
}

export function StepBars({ stageIndex, stageCount }: StepBarsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("guides.progress")}
      aria-valuemin={1}
      aria-valuemax={stageCount}
      aria-valuenow={stageIndex + 1}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: stageCount }, (_, index) => (
        <View
          key={index}
          className="h-1 flex-1 rounded-full"
          style={{
            backgroundColor: index <= stageIndex ? colors.dark.accent : colors.dark.surfaceMuted,
          }}
        />
      ))}
    </View>
  );
}
