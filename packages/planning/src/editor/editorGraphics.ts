import { createDashedShape, createPolyline } from "../annotations/graphics";
import { computeHoleRims } from "../annotations/implant";
import { createPlanContext } from "../annotations/registry";
import { buildHandles, buildSelectionHandles } from "../display/displayList";
import type { DisplayItem, Handle } from "../display/displayTypes";
import { addPoints, subtractPoints, type Point } from "../geometry/point";
import { findAnnotation } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { collectPoints, isTracing } from "./drawGesture";
import {
  DEFAULT_STROKE_WIDTH_PT,
  type Drawing,
  type EditorEnvironment,
  type EditorState,
  type Gesture,
  type Selection,
} from "./editorState";
import { DRAWING_TOOLS } from "./tools";

type Colors = EditorEnvironment["colors"];

/** Returns the points placed so far while drawing, or else the handles of the selection. */
export function buildEditorHandles(
  plan: Plan,
  { drawing, selection }: Pick<EditorState, "drawing" | "selection">,
  colors: Colors,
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
  if (!selected) return [];
  const handles = buildSelectionHandles(plan, selected, selection.handleMode);
  if (selected.kind !== "implant" || selection.holeIndex === null) return handles;
  // The ring only marks the chosen hole: a drag that starts on it moves the plate.
  const rim = computeHoleRims(selected, createPlanContext(plan))[selection.holeIndex];
  return rim
    ? [...handles, { id: "hole", role: "pivot", point: rim.centre, color: colors.cut }]
    : handles;
}

/** Returns the lines of an annotation that `plan` does not hold yet, for too few points. */
export function buildDrawingPreview(
  plan: Plan,
  { drawing, gesture }: Pick<EditorState, "drawing" | "gesture">,
  colors: Colors,
): DisplayItem | null {
  if (drawing === null || findAnnotation(plan, drawing.annotationId)) return null;
  const shape = {
    primitives: getPreviewPaths(drawing, gesture).map((path) => createPolyline(path)),
    color: colors[DRAWING_TOOLS[drawing.tool].colorCategory],
    strokeWidthPt: DEFAULT_STROKE_WIDTH_PT,
    isDashed: false,
    fillOpacity: 0,
  };
  return { id: drawing.annotationId, shapes: [shape], labels: [] };
}

/** Joins the handles of an outline that is being edited, since an unedited wedge draws none. */
export function buildOutlinePreview(plan: Plan, selection: Selection | null): DisplayItem | null {
  const selected =
    selection?.handleMode === "outline" && findAnnotation(plan, selection.annotationId);
  if (!selected) return null;
  const points = buildHandles(plan, selected, "outline").map(({ point }) => point);
  return {
    id: "outline",
    shapes: [createDashedShape(selected, [createPolyline(points, true)])],
    labels: [],
  };
}

function getPreviewPaths(drawing: Drawing, gesture: Gesture | null): (readonly Point[])[] {
  if (gesture?.kind === "draw" && isTracing(drawing, gesture)) return [gesture.path];
  const points = gesture?.kind === "draw" ? collectPoints(drawing, gesture) : drawing.placedPoints;
  if (points.length < 2 || drawing.tool === "circleFromRim") return [];
  const isConnected = drawing.tool !== "lineAngle" && drawing.tool !== "wedgeCut";
  return [isConnected ? points : points.slice(0, 2)];
}

/** Returns the point that is being placed or dragged, which the finger hides. */
export function getMagnifierPoint(gesture: Gesture | null): Point | null {
  if (gesture?.kind === "draw") return gesture.currentPoint;
  if (gesture?.kind !== "dragHandle" || gesture.handle.role === "rotation") return null;
  const { handle, isDragging, startPoint, currentPoint } = gesture;
  return isDragging
    ? addPoints(handle.point, subtractPoints(currentPoint, startPoint))
    : handle.point;
}
