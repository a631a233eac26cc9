import type { ReactElement } from "react";
import { View } from "react-native";
import { Switch } from "react-native-paper";

import { usePalette } from "../../theme";
import { Text } from "./Text";

interface SwitchRowProps {
  label: string;
  /** What the switch does, or why it is disabled. */
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="button" color={isDisabled ? "textSecondary" : "heading"}>
          {label}
        </Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
      </View>
      <Switch
        accessible
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        aria-disabled={isDisabled}
        aria-checked={value}
        hitSlop={12}
        style={isDisabled && { opacity: 0.4 }}
        color={palette.accent}
        thumbColor={palette.onPrimary}
        trackColor={{ false: palette.borderStrong, true: palette.accent }}
      />
    </View>
  );
}
