import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "../../components/ui/Notice";
import { Text } from "../../components/ui/Text";
import type { Project } from "../../storage";
import { listUsualSizes } from "./bodyWeightBands";

interface PickerNoticesProps {
  project: Project | undefined;
  isCalibrated: boolean;
}

export function PickerNotices({ project, isCalibrated }: PickerNoticesProps): ReactElement {
  const { t } = useTranslation();
  const weight = project?.bodyWeightKg ?? null;
  const sizes = listUsualSizes(weight).join(t("implants.sizeSeparator"));
  const hintKey = project?.procedure === "fracture" ? "usualSizeFractureHint" : "usualSizeHint";
  return (
    <>
      {!isCalibrated && (
        <View className="pb-2">
          <Notice tone="warning" message={t("implants.uncalibrated")} />
        </View>
      )}
      {weight !== null && (
        <Text variant="label">{t(`implants.${hintKey}`, { weight, sizes })}</Text>
      )}
    </>
  );
}
