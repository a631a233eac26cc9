import {
  formatAngle,
  type BoneSide,
  type DeformityAssessment,
  type DeformitySetup,
  type JointAngleAssessment,
} from "@kerf/planning";

import { i18n } from "../../../i18n";

function describeSide(plane: DeformitySetup["plane"], side: BoneSide): string {
  return i18n.t(`deformity.side.${plane}.${side}`);
}

/** Returns the correction in words, such as "13.0° varus, lateral closing wedge". */
export function describeDeformity(assessment: DeformityAssessment): string {
  const { plane, angulation, noSolutionReason, wedge } = assessment;
  if (angulation === null) {
    return i18n.t(
      noSolutionReason === "parallelAxes" ? "deformity.summary.none" : "deformity.summary.unknown",
    );
  }
  const description = i18n.t(`deformity.summary.${angulation.direction}`, {
    angle: formatAngle(angulation.angleDeg),
  });
  if (wedge === null) return description;
  return i18n.t(`deformity.summary.${wedge.type}`, {
    description,
    side: describeSide(plane, wedge.side),
  });
}

/** Returns a joint angle's name, such as "Distal joint angle, lateral". */
export function describeJointAngle(
  plane: DeformitySetup["plane"],
  { end, side }: JointAngleAssessment,
): string {
  return i18n.t(`deformity.jointAngle.${end}`, { side: describeSide(plane, side) });
}
