import { measureAngle } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../../../components/ui/Text";
import { FigureRow } from "../shell/FigureRow";
import { GuideFrame } from "../shell/GuideFrame";
import type { DeformityStepProps } from "./deformityStepTypes";
import { describeJointAngle } from "./describeDeformity";
import { WedgeSummary } from "./WedgeSummary";

export function ReviewStep({ store, assessment, onEdit }: DeformityStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GuideFrame store={store}>
      <WedgeSummary assessment={assessment} onEdit={onEdit} />
      {assessment.jointAngles.map((jointAngle) => (
        <FigureRow
          key={jointAngle.end}
          figures={[
            {
              caption: describeJointAngle(assessment.plane, jointAngle),
              quantity: measureAngle(jointAngle.measuredDeg),
            },
            {
              caption: t("deformity.review.plannedAngle"),
              quantity: jointAngle.plannedDeg === null ? null : measureAngle(jointAngle.plannedDeg),
              color: "measurement",
            },
          ]}
        />
      ))}
      <Text variant="caption">{t("deformity.review.limits")}</Text>
    </GuideFrame>
  );
}
