import type { ReactElement } from "react";
import { View } from "react-native";

import { colors } from "../../theme";
import { Icon } from "../icons/Icon";
import { KerfMarkIcon } from "../icons/KerfMarkIcon";
import { Text } from "../ui/Text";
import { HeaderBar } from "./HeaderBar";

export function TabHeader({ title }: { title: string }): ReactElement {
  return (
    <HeaderBar>
      <View className="ml-2.5 mr-3.5 size-11 items-center justify-center rounded-tile bg-primary">
        <Icon icon={KerfMarkIcon} size={26} color={colors.onPrimary} />
      </View>
      <Text role="heading" variant="figure" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </HeaderBar>
  );
}
