import {
  DISPLAY_TOLERANCE_DEG,
  findTpa,
  measureAngle,
  measureClosedTpa,
  type Plan,
} from "@kerf/planning";

import type { KeyFigure } from "./keyFigureTypes";
import { areOppositeLimbs } from "./limbSides";
import { createFigure } from "./namedFigures";

interface PlanTpa {
  tpaDeg: number;
  /** Null if no cut changes the TPA. */
  plannedTpaDeg: number | null;
}

/** Returns null if the plan has no TPA. A CTWO counts as closed, also while it is shown open. */
export function measurePlanTpa(plan: Plan): PlanTpa | null {
  const tpa = findTpa(plan);
  if (tpa === undefined) return null;
  const { tpaDeg, plannedTpaDeg } = measureClosedTpa(plan, tpa.id);
  const isChanged = Math.abs(plannedTpaDeg - tpaDeg) >= DISPLAY_TOLERANCE_DEG;
  return { tpaDeg, plannedTpaDeg: isChanged ? plannedTpaDeg : null };
}

/**
 * Returns those of the TPA before, planned and achieved that exist. Returns none unless `postop`
 * has a TPA and can be the same limb as `preop`.
 */
export function listTpaOutcomeFigures(preop: Plan, postop: Plan): KeyFigure[] {
  const postopTpa = measurePlanTpa(postop);
  if (postopTpa === null || areOppositeLimbs(preop.image.limbSide, postop.image.limbSide))
    return [];
  const preopTpa = measurePlanTpa(preop);
  const stages = [
    ["tpaBefore", preopTpa?.tpaDeg ?? null],
    ["plannedTpa", preopTpa?.plannedTpaDeg ?? null],
    ["achievedTpa", postopTpa.tpaDeg],
  ] as const;
  return stages.flatMap(([name, angleDeg]) =>
    angleDeg === null ? [] : createFigure(name, measureAngle(angleDeg)),
  );
}
