import type { GuidePrompt, Plan } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { PlannerStore } from "../../editor/editorStore";
import { GuideFrame } from "../shell/GuideFrame";
import { GuideNote } from "../shell/GuideNote";
import { LandmarkPrompt } from "../shell/LandmarkPrompt";
import { isTibialLandmark, LANDMARK_DRAWINGS } from "./landmarkDrawings";

const REJECTION_CAUSES: Partial<Record<string, "wedge" | "exits">> = {
  cut: "wedge",
  exits: "exits",
};

interface LandmarkStepProps {
  store: PlannerStore;
  plan: Plan;
  prompt: GuidePrompt;
}

export function LandmarkStep({
  store,
  plan,
  prompt: { landmark },
}: LandmarkStepProps): ReactElement {
  const { t } = useTranslation();
  const isRejected = useStore(store, (state) => state.openGuide?.isRejected);
  if (!isTibialLandmark(landmark)) {
    throw new RangeError(`landmark must be a key of LANDMARK_DRAWINGS, received ${landmark}`);
  }
  const stepName = plan.guide?.stepName ?? "";

  return (
    <GuideFrame
      store={store}
      action={stepName === "exits" ? { label: t("guides.tplo.skipExits") } : undefined}
    >
      {isRejected && (
        <GuideNote
          tone="warning"
          message={t(`guides.rejection.${REJECTION_CAUSES[stepName] ?? "scale"}`)}
        />
      )}
      <LandmarkPrompt
        drawing={LANDMARK_DRAWINGS[landmark]}
        title={t(`guides.landmark.${landmark}.title`)}
        message={t(`guides.landmark.${landmark}.message`)}
      />
    </GuideFrame>
  );
}
