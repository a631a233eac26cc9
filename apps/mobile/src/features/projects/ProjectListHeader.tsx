import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { KerfMarkIcon } from "../../components/icons/KerfMarkIcon";
import { HeaderBar } from "../../components/layout/HeaderBar";
import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";

export function ProjectListHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <View className="ml-2.5 mr-3.5 size-11 items-center justify-center rounded-tile bg-primary">
        <Icon icon={KerfMarkIcon} size={26} color={colors.onPrimary} />
      </View>
      <Text role="heading" variant="figure" maxFontSizeMultiplier={1.4}>
        {t("projects.list.title")}
      </Text>
    </HeaderBar>
  );
}
