import type { CreationContext } from "../annotations/definition";
import {
  createAnnotationBase,
  createEditContext,
  createEditorState,
  type EditorEnvironment,
} from "../editor/editorState";
import type { ColorCategory } from "../editor/tools";
import type { Point } from "../geometry/point";
import type { Plan } from "../plan/planSchema";
import type { GuideProgress } from "./guideSchema";

/** The points that a step asks for, until the plan holds what they make. */
export interface PointRequest {
  listLandmarks(progress: GuideProgress): readonly string[];
  isFulfilled(plan: Plan, progress: GuideProgress): boolean;
  /** Whether later steps work without it. */
  isOptional?: boolean;
  /** `progress.points` has one point for each landmark. Returns null if they make nothing. */
  applyPoints(plan: Plan, progress: GuideProgress, environment: EditorEnvironment): Plan | null;
  /** Whether the guide moves on by itself once the points are applied. */
  shouldAdvance(plan: Plan, progress: GuideProgress): boolean;
}

export interface GuideStep {
  name: string;
  request?: PointRequest;
  /** The handles that can be dragged in this step. Without `handleIds`, all of an annotation's. */
  listEditables(
    plan: Plan,
    progress: GuideProgress,
  ): { annotationId: string; handleIds?: readonly string[] }[];
  /** Returns what the canvas draws in this step. It must not move the step's handles. */
  buildShownPlan?(plan: Plan): Plan;
  /** Prepares the plan when the step is entered, from either side. */
  enter?(plan: Plan, progress: GuideProgress): Plan;
}

export function createGuideContext(
  plan: Plan,
  colorCategory: ColorCategory,
  environment: EditorEnvironment,
  annotationId = environment.createId(),
): CreationContext {
  return {
    ...createEditContext(createEditorState(plan), environment),
    base: createAnnotationBase(plan, annotationId, colorCategory, environment),
    fragmentId: environment.createId(),
    isSawSnappingEnabled: true,
  };
}

export function getPoint({ points }: GuideProgress, index: number): Point {
  const point = points[index];
  if (point === undefined)
    throw new RangeError(`index must be below ${points.length}, received ${index}`);
  return point;
}
