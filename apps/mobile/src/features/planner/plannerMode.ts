/** The canvas takes edits only in `edit`. In the other modes, one finger pans. */
export type PlannerMode = "edit" | "adjust" | "uncut";
