import fc from "fast-check";

import { measureTpa } from "../annotations/tpa";
import { getFragmentOfCut, getFragmentTree } from "../fragments/fragmentTree";
import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  transformPoint,
} from "../geometry/matrix";
import { assessCtwo, type CtwoAssessment } from "../guides/assessCtwo";
import { assessTplo, type TploAssessment } from "../guides/assessTplo";
import type { GuideName } from "../guides/guideSchema";
import { findCtwoGuide, findTpa, findTploGuide, listTibialGuides } from "../guides/tibia";
import { applyAnnotationEdit } from "../plan/editPlan";
import type { Plan } from "../plan/planSchema";
import { EditorDriver, type Coordinates } from "./editorDriver";
import { createTestPlan } from "./fixtures";

export const TIBIA_MM_PER_PX = 0.139;

/** A TPA of 24.9°. */
export const PLATEAU: Coordinates[] = [
  [450, 614],
  [580, 686],
  [515, 630],
  [412, 2092],
];
export const TUBEROSITY: Coordinates[] = [
  [317, 708],
  [322, 880],
];
export const EXITS: Coordinates[] = [
  [386, 625],
  [530, 759],
];
export const WEDGE: Coordinates[] = [
  [317, 708],
  [505, 900],
  [325, 900],
  [345, 1000],
];

export const NEXT_STEP_ACTION = { type: "stepGuide", direction: 1 } as const;
export const PREVIOUS_STEP_ACTION = { type: "stepGuide", direction: -1 } as const;
export const DELETE_ACTION = { type: "deleteSelection" } as const;
export const FINISH_ACTION = { type: "finishGuide" } as const;

interface Similarity {
  rotationDeg: number;
  scale: number;
  /** -1 mirrors. */
  sign: number;
}

export const similarityArbitrary: fc.Arbitrary<Similarity> = fc.record({
  rotationDeg: fc.integer({ min: -180, max: 180 }),
  scale: fc.double({ min: 0.3, max: 3, noNaN: true }),
  sign: fc.constantFrom(-1, 1),
});

/** Opens the guide `name` and taps `landmarks`, on a tibia that is turned, scaled and mirrored. */
export function runGuide(
  name: GuideName,
  landmarks: readonly Coordinates[],
  { rotationDeg, scale, sign }: Similarity = { rotationDeg: 0, scale: 1, sign: 1 },
): EditorDriver {
  const matrix = composeMatrices(
    createScaleMatrix(sign * scale, scale),
    createRotationMatrix(rotationDeg),
  );
  const positions = landmarks.map(([x, y]): Coordinates => {
    const point = transformPoint(matrix, { x, y });
    return [point.x, point.y];
  });
  return new EditorDriver(createTestPlan({ mmPerPx: TIBIA_MM_PER_PX / scale }))
    .dispatch({ type: "openGuide", name })
    .tap(...positions);
}

export function measurePlannedTpaDeg({ plan }: EditorDriver): number {
  const tpa = findTpa(plan);
  if (tpa === undefined) throw new Error("plan must have a tpa annotation");
  return measureTpa(tpa, getFragmentTree(plan.fragments)).plannedTpaDeg;
}

function setTargets(plan: Plan, targetTpaDeg: number): Plan {
  return listTibialGuides(plan).reduce(
    (editedPlan, guide) =>
      applyAnnotationEdit(editedPlan, { annotation: { ...guide, targetTpaDeg } }),
    plan,
  );
}

/** Plans the guide `firstName` to a TPA of 15°, and then `secondName` to 5°. */
export function planTwoGuides(
  firstName: "tplo" | "ctwo",
  secondName: "tplo" | "ctwo",
): EditorDriver {
  const points = { tplo: TUBEROSITY, ctwo: WEDGE };
  return runGuide(firstName, [...PLATEAU, ...points[firstName]])
    .editPlan((plan) => setTargets(plan, 15))
    .dispatch(NEXT_STEP_ACTION)
    .dispatch(FINISH_ACTION)
    .dispatch({ type: "openGuide", name: secondName })
    .tap(...points[secondName])
    .dispatch(NEXT_STEP_ACTION)
    .dispatch(FINISH_ACTION);
}

export function getTploAssessment({ plan }: EditorDriver): TploAssessment {
  const guide = findTploGuide(plan);
  if (guide === undefined) throw new Error("plan must have a tploGuide annotation");
  return assessTplo(plan, guide, 10);
}

export function getCtwoAssessment({ plan }: EditorDriver): CtwoAssessment {
  const guide = findCtwoGuide(plan);
  if (guide === undefined) throw new Error("plan must have a ctwoGuide annotation");
  return assessCtwo(plan, guide);
}

/** Rotates the selected cut's fragment by hand. */
export function setRotation(editor: EditorDriver, rotDeg: number): EditorDriver {
  return editor.dispatch({
    type: "editSelection",
    createEdit: (annotation, { tree }) => ({
      annotation,
      fragment: { ...getFragmentOfCut(tree, annotation.id), rotDeg },
    }),
  });
}
