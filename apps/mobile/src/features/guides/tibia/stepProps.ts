import type { Plan, TibialGuide } from "@kerf/planning";

import type { PlannerStore } from "../../editor/editorStore";

export interface TibialStepProps<Guide extends TibialGuide = TibialGuide> {
  store: PlannerStore;
  plan: Plan;
  guide: Guide;
  stepName: string;
  onImplantPress: () => void;
}
