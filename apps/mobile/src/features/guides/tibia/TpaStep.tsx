import {
  applyAnnotationEdit,
  EXCESSIVE_TPA_DEG,
  findAnnotation,
  measureAnnotation,
  swapReversedLandmarks,
  type Plan,
} from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/ui/Notice";
import type { PlannerStore } from "../../editor/editorStore";
import { AdjustHint } from "../shell/AdjustHint";
import { FigureRow } from "../shell/FigureRow";
import { GuideFrame } from "../shell/GuideFrame";
import { GuideNote } from "../shell/GuideNote";
import { formatExcessiveTpaWarning } from "./warningMessages";

interface TpaStepProps {
  store: PlannerStore;
  plan: Plan;
  tpaId: string;
}

/** The measured TPA, while its four landmarks can be corrected. */
export function TpaStep({ store, plan, tpaId }: TpaStepProps): ReactElement {
  const { t } = useTranslation();
  const tpa = findAnnotation(plan, tpaId);
  const measurements = tpa ? measureAnnotation(plan, tpa) : [];
  const isExcessive = measurements.some(
    ({ name, value }) => name === "tpa" && value >= EXCESSIVE_TPA_DEG,
  );
  const swappedTpa = swapReversedLandmarks(plan, tpaId);

  return (
    <GuideFrame store={store}>
      <FigureRow
        figures={measurements.map((quantity) => ({
          caption: t(`planner.measurement.${quantity.name}`),
          quantity,
          color: "measurement",
        }))}
      />
      {swappedTpa && (
        <Notice
          tone="warning"
          message={t("guides.swap.message")}
          action={{
            label: t("guides.swap.action"),
            onPress: () =>
              store.dispatch({
                type: "editPlan",
                editPlan: (current) => applyAnnotationEdit(current, { annotation: swappedTpa }),
              }),
          }}
        />
      )}
      {isExcessive && <GuideNote tone="warning" message={formatExcessiveTpaWarning(t)} />}
      <AdjustHint store={store} message={t("guides.adjustHint")} />
    </GuideFrame>
  );
}
