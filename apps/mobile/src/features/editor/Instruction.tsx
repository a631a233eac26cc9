import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconComponent } from "../../components/icons/Icon";
import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";

interface InstructionProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** Tells the surgeon what to touch next on the canvas. */
export function Instruction({ icon, title, message }: InstructionProps): ReactElement {
  return (
    <View aria-live="polite" className="min-h-14 flex-row items-center gap-3">
      <View className="size-14 items-center justify-center rounded-tile bg-dark-surface">
        <Icon icon={icon} size={28} color={colors.dark.accentText} />
      </View>
      <View className="flex-1">
        <Text variant="title">{title}</Text>
        <Text variant="secondary">{message}</Text>
      </View>
    </View>
  );
}
