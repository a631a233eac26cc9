import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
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

/** The whole row is the control, because a native switch is under 44 pt tall. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="button" color={isDisabled ? "textSecondary" : "heading"}>
          {label}
        </Text>
        {description !== undefined && <Text variant="secondary">{description}</Text>}
      </View>
      <View aria-hidden style={{ pointerEvents: "none" }}>
        <Switch
          value={value}
          disabled={isDisabled}
          style={isDisabled && { opacity: 0.4 }}
          color={palette.accent}
          thumbColor={palette.onPrimary}
          trackColor={{ false: palette.borderStrong, true: palette.accent }}
        />
      </View>
    </Pressable>
  );
}
