import type { Annotation, Plan } from "@kerf/planning";
import type { ReactNode } from "react";

import type { EditorStore } from "../../editor/editorStore";

export interface SelectionProps<Kind extends Annotation = Annotation> {
  store: EditorStore;
  plan: Plan;
  annotation: Kind;
}

/** One page of controls in the selection panel. */
export interface SelectionTab {
  name: "rotate" | "blade" | "nudge";
  content: ReactNode;
}
