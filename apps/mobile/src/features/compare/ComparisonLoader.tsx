import type { Plan } from "@kerf/planning";
import { router } from "expo-router";
import Columns from "lucide-react-native/icons/columns-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MessageScreen } from "../../components/layout/MessageScreen";
import { UnavailableScreen } from "../../components/layout/UnavailableScreen";
import { Button } from "../../components/ui/Button";
import { useProjectPlans } from "../../storage";
import { selectComparisonPair, type ChosenImageIds, type ComparisonPair } from "./comparisonPair";

interface ComparisonLoaderProps {
  projectId: string;
  chosenIds: ChosenImageIds;
  children: (pair: ComparisonPair, plans: Plan[]) => ReactElement;
}

/** Renders `children` with the pair to compare, or a screen that says why there is none. */
export function ComparisonLoader({
  projectId,
  chosenIds,
  children,
}: ComparisonLoaderProps): ReactElement {
  const { t } = useTranslation();
  const projectPlans = useProjectPlans(projectId);
  if (projectPlans.status !== "ready")
    return <UnavailableScreen subject="project" reason={projectPlans.status} />;

  const { plans } = projectPlans.value;
  const pair = selectComparisonPair(plans, chosenIds);
  if (pair !== null) return children(pair, plans);
  return (
    <MessageScreen
      icon={Columns}
      title={t("compare.emptyTitle")}
      message={t("compare.needsImages")}
    >
      <Button
        label={t("compare.backToProject")}
        onPress={() => router.dismissTo(`/projects/${projectId}`)}
      />
    </MessageScreen>
  );
}
