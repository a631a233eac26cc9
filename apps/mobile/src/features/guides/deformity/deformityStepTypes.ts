import type { Deformity, DeformityAssessment, Plan } from "@kerf/planning";

import type { PlannerStore } from "../../editor/editorStore";

/** The props of the steps that follow the landmarks. */
export interface DeformityStepProps {
  store: PlannerStore;
  deformity: Deformity;
  assessment: DeformityAssessment;
  onEdit: (editPlan: (plan: Plan, deformity: Deformity) => Plan) => void;
}
