import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon, type IconComponent } from "../icons/Icon";
import { Text } from "./Text";
import { usePalette } from "../../theme";

interface ToolButtonProps {
  icon: IconComponent;
  label: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ToolButton({
  icon,
  label,
  isSelected,
  isDisabled = false,
  onPress,
}: ToolButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-[54px] flex-1 items-center gap-1 rounded-control py-1.5 active:opacity-60 ${isDisabled ? "opacity-40" : "opacity-100"}`}
      style={isSelected && { backgroundColor: palette.primary }}
    >
      <Icon icon={icon} size={22} color={palette.heading} />
      <Text variant="tab" maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
