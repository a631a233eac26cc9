import fc from "fast-check";

import type { HandleMode } from "../annotations/definition";
import { flipImplant } from "../annotations/implant";
import { resetFragment } from "../annotations/registry";
import { swapWedgeSide, updateWedge } from "../annotations/wedgeEdits";
import { buildHandles } from "../display/displayList";
import { getSelectedAnnotation } from "../editor/editorState";
import type { CreateEdit } from "../editor/selectionEdits";
import { DRAWING_TOOLS, type DrawingTool } from "../editor/tools";
import type { Plan } from "../plan/planSchema";
import { EditorDriver, type Coordinates } from "./editorDriver";
import { TEST_PLATE } from "./fixtures";
import { getGuidePrompt } from "../guides/guideRegistry";
import type { GuideName } from "../guides/guideSchema";

/** One thing that a surgeon does in the planner. It makes at most one undo step. */
export type EditorStep = (editor: EditorDriver) => unknown;

// Values on a coarse grid make coincident and collinear points likely.
const coordinate = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.integer({ min: -1000, max: 11_000 }).map((tenths) => tenths / 10 + 0.013),
  },
  { weight: 1, arbitrary: fc.constantFrom(250, 500, 750) },
);
const position = fc.tuple(coordinate, coordinate);

const drawStep = fc
  .tuple(
    fc.constantFrom(...(Object.keys(DRAWING_TOOLS) as DrawingTool[])),
    position,
    fc.array(position, { minLength: 3, maxLength: 8 }),
  )
  .map(([tool, start, path]): EditorStep => (editor) => {
    const { pointCount } = DRAWING_TOOLS[tool];
    if (pointCount === Infinity) return editor.selectTool(tool).drag(start, ...path);
    return editor.draw(tool, start, ...path.slice(0, pointCount - 1));
  });

/** Opens a guide and places its landmarks anywhere, so most of them are clinical nonsense. */
const guideSteps = fc
  .tuple(
    fc.constantFrom<GuideName>("tplo", "ctwo"),
    fc.array(position, { minLength: 8, maxLength: 8 }),
  )
  .map(([name, positions]): EditorStep[] => [
    (editor) => editor.dispatch({ type: "openGuide", name }),
    ...positions.flatMap((landmark): EditorStep[] => [
      (editor) => editor.tap(landmark),
      (editor) =>
        getGuidePrompt(editor.plan) ?? editor.dispatch({ type: "stepGuide", direction: 1 }),
    ]),
    (editor) => editor.dispatch({ type: "leaveGuide" }),
  ]);

/** Bends a vertical bone at its middle and cuts it near there, since random points seldom make a cut. */
const deformitySteps = fc
  .tuple(fc.integer({ min: 300, max: 700 }), fc.integer({ min: 400, max: 600 }), position)
  .map(([distalX, cutY, sidePoint]): EditorStep[] => {
    const stepForward: EditorStep = (editor) =>
      editor.dispatch({ type: "stepGuide", direction: 1 });
    const createTapSteps = (...positions: Coordinates[]) =>
      positions.map(
        (landmark): EditorStep =>
          (editor) =>
            editor.tap(landmark),
      );
    return [
      (editor) => editor.dispatch({ type: "openGuide", name: "deformity" }),
      stepForward,
      stepForward,
      stepForward,
      ...createTapSteps([500, 100], [500, 300], [500, 500], [distalX, 900], sidePoint),
      stepForward,
      ...createTapSteps([450, cutY], [550, cutY]),
      stepForward,
      (editor) => editor.dispatch({ type: "leaveGuide" }),
    ];
  });

const placeImplantStep = position.map(
  ([x, y]): EditorStep =>
    (editor) =>
      editor.dispatch({ type: "placeImplant", implant: TEST_PLATE, centre: { x, y } }),
);

const dragHandleStep = fc
  .tuple(fc.constantFrom<HandleMode>("shape", "fragment", "outline"), fc.nat(), position)
  .map(([handleMode, handleIndex, target]): EditorStep => (editor) => {
    const selected = getSelectedAnnotation(editor.state);
    const handles = selected ? buildHandles(editor.plan, selected, handleMode) : [];
    const handle = handles[handleIndex % handles.length];
    if (handle)
      editor.dispatch({ type: "setHandleMode", handleMode }).dragHandle(handle.id, target);
  });

const panelEdit = fc.oneof(
  fc.constantFrom<CreateEdit>(
    resetFragment,
    (annotation) => ({ annotation: { ...annotation, label: "<b>Zürich</b>" } }),
    (annotation) => (annotation.kind === "implant" ? flipImplant(annotation) : { annotation }),
    (annotation, context) =>
      annotation.kind === "wedgeCut" ? swapWedgeSide(annotation, context) : { annotation },
  ),
  fc
    .record({
      correction: fc.constantFrom("none", "closing", "opening"),
      areEndsAligned: fc.boolean(),
    })
    .map(
      (changes): CreateEdit =>
        (annotation, context) =>
          annotation.kind === "wedgeCut"
            ? updateWedge(annotation, changes, context)
            : { annotation },
    ),
);

const editorStep: fc.Arbitrary<EditorStep> = fc.oneof(
  { weight: 8, arbitrary: drawStep },
  { weight: 1, arbitrary: placeImplantStep },
  { weight: 5, arbitrary: dragHandleStep },
  {
    weight: 3,
    arbitrary: panelEdit.map(
      (createEdit): EditorStep =>
        (editor) =>
          editor.dispatch({ type: "editSelection", createEdit }),
    ),
  },
  {
    weight: 2,
    arbitrary: fc.tuple(position, position).map(
      ([start, end]): EditorStep =>
        (editor) =>
          editor.drag(start, end),
    ),
  },
  {
    weight: 2,
    arbitrary: fc.nat().map(
      (index): EditorStep =>
        (editor) =>
          editor.selectAnnotation(index % editor.plan.annotations.length),
    ),
  },
  {
    weight: 1,
    arbitrary: position.map(
      ([x, y]): EditorStep =>
        (editor) =>
          editor.dispatch({ type: "nudgeSelection", offset: { x: x / 10, y: y / 10 } }),
    ),
  },
  {
    weight: 1,
    arbitrary: fc.constant<EditorStep>((editor) => editor.dispatch({ type: "deleteSelection" })),
  },
);

export const editorSteps = fc
  .tuple(
    fc.oneof(fc.constant([]), guideSteps, deformitySteps),
    fc.array(editorStep, { minLength: 5, maxLength: 30, size: "max" }),
  )
  .map((stepLists) => stepLists.flat());

export function runEditorSteps(steps: readonly EditorStep[]): EditorDriver {
  const editor = new EditorDriver();
  for (const step of steps) step(editor);
  return editor;
}

/** A plan with annotations of every kind, after an arbitrary sequence of edits. */
export const editedPlan: fc.Arbitrary<Plan> = editorSteps.map(
  (steps) => runEditorSteps(steps).plan,
);
