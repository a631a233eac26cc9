import { resizeCircularCut } from "../annotations/circularCutGeometry";
import { flipImplant, rotateImplant } from "../annotations/implant";
import { resetFragment } from "../annotations/registry";
import { setWedgeAngle, swapWedgeSide, updateWedge } from "../annotations/wedgeEdits";
import { buildHandles } from "../display/displayList";
import { getSelectedAnnotation, type EditorState } from "../editor/editorState";
import type { CreateEdit } from "../editor/selectionEdits";
import { DRAWING_TOOLS, type DrawingTool } from "../editor/tools";
import type { Point } from "../geometry/point";
import { getGuidePrompt, listGuideHandles } from "../guides/guideRegistry";
import { guideProgressSchema } from "../guides/guideSchema";
import type { PlannerAction } from "../guides/reducePlanner";
import { TEST_PLATE } from "./fixtures";
import type { Random } from "./random";

/** Above this count the next step deletes, which bounds the cost of each action. */
const MAX_ANNOTATION_COUNT = 12;
/** Screen points per image pixel. */
const SCALES = [0.3, 1, 4];
const TOOLS = Object.keys(DRAWING_TOOLS) as DrawingTool[];

/** The actions of one thing that a surgeon does, such as a drag. */
type CreateStep = (random: Random, state: EditorState) => PlannerAction[];

/** Some points are outside the image. Some are on a coarse grid, so they coincide or align. */
function createPoint(random: Random): Point {
  if (random.drawBoolean(0.2)) {
    return { x: random.pickItem([0, 500, 1000]), y: random.pickItem([0, 500, 1000]) };
  }
  return { x: random.drawNumber(-100, 1100), y: random.drawNumber(-100, 1100) };
}

function createGesture(random: Random, start: Point, moveCount: number): PlannerAction[] {
  const scale = random.pickItem(SCALES);
  const path = Array.from({ length: moveCount }, () => createPoint(random));
  const endType = random.drawBoolean(0.05) ? "cancel" : "up";
  return [
    { type: "down" as const, point: start, scale },
    ...path.map((point) => ({ type: "move" as const, point, scale })),
    { type: endType, point: path.at(-1) ?? start, scale } as const,
  ].map((event) => ({ type: "pointer", event }));
}

const tapPoint: CreateStep = (random) => createGesture(random, createPoint(random), 0);

const dragPoint: CreateStep = (random) =>
  createGesture(random, createPoint(random), random.pickItem([1, 2, 5]));

const dragHandle: CreateStep = (random, state) => {
  const plan = state.history.present;
  const selected = getSelectedAnnotation(state);
  const handles = state.openGuide
    ? listGuideHandles(plan).flatMap((editable) => editable.handles)
    : selected && buildHandles(plan, selected, state.selection?.handleMode ?? "shape");
  if (!handles?.length) return dragPoint(random, state);
  return createGesture(random, random.pickItem(handles).point, random.pickItem([0, 1, 1]));
};

function pickAnnotationId(random: Random, { history }: EditorState): string | null {
  const ids = history.present.annotations.map(({ id }) => id);
  return ids.length > 0 ? random.pickItem(ids) : null;
}

const selectAnnotation: CreateStep = (random, state) => [
  { type: "selectAnnotation", annotationId: pickAnnotationId(random, state) },
];

const deleteAnnotation: CreateStep = (random, state) => [
  ...selectAnnotation(random, state),
  { type: "deleteSelection" },
];

const setHidden: CreateStep = (random, state) => {
  const annotationId = pickAnnotationId(random, state);
  const isHidden = random.drawBoolean(0.5);
  return annotationId === null ? [] : [{ type: "setHidden", annotationId, isHidden }];
};

/** Applies one of the edits that the panel offers for the selection's kind. */
const editSelection: CreateStep = (random) => {
  const createEdit: CreateEdit = (annotation, context) => {
    const edits = [resetFragment(annotation, context)];
    if (annotation.kind === "implant") {
      edits.push(flipImplant(annotation), rotateImplant(annotation, random.drawNumber(-180, 180)));
    } else if (annotation.kind === "circularCut") {
      const radiusPx = random.drawNumber(20, 400);
      edits.push(resizeCircularCut(annotation, radiusPx, context, random.drawBoolean(0.5)));
    } else if (annotation.kind === "wedgeCut") {
      const correction = random.pickItem(["none", "closing", "opening"] as const);
      edits.push(
        updateWedge(annotation, { correction, areEndsAligned: random.drawBoolean(0.5) }, context),
        setWedgeAngle(annotation, random.drawNumber(0, 90), context),
        swapWedgeSide(annotation, context),
      );
    }
    return random.pickItem(edits);
  };
  return [{ type: "editSelection", createEdit }];
};

const selectTool: CreateStep = (random) => [{ type: "selectTool", tool: random.pickItem(TOOLS) }];

const nudgeSelection: CreateStep = (random) => [
  { type: "nudgeSelection", offset: { x: random.drawNumber(-5, 5), y: random.drawNumber(-5, 5) } },
];

const undoOrRedo: CreateStep = (random) => [{ type: random.pickItem(["undo", "undo", "redo"]) }];

const SELECT_STEPS: CreateStep[] = [
  selectTool,
  selectTool,
  selectAnnotation,
  selectAnnotation,
  tapPoint,
  dragPoint,
  dragHandle,
  dragHandle,
  editSelection,
  editSelection,
  nudgeSelection,
  setHidden,
  deleteAnnotation,
  undoOrRedo,
  undoOrRedo,
  (random) => [
    { type: "setHandleMode", handleMode: random.pickItem(["shape", "fragment", "outline"]) },
  ],
  (random) => [{ type: "placeImplant", implant: TEST_PLATE, centre: createPoint(random) }],
  () => [{ type: "duplicateImplant" }],
  (random) => [
    { type: "openGuide", name: random.pickItem(guideProgressSchema.shape.name.options) },
  ],
];

const DRAWING_STEPS: CreateStep[] = [
  tapPoint,
  tapPoint,
  tapPoint,
  dragPoint,
  dragPoint,
  undoOrRedo,
  (random) => [{ type: "finishOutline", scale: random.pickItem(SCALES) }],
];

const GUIDE_STEPS: CreateStep[] = [
  () => [{ type: "stepGuide", direction: 1 }],
  () => [{ type: "stepGuide", direction: 1 }],
  () => [{ type: "stepGuide", direction: 1 }],
  () => [{ type: "stepGuide", direction: -1 }],
  dragHandle,
  dragHandle,
  nudgeSelection,
  undoOrRedo,
  (random) => [{ type: random.pickItem(["leaveGuide", "finishGuide"]) }],
];

function pickStep(random: Random, state: EditorState): CreateStep {
  const plan = state.history.present;
  if (state.openGuide) {
    const isPrompting = getGuidePrompt(plan) !== null;
    return isPrompting && random.drawBoolean(0.8) ? tapPoint : random.pickItem(GUIDE_STEPS);
  }
  if (plan.annotations.length > MAX_ANNOTATION_COUNT) return deleteAnnotation;
  return random.pickItem(state.drawing && random.drawBoolean(0.9) ? DRAWING_STEPS : SELECT_STEPS);
}

/** Returns the actions of one random step that the planner offers in `state`. */
export function createRandomActions(random: Random, state: EditorState): PlannerAction[] {
  return pickStep(random, state)(random, state);
}
