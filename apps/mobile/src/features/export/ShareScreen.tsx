import type { Plan } from "@kerf/planning";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { UnavailableScreen } from "../../components/layout/UnavailableScreen";
import { usePlan, useProject } from "../../storage";
import { SharePanel } from "./SharePanel";

function PlanShareScreen({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const project = useProject(plan.image.projectId);
  const [attemptCount, setAttemptCount] = useState(1);

  if (project.status !== "ready") {
    return <UnavailableScreen subject="project" reason={project.status} />;
  }
  return (
    <Screen appearance="dark">
      <ScreenHeader title={t("export.title")} subtitle={t("export.subtitle")} />
      <SharePanel
        key={attemptCount}
        project={project.value}
        plan={plan}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    </Screen>
  );
}

export function ShareScreen({ imageId }: { imageId: string }): ReactElement {
  const plan = usePlan(imageId);
  if (plan.status !== "ready") return <UnavailableScreen subject="image" reason={plan.status} />;
  return <PlanShareScreen plan={plan.value} />;
}
