import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { useIsLargeText } from "../../components/hooks/useIsLargeText";
import { Icon, type IconComponent } from "../../components/icons/Icon";
import { Card } from "../../components/ui/Card";
import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";

interface ActionTileProps {
  icon: IconComponent;
  label: string;
  isPrimary?: boolean;
  /** Disables the tile and is read by screen readers. */
  disabledReason?: string;
  onPress: () => void;
}

export function ActionTile({
  icon,
  label,
  isPrimary = false,
  disabledReason,
  onPress,
}: ActionTileProps): ReactElement {
  // A large label does not fit a quarter of the row, so tiles wrap in pairs.
  const flexBasis = useIsLargeText() ? "40%" : 0;
  const isDisabled = disabledReason !== undefined;
  const enabledIconColor = isPrimary ? colors.onPrimary : colors.accentText;
  const enabledTileColor = isPrimary ? colors.onPrimaryTint : colors.accentTint;
  const enabledLabelColor = isPrimary ? "onPrimary" : "heading";

  return (
    <Card
      className=""
      layoutStyle={{ flexGrow: 1, flexBasis }}
      style={{ backgroundColor: isPrimary ? colors.primary : colors.surface }}
    >
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={disabledReason}
        disabled={isDisabled}
        onPress={() => onPress()}
        className="grow items-center gap-2 px-1 py-3.5 active:opacity-70"
      >
        <View
          className="size-11 items-center justify-center rounded-tile"
          style={{ backgroundColor: isDisabled ? colors.page : enabledTileColor }}
        >
          <Icon
            icon={icon}
            size={22}
            color={isDisabled ? colors.textSecondary : enabledIconColor}
          />
        </View>
        <Text
          variant="label"
          color={isDisabled ? "textSecondary" : enabledLabelColor}
          maxFontSizeMultiplier={1.6}
          className="text-center"
        >
          {label}
        </Text>
      </Pressable>
    </Card>
  );
}
