import { buildHandles } from "../display/displayList";
import type { Handle } from "../display/displayTypes";
import type { Point } from "../geometry/point";
import {
  getDisplayedPlan,
  getSelectedAnnotation,
  type EditorEnvironment,
  type EditorState,
} from "./editorState";
import { DRAWING_TOOLS } from "./tools";

/** Returns the points placed so far while drawing, or else the handles of the selection. */
export function buildEditorHandles(
  state: EditorState,
  colors: EditorEnvironment["colors"],
): Handle[] {
  if (state.drawing !== null) {
    const color = colors[DRAWING_TOOLS[state.drawing.tool].colorCategory];
    return state.drawing.placedPoints.map((point, index) => ({
      id: `placed-${index}`,
      role: "point",
      point,
      color,
    }));
  }
  const selected = getSelectedAnnotation(state);
  return selected ? buildHandles(getDisplayedPlan(state), selected) : [];
}

/** Returns the point that is being placed or dragged, which the finger hides. */
export function getMagnifierPoint(state: EditorState, handles: readonly Handle[]): Point | null {
  const { gesture } = state;
  if (gesture?.kind === "draw") return gesture.currentPoint;
  if (gesture?.kind !== "dragHandle" || gesture.handle.role === "rotation") return null;
  return handles.find(({ id }) => id === gesture.handle.id)?.point ?? null;
}
