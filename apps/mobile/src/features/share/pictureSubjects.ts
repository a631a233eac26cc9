import { createUncutPlan, type Plan } from "@kerf/planning";

import { i18n } from "../../i18n";
import type { Comparison } from "../export/renderComparisonFigure";
import type { KeyFigure } from "../keyFigures/keyFigureTypes";
import { listTpaOutcomeFigures } from "../keyFigures/tpaOutcome";
import type { ShareParameters } from "./shareParameters";

const COMPARISON_ID = "comparison";

/** Something that can be shared as a PNG. */
export type PictureSubject = { id: string; label: string } & (
  | { kind: "plan"; plan: Plan }
  | { kind: "comparison"; comparison: Comparison; tpaFigures: KeyFigure[] }
);

function listComparisonSubjects(
  plans: readonly Plan[],
  { preopId, postopId, mode, opacity, preopView }: ShareParameters,
): PictureSubject[] {
  const preop = plans.find(({ image }) => image.id === preopId);
  const postop = plans.find(({ image }) => image.id === postopId);
  if (!preop || !postop) return [];
  const shownPreop = preopView === "uncut" ? createUncutPlan(preop) : preop;
  const comparison = { preop: shownPreop, postop, mode, opacity };
  return [
    {
      kind: "comparison",
      id: COMPARISON_ID,
      label: i18n.t("export.comparison"),
      comparison,
      tpaFigures: listTpaOutcomeFigures(preop, postop),
    },
  ];
}

/** Images of the same phase and name are numbered from the second. */
function listPlanSubjects(plans: readonly Plan[]): PictureSubject[] {
  const labelCounts = new Map<string, number>();
  return plans.map((plan) => {
    const { id, name, phase } = plan.image;
    const label = i18n.t("export.imageOption", { phase: i18n.t(`common.phase.${phase}`), name });
    const number = (labelCounts.get(label) ?? 0) + 1;
    labelCounts.set(label, number);
    return {
      kind: "plan",
      id,
      label: number === 1 ? label : i18n.t("export.repeatedImageOption", { label, number }),
      plan,
    };
  });
}

/** The subject that the screen was opened for comes first. */
export function listPictureSubjects(
  plans: readonly Plan[],
  parameters: ShareParameters,
): PictureSubject[] {
  const planSubjects = listPlanSubjects(plans);
  return [
    ...listComparisonSubjects(plans, parameters),
    ...planSubjects.filter(({ id }) => id === parameters.imageId),
    ...planSubjects.filter(({ id }) => id !== parameters.imageId),
  ];
}
