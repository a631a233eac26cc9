import {
  assessCtwo,
  assessTplo,
  EXCESSIVE_TPA_DEG,
  formatAngle,
  measureAngle,
  type CtwoGuide,
  type Plan,
  type TibialGuide,
  type TploGuide,
} from "@kerf/planning";

import { i18n } from "../../i18n";
import {
  formatExcessiveTpaWarning,
  listCtwoWarnings,
  listPlateWarnings,
  listTploWarnings,
} from "../guides/tibia/warningMessages";
import type { PlanSummary } from "./keyFigureTypes";
import { createFigure, listDetails } from "./namedFigures";
import { measurePlanTpa } from "./tpaOutcome";

function describeMissedTarget({ targetTpaDeg }: TibialGuide): string {
  return i18n.t("keyFigures.warning.offTarget", { target: formatAngle(targetTpaDeg) });
}

export function summariseTplo(
  plan: Plan,
  guide: TploGuide,
  minTuberosityWidthMm: number,
): PlanSummary {
  const assessment = assessTplo(plan, guide, minTuberosityWidthMm);
  const { rotationDeg, d1, d2, d3, safePoint, exitStatus } = assessment;
  return {
    kind: "tplo",
    hasGuidedCut: true,
    description: exitStatus === "confirmed" ? null : i18n.t("keyFigures.exitsUnconfirmed"),
    figures: [
      createFigure("tpa", measureAngle(assessment.tpaDeg)),
      createFigure("blade", assessment.radius),
      createFigure("chord", assessment.chord),
      createFigure("plannedTpa", measureAngle(assessment.plannedTpaDeg)),
    ],
    details: listDetails([
      [rotationDeg < 0 ? "reverseRotation" : "rotation", measureAngle(Math.abs(rotationDeg))],
      ["d1", d1],
      ["d2", d2],
      ["d3", d3],
      ["safeChord", safePoint?.chord ?? null],
    ]),
    warnings: [
      ...(assessment.isOverridden ? [describeMissedTarget(guide)] : []),
      ...listTploWarnings(assessment, minTuberosityWidthMm, i18n.t),
      ...listPlateWarnings(assessment, i18n.t),
    ],
  };
}

export function summariseCtwo(plan: Plan, guide: CtwoGuide): PlanSummary {
  const assessment = assessCtwo(plan, guide);
  return {
    kind: "ctwo",
    hasGuidedCut: true,
    description: i18n.t(`keyFigures.alignment.${assessment.cortexAlignment}`),
    figures: [
      createFigure("tpa", measureAngle(assessment.tpaDeg)),
      createFigure("wedge", measureAngle(assessment.wedgeAngleDeg)),
      createFigure("base", assessment.base),
      createFigure("plannedTpa", measureAngle(assessment.plannedTpaDeg)),
    ],
    details: listDetails([
      ["insertionToCut", assessment.insertionToCut],
      ["proximalCut", assessment.proximalCut],
      ["distalCut", assessment.distalCut],
      ["lengthChange", assessment.lengthChange],
    ]),
    warnings: [
      ...(assessment.isOverridden ? [describeMissedTarget(guide)] : []),
      ...listCtwoWarnings(assessment, i18n.t),
      ...(assessment.warnings.includes("cortexPointUnconfirmed")
        ? [i18n.t("guides.ctwo.cortexPointUnconfirmed")]
        : []),
    ],
  };
}

/** Returns null if the plan has no TPA. */
export function summariseTpa(plan: Plan): PlanSummary | null {
  const planTpa = measurePlanTpa(plan);
  if (planTpa === null) return null;
  const { tpaDeg, plannedTpaDeg } = planTpa;
  const figures = [createFigure("tpa", measureAngle(tpaDeg))];
  if (plannedTpaDeg !== null) figures.push(createFigure("plannedTpa", measureAngle(plannedTpaDeg)));
  const warnings = tpaDeg >= EXCESSIVE_TPA_DEG ? [formatExcessiveTpaWarning(i18n.t)] : [];
  return { kind: "tpa", hasGuidedCut: false, description: null, figures, details: [], warnings };
}
