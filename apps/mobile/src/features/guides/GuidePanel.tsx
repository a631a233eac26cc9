import { findCtwoGuide, findTploGuide, getDisplayedPlan, getGuidePrompt } from "@kerf/planning";
import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { PlannerStore } from "../editor/editorStore";
import { DeformityPanel } from "./deformity/DeformityPanel";
import { CtwoStep } from "./tibia/CtwoStep";
import { LandmarkStep } from "./tibia/LandmarkStep";
import { TpaStep } from "./tibia/TpaStep";
import { TploStep } from "./tibia/TploStep";

interface GuidePanelProps {
  store: PlannerStore;
  onImplantPress: () => void;
}

/** The current step of the open guide. Its figures follow a drag. */
export function GuidePanel({ store, onImplantPress }: GuidePanelProps): ReactElement | null {
  const plan = useStore(store, getDisplayedPlan);
  const progress = plan.guide;
  if (progress === undefined) return null;
  if (progress.name === "deformity") return <DeformityPanel store={store} />;

  const prompt = getGuidePrompt(plan);
  if (prompt !== null) return <LandmarkStep store={store} plan={plan} prompt={prompt} />;
  if (progress.name === "tpa" || progress.stepName === "plateau") {
    return <TpaStep store={store} plan={plan} tpaId={progress.annotationId} />;
  }
  const stepProps = { store, plan, stepName: progress.stepName, onImplantPress };
  if (progress.name === "tplo") {
    const guide = findTploGuide(plan);
    return guide ? <TploStep {...stepProps} guide={guide} /> : null;
  }
  const guide = findCtwoGuide(plan);
  return guide ? <CtwoStep {...stepProps} guide={guide} /> : null;
}
