import { smoothPath } from "../geometry/outline";
import { computeDistance, type Point } from "../geometry/point";
import { applyAnnotationEdit } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import {
  cancelGesture,
  commitPlan,
  createAnnotationBase,
  createEditContext,
  selectAnnotation,
  type Drawing,
  type DrawGesture,
  type EditorEnvironment,
  type EditorState,
} from "./editorState";
import { DRAWING_TOOLS, MIN_OUTLINE_POINT_COUNT } from "./tools";

/** A point closer than this to another one is taken as an accidental touch. */
const MIN_POINT_SPACING_PT = 12;
/** A touch within this distance of an outline's first point closes it. */
const CLOSING_DISTANCE_PT = 22;
/** A first touch that stays within this distance places a point, whatever its path encloses. */
const MIN_OUTLINE_TRACE_PT = 24;
const MAX_REFINEMENT_DISTANCE_PT = 44;

export function updateDrawGesture(
  state: EditorState,
  drawing: Drawing,
  gesture: DrawGesture,
  environment: EditorEnvironment,
): EditorState {
  const points = collectPoints(drawing, gesture);
  const isComplete = points.length === DRAWING_TOOLS[drawing.tool].pointCount;
  const draft = isComplete ? createPlan(state, drawing, points, gesture.scale, environment) : null;
  return { ...state, gesture, draft };
}

export function finishDrawGesture(
  state: EditorState,
  drawing: Drawing,
  gesture: DrawGesture,
  environment: EditorEnvironment,
): EditorState {
  const { pointCount, traceTolerancePt = 0 } = DRAWING_TOOLS[drawing.tool];
  const { scale } = gesture;
  if (isTracing(drawing, gesture)) {
    const points = smoothPath(gesture.path, traceTolerancePt / scale);
    const finishedState = finishDrawing(state, drawing, points, scale, environment);
    // A short slide that encloses no area only refined the position of an outline's first point.
    const isRefinement =
      finishedState.drawing !== null && !exceedsDistance(gesture, MAX_REFINEMENT_DISTANCE_PT);
    if (!isRefinement) return finishedState;
  }
  if (drawing.tool === "freeDraw") return cancelGesture(state);
  if (isClosingOutline(drawing, gesture)) {
    return finishDrawing(state, drawing, drawing.placedPoints, scale, environment);
  }
  const placedPoints = collectPoints(drawing, gesture);
  if (placedPoints.length === pointCount) {
    return finishDrawing(state, drawing, placedPoints, scale, environment);
  }
  return { ...cancelGesture(state), drawing: { ...drawing, placedPoints, isRejected: false } };
}

/** Commits the annotation that `points` make. If they make none, the placed points are kept. */
export function finishDrawing(
  state: EditorState,
  drawing: Drawing,
  points: readonly Point[],
  scale: number,
  environment: EditorEnvironment,
): EditorState {
  const plan = createPlan(state, drawing, points, scale, environment);
  if (plan === null) return { ...cancelGesture(state), drawing: { ...drawing, isRejected: true } };
  return selectAnnotation(commitPlan(state, plan), drawing.annotationId);
}

/** A first touch that travels is a trace; once a point is placed, a drag only refines the next. */
export function isTracing(drawing: Drawing, gesture: DrawGesture): boolean {
  return (
    DRAWING_TOOLS[drawing.tool].traceTolerancePt !== undefined &&
    drawing.placedPoints.length === 0 &&
    exceedsDistance(
      gesture,
      drawing.tool === "freeCut" ? MIN_OUTLINE_TRACE_PT : MIN_POINT_SPACING_PT,
    )
  );
}

function exceedsDistance({ path, startPoint, scale }: DrawGesture, distancePt: number): boolean {
  return path.some((point) => computeDistance(startPoint, point) * scale >= distancePt);
}

function isClosingOutline({ tool, placedPoints }: Drawing, gesture: DrawGesture): boolean {
  const [firstPoint] = placedPoints;
  return (
    tool === "freeCut" &&
    firstPoint !== undefined &&
    placedPoints.length >= MIN_OUTLINE_POINT_COUNT &&
    computeDistance(firstPoint, gesture.currentPoint) * gesture.scale <= CLOSING_DISTANCE_PT
  );
}

/** Returns the points that the drawing would have if the finger lifted now. */
export function collectPoints(
  { tool, placedPoints }: Drawing,
  gesture: DrawGesture,
): readonly Point[] {
  const { startPoint, currentPoint, scale } = gesture;
  const exceedsMinSpacing = (point: Point) =>
    computeDistance(point, currentPoint) * scale >= MIN_POINT_SPACING_PT;

  const previousPoint = placedPoints.at(-1);
  if (previousPoint === undefined) {
    const isDraggedOut = DRAWING_TOOLS[tool].pointCount === 2 && exceedsMinSpacing(startPoint);
    return isDraggedOut ? [startPoint, currentPoint] : [currentPoint];
  }
  // The second of two lines may start where the first ends, and a narrow wedge has close arm ends.
  const isMinSpacingIgnored =
    (tool === "lineAngle" || tool === "wedgeCut") && placedPoints.length === 2;
  return isMinSpacingIgnored || exceedsMinSpacing(previousPoint)
    ? [...placedPoints, currentPoint]
    : placedPoints;
}

function createPlan(
  state: EditorState,
  drawing: Drawing,
  points: readonly Point[],
  scale: number,
  environment: EditorEnvironment,
): Plan | null {
  const plan = state.history.present;
  const tool = DRAWING_TOOLS[drawing.tool];
  const context = {
    ...createEditContext(state, environment),
    base: createAnnotationBase(plan, drawing.annotationId, tool.colorCategory, environment),
    fragmentId: drawing.fragmentId,
    isSawSnappingEnabled: environment.isSawSnappingEnabled,
  };
  const edit = tool.create(points, context, scale);
  return edit && applyAnnotationEdit(plan, edit);
}
