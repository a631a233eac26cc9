import { setDeformityWedgeType } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { AdjustHint } from "../shell/AdjustHint";
import { GuideFrame } from "../shell/GuideFrame";
import type { DeformityStepProps } from "./deformityStepTypes";
import { WedgeSummary } from "./WedgeSummary";

const WEDGE_TYPES = ["closing", "opening"] as const;

export function CutStep({
  store,
  deformity,
  assessment,
  onEdit,
}: DeformityStepProps): ReactElement {
  const { t } = useTranslation();
  const { wedge } = assessment;
  const wedgeType = deformity.osteotomy?.wedgeType ?? "closing";
  const action = {
    label: t(`deformity.wedge.apply.${wedgeType}`),
    isDisabled: wedge === null || wedge.problem === "cutOutsideAxes",
  };
  return (
    <GuideFrame store={store} action={action}>
      <WedgeSummary assessment={assessment} onEdit={onEdit} />
      <SegmentedControl
        label={t("deformity.wedge.type")}
        options={WEDGE_TYPES.map((value) => ({
          value,
          label: t(`deformity.wedge.option.${value}`),
        }))}
        value={wedgeType}
        onChange={(value) => onEdit((plan) => setDeformityWedgeType(plan, deformity, value))}
      />
      <AdjustHint store={store} message={t(`deformity.wedge.hint.${wedgeType}`)} />
    </GuideFrame>
  );
}
