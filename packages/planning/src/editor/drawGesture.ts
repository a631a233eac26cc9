import { computeDistance, type Point } from "../geometry/point";
import { applyAnnotationEdit } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import {
  cancelGesture,
  commitPlan,
  createAnnotationBase,
  createEditContext,
  type Drawing,
  type EditorEnvironment,
  type EditorState,
  type Gesture,
} from "./editorState";
import { DRAWING_TOOLS } from "./tools";

/** A point closer than this to the one before it is taken as an accidental touch. */
const MIN_POINT_SPACING_PT = 12;

export function updateDrawGesture(
  state: EditorState,
  drawing: Drawing,
  gesture: Gesture,
  scale: number,
  environment: EditorEnvironment,
): EditorState {
  const points = collectPoints(drawing, gesture, scale);
  return { ...state, gesture, draft: createDraft(state, drawing, points, environment) };
}

export function finishDrawGesture(
  state: EditorState,
  drawing: Drawing,
  gesture: Gesture,
  scale: number,
): EditorState {
  const placedPoints = collectPoints(drawing, gesture, scale);
  if (placedPoints.length < DRAWING_TOOLS[drawing.tool].pointCount) {
    return { ...cancelGesture(state), drawing: { ...drawing, placedPoints } };
  }
  if (state.draft === null) return cancelGesture(state);
  return {
    ...commitPlan(state, state.draft),
    drawing: null,
    selection: { annotationId: drawing.annotationId, handleId: null },
  };
}

/** Returns the points that the drawing would have if the finger lifted now. */
function collectPoints(drawing: Drawing, gesture: Gesture, scale: number): readonly Point[] {
  const { startPoint, currentPoint } = gesture;
  const exceedsMinSpacing = (point: Point) =>
    computeDistance(point, currentPoint) * scale >= MIN_POINT_SPACING_PT;

  const previousPoint = drawing.placedPoints.at(-1);
  if (previousPoint === undefined) {
    return exceedsMinSpacing(startPoint) ? [startPoint, currentPoint] : [currentPoint];
  }
  return exceedsMinSpacing(previousPoint)
    ? [...drawing.placedPoints, currentPoint]
    : drawing.placedPoints;
}

function createDraft(
  state: EditorState,
  drawing: Drawing,
  points: readonly Point[],
  environment: EditorEnvironment,
): Plan | null {
  const plan = state.history.present;
  const tool = DRAWING_TOOLS[drawing.tool];
  const edit = tool.create(points, {
    ...createEditContext(plan, environment),
    base: createAnnotationBase(plan, drawing.annotationId, tool.colorCategory, environment),
    fragmentId: drawing.fragmentId,
    isSawSnappingEnabled: environment.isSawSnappingEnabled,
  });
  return edit && applyAnnotationEdit(plan, edit);
}
