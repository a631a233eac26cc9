import { IDENTITY_MATRIX, transformPoint, type Matrix } from "../geometry/matrix";
import { computePolarPoint, type Point } from "../geometry/point";
import { getGuidePrompt } from "../guides/guideRegistry";
import { EditorDriver } from "./editorDriver";
import { assessDeformity } from "../deformity/assessDeformity";
import { DEFAULT_DEFORMITY_SETUP, setDeformitySetup } from "../deformity/deformityEdits";
import { findDeformity } from "../deformity/solveDeformity";
import type { Plan } from "../plan/planSchema";

// The bone runs down the image and bends at CORA. Lateral is on the left; 10 px are 1 mm.
const CORA = { x: 500, y: 500 };
export const PROXIMAL_SHAFT = [
  { x: 500, y: 100 },
  { x: 500, y: 300 },
];
export const LATERAL_POINT = { x: 350, y: 200 };

export const createDistalShaft = (varusDeg: number): Point[] =>
  [200, 400].map((distancePx) => computePolarPoint(CORA, distancePx, 90 - varusDeg));

/** Returns the lateral and the medial cortex, 20 mm apart, `shiftPx` distal to the bisector. */
export const createCortexPoints = (varusDeg: number, shiftPx = 0): Point[] =>
  [-100, 100].map((distancePx) =>
    computePolarPoint(
      computePolarPoint(CORA, shiftPx, 90 - varusDeg / 2),
      distancePx,
      -varusDeg / 2,
    ),
  );

function tapPoints(editor: EditorDriver, points: Point[], matrix: Matrix): EditorDriver {
  const positions = points.map((point) => transformPoint(matrix, point));
  return editor.tap(...positions.map(({ x, y }): [number, number] => [x, y]));
}

export const stepForward = (editor: EditorDriver): EditorDriver =>
  editor.dispatch({ type: "stepGuide", direction: 1 });

type Deformity = NonNullable<ReturnType<typeof findDeformity>>;
type Setup = Partial<typeof DEFAULT_DEFORMITY_SETUP>;

function requireDeformity(plan: Plan): Deformity {
  const deformity = findDeformity(plan);
  if (!deformity) throw new Error("plan must have a deformity");
  return deformity;
}

export const assessPlan = ({ plan }: { plan: Plan }): ReturnType<typeof assessDeformity> =>
  assessDeformity(plan, requireDeformity(plan));

export const editDeformity = <Values extends unknown[]>(
  editor: EditorDriver,
  editPlan: (plan: Plan, deformity: Deformity, ...values: Values) => Plan,
  ...values: Values
): EditorDriver =>
  editor.dispatch({
    type: "editPlan",
    editPlan: (plan) => editPlan(plan, requireDeformity(plan), ...values),
  });
export const applySetup = (editor: EditorDriver, setup: Setup): EditorDriver =>
  editor.dispatch({
    type: "editPlan",
    editPlan: (plan) => setDeformitySetup(plan, { ...DEFAULT_DEFORMITY_SETUP, ...setup }),
  });

export function placeAxes(
  points: Point[],
  setup: Setup = {},
  matrix: Matrix = IDENTITY_MATRIX,
): EditorDriver {
  const editor = applySetup(
    new EditorDriver().dispatch({ type: "openGuide", name: "deformity" }),
    setup,
  );
  while (getGuidePrompt(editor.plan) === null) stepForward(editor);
  return tapPoints(editor, points, matrix);
}

export const placeShaftAxes = (
  varusDeg: number,
  setup: Setup = {},
  matrix: Matrix = IDENTITY_MATRIX,
): EditorDriver =>
  placeAxes([...PROXIMAL_SHAFT, ...createDistalShaft(varusDeg), LATERAL_POINT], setup, matrix);

/** A femur whose aLDFA is 110°. */
export function placeFemur(
  reference: (typeof DEFAULT_DEFORMITY_SETUP)["jointReferences"]["distal"],
  matrix: Matrix = IDENTITY_MATRIX,
): EditorDriver {
  const centre = computePolarPoint(CORA, 400, 77);
  const condyles = [-80, 80].map((distancePx) => computePolarPoint(centre, distancePx, -20));
  const setup = { jointReferences: { proximal: null, distal: reference } };
  return placeAxes([...PROXIMAL_SHAFT, ...condyles, centre, LATERAL_POINT], setup, matrix);
}

export const placeCut = (
  editor: EditorDriver,
  points: Point[],
  matrix: Matrix = IDENTITY_MATRIX,
): EditorDriver => tapPoints(stepForward(editor), points, matrix);
export const placeVarusCut = (shiftPx = 0): EditorDriver =>
  placeCut(placeShaftAxes(20), createCortexPoints(20, shiftPx));

export const ALDFA = { angleDeg: 97, side: "lateral" };
