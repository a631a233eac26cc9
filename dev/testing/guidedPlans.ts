import type { GuideName, Plan } from "@kerf/planning";

import type { StorageServices } from "../../apps/mobile/src/storage/database";
import { openStorage } from "../../apps/mobile/src/storage/openStorage";
import type { NewImage } from "../../apps/mobile/src/storage/storageTypes";
import { EditorDriver, type Coordinates } from "../../packages/planning/src/testing/editorDriver";
import { createTestPlan } from "../../packages/planning/src/testing/fixtures";
import {
  EXITS,
  FINISH_ACTION,
  NEXT_STEP_ACTION,
  PLATEAU,
  TIBIA_MM_PER_PX,
  TUBEROSITY,
  WEDGE,
} from "../../packages/planning/src/testing/tibialPlans";
import { seedImage } from "./seedProject";

/** A TPA of 5.7°. */
const LEVELLED_PLATEAU: Coordinates[] = [
  [400, 600],
  [600, 620],
  [500, 600],
  [500, 2000],
];
/** Two shaft axes that cross at 14.0°, then a point on the convex side. */
const DEFORMITY_AXES: Coordinates[] = [
  [450, 800],
  [450, 1000],
  [475, 1400],
  [550, 1700],
  [200, 1300],
];
const DEFORMITY_CORTICES: Coordinates[] = [
  [400, 1306],
  [500, 1294],
];

const EMPTY_PLAN = createTestPlan({ mmPerPx: TIBIA_MM_PER_PX });

function openGuide(plan: Plan, name: GuideName): EditorDriver {
  return new EditorDriver(plan).dispatch({ type: "openGuide", name });
}

export function addPreopTpa(plan = EMPTY_PLAN): Plan {
  return openGuide(plan, "tpa")
    .tap(...PLATEAU)
    .dispatch(FINISH_ACTION).plan;
}

export function addPostopTpa(plan = createTestPlan({ phase: "postop" })): Plan {
  return openGuide(plan, "tpa")
    .tap(...LEVELLED_PLATEAU)
    .dispatch(FINISH_ACTION).plan;
}

/** Stops at the blade step, before the exits. */
export function startTplo(plan = EMPTY_PLAN): Plan {
  return openGuide(plan, "tplo").tap(...PLATEAU, ...TUBEROSITY).plan;
}

export function addTplo(plan = EMPTY_PLAN): Plan {
  return openGuide(startTplo(plan), "tplo")
    .dispatch(NEXT_STEP_ACTION)
    .tap(...EXITS)
    .dispatch(FINISH_ACTION).plan;
}

export function addCtwo(plan = EMPTY_PLAN): Plan {
  return openGuide(plan, "ctwo")
    .tap(...PLATEAU, ...WEDGE)
    .dispatch(NEXT_STEP_ACTION)
    .dispatch(FINISH_ACTION).plan;
}

export function addDeformity(plan = EMPTY_PLAN): Plan {
  const driver = openGuide(plan, "deformity");
  // The first three steps choose the view and the axes' methods, and keep their defaults.
  driver
    .dispatch(NEXT_STEP_ACTION)
    .dispatch(NEXT_STEP_ACTION)
    .dispatch(NEXT_STEP_ACTION)
    .tap(...DEFORMITY_AXES);
  return driver
    .dispatch(NEXT_STEP_ACTION)
    .tap(...DEFORMITY_CORTICES)
    .dispatch(NEXT_STEP_ACTION)
    .dispatch(FINISH_ACTION).plan;
}

/** Adds an image to the project, then stores what `addGuide` draws on it. */
export async function seedGuidedImage(
  services: StorageServices,
  projectId: string,
  addGuide: (plan: Plan) => Plan,
  overrides: Partial<NewImage> = {},
): Promise<void> {
  const plan = await seedImage(services, projectId, { mmPerPx: TIBIA_MM_PER_PX, ...overrides });
  await (await openStorage(services)).savePlan(addGuide(plan));
}
