import {
  findCtwoGuide,
  findDeformity,
  findTploGuide,
  getMinTuberosityWidthMm,
  type Plan,
} from "@kerf/planning";

import { i18n } from "../../i18n";
import type { Project } from "../../storage";
import type { PlanSummary } from "./keyFigureTypes";
import { areOppositeLimbs } from "./limbSides";
import { summariseDeformity } from "./summariseDeformity";
import { summariseCtwo, summariseTpa, summariseTplo } from "./summariseTibia";

type Patient = Pick<Project, "species" | "bodyWeightKg" | "limbSide">;

function listSummaries(plan: Plan, patient: Patient): PlanSummary[] {
  const tploGuide = findTploGuide(plan);
  const ctwoGuide = findCtwoGuide(plan);
  const deformity = findDeformity(plan);
  return [
    tploGuide ? summariseTplo(plan, tploGuide, getMinTuberosityWidthMm(patient)) : null,
    ctwoGuide ? summariseCtwo(plan, ctwoGuide) : null,
    tploGuide || ctwoGuide ? null : summariseTpa(plan),
    deformity ? summariseDeformity(plan, deformity) : null,
  ].filter((summary) => summary !== null);
}

/** Returns a summary of each guided procedure, or lone TPA. A postop image has none. */
export function summarisePlan(plan: Plan, patient: Patient): PlanSummary[] {
  if (plan.image.phase !== "preop") return [];
  const isOppositeLimb = areOppositeLimbs(plan.image.limbSide, patient.limbSide);
  return listSummaries(plan, patient).map((summary) => ({
    ...summary,
    warnings: [
      ...(isOppositeLimb ? [i18n.t("keyFigures.warning.oppositeLimb")] : []),
      ...(plan.guide?.name === summary.kind ? [i18n.t("keyFigures.warning.unfinished")] : []),
      ...summary.warnings,
    ],
  }));
}
