import type { Annotation, LimbSide } from "@kerf/planning";
import type { TFunction } from "i18next";

import { formatImplantName } from "../implants/implantName";

/** Names the kind and variant of `annotation`, without the surgeon's own label. */
export function getAnnotationTitle(
  annotation: Annotation,
  limbSide: LimbSide,
  t: TFunction,
): string {
  if (annotation.kind === "implant") return formatImplantName(annotation.implant, limbSide);
  if (annotation.kind === "angle" && annotation.isTriangle) return t("planner.tool.triangle");
  if (annotation.kind === "freeDraw") return t("planner.title.freeDraw");
  if (annotation.kind === "wedgeCut" && annotation.correction !== "none") {
    return t(`planner.title.${annotation.correction}Wedge`);
  }
  return t(`planner.tool.${annotation.kind}`);
}
