import { solveCtwo, solveTplo, type TibialGuide } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/ui/Notice";
import type { PlannerStore } from "../../editor/editorStore";

export function OverrideNotice({
  store,
  guide,
}: {
  store: PlannerStore;
  guide: TibialGuide;
}): ReactElement {
  const { t } = useTranslation();

  function handleSolvePress(): void {
    store.dispatch({
      type: "editPlan",
      editPlan: (plan) =>
        guide.kind === "tploGuide" ? solveTplo(plan, guide) : solveCtwo(plan, guide),
    });
  }

  return (
    <Notice
      message={t("guides.override.message")}
      action={{ label: t("guides.override.action"), onPress: handleSolvePress }}
    />
  );
}
