import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";
import { formatBladeRadius } from "./bladeList";

interface BladeChipProps {
  radiusMm: number;
  isRemovable: boolean;
  onRemove: () => void;
}

/** 36 pt tall inside a 44 pt target. */
export function BladeChip({ radiusMm, isRemovable, onRemove }: BladeChipProps): ReactElement {
  const { t } = useTranslation();
  const size = formatBladeRadius(radiusMm);
  return (
    <Pressable
      role="button"
      aria-label={t("settings.saws.remove", { size })}
      disabled={!isRemovable}
      onPress={() => onRemove()}
      className="py-1 active:opacity-60"
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-accentTint px-3 py-1">
        <Text variant="label" color="accentText">
          {size}
        </Text>
        {isRemovable && <Icon icon={X} size={16} color={colors.accentText} />}
      </View>
    </Pressable>
  );
}
