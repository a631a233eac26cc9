import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Notice } from "../../components/ui/Notice";
import { DrawingPanel } from "./DrawingPanel";
import { SelectionPanel } from "./selection/SelectionPanel";
import { Toolbar } from "./Toolbar";
import type { PlannerSession } from "./usePlannerSession";

interface PlannerPanelProps {
  session: PlannerSession;
  onImplantPress: () => void;
}

/** Shows one thing: the next instruction, the selection, or all tools. */
export function PlannerPanel({ session, onImplantPress }: PlannerPanelProps): ReactElement {
  const { t } = useTranslation();
  const { store, autosaver } = session;
  const drawing = useStore(store, (state) => state.drawing);
  const selectedId = useStore(store, (state) => state.selection?.annotationId);
  const hasSaveFailed = useStore(autosaver.statusStore, (status) => status === "failed");

  function renderContent(): ReactElement {
    if (drawing !== null) return <DrawingPanel store={store} drawing={drawing} />;
    if (selectedId !== undefined) return <SelectionPanel key={selectedId} store={store} />;
    return (
      <Toolbar
        onToolPress={(tool) => store.dispatch({ type: "selectTool", tool })}
        onImplantPress={onImplantPress}
      />
    );
  }

  return (
    <>
      {hasSaveFailed && (
        <Notice
          tone="danger"
          message={t("planner.saveFailed")}
          action={{ label: t("common.retry"), onPress: () => void autosaver.flush() }}
        />
      )}
      {renderContent()}
    </>
  );
}
