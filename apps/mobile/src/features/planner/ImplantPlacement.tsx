import type { Implant } from "@kerf/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import type { ViewportController } from "../canvas/useViewport";
import type { EditorStore } from "../editor/editorStore";
import { ImplantPicker } from "../implants/ImplantPicker";

interface ImplantPlacementProps {
  store: EditorStore;
  viewport: ViewportController;
  isPickerOpen: boolean;
  onPickerClose: () => void;
  onCalibratePress: () => void;
}

/** Places the chosen implant at the centre of the view, or asks for a calibration first. */
export function ImplantPlacement({
  store,
  viewport,
  isPickerOpen,
  onPickerClose,
  onCalibratePress,
}: ImplantPlacementProps): ReactElement {
  const { t } = useTranslation();
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function handleSelect(implant: Implant): void {
    if (store.getState().history.present.image.mmPerPx === null) setIsPromptOpen(true);
    else store.dispatch({ type: "placeImplant", implant, centre: viewport.getVisibleCentre() });
  }

  function handleConfirm(): void {
    setIsPromptOpen(false);
    onCalibratePress();
  }

  return (
    <>
      <ImplantPicker isOpen={isPickerOpen} onClose={onPickerClose} onSelect={handleSelect} />
      <ConfirmDialog
        isOpen={isPromptOpen}
        title={t("planner.calibrationPrompt.title")}
        message={t("planner.calibrationPrompt.message")}
        confirmLabel={t("planner.calibrationPrompt.confirm")}
        onConfirm={handleConfirm}
        onCancel={() => setIsPromptOpen(false)}
      />
    </>
  );
}
