import {
  applyAnnotationEdit,
  formatAngle,
  MAX_TARGET_TPA_DEG,
  MIN_TARGET_TPA_DEG,
  type TibialGuide,
} from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Stepper } from "../../../components/ui/Stepper";
import type { PlannerStore } from "../../editor/editorStore";

const TARGET_STEP_DEG = 0.5;

export function TargetTpaStepper({
  store,
  guide,
}: {
  store: PlannerStore;
  guide: TibialGuide;
}): ReactElement {
  const { t } = useTranslation();

  function handleChange(targetTpaDeg: number): void {
    store.dispatch({
      type: "editPlan",
      editPlan: (plan) => applyAnnotationEdit(plan, { annotation: { ...guide, targetTpaDeg } }),
    });
  }

  return (
    <Stepper
      label={t("guides.targetTpa")}
      value={guide.targetTpaDeg}
      formatValue={formatAngle}
      step={TARGET_STEP_DEG}
      min={MIN_TARGET_TPA_DEG}
      max={MAX_TARGET_TPA_DEG}
      onChange={handleChange}
    />
  );
}
