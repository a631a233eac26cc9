import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { useIsLargeText } from "../hooks/useIsLargeText";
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
  // With large text, equal widths would break the longest label.
  const flexBasis = useIsLargeText() ? "auto" : 0;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-segment"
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
            className="shrink grow p-1 active:opacity-70"
            style={{ flexBasis }}
          >
            <View
              className="min-h-9 grow items-center justify-center rounded-[9px] p-1"
              style={{ backgroundColor: isSelected ? palette.primary : "transparent" }}
            >
              <Text
                variant="label"
                color={isSelected ? "onPrimary" : "heading"}
                maxFontSizeMultiplier={1.5}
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
