import {
  buildTemplateGuides,
  buildTemplateHandles,
  computeDistance,
  DRAG_THRESHOLD_PT,
  dragTemplate,
  setLimbTemplate,
  type Point,
  type PointerEvent,
  type TemplatePlacement,
} from "@kerf/planning";
import { useRef } from "react";

import { colors } from "../../theme";
import type { CanvasTool } from "../editor/EditorCanvas";
import type { EditorStore } from "../editor/editorStore";

const TOOL_COLOR = colors.canvas.measurement;

/** Returns the handles and the one-finger input that move `placement`. A drag is one undo step. */
export function useTemplateTool(
  store: EditorStore,
  placement: TemplatePlacement | null,
): CanvasTool | undefined {
  const dragStartRef = useRef<{ point: Point; placement: TemplatePlacement } | null>(null);
  if (placement === null) return undefined;

  const handlePointerEvent = (event: PointerEvent): void => {
    if (event.type === "cancel") return store.setDraft(null);
    const { type, point, scale } = event;
    if (type === "down") dragStartRef.current = { point, placement };
    const start = dragStartRef.current;
    const { history, draft } = store.getState();
    // Another finger may have pressed undo or a control since the drag began.
    if (start === null || start.placement.template !== history.present.limbTemplate) return;
    if (draft === null && computeDistance(start.point, point) * scale < DRAG_THRESHOLD_PT) return;

    const handles = buildTemplateHandles(start.placement, TOOL_COLOR);
    const drag = { startPoint: start.point, currentPoint: point, scale };
    const plan = setLimbTemplate(history.present, dragTemplate(start.placement, handles, drag));
    if (type === "up") store.dispatch({ type: "replacePlan", plan });
    else store.setDraft(plan);
  };

  return {
    guides: buildTemplateGuides(placement, TOOL_COLOR),
    handles: buildTemplateHandles(placement, TOOL_COLOR),
    onPointerEvent: handlePointerEvent,
  };
}
