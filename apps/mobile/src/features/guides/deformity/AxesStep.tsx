import { measureAngle, swapDeformitySides } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/ui/Notice";
import { Text } from "../../../components/ui/Text";
import { AdjustHint } from "../shell/AdjustHint";
import { FigureRow } from "../shell/FigureRow";
import { GuideFrame } from "../shell/GuideFrame";
import { DeformityProblem } from "./DeformityProblem";
import type { DeformityStepProps } from "./deformityStepTypes";
import { describeDeformity, describeJointAngle } from "./describeDeformity";

/** Shows what the axes measure while their points can still be dragged. */
export function AxesStep({ store, assessment, onEdit }: DeformityStepProps): ReactElement {
  const { t } = useTranslation();
  const { plane, jointAngles, noSolutionReason } = assessment;
  const action =
    noSolutionReason === null
      ? { label: t("deformity.axes.next") }
      : {
          label: t("deformity.axes.finish"),
          onPress: () => store.dispatch({ type: "finishGuide" }),
        };
  return (
    <GuideFrame store={store} action={action}>
      <Text variant="header">{describeDeformity({ ...assessment, wedge: null })}</Text>
      {jointAngles.map((jointAngle) => (
        <FigureRow
          key={jointAngle.end}
          figures={[
            {
              caption: describeJointAngle(plane, jointAngle),
              quantity: measureAngle(jointAngle.measuredDeg),
              color: "measurement",
            },
            {
              caption: t("deformity.reference.angle"),
              quantity: measureAngle(jointAngle.referenceDeg),
            },
          ]}
        />
      ))}
      <DeformityProblem assessment={assessment} />
      <Notice
        tone="neutral"
        message={t(`deformity.axes.sideCheck.${plane}`)}
        action={{ label: t("deformity.axes.swapSides"), onPress: () => onEdit(swapDeformitySides) }}
      />
      <AdjustHint store={store} message={t("deformity.axes.hint")} />
    </GuideFrame>
  );
}
