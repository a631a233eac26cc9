import type { GuideName, Plan } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { useProject } from "../../storage";
import type { PlannerStore } from "../editor/editorStore";
import { summarisePlan } from "../keyFigures/summarisePlan";
import { findTibialGuide } from "./guideNames";
import { TargetTpaStepper } from "./tibia/TargetTpaStepper";
import { WarningList } from "./tibia/WarningList";

interface GuideControlsProps {
  store: PlannerStore;
  plan: Plan;
  name: GuideName;
}

/** The selection panel's tab for an annotation that the guide `name` made. */
export function GuideControls({ store, plan, name }: GuideControlsProps): ReactElement {
  const { t } = useTranslation();
  const guide = findTibialGuide(plan, name);
  const project = useProject(plan.image.projectId);
  const summaries = project.status === "ready" ? summarisePlan(plan, project.value) : [];
  const warnings = summaries.find(({ kind }) => kind === name)?.warnings ?? [];
  return (
    <>
      <WarningList messages={warnings} />
      {guide && <TargetTpaStepper store={store} guide={guide} />}
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" className="flex-1">
          {t("guides.reopenHint")}
        </Text>
        <Button
          label={t("guides.reopen")}
          variant="secondary"
          isCompact
          onPress={() => store.dispatch({ type: "openGuide", name })}
        />
      </View>
    </>
  );
}
