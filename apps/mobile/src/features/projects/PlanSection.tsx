import type { Plan } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/ui/Card";
import { Notice } from "../../components/ui/Notice";
import { SectionHeading } from "../../components/ui/SectionHeading";
import { Text } from "../../components/ui/Text";
import type { Project } from "../../storage";
import { summarisePlan } from "../keyFigures/summarisePlan";
import { PlanFigures } from "./PlanFigures";

interface PlanSectionProps {
  project: Project;
  plans: readonly Plan[];
}

/** One card for each guided procedure, or lone TPA, on a preop image. */
export function PlanSection({ project, plans }: PlanSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const cards = plans.flatMap((plan) =>
    summarisePlan(plan, project).map((summary) => ({ image: plan.image, ...summary })),
  );
  if (cards.length === 0) return null;

  return (
    <>
      <SectionHeading title={t("projects.detail.plan")} />
      {cards.map(({ image, kind, description, figures, warnings }) => (
        <Card key={`${image.id}:${kind}`} className="gap-2.5 p-4">
          <Text variant="title">{`${t(`keyFigures.title.${kind}`)} · ${image.name}`}</Text>
          {figures.length > 0 && <PlanFigures figures={figures} />}
          {description !== null && <Text variant="secondary">{description}</Text>}
          {warnings.length > 0 && <Notice tone="warning" message={warnings.join("\n")} />}
        </Card>
      ))}
    </>
  );
}
