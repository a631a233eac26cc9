import { isImageCalibrated, type PlanImage } from "@kerf/planning";
import Bone from "lucide-react-native/icons/bone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { Instruction } from "../editor/Instruction";

interface TemplateIntroductionProps {
  planImage: PlanImage;
  otherImages: readonly PlanImage[];
  onChoosePress: () => void;
  onCalibratePress: () => void;
  onClose: () => void;
}

function findDisabledReason(planImage: PlanImage, otherImages: readonly PlanImage[]) {
  if (!isImageCalibrated(planImage)) return "needsCalibration";
  if (otherImages.length === 0) return "needsImage";
  return otherImages.some(isImageCalibrated) ? null : "needsCalibratedImage";
}

/** The panel while there is no template: what one is for, and why none can be chosen yet. */
export function TemplateIntroduction({
  planImage,
  otherImages,
  onChoosePress,
  onCalibratePress,
  onClose,
}: TemplateIntroductionProps): ReactElement {
  const { t } = useTranslation();
  const disabledReason = findDisabledReason(planImage, otherImages);
  const calibrateAction = { label: t("planner.calibrate"), onPress: onCalibratePress };
  return (
    <>
      <Instruction
        icon={Bone}
        title={t("limbTemplate.title")}
        message={t("limbTemplate.introduction")}
      />
      {disabledReason !== null && (
        <Notice
          message={t(`limbTemplate.${disabledReason}`)}
          action={disabledReason === "needsCalibration" ? calibrateAction : undefined}
        />
      )}
      <View className="flex-row gap-2.5">
        <Button
          label={t("common.close")}
          variant="secondary"
          isCompact
          className="flex-1"
          onPress={onClose}
        />
        <Button
          label={t("limbTemplate.choose")}
          isCompact
          isDisabled={disabledReason !== null}
          className="flex-1"
          onPress={onChoosePress}
        />
      </View>
    </>
  );
}
