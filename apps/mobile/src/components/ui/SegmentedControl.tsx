import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { usePalette } from "../../theme";
import { Text } from "./Text";

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-segment"
      style={{ backgroundColor: palette.surfaceMuted }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className="flex-1 p-1 active:opacity-70"
          >
            <View
              className="min-h-9 grow items-center justify-center rounded-[9px] p-1"
              style={{ backgroundColor: isSelected ? palette.primary : "transparent" }}
            >
              <Text
                variant="label"
                color={isSelected ? "onPrimary" : "heading"}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
