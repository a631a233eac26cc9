import { assessDeformity, findDeformity, getDisplayedPlan, getGuidePrompt } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Notice } from "../../../components/ui/Notice";
import type { PlannerStore } from "../../editor/editorStore";
import { GuideFrame } from "../shell/GuideFrame";
import { LandmarkPrompt } from "../shell/LandmarkPrompt";
import { AxesStep } from "./AxesStep";
import { AxisSourceStep } from "./AxisSourceStep";
import { CutStep } from "./CutStep";
import { isDeformityLandmark, LANDMARK_DRAWINGS } from "./deformityDrawings";
import type { DeformityStepProps } from "./deformityStepTypes";
import { ReviewStep } from "./ReviewStep";
import { ViewStep } from "./ViewStep";

export function DeformityPanel({ store }: { store: PlannerStore }): ReactElement | null {
  const { t } = useTranslation();
  const plan = useStore(store, getDisplayedPlan);
  const isRejected = useStore(store, (state) => state.openGuide?.isRejected === true);
  const stepName = plan.guide?.stepName;
  if (stepName === "view") return <ViewStep store={store} />;
  if (stepName === "proximal" || stepName === "distal") {
    return <AxisSourceStep store={store} end={stepName} />;
  }

  const landmark = getGuidePrompt(plan)?.landmark;
  if (landmark !== undefined && isDeformityLandmark(landmark)) {
    const rejectedInput = stepName === "cut" ? "cut" : "axes";
    return (
      <GuideFrame store={store}>
        <LandmarkPrompt
          drawing={LANDMARK_DRAWINGS[landmark]}
          title={t(`deformity.landmark.${landmark}.title`)}
          message={t(`deformity.landmark.${landmark}.message`)}
        />
        {isRejected && <Notice tone="warning" message={t(`deformity.rejected.${rejectedInput}`)} />}
      </GuideFrame>
    );
  }

  const deformity = findDeformity(plan);
  if (deformity === undefined) return null;
  const props: DeformityStepProps = {
    store,
    deformity,
    assessment: assessDeformity(plan, deformity),
    onEdit: (editPlan) =>
      store.dispatch({
        type: "editPlan",
        editPlan: (currentPlan) => editPlan(currentPlan, deformity),
      }),
  };
  if (stepName === "axes") return <AxesStep {...props} />;
  return stepName === "cut" ? <CutStep {...props} /> : <ReviewStep {...props} />;
}
