import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { colors } from "../../theme";
import { Icon } from "../icons/Icon";
import { KerfMarkIcon } from "../icons/KerfMarkIcon";
import { Text } from "../ui/Text";
import { HeaderBar } from "./HeaderBar";

interface TabHeaderProps {
  title: string;
  /** Trailing controls. */
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <View className="ml-2.5 mr-3.5 size-11 items-center justify-center rounded-tile bg-primary">
        <Icon icon={KerfMarkIcon} size={26} color={colors.onPrimary} />
      </View>
      <Text role="heading" variant="figure" maxFontSizeMultiplier={1.4} className="flex-1">
        {title}
      </Text>
      {actions}
    </HeaderBar>
  );
}
