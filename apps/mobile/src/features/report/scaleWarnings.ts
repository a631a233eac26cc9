import { hasImplausibleScale, type PlanImage } from "@kerf/planning";

import { i18n } from "../../i18n";

/** Returns the reasons why values measured on the image may not be true to the bone. */
export function listScaleWarnings(image: PlanImage): string[] {
  const warnings: string[] = [];
  if (image.mmPerPx === null) warnings.push(i18n.t("report.calibration.missing"));
  if (hasImplausibleScale(image)) warnings.push(i18n.t("report.calibration.implausible"));
  if (image.isUncorrectedPhoto) warnings.push(i18n.t("report.calibration.uncorrectedPhoto"));
  return warnings;
}
