import {
  EXCESSIVE_TPA_DEG,
  formatAngle,
  formatQuantity,
  type CtwoAssessment,
  type TploAssessment,
} from "@kerf/planning";
import type { TFunction } from "i18next";

export function formatExcessiveTpaWarning(t: TFunction): string {
  return t("guides.excessiveTpa", { angle: `${EXCESSIVE_TPA_DEG}°` });
}

/** The reason for a missing solution comes first. The plate's warnings are left out. */
export function listTploWarnings(
  { noSolutionReason, warnings, combinationWarnings, safePoint }: TploAssessment,
  minTuberosityWidthMm: number,
  t: TFunction,
): string[] {
  const values = {
    width: `${minTuberosityWidthMm} mm`,
    safeChord: safePoint ? formatQuantity(safePoint.chord) : "",
    tpa: safePoint ? formatAngle(safePoint.tpaDeg) : "",
  };
  const messages = warnings.map((warning) =>
    warning === "excessiveTpa"
      ? formatExcessiveTpaWarning(t)
      : t(`guides.tplo.warning.${warning}`, values),
  );
  messages.push(...combinationWarnings.map((warning) => t(`guides.combination.${warning}`)));
  if (noSolutionReason === null) return messages;
  const reason =
    noSolutionReason === "tpaBelowTarget"
      ? t("guides.tpaBelowTarget")
      : t(`guides.tplo.noSolution.${noSolutionReason}`);
  return [reason, ...messages];
}

export function listPlateWarnings({ plateWarnings }: TploAssessment, t: TFunction): string[] {
  if (plateWarnings.length === 0) return [];
  const findings = plateWarnings.map((warning) => t(`guides.plate.warning.${warning}`));
  return [[...findings, t("guides.plate.remedy")].join(" ")];
}

/** The reason for a missing solution comes first. The cortex point's warning is left out. */
export function listCtwoWarnings(
  { noSolutionReason, warnings, combinationWarnings }: CtwoAssessment,
  t: TFunction,
): string[] {
  const messages: string[] = [];
  if (noSolutionReason === "tpaBelowTarget") messages.push(t("guides.tpaBelowTarget"));
  if (noSolutionReason === "targetUnreachable") messages.push(t("guides.ctwo.targetUnreachable"));
  if (warnings.includes("excessiveTpa")) messages.push(formatExcessiveTpaWarning(t));
  messages.push(...combinationWarnings.map((warning) => t(`guides.combination.${warning}`)));
  return messages;
}
