import { placeGuidePlate } from "@kerf/planning";
import type { Implant } from "@kerf/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useProject } from "../../storage";
import type { ViewportController } from "../canvas/useViewport";
import type { PlannerStore } from "../editor/editorStore";
import { findTibialGuide } from "../guides/guideNames";
import { ImplantPicker } from "../implants/ImplantPicker";
import { useRecentImplants } from "../implants/useRecentImplants";
import { CalibrationPrompt } from "./CalibrationPrompt";
import { useCalibratedAction } from "./useCalibratedAction";

interface ImplantPlacementProps {
  store: PlannerStore;
  viewport: ViewportController;
  isPickerOpen: boolean;
  onPickerClose: () => void;
  onCalibratePress: () => void;
}

/** Places the chosen implant at the centre of the view, or a plate across an open guide's cut. */
export function ImplantPlacement({
  store,
  viewport,
  isPickerOpen,
  onPickerClose,
  onCalibratePress,
}: ImplantPlacementProps): ReactElement {
  const { t } = useTranslation();
  const project = useProject(store.getState().history.present.image.projectId);
  const isCalibrated = useStore(store, ({ history }) => history.present.image.mmPerPx !== null);
  const { addRecentImplant } = useRecentImplants();

  function placeImplant(implant: Implant): void {
    const { history, openGuide } = store.getState();
    const guide = openGuide && findTibialGuide(history.present, history.present.guide?.name);
    if (guide && !implant.isScrew) {
      store.dispatch({
        type: "editPlan",
        editPlan: (plan, environment) => placeGuidePlate(plan, guide, implant, environment),
      });
    } else {
      store.dispatch({ type: "leaveGuide" });
      store.dispatch({ type: "placeImplant", implant, centre: viewport.getVisibleCentre() });
    }
    addRecentImplant(implant.id);
  }
  const placeAction = useCalibratedAction(store, placeImplant, onCalibratePress);

  return (
    <>
      <ImplantPicker
        isOpen={isPickerOpen}
        project={project.status === "ready" ? project.value : undefined}
        isCalibrated={isCalibrated}
        onClose={onPickerClose}
        onSelect={placeAction.run}
      />
      <CalibrationPrompt {...placeAction.prompt} message={t("planner.calibrationPrompt.message")} />
    </>
  );
}
