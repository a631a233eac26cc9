/** One finger edits annotations in `edit`, moves the template in `template`, and otherwise pans. */
export type PlannerMode = "edit" | "adjust" | "uncut" | "template";
