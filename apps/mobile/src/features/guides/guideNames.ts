import {
  findCtwoGuide,
  findDeformity,
  findTploGuide,
  type Annotation,
  type GuideName,
  type Plan,
  type TibialGuide,
} from "@kerf/planning";

import type { Project } from "../../storage";

export function isScaleRequired(name: GuideName): boolean {
  return name === "tplo" || name === "ctwo";
}

/** Returns the annotation that the TPLO or the CTWO guide has made. */
export function findTibialGuide(plan: Plan, name: GuideName | undefined): TibialGuide | undefined {
  if (name === "tplo") return findTploGuide(plan);
  return name === "ctwo" ? findCtwoGuide(plan) : undefined;
}

/** Returns the guide that made `annotation`, or null. */
export function findGuideName(plan: Plan, { id, kind }: Annotation): GuideName | null {
  if (kind === "tpa" || kind === "deformity") return kind;
  if (findDeformity(plan)?.osteotomy?.cutId === id) return "deformity";
  const name = (["tplo", "ctwo"] as const).find((candidate) => {
    const guide = findTibialGuide(plan, candidate);
    return guide?.id === id || guide?.cutId === id;
  });
  return name ?? null;
}

/** Returns the unfinished guide, or else the procedure's guide for a preop image without a cut. */
export function findOfferedGuideName(
  plan: Plan,
  procedure: Project["procedure"],
): GuideName | null {
  if (plan.guide) return plan.guide.name;
  if (plan.image.phase !== "preop" || plan.fragments.length > 0) return null;
  if (procedure === "TPLO") return "tplo";
  return procedure === "CTWO" ? "ctwo" : null;
}
