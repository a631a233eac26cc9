import {
  buildEditorHandles,
  buildLandmarkItem,
  getDisplayedPlan,
  getMagnifierPoint,
  type Plan,
  type PointerEvent,
} from "@kerf/planning";
import { useMemo, type ReactElement } from "react";
import { useStore } from "zustand";

import { RadiographCanvas } from "../canvas/RadiographCanvas";
import { useViewport } from "../canvas/useViewport";
import type { EditorStore } from "../editor/editorStore";
import { BadgeArea, ComparisonBadges } from "./ComparisonBadges";
import { buildPlanScene, type PlanView } from "./comparisonView";

interface LandmarkCanvasProps {
  plan: Plan;
  view: PlanView;
  store: EditorStore;
  bottomInset: number | null;
}

/** Shows a radiograph without its annotations, and the landmarks that `store` edits. */
export function LandmarkCanvas({
  plan,
  view,
  store,
  bottomInset,
}: LandmarkCanvasProps): ReactElement {
  const viewport = useViewport();
  const state = useStore(store);
  const scene = useMemo(() => buildPlanScene(plan, view), [plan, view]);
  const { colors } = store.getEnvironment();
  const magnifierPoint = getMagnifierPoint(state.gesture);

  function handlePointerEvent(event: PointerEvent): "pan" | "edit" {
    store.dispatch({ type: "pointer", event });
    return store.getState().gesture?.kind === "pan" ? "pan" : "edit";
  }

  return (
    <RadiographCanvas
      {...scene}
      items={[buildLandmarkItem(state, colors.measurement)]}
      handles={buildEditorHandles(getDisplayedPlan(state), state, colors)}
      selectedHandleId={state.selection?.handleId}
      magnifierPoint={magnifierPoint}
      viewport={viewport}
      bottomInset={bottomInset}
      canDoubleTapFit={state.drawing === null}
      onPointerEvent={handlePointerEvent}
    >
      {magnifierPoint === null && (
        <BadgeArea>
          <ComparisonBadges image={plan.image} />
        </BadgeArea>
      )}
    </RadiographCanvas>
  );
}
