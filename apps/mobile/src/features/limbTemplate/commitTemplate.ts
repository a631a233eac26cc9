import { setLimbTemplate, type LimbTemplate } from "@kerf/planning";

import type { EditorStore } from "../editor/editorStore";

/** Records `template` as one undo step. */
export function commitTemplate(store: EditorStore, template: LimbTemplate): void {
  const plan = setLimbTemplate(store.getState().history.present, template);
  store.dispatch({ type: "replacePlan", plan });
}
