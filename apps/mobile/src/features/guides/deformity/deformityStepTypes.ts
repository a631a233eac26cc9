import type { Deformity, DeformityAssessment, Plan } from "@kerf/planning";

import type { EditorStore } from "../../editor/editorStore";

/** The props of the steps that follow the landmarks. */
export interface DeformityStepProps {
  store: EditorStore;
  deformity: Deformity;
  assessment: DeformityAssessment;
  onEdit: (editPlan: (plan: Plan, deformity: Deformity) => Plan) => void;
}
