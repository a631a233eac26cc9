import { formatAngle, MAX_WEDGE_ANGLE_DEG, type DeformityAssessment } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/ui/Notice";

interface DeformityProblemProps {
  assessment: DeformityAssessment;
}

/** Says why the axes give no wedge, or a doubtful one, and what to move. */
export function DeformityProblem({ assessment }: DeformityProblemProps): ReactElement | null {
  const { t } = useTranslation();
  const problem =
    assessment.noSolutionReason ?? (assessment.isCoraOutsideAxes ? "coraOutsideAxes" : null);
  if (problem === null) return null;
  const message = t(`deformity.problem.${problem}`, { max: formatAngle(MAX_WEDGE_ANGLE_DEG) });
  return <Notice tone="warning" message={message} />;
}
