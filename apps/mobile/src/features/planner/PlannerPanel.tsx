import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Notice } from "../../components/ui/Notice";
import { AdjustmentsPanel } from "../adjustments/AdjustmentsPanel";
import type { ViewportController } from "../canvas/useViewport";
import { GuidePanel } from "../guides/GuidePanel";
import { TemplatePanel } from "../limbTemplate/TemplatePanel";
import { DrawingPanel } from "./DrawingPanel";
import type { PlannerMode } from "./plannerMode";
import { SelectionPanel } from "./selection/SelectionPanel";
import { Toolbar } from "./Toolbar";
import { UncutPanel } from "./UncutPanel";
import type { PlannerSession } from "./usePlannerSession";

interface PlannerPanelProps {
  session: PlannerSession;
  viewport: ViewportController;
  mode: PlannerMode;
  onModeClose: () => void;
  onCropPress: () => void;
  onCalibratePress: () => void;
  onImplantPress: () => void;
  onGuidesPress: () => void;
  /** Shown above the toolbar. */
  guideOffer: ReactNode;
}

/** Shows one thing: the mode's controls, a guide, the next instruction, the selection, or all tools. */
export function PlannerPanel({
  session,
  viewport,
  mode,
  onModeClose,
  onCropPress,
  onCalibratePress,
  onImplantPress,
  onGuidesPress,
  guideOffer,
}: PlannerPanelProps): ReactElement {
  const { t } = useTranslation();
  const { store, autosaver } = session;
  const drawing = useStore(store, (state) => state.drawing);
  const isGuideOpen = useStore(store, (state) => state.openGuide !== null);
  const selectedId = useStore(store, (state) => state.selection?.annotationId);
  const hasSaveFailed = useStore(autosaver.statusStore, (status) => status === "failed");

  function renderContent(): ReactElement {
    if (mode === "uncut") return <UncutPanel onClose={onModeClose} />;
    if (mode === "adjust") {
      return (
        <AdjustmentsPanel
          store={store}
          onCropPress={onCropPress}
          onCalibratePress={onCalibratePress}
          onClose={onModeClose}
        />
      );
    }
    if (mode === "template") {
      return (
        <TemplatePanel store={store} onCalibratePress={onCalibratePress} onClose={onModeClose} />
      );
    }
    if (isGuideOpen) return <GuidePanel store={store} onImplantPress={onImplantPress} />;
    if (drawing !== null) {
      return <DrawingPanel store={store} viewport={viewport} drawing={drawing} />;
    }
    if (selectedId !== undefined) return <SelectionPanel key={selectedId} store={store} />;
    return (
      <>
        {guideOffer}
        <Toolbar
          onToolPress={(tool) => store.dispatch({ type: "selectTool", tool })}
          onImplantPress={onImplantPress}
          onGuidesPress={onGuidesPress}
        />
      </>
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
