import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { usePalette } from "../../theme";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice group: 36 pt tall inside a 44 pt target. */
export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      className="py-1 active:opacity-70"
    >
      <View
        className="min-h-9 min-w-11 max-w-[240px] items-center justify-center rounded-full border px-4 py-1"
        style={{
          backgroundColor: isSelected ? palette.primary : palette.surface,
          borderColor: isSelected ? palette.primary : palette.border,
        }}
      >
        <Text
          variant="label"
          color={isSelected ? "onPrimary" : "heading"}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
