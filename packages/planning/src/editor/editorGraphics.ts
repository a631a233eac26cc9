import { buildHandles } from "../display/displayList";
import type { Handle } from "../display/displayTypes";
import type { Point } from "../geometry/point";
import { findAnnotation } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import type { EditorEnvironment, EditorState, Gesture } from "./editorState";
import { DRAWING_TOOLS } from "./tools";

/** Returns the points placed so far while drawing, or else the handles of the selection. */
export function buildEditorHandles(
  plan: Plan,
  { drawing, selection }: Pick<EditorState, "drawing" | "selection">,
  colors: EditorEnvironment["colors"],
): Handle[] {
  if (drawing !== null) {
    const color = colors[DRAWING_TOOLS[drawing.tool].colorCategory];
    return drawing.placedPoints.map((point, index) => ({
      id: `placed-${index}`,
      role: "point",
      point,
      color,
    }));
  }
  const selected = selection && findAnnotation(plan, selection.annotationId);
  return selected ? buildHandles(plan, selected) : [];
}

/** Returns the point that is being placed or dragged, which the finger hides. */
export function getMagnifierPoint(
  gesture: Gesture | null,
  handles: readonly Handle[],
): Point | null {
  if (gesture?.kind === "draw") return gesture.currentPoint;
  if (gesture?.kind !== "dragHandle" || gesture.handle.role === "rotation") return null;
  return handles.find(({ id }) => id === gesture.handle.id)?.point ?? null;
}
