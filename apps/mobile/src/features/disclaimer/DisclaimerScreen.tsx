import Ruler from "lucide-react-native/icons/ruler";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../../components/icons/Icon";
import { KerfMarkIcon } from "../../components/icons/KerfMarkIcon";
import { PlateIcon } from "../../components/icons/PlateIcon";
import { Screen } from "../../components/layout/Screen";
import { ScreenFooter } from "../../components/layout/ScreenFooter";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { FramedIcon } from "../../components/ui/FramedIcon";
import { Text } from "../../components/ui/Text";
import { colors, shadows } from "../../theme";

const STATEMENTS = [
  { key: "judgement", icon: Stethoscope },
  { key: "scale", icon: Ruler },
  { key: "implants", icon: PlateIcon },
] as const;

export function DisclaimerScreen({ onAccept }: { onAccept: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <ScrollView
        style={{ marginTop: insets.top }}
        contentContainerClassName="grow justify-center px-5 py-8"
      >
        <View
          className="size-20 items-center justify-center self-center rounded-card bg-primary"
          style={shadows.floating}
        >
          <Icon icon={KerfMarkIcon} size={46} color={colors.onPrimary} />
        </View>
        <Text role="heading" variant="figure" className="mt-6 text-center">
          {t("common.disclaimer.title")}
        </Text>
        <Text color="textSecondary" className="mb-7 mt-1 text-center">
          {t("common.disclaimer.subtitle")}
        </Text>
        <Card className="gap-5 px-4 py-5">
          {STATEMENTS.map(({ key, icon }) => (
            <View key={key} className="flex-row gap-3.5">
              <FramedIcon icon={icon} />
              <View className="flex-1 gap-0.5">
                <Text variant="title">{t(`common.disclaimer.${key}.title`)}</Text>
                <Text color="textSecondary">{t(`common.disclaimer.${key}.message`)}</Text>
              </View>
            </View>
          ))}
        </Card>
      </ScrollView>
      <ScreenFooter>
        <Button label={t("common.disclaimer.accept")} onPress={onAccept} />
      </ScreenFooter>
    </Screen>
  );
}
