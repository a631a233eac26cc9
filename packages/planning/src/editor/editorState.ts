import type { EditContext, HandleMode } from "../annotations/definition";
import { createPlanContext, getDefinition } from "../annotations/registry";
import type { Handle } from "../display/displayTypes";
import type { Point } from "../geometry/point";
import type { Annotation, AnnotationBase } from "../plan/annotationSchema";
import { findAnnotation } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { createHistory, pushHistory, type History } from "./history";
import type { ColorCategory, DrawingTool } from "./tools";

export const DEFAULT_STROKE_WIDTH_PT = 2;

/** What the reducer takes from outside the plan. */
export interface EditorEnvironment {
  createId(): string;
  getTimestamp(): string;
  colors: Record<ColorCategory, string>;
  bladeRadiiMm: readonly number[];
  /** Whether a new circular cut snaps to `bladeRadiiMm`. */
  isSawSnappingEnabled: boolean;
  defaultTargetTpaDeg: number;
  /** For this patient; see `getMinTuberosityWidthMm`. */
  minTuberosityWidthMm: number;
}

export interface Selection {
  annotationId: string;
  handleId: string | null;
  handleMode: HandleMode;
  /** The hole of a selected plate whose screw is being chosen. */
  holeIndex: number | null;
}

/** The annotation that a drawing tool is building. Its ids stay the same across drafts. */
export interface Drawing {
  tool: DrawingTool;
  annotationId: string;
  fragmentId: string;
  placedPoints: readonly Point[];
  /** Whether the last input made no annotation, such as an outline with no area. */
  isRejected: boolean;
}

export interface DrawGesture {
  kind: "draw";
  startPoint: Point;
  currentPoint: Point;
  path: readonly Point[];
  /** Screen points per image pixel. */
  scale: number;
}

export type SelectGesture = {
  startPoint: Point;
  currentPoint: Point;
  /** Whether the finger has passed the drag threshold. */
  isDragging: boolean;
} & ({ kind: "pan" } | { kind: "dragBody" } | { kind: "dragHandle"; handle: Handle });

export type Gesture = DrawGesture | SelectGesture;

export interface EditorState {
  history: History<Plan>;
  /** The uncommitted result of the current gesture. */
  draft: Plan | null;
  /** Null in the select tool. */
  drawing: Drawing | null;
  gesture: Gesture | null;
  selection: Selection | null;
  /** Set while `plan.guide` is on screen. `isRejected`: the last landmark made nothing. */
  openGuide: { isRejected: boolean } | null;
}

export function createEditorState(plan: Plan): EditorState {
  return {
    history: createHistory(plan),
    draft: null,
    drawing: null,
    gesture: null,
    selection: null,
    openGuide: null,
  };
}

export function getDisplayedPlan(state: EditorState): Plan {
  return state.draft ?? state.history.present;
}

export function getSelectedAnnotation(state: EditorState): Annotation | undefined {
  return state.selection
    ? findAnnotation(getDisplayedPlan(state), state.selection.annotationId)
    : undefined;
}

export function cancelGesture(state: EditorState): EditorState {
  return { ...state, draft: null, gesture: null };
}

/** Records `plan` as one undo step. */
export function commitPlan(state: EditorState, plan: Plan): EditorState {
  return { ...cancelGesture(state), history: pushHistory(state.history, plan) };
}

/** Leaves any drawing tool. An id that is null, or not in the plan, selects nothing. */
export function selectAnnotation(state: EditorState, annotationId: string | null): EditorState {
  const annotation =
    annotationId === null ? undefined : findAnnotation(state.history.present, annotationId);
  const selection = annotation && {
    annotationId: annotation.id,
    handleId: null,
    holeIndex: null,
    handleMode: getDefinition(annotation).initialHandleMode ?? "shape",
  };
  return { ...cancelGesture(state), drawing: null, selection: selection ?? null };
}

export function createEditContext(state: EditorState, environment: EditorEnvironment): EditContext {
  return {
    ...createPlanContext(state.history.present),
    handleMode: state.selection?.handleMode ?? "shape",
    bladeRadiiMm: environment.bladeRadiiMm,
  };
}

export function createAnnotationBase(
  plan: Plan,
  annotationId: string,
  colorCategory: ColorCategory,
  environment: EditorEnvironment,
): AnnotationBase {
  return {
    id: annotationId,
    imageId: plan.image.id,
    color: environment.colors[colorCategory],
    strokeWidth: DEFAULT_STROKE_WIDTH_PT,
    label: null,
    isHidden: false,
    z: (plan.annotations.at(-1)?.z ?? 0) + 1,
    updatedAt: environment.getTimestamp(),
  };
}
