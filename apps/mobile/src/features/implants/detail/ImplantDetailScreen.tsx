import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MessageScreen } from "../../../components/layout/MessageScreen";
import { navigateBack } from "../../../components/layout/navigateBack";
import { Screen } from "../../../components/layout/Screen";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { Badge } from "../../../components/ui/Badge";
import { Button } from "../../../components/ui/Button";
import { Card } from "../../../components/ui/Card";
import { Notice } from "../../../components/ui/Notice";
import { SectionHeading } from "../../../components/ui/SectionHeading";
import { Text } from "../../../components/ui/Text";
import { useCatalogue } from "../useCatalogue";
import { ImplantDrawing } from "./ImplantDrawing";
import { listSpecificationRows } from "./specificationRows";

export function ImplantDetailScreen({ implantId }: { implantId: string }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const implant = useCatalogue().implants.find(({ id }) => id === implantId);

  if (implant === undefined) {
    return (
      <MessageScreen
        icon={SearchX}
        title={t("implants.missing.title")}
        message={t("implants.missing.message")}
      >
        <Button label={t("common.back")} onPress={navigateBack} />
      </MessageScreen>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t("implants.detail.title")} />
      <ScrollView>
        <View className="gap-3 px-5 pt-4" style={{ paddingBottom: insets.bottom + 24 }}>
          <Card className="gap-2.5 p-3">
            <Text role="heading" variant="header" className="px-1 pt-1">
              {implant.size} {implant.name}
            </Text>
            {implant.isHanded && <Badge label={t("implants.detail.handed")} tone="accent" />}
            <ImplantDrawing implant={implant} />
            <Text variant="caption" className="text-center">
              {t("implants.detail.drawingCaption")}
            </Text>
          </Card>
          <Notice message={t("implants.genericNotice")} tone="neutral" />
          <SectionHeading title={t("implants.detail.specification")} />
          <Card className="px-4 py-1">
            {listSpecificationRows(implant, t).map(([label, value], rowIndex) => (
              <View
                key={label}
                accessible
                aria-label={`${label}: ${value}`}
                className={`flex-row flex-wrap justify-between gap-x-3 border-border py-2.5 ${rowIndex === 0 ? "border-t-0" : "border-t"}`}
              >
                <Text color="textSecondary">{label}</Text>
                <Text variant="button" className="text-right">
                  {value}
                </Text>
              </View>
            ))}
          </Card>
        </View>
      </ScrollView>
    </Screen>
  );
}
