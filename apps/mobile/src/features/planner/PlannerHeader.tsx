import { findScaleProblem } from "@kerf/planning";
import Redo2 from "lucide-react-native/icons/redo-2";
import Share from "lucide-react-native/icons/share";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { IconButton } from "../../components/ui/IconButton";
import { useProject } from "../../storage";
import { formatGuideStage } from "../guides/guideStages";
import type { PlannerSession } from "./usePlannerSession";

interface PlannerHeaderProps {
  session: PlannerSession;
  onSharePress: () => void;
}

export function PlannerHeader({ session, onSharePress }: PlannerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { store, autosaver } = session;
  const image = useStore(store, (state) => state.history.present.image);
  const canUndo = useStore(
    store,
    ({ history, drawing }) => history.past.length > 0 || Boolean(drawing?.placedPoints.length),
  );
  const canRedo = useStore(store, (state) => state.history.future.length > 0);
  const guide = useStore(store, ({ history, openGuide }) => openGuide && history.present.guide);
  const saveStatus = useStore(autosaver.statusStore);
  const project = useProject(image.projectId);

  const name =
    project.status === "ready" ? (project.value.patientName ?? project.value.title) : image.name;
  const scaleStatus = t(`planner.${findScaleProblem(image) ?? "calibrated"}`);
  const headerProps = guide
    ? {
        title: t(`guides.name.${guide.name}`),
        subtitle: formatGuideStage(guide, t),
        onBack: () => store.dispatch({ type: "leaveGuide" }),
      }
    : {
        title: `${t(`common.phase.${image.phase}`)} · ${name}`,
        subtitle: `${scaleStatus} · ${t(`planner.saveStatus.${saveStatus}`)}`,
      };

  return (
    <ScreenHeader
      {...headerProps}
      actions={
        <>
          <IconButton
            icon={Undo2}
            label={t("planner.undo")}
            isDisabled={!canUndo}
            onPress={() => store.dispatch({ type: "undo" })}
          />
          <IconButton
            icon={Redo2}
            label={t("planner.redo")}
            isDisabled={!canRedo}
            onPress={() => store.dispatch({ type: "redo" })}
          />
          <IconButton icon={Share} label={t("planner.share")} onPress={onSharePress} />
        </>
      }
    />
  );
}
