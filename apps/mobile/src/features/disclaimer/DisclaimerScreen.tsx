import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../../components/icons/Icon";
import { KerfMarkIcon } from "../../components/icons/KerfMarkIcon";
import { Screen } from "../../components/layout/Screen";
import { ScreenFooter } from "../../components/layout/ScreenFooter";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { Text } from "../../components/ui/Text";
import { colors, shadows } from "../../theme";
import { DisclaimerStatements } from "./DisclaimerStatements";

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
        <Card className="px-4 py-5">
          <DisclaimerStatements />
        </Card>
      </ScrollView>
      <ScreenFooter>
        <Button label={t("common.disclaimer.accept")} onPress={onAccept} />
      </ScreenFooter>
    </Screen>
  );
}
