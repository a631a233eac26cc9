import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePalette } from "../../theme";
import { Text } from "./Text";

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-live="polite"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <View className="flex-row justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        <Text variant="secondary">{t("common.progress", { percent })}</Text>
      </View>
      <View
        className="h-1.5 overflow-hidden rounded-full"
        style={{ backgroundColor: palette.surfaceMuted }}
      >
        <View
          className="h-full rounded-full"
          style={{ width: `${percent}%`, backgroundColor: palette.accent }}
        />
      </View>
    </View>
  );
}
