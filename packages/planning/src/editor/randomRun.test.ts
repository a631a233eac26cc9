import { beforeAll, expect, it, vi } from "vitest";

import { measureAnnotation } from "../annotations/registry";
import { buildDisplayList } from "../display/displayList";
import { annotationSchema } from "../plan/annotationSchema";
import { isPlanConsistent } from "../plan/planIntegrity";
import { planSchema, type Plan } from "../plan/planSchema";
import { EditorDriver } from "../testing/editorDriver";
import { PROPERTY_TEST_PARAMETERS } from "../testing/fixtures";
import { createRandom } from "../testing/random";
import { createRandomActions } from "../testing/randomActions";
import type { EditorState } from "./editorState";
import { DRAWING_TOOLS } from "./tools";

const ACTION_COUNT = 10_000;
const UNDO_STEP_COUNT = 50;
const CHECKPOINT_INTERVAL = 500;

// Each test reads every plan of the run, which can exceed the default timeout on a busy machine.
vi.setConfig({ hookTimeout: 60_000, testTimeout: 60_000 });

interface Checkpoint {
  state: EditorState;
  /** The JSON of the last committed plans, recorded apart from the history. Newest first. */
  expectedPlanTexts: string[];
}

const plans = new Set<Plan>();
const usedTools = new Set<string>();
const checkpoints: Checkpoint[] = [];

/** An action that throws fails every test of this file. */
beforeAll(() => {
  const random = createRandom(PROPERTY_TEST_PARAMETERS.seed);
  const driver = new EditorDriver();
  const planTexts = [JSON.stringify(driver.plan)];
  const pendingActions = [];

  for (let actionCount = 1; actionCount <= ACTION_COUNT; actionCount += 1) {
    while (pendingActions.length === 0) {
      pendingActions.push(...createRandomActions(random, driver.state));
    }
    const action = pendingActions.shift()!;
    const { history, drawing } = driver.state;
    driver.dispatch(action);

    if (driver.state.history !== history) {
      if (action.type === "undo") planTexts.pop();
      else planTexts.push(JSON.stringify(driver.plan));
      plans.add(driver.plan);
      if (drawing && action.type === "pointer") usedTools.add(drawing.tool);
    }
    if (actionCount % CHECKPOINT_INTERVAL === 0) {
      const expectedPlanTexts = planTexts.slice(-UNDO_STEP_COUNT - 1).reverse();
      checkpoints.push({ state: driver.state, expectedPlanTexts });
    }
  }
});

function hasNonFiniteNumber(value: unknown): boolean {
  if (typeof value === "number") return !Number.isFinite(value);
  if (typeof value !== "object" || value === null) return false;
  return Object.values(value).some(hasNonFiniteNumber);
}

/** Leaves the drawing tool, whose placed points an undo would remove first. */
function resumeCheckpoint({ state }: Checkpoint): EditorDriver {
  const driver = new EditorDriver();
  driver.state = state;
  return driver.dispatch({ type: "selectTool", tool: "select" });
}

it("creates every annotation kind", () => {
  const kinds = [...plans].flatMap(({ annotations }) => annotations.map(({ kind }) => kind));
  const expectedKinds = annotationSchema.options.map(({ shape }) => shape.kind.value);
  expect(new Set(kinds)).toEqual(new Set(expectedKinds));
});

it("draws with every tool", () => {
  expect(usedTools).toEqual(new Set(Object.keys(DRAWING_TOOLS)));
});

it("commits only plans that match planSchema", () => {
  expect([...plans].flatMap((plan) => planSchema.safeParse(plan).error?.issues ?? [])).toEqual([]);
});

it("commits only plans whose references resolve", () => {
  expect([...plans].find((plan) => !isPlanConsistent(plan))).toBeUndefined();
});

it("measures only finite values", () => {
  const measurements = [...plans].flatMap((plan) =>
    plan.annotations.flatMap((annotation) => measureAnnotation(plan, annotation)),
  );
  expect(measurements.filter(hasNonFiniteNumber)).toEqual([]);
});

it("draws only finite coordinates", () => {
  expect([...plans].map((plan) => buildDisplayList(plan)).find(hasNonFiniteNumber)).toBeUndefined();
});

it("undoes to each of the last 50 states", () => {
  // An undo shortens the history, so only some checkpoints have all 50 steps.
  const fullCheckpoints = checkpoints.filter(
    ({ state }) => state.history.past.length === UNDO_STEP_COUNT,
  );
  expect(fullCheckpoints.length).toBeGreaterThanOrEqual(10);

  for (const checkpoint of fullCheckpoints) {
    const driver = resumeCheckpoint(checkpoint);
    for (const expectedText of checkpoint.expectedPlanTexts) {
      expect(JSON.stringify(driver.plan)).toBe(expectedText);
      driver.dispatch({ type: "undo" });
    }
  }
});
