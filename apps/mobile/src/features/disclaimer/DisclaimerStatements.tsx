import Ruler from "lucide-react-native/icons/ruler";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlateIcon } from "../../components/icons/PlateIcon";
import { FramedIcon } from "../../components/ui/FramedIcon";
import { Text } from "../../components/ui/Text";

const STATEMENTS = [
  { key: "judgement", icon: Stethoscope },
  { key: "scale", icon: Ruler },
  { key: "implants", icon: PlateIcon },
] as const;

export function DisclaimerStatements(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-5">
      {STATEMENTS.map(({ key, icon }) => (
        <View key={key} className="flex-row gap-3.5">
          <FramedIcon icon={icon} />
          <View className="flex-1 gap-0.5">
            <Text variant="title">{t(`common.disclaimer.${key}.title`)}</Text>
            <Text color="textSecondary">{t(`common.disclaimer.${key}.message`)}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
