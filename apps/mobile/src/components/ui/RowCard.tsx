import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { usePalette } from "../../theme";
import { Icon } from "../icons/Icon";
import { Card } from "./Card";
import { Text } from "./Text";

interface RowCardProps {
  title: string;
  subtitle?: string;
  /** A thumbnail or an `FramedIcon`. */
  leading?: ReactNode;
  badges?: ReactNode;
  /** Replaces the chevron, and may be a control of its own. `null` shows nothing. */
  trailing?: ReactNode;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RowCard({
  title,
  subtitle,
  leading,
  badges,
  trailing,
  isSelected,
  isDisabled = false,
  onPress,
}: RowCardProps): ReactElement {
  const palette = usePalette();
  return (
    <Card
      className="flex-row items-center"
      style={{ borderWidth: 2, borderColor: isSelected ? palette.accent : "transparent" }}
    >
      <Pressable
        role="button"
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={`flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-60 ${trailing ? "pr-0" : "pr-3"} ${isDisabled ? "opacity-50" : "opacity-100"}`}
      >
        {leading}
        <View className="flex-1">
          <Text variant="title" numberOfLines={3}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
          {badges && <View className="mt-2 flex-row flex-wrap gap-1.5">{badges}</View>}
        </View>
        {trailing === undefined && (
          <Icon icon={ChevronRight} size={18} color={palette.textSecondary} />
        )}
      </Pressable>
      {trailing}
    </Card>
  );
}
