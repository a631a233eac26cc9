import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { PlannerStore } from "../../editor/editorStore";
import { NudgeControls } from "../../editor/NudgeControls";
import { GuideNote } from "./GuideNote";

/** Says what can be dragged, until a handle is selected: then it nudges that handle. */
export function AdjustHint({
  store,
  message,
}: {
  store: PlannerStore;
  message: string;
}): ReactElement {
  const hasHandle = useStore(store, (state) => typeof state.selection?.handleId === "string");
  return hasHandle ? <NudgeControls store={store} /> : <GuideNote message={message} />;
}
