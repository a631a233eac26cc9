import {
  buildDisplayList,
  buildDrawingPreview,
  buildEditorHandles,
  buildPixelLayers,
  getDisplayedPlan,
  getMagnifierPoint,
  type PointerEvent,
} from "@kerf/planning";
import { useCallback, useMemo, type ReactElement, type ReactNode } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getProjectFilePath } from "../../storage";
import { colors } from "../../theme";
import { RadiographCanvas } from "../canvas/RadiographCanvas";
import type { ViewportController } from "../canvas/useViewport";
import type { EditorStore } from "./editorStore";

interface EditorCanvasProps {
  store: EditorStore;
  viewport: ViewportController;
  bottomInset: number | null;
  rightInset?: number;
  children?: ReactNode;
}

/** Draws the editor's plan and sends it one-finger input. */
export function EditorCanvas({ store, ...canvasProps }: EditorCanvasProps): ReactElement {
  // A pan changes only `gesture`, which is left out here so that a pan renders nothing.
  const view = useStore(
    store,
    useShallow((state) => ({
      plan: getDisplayedPlan(state),
      drawing: state.drawing,
      selection: state.selection,
      gesture: state.gesture?.kind === "pan" ? null : state.gesture,
    })),
  );
  const { plan, drawing, selection, gesture } = view;
  const layers = useMemo(() => buildPixelLayers(plan), [plan]);
  const items = useMemo(() => {
    const preview = buildDrawingPreview(plan, { drawing, gesture }, colors.canvas);
    return preview ? [...buildDisplayList(plan), preview] : buildDisplayList(plan);
  }, [plan, drawing, gesture]);
  const handles = useMemo(
    () => buildEditorHandles(plan, { drawing, selection }, colors.canvas),
    [plan, drawing, selection],
  );

  const handlePointerEvent = useCallback(
    (event: PointerEvent) => {
      store.dispatch({ type: "pointer", event });
      return store.getState().gesture?.kind === "pan" ? "pan" : "edit";
    },
    [store],
  );

  const { image } = plan;
  return (
    <RadiographCanvas
      {...canvasProps}
      imagePath={getProjectFilePath(image.projectId, image.processedUri)}
      imageSize={{ width: image.widthPx, height: image.heightPx }}
      layers={layers}
      items={items}
      handles={handles}
      selectedHandleId={selection?.handleId}
      magnifierPoint={getMagnifierPoint(gesture)}
      mmPerPx={image.mmPerPx}
      canDoubleTapFit={drawing === null}
      onPointerEvent={handlePointerEvent}
    />
  );
}
