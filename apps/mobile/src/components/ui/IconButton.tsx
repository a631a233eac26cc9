import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { usePalette, type ColorRole } from "../../theme";
import { Icon, type IconComponent } from "../icons/Icon";

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  isDisabled?: boolean;
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "heading",
  isDisabled = false,
  isSelected,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-segment active:opacity-50 ${isDisabled ? "opacity-30" : "opacity-100"}`}
      style={isSelected && { backgroundColor: palette.primary }}
    >
      <Icon icon={icon} size={22} color={palette[isSelected ? "onPrimary" : color]} />
    </Pressable>
  );
}
