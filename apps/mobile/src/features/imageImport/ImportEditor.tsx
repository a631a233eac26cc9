import type { PerspectiveCorrection, Point } from "@kerf/planning";
import type { SkImage } from "@shopify/react-native-skia";
import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";

import { useHardwareBackPress } from "../../components/hooks/useHardwareBackPress";
import { useUnsavedChangesGuard } from "../../components/hooks/useUnsavedChangesGuard";
import { DiscardDialog } from "../../components/ui/DiscardDialog";
import type { Project } from "../../storage";
import { CornerStep } from "../perspective/CornerStep";
import { CropStep } from "./CropStep";
import type { ImportRequest } from "./importRequest";
import { useCorrectedSource } from "./useCorrectedSource";
import type { SourceImage } from "./writeSourceImage";

interface ImportEditorProps {
  project: Project;
  request: ImportRequest;
  /** The picked image. Every correction starts from it, so that pixels are resampled only once. */
  original: SourceImage;
}

/** Leads through the corner step and the crop step, then continues to the calibration. */
export function ImportEditor({ project, request, original }: ImportEditorProps): ReactElement {
  const { camera } = request.pickedImage;
  const isPhoto = request.origin === "camera" || camera !== null;
  const [step, setStep] = useState<"initialCorners" | "crop" | "reopenedCorners">(
    isPhoto ? "initialCorners" : "crop",
  );
  const [appliedCorners, setAppliedCorners] = useState<readonly Point[]>([]);
  const { correctedSource, applyCorrection, removeCorrection } = useCorrectedSource(original);
  const [addedImageId, setAddedImageId] = useState<string | null>(null);
  // A photo from the camera has no other copy.
  const guard = useUnsavedChangesGuard(request.origin === "camera" && addedImageId === null);
  useHardwareBackPress(step === "reopenedCorners", () => setStep("crop"));

  async function handleStraighten(
    image: SkImage,
    correction: PerspectiveCorrection,
    corners: readonly Point[],
  ): Promise<void> {
    await applyCorrection(image, correction);
    setAppliedCorners(corners);
    setStep("crop");
  }

  function handleSkip(): void {
    removeCorrection();
    setStep("crop");
  }

  // Rendered, not called, so that it does not navigate after the user has left the screen.
  if (addedImageId !== null) {
    return <Redirect href={`/images/${addedImageId}/calibrate?next=planner`} />;
  }
  return (
    <>
      {step === "crop" ? (
        <CropStep
          project={project}
          request={request}
          source={correctedSource ?? original}
          isUncorrectedPhoto={isPhoto && correctedSource === null}
          onOpenCornerStep={() => setStep("reopenedCorners")}
          onImageAdded={setAddedImageId}
        />
      ) : (
        <CornerStep
          imagePath={original.path}
          imageSize={original.size}
          focalLength35mm={camera?.focalLength35mm ?? null}
          isPhoto={isPhoto}
          initialCorners={appliedCorners}
          onStraighten={handleStraighten}
          onSkip={handleSkip}
          onBack={step === "reopenedCorners" ? () => setStep("crop") : undefined}
        />
      )}
      <DiscardDialog guard={guard} keyPrefix="imageImport" />
    </>
  );
}
