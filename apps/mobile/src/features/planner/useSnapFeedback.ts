import { findAnnotation, getDisplayedPlan, type EditorState } from "@kerf/planning";
import { useEffect } from "react";

import { useServices } from "../../services/ServicesContext";
import type { EditorStore } from "../editor/editorStore";

function getActiveBladeRadiusMm(state: EditorState): number | null {
  const annotationId = state.drawing?.annotationId ?? state.selection?.annotationId;
  const annotation = annotationId && findAnnotation(getDisplayedPlan(state), annotationId);
  return annotation && annotation.kind === "circularCut" ? annotation.bladeRadiusMm : null;
}

/** Gives haptic feedback each time a drag snaps a circular cut to another blade. */
export function useSnapFeedback(store: EditorStore): void {
  const { haptics } = useServices();
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.draft === null) return;
        const bladeRadiusMm = getActiveBladeRadiusMm(state);
        if (bladeRadiusMm !== null && bladeRadiusMm !== getActiveBladeRadiusMm(previous)) {
          haptics.triggerSelectionFeedback();
        }
      }),
    [store, haptics],
  );
}
