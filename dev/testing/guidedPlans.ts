import type { GuideName, Plan } from "@kerf/planning";

import { EditorDriver, type Coordinates } from "../../packages/planning/src/testing/editorDriver";
import { createTestPlan } from "../../packages/planning/src/testing/fixtures";

export const TIBIA_MM_PER_PX = 0.139;

/** A TPA of 24.9°. */
const PLATEAU: Coordinates[] = [
  [450, 614],
  [580, 686],
  [515, 630],
  [412, 2092],
];
/** A TPA of 5.7°. */
const LEVELLED_PLATEAU: Coordinates[] = [
  [400, 600],
  [600, 620],
  [500, 600],
  [500, 2000],
];
const TUBEROSITY: Coordinates[] = [
  [317, 708],
  [322, 880],
];
const EXITS: Coordinates[] = [
  [386, 625],
  [530, 759],
];
const WEDGE: Coordinates[] = [
  [317, 708],
  [505, 900],
  [325, 900],
  [345, 1000],
];

const NEXT_STEP = { type: "stepGuide", direction: 1 } as const;
const FINISH = { type: "finishGuide" } as const;
const EMPTY_PLAN = createTestPlan({ mmPerPx: TIBIA_MM_PER_PX });

function openGuide(plan: Plan, name: GuideName): EditorDriver {
  return new EditorDriver(plan).dispatch({ type: "openGuide", name });
}

export function addPreopTpa(plan = EMPTY_PLAN): Plan {
  return openGuide(plan, "tpa")
    .tap(...PLATEAU)
    .dispatch(FINISH).plan;
}

export function addPostopTpa(plan = createTestPlan({ phase: "postop" })): Plan {
  return openGuide(plan, "tpa")
    .tap(...LEVELLED_PLATEAU)
    .dispatch(FINISH).plan;
}

/** Stops at the blade step, before the exits. */
export function startTplo(plan = EMPTY_PLAN): Plan {
  return openGuide(plan, "tplo").tap(...PLATEAU, ...TUBEROSITY).plan;
}

export function addTplo(plan = EMPTY_PLAN): Plan {
  return openGuide(startTplo(plan), "tplo")
    .dispatch(NEXT_STEP)
    .tap(...EXITS)
    .dispatch(FINISH).plan;
}

export function addCtwo(plan = EMPTY_PLAN): Plan {
  return openGuide(plan, "ctwo")
    .tap(...PLATEAU, ...WEDGE)
    .dispatch(NEXT_STEP)
    .dispatch(FINISH).plan;
}
