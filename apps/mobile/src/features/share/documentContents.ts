import { listImplants, type Plan } from "@kerf/planning";

import type { ShareSource } from "./shareFileName";

export type DocumentFormat = "pdf" | "bundle";

const REPORT_CONTENTS = [
  "patient",
  "procedure",
  "images",
  "measurements",
  "implants",
  "comparison",
  "notes",
  "calibration",
] as const;
const BUNDLE_CONTENTS = ["details", "radiographs", "plans", "pictures"] as const;

/** A key of `export.contents`. */
export type ContentKey = (typeof REPORT_CONTENTS | typeof BUNDLE_CONTENTS)[number];

/** Returns what the file will hold. */
export function listDocumentContents(
  format: DocumentFormat,
  { project, isAnonymous }: ShareSource,
  plans: readonly Plan[],
): readonly ContentKey[] {
  if (format === "bundle") return BUNDLE_CONTENTS;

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
  return REPORT_CONTENTS.filter((key) => isIncludedByKey[key]);
}
