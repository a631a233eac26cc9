import type { Implant } from "@kerf/shared";
import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { useProject, useStorage } from "../../storage";
import type { ViewportController } from "../canvas/useViewport";
import type { EditorStore } from "../editor/editorStore";
import { ImplantPicker } from "../implants/ImplantPicker";
import { useRecentImplants } from "../implants/useRecentImplants";

interface ImplantPlacementProps {
  store: EditorStore;
  viewport: ViewportController;
  isPickerOpen: boolean;
  onPickerClose: () => void;
  onCalibratePress: () => void;
}

/**
 * Places the chosen implant at the centre of the view. On an uncalibrated image it asks for a
 * calibration, and places the implant when the planner regains focus with one.
 */
export function ImplantPlacement({
  store,
  viewport,
  isPickerOpen,
  onPickerClose,
  onCalibratePress,
}: ImplantPlacementProps): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const { id: imageId, projectId } = store.getState().history.present.image;
  const project = useProject(projectId);
  const isCalibrated = useStore(store, ({ history }) => history.present.image.mmPerPx !== null);
  const { addRecentImplant } = useRecentImplants();
  const [promptedImplant, setPromptedImplant] = useState<Implant | null>(null);
  const pendingImplantRef = useRef<Implant | null>(null);

  function placeImplant(implant: Implant): void {
    store.dispatch({ type: "placeImplant", implant, centre: viewport.getVisibleCentre() });
    addRecentImplant(implant.id);
  }

  const placePendingImplant = useEffectEvent(() => {
    if (pendingImplantRef.current !== null) placeImplant(pendingImplantRef.current);
    pendingImplantRef.current = null;
  });

  useEffect(() => {
    if (isCalibrated) placePendingImplant();
  }, [isCalibrated]);

  // Detects a cancelled calibration. Reads storage, because `store` may not have adopted it yet.
  useFocusEffect(
    useCallback(() => {
      const plan = storage.getPlan(imageId);
      if (plan.status !== "ready" || plan.value.image.mmPerPx === null) {
        pendingImplantRef.current = null;
      }
    }, [storage, imageId]),
  );

  function handleConfirm(): void {
    // The button stays mounted during the dialog's closing animation.
    if (promptedImplant === null) return;
    pendingImplantRef.current = promptedImplant;
    setPromptedImplant(null);
    onCalibratePress();
  }

  return (
    <>
      <ImplantPicker
        isOpen={isPickerOpen}
        project={project.status === "ready" ? project.value : undefined}
        isCalibrated={isCalibrated}
        onClose={onPickerClose}
        onSelect={isCalibrated ? placeImplant : setPromptedImplant}
      />
      <ConfirmDialog
        isOpen={promptedImplant !== null}
        title={t("planner.calibrationPrompt.title")}
        message={t("planner.calibrationPrompt.message")}
        confirmLabel={t("planner.calibrationPrompt.confirm")}
        onConfirm={handleConfirm}
        onCancel={() => setPromptedImplant(null)}
      />
    </>
  );
}
