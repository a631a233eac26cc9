import type { Bounds, Plan } from "@kerf/planning";
import { useCallback } from "react";

import { useServices } from "../../services/ServicesContext";
import { buildCaption, buildComparisonCaption, type Caption } from "../export/caption";
import { removeLabels } from "../export/removeLabels";
import { renderComparisonFigure } from "../export/renderComparisonFigure";
import { renderPlanFigure, type PlanFigure } from "../export/renderPlanFigure";
import type { PictureSubject } from "./pictureSubjects";
import type { ShareSource } from "./shareFileName";
import { useFigure } from "./useFigure";

type Picture =
  { status: "loading" | "failed" } | { status: "ready"; figure: PlanFigure; caption: Caption };

/** Renders `subject`, or the part of it inside `extent`, with its caption. */
export function usePicture(
  subject: PictureSubject,
  extent: Bounds | undefined,
  source: ShareSource,
): Picture {
  const { fileSystem } = useServices();
  const { isAnonymous } = source;

  const render = useCallback(() => {
    const preparePlan = (plan: Plan): Plan => (isAnonymous ? removeLabels(plan) : plan);
    if (subject.kind === "plan") {
      return renderPlanFigure(preparePlan(subject.plan), fileSystem, { extent });
    }
    const { comparison } = subject;
    return renderComparisonFigure(
      { ...comparison, preop: preparePlan(comparison.preop) },
      fileSystem,
    );
  }, [extent, fileSystem, isAnonymous, subject]);

  const result = useFigure(render);
  if (result.status !== "ready") return result;

  const captionSource = { ...source, omittedLabels: result.figure.overlay.omittedLabels };
  const caption =
    subject.kind === "plan"
      ? buildCaption({ ...captionSource, plan: subject.plan })
      : buildComparisonCaption(subject.comparison, captionSource, subject.tpaFigures);
  return { ...result, caption };
}
