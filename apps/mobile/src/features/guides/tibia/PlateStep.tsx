import { findGuidePlate } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/ui/Button";
import { Text } from "../../../components/ui/Text";
import { formatImplantName } from "../../implants/implantName";
import { ImplantSizeControls } from "../../planner/selection/ImplantSizeControls";
import { LimbSideQuestion } from "../../planner/selection/LimbSideQuestion";
import { GuideFrame } from "../shell/GuideFrame";
import type { TibialStepProps } from "./stepProps";
import { WarningList } from "./WarningList";

export function PlateStep({
  store,
  plan,
  guide,
  onImplantPress,
  warnings,
}: TibialStepProps & { warnings: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const plate = findGuidePlate(plan, guide);
  return (
    <GuideFrame store={store} action={{ label: t("guides.plate.reviewAction") }}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title" maxFontSizeMultiplier={1.5}>
            {plate ? formatImplantName(plate.implant, plan.image.limbSide) : t("guides.plate.none")}
          </Text>
          {plate && (
            <Text variant="caption" maxFontSizeMultiplier={1.5}>
              {t("guides.plate.hint")}
            </Text>
          )}
        </View>
        <Button
          label={t(plate ? "guides.plate.change" : "guides.plate.choose")}
          variant="secondary"
          isCompact
          onPress={onImplantPress}
        />
      </View>
      <WarningList messages={warnings} />
      {plate && (
        <>
          <LimbSideQuestion store={store} plan={plan} annotation={plate} />
          <ImplantSizeControls store={store} plan={plan} annotation={plate} />
        </>
      )}
    </GuideFrame>
  );
}
