import { formatDecimal, type CalibrationAssessment } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Figure } from "../../components/ui/Figure";
import { colors } from "../../theme";

const NO_VALUE = "–";

/** What the calibration implies, so that a wrong marker size shows before it is saved. */
export function CalibrationSummary({
  assessment,
}: {
  assessment: CalibrationAssessment | null;
}): ReactElement {
  const { t } = useTranslation();
  const isImplausible = assessment?.isPlausible === false;
  return (
    <View className="flex-row gap-2">
      <Figure
        value={assessment ? `${formatDecimal(assessment.imageHeightCm)} cm` : NO_VALUE}
        caption={t("calibration.imageHeight")}
        valueColor={isImplausible ? colors.dark.warning : undefined}
      />
      <Figure
        value={assessment ? `±${formatDecimal(assessment.onePixelErrorPercent, 2)}%` : NO_VALUE}
        caption={t("calibration.onePixelError")}
      />
    </View>
  );
}
