import type { ReactElement } from "react";
import { Pressable } from "react-native";

import type { IconComponent } from "../icons/Icon";
import { FramedIcon } from "./FramedIcon";
import { Text } from "./Text";

interface MenuRowProps {
  icon: IconComponent;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** One command in a bottom sheet. */
export function MenuRow({
  icon,
  label,
  isDestructive = false,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <FramedIcon icon={icon} tone={isDestructive ? "danger" : "accent"} />
      <Text variant="button" color={isDestructive ? "danger" : "heading"} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
