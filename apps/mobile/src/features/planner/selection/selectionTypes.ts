import type { Annotation, HandleMode, Plan } from "@kerf/planning";
import type { ReactNode } from "react";

import type { PlannerStore } from "../../editor/editorStore";

export interface SelectionProps<Kind extends Annotation = Annotation> {
  store: PlannerStore;
  plan: Plan;
  annotation: Kind;
}

/** One page of controls in the selection panel. */
export interface SelectionTab {
  name:
    | "guide"
    | "wedge"
    | "move"
    | "outline"
    | "rotate"
    | "blade"
    | "size"
    | "screws"
    | "nudge"
    | "style";
  /** Without it, the tab keeps the current handles and the selected one. */
  handleMode?: HandleMode;
  areFiguresHidden?: boolean;
  content: ReactNode;
}
