import { listImplants, type Plan } from "@kerf/planning";

import type { ShareSource } from "./shareFileName";

export type DocumentFormat = "pdf" | "bundle";

/** Returns what the file will hold, as keys of `export.contents`. */
export function listDocumentContents(
  format: DocumentFormat,
  { project, isAnonymous }: ShareSource,
  plans: readonly Plan[],
): string[] {
  if (format === "bundle") return ["details", "radiographs", "plans", "pictures"];

  const phases = new Set(plans.map(({ image }) => image.phase));
  const isIncludedByKey = {
    patient: !isAnonymous,
    procedure: isAnonymous,
    images: true,
    measurements: plans.some(({ annotations }) =>
      annotations.some(({ kind }) => kind !== "implant"),
    ),
    implants: plans.some((plan) => listImplants(plan).length > 0),
    comparison: phases.has("preop") && phases.has("postop"),
    notes: !isAnonymous && Boolean(project.notes),
    calibration: true,
  };
  return Object.entries(isIncludedByKey)
    .filter(([, isIncluded]) => isIncluded)
    .map(([key]) => key);
}
