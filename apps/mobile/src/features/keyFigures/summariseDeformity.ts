import {
  assessDeformity,
  formatAngle,
  measureAngle,
  type Deformity,
  type DeformityAssessment,
  type Plan,
} from "@kerf/planning";

import { i18n } from "../../i18n";
import { describeDeformity, describeJointAngle } from "../guides/deformity/describeDeformity";
import type { ExplainedFigure, KeyFigure, PlanSummary } from "./keyFigureTypes";
import { createFigure, listDetails } from "./namedFigures";

function listFigures({ angulation, wedge }: DeformityAssessment): KeyFigure[] {
  if (angulation === null) return [];
  const angulationFigure = createFigure("deformity", measureAngle(angulation.angleDeg));
  if (wedge === null) return [angulationFigure];
  return [
    angulationFigure,
    createFigure("wedge", measureAngle(wedge.angleDeg)),
    createFigure(wedge.type === "opening" ? "gap" : "base", wedge.size),
    createFigure("offset", wedge.offset),
  ];
}

function listCutDistances({ wedge }: DeformityAssessment): ExplainedFigure[] {
  if (wedge === null) return [];
  return listDetails([
    ["proximalJointToHinge", wedge.jointToHinge.proximal],
    ["distalJointToHinge", wedge.jointToHinge.distal],
    ["cutLength", wedge.cutLength],
  ]);
}

function listJointAngles({ plane, jointAngles }: DeformityAssessment): ExplainedFigure[] {
  return jointAngles.flatMap((jointAngle) =>
    jointAngle.plannedDeg === null
      ? []
      : {
          ...createFigure("plannedJointAngle", measureAngle(jointAngle.plannedDeg)),
          explanation: i18n.t("keyFigures.jointAngleBefore", {
            name: describeJointAngle(plane, jointAngle),
            angle: formatAngle(jointAngle.measuredDeg),
          }),
        },
  );
}

function listWarnings({ wedge, isCoraOutsideAxes }: DeformityAssessment): string[] {
  const warnings: string[] = [];
  if (wedge?.problem) {
    const angle = formatAngle(wedge.residualDeg);
    warnings.push(i18n.t("keyFigures.warning.residualAngle", { angle }));
  }
  if (isCoraOutsideAxes) warnings.push(i18n.t("keyFigures.warning.coraOutsideAxes"));
  return warnings;
}

export function summariseDeformity(plan: Plan, deformity: Deformity): PlanSummary {
  const assessment = assessDeformity(plan, deformity);
  return {
    kind: "deformity",
    hasGuidedCut: assessment.wedge !== null,
    description: describeDeformity(assessment),
    figures: listFigures(assessment),
    details: [...listCutDistances(assessment), ...listJointAngles(assessment)],
    warnings: listWarnings(assessment),
  };
}
