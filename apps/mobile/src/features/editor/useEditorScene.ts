import {
  buildDisplayList,
  buildDrawingPreview,
  buildEditorHandles,
  buildGuideHandles,
  buildGuideShownPlan,
  buildOutlinePreview,
  buildPixelLayers,
  createUncutPlan,
  findAnnotationIdsAtPoint,
  getDisplayedPlan,
  getGuidePrompt,
  getMagnifierPoint,
  type DisplayItem,
  type Handle,
  type Plan,
  type Point,
  type PointerEvent,
} from "@kerf/planning";
import { useCallback, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { colors } from "../../theme";
import type { SceneContent } from "../canvas/CanvasScene";
import { getAdjustments } from "../canvas/imageAdjustments";
import type { PointerEventHandler } from "../canvas/pointerDispatcher";
import type { EditorStore } from "./editorStore";
import { removeCoveringLabels } from "./guideLabels";

/** Edits something that is not an annotation. */
export interface CanvasTool {
  guides: DisplayItem;
  handles: readonly Handle[];
  onPointerEvent: (event: PointerEvent) => void;
}

export interface EditorSceneOptions {
  /** Hides the handles, and gives one finger to the viewport. */
  isReadOnly?: boolean;
  /** Shows the plan before surgery. Requires `isReadOnly`. */
  isUncut?: boolean;
  /** Takes one-finger input in place of the viewport. Requires `isReadOnly`. */
  tool?: CanvasTool;
}

interface EditorScene extends Omit<SceneContent, "overlay"> {
  canDoubleTapFit: boolean;
  onPointerEvent: PointerEventHandler | undefined;
}

/**
 * Returns the annotations within touch distance of `point`, which covers the magnifier's field of
 * view, and the preview of a drawing. A drag then costs the same renders in a plan of any size.
 */
function selectMagnifierItems(
  items: DisplayItem[],
  preview: DisplayItem | null,
  plan: Plan,
  point: Point | null,
  scale: number,
): DisplayItem[] {
  if (point === null) return [];
  const nearbyIds = new Set(findAnnotationIdsAtPoint(plan, point, scale));
  return items.filter((item) => item === preview || nearbyIds.has(item.id));
}

/** Returns what a canvas draws for the editor's plan, and its handler of one-finger input. */
export function useEditorScene(
  store: EditorStore,
  { isReadOnly = false, isUncut = false, tool }: EditorSceneOptions = {},
): EditorScene {
  // A pan changes only `gesture`, which is left out here so that a pan renders nothing.
  const view = useStore(
    store,
    useShallow((state) => ({
      plan: getDisplayedPlan(state),
      drawing: isReadOnly ? null : state.drawing,
      selection: isReadOnly ? null : state.selection,
      isGuideOpen: !isReadOnly && state.openGuide !== null,
      gesture: state.gesture?.kind === "pan" ? null : state.gesture,
    })),
  );
  const adjustments = useStore(
    store,
    useShallow((state) => getAdjustments(state.history.present.image)),
  );
  // The zoom of the current edit. A render must not read the shared viewport.
  const [editScale, setEditScale] = useState(1);
  const { drawing, selection, gesture, isGuideOpen } = view;
  const plan = useMemo(() => {
    if (isUncut) return createUncutPlan(view.plan);
    return isGuideOpen ? buildGuideShownPlan(view.plan) : view.plan;
  }, [isUncut, isGuideOpen, view.plan]);
  const lineColor = store.getEnvironment().colors.measurement;
  const drawingColors = useMemo(() => ({ ...colors.canvas, measurement: lineColor }), [lineColor]);
  const layers = useMemo(() => buildPixelLayers(plan), [plan]);
  const preview = useMemo(
    () =>
      buildDrawingPreview(plan, { drawing, gesture }, drawingColors) ??
      buildOutlinePreview(plan, selection),
    [plan, drawing, gesture, selection, drawingColors],
  );
  const items = useMemo(() => {
    const planItems = buildDisplayList(plan);
    if (isGuideOpen) return removeCoveringLabels(planItems, plan);
    return preview ? [...planItems, preview] : planItems;
  }, [plan, preview, isGuideOpen]);
  const handles = useMemo(
    () =>
      isGuideOpen
        ? buildGuideHandles(plan, selection?.annotationId, drawingColors.measurement)
        : buildEditorHandles(plan, { drawing, selection }, drawingColors),
    [plan, isGuideOpen, drawing, selection, drawingColors],
  );

  const handlePointerEvent = useCallback(
    (event: PointerEvent) => {
      store.dispatch({ type: "pointer", event });
      if (store.getState().gesture?.kind === "pan") return "pan";
      if (event.type === "down") setEditScale(event.scale);
      return "edit";
    },
    [store],
  );

  const isPlacingPoints = drawing !== null || (isGuideOpen && getGuidePrompt(plan) !== null);
  const magnifierPoint = getMagnifierPoint(gesture);
  return {
    layers,
    adjustments,
    items: tool ? [...items, tool.guides] : items,
    handles: tool?.handles ?? handles,
    selectedHandleId: selection?.handleId,
    magnifierPoint,
    magnifierItems: selectMagnifierItems(items, preview, plan, magnifierPoint, editScale),
    mmPerPx: plan.image.mmPerPx,
    canDoubleTapFit: !isPlacingPoints,
    onPointerEvent: isReadOnly ? tool?.onPointerEvent : handlePointerEvent,
  };
}
