import { createLimbTemplate, isImageCalibrated, type CalibratedImage } from "@kerf/planning";
import { useState, type ReactElement } from "react";
import { useStore } from "zustand";

import { useProjectPlans } from "../../storage";
import type { EditorStore } from "../editor/editorStore";
import { commitTemplate } from "./commitTemplate";
import { TemplateControls } from "./TemplateControls";
import { TemplateImageSheet } from "./TemplateImageSheet";
import { TemplateIntroduction } from "./TemplateIntroduction";
import { useTemplatePlacement } from "./useTemplatePlacement";

interface TemplatePanelProps {
  store: EditorStore;
  onCalibratePress: () => void;
  onClose: () => void;
}

export function TemplatePanel({
  store,
  onCalibratePress,
  onClose,
}: TemplatePanelProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const placement = useTemplatePlacement(store);
  const planImage = useStore(store, (state) => state.history.present.image);
  const projectPlans = useProjectPlans(planImage.projectId);
  const plans = projectPlans.status === "ready" ? projectPlans.value.plans : [];
  const otherImages = plans.map(({ image }) => image).filter(({ id }) => id !== planImage.id);
  const selectedImageId = placement?.templateImage.id;

  function handleImageSelect(image: CalibratedImage): void {
    setIsSheetOpen(false);
    if (image.id === selectedImageId || !isImageCalibrated(planImage)) return;
    commitTemplate(store, createLimbTemplate(planImage, image));
  }

  return (
    <>
      {placement === null ? (
        <TemplateIntroduction
          planImage={planImage}
          otherImages={otherImages}
          onChoosePress={() => setIsSheetOpen(true)}
          onCalibratePress={onCalibratePress}
          onClose={onClose}
        />
      ) : (
        <TemplateControls
          store={store}
          placement={placement}
          onChangeImagePress={() => setIsSheetOpen(true)}
          onClose={onClose}
        />
      )}
      <TemplateImageSheet
        isOpen={isSheetOpen}
        images={otherImages}
        selectedImageId={selectedImageId}
        onSelect={handleImageSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
