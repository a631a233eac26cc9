import { formatAngle, measureAngle, moveCutToBisector, solveDeformity } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/ui/Notice";
import { Text } from "../../../components/ui/Text";
import { FigureRow } from "../shell/FigureRow";
import { DeformityProblem } from "./DeformityProblem";
import type { DeformityStepProps } from "./deformityStepTypes";
import { describeDeformity } from "./describeDeformity";

type WedgeSummaryProps = Pick<DeformityStepProps, "assessment" | "onEdit">;

/** The correction in words and figures, with whatever keeps the axes from lining up. */
export function WedgeSummary({ assessment, onEdit }: WedgeSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { wedge } = assessment;
  if (wedge === null) return <DeformityProblem assessment={assessment} />;

  return (
    <>
      <Text variant="header">{describeDeformity(assessment)}</Text>
      <FigureRow
        figures={[
          { caption: t("deformity.wedge.angle"), quantity: measureAngle(wedge.angleDeg) },
          { caption: t(`deformity.wedge.size.${wedge.type}`), quantity: wedge.size, color: "cut" },
          { caption: t("deformity.wedge.offset"), quantity: wedge.offset },
        ]}
      />
      {wedge.problem === "cutOutsideAxes" && (
        <Notice tone="warning" message={t("deformity.problem.cutOutsideAxes")} />
      )}
      {wedge.problem === "overridden" && (
        <Notice
          tone="warning"
          message={t("deformity.problem.overridden", { angle: formatAngle(wedge.residualDeg) })}
          action={{ label: t("deformity.wedge.solve"), onPress: () => onEdit(solveDeformity) }}
        />
      )}
      {wedge.problem === null && wedge.hasOffset && (
        <Notice
          message={t("deformity.problem.offset")}
          action={
            assessment.isCoraOutsideAxes
              ? undefined
              : {
                  label: t("deformity.wedge.moveToBisector"),
                  onPress: () => onEdit(moveCutToBisector),
                }
          }
        />
      )}
    </>
  );
}
