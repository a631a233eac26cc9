import type { PlanImage } from "@kerf/planning";

import { i18n } from "../../i18n";

/** Returns the reasons why values measured on the image may not be true to the bone. */
export function listScaleWarnings({ mmPerPx, isUncorrectedPhoto }: PlanImage): string[] {
  const warnings: string[] = [];
  if (mmPerPx === null) warnings.push(i18n.t("report.calibration.missing"));
  if (isUncorrectedPhoto) warnings.push(i18n.t("report.calibration.uncorrectedPhoto"));
  return warnings;
}
