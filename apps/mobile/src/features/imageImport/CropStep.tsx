import type { ImageOrientation } from "@kerf/planning";
import { Redirect } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { useUnsavedChangesGuard } from "../../components/hooks/useUnsavedChangesGuard";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { useServices } from "../../services/ServicesContext";
import { useProjectPlans, useStorage, type Project } from "../../storage";
import { addProjectImage, createDefaultImageName } from "./addProjectImage";
import { CropEditor } from "./CropEditor";
import { createDefaultOrientation } from "./cropOrientation";
import type { ImportRequest } from "./importRequest";
import type { SourceImage } from "./writeSourceImage";
import { BundleError, describeBundleError } from "../bundle/bundleError";

interface CropStepProps {
  project: Project;
  request: ImportRequest;
  source: SourceImage;
}

/** Crops a new image, adds it to the project and continues to its calibration. */
export function CropStep({ project, request, source }: CropStepProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const storage = useStorage();
  const projectPlans = useProjectPlans(project.id);
  const [addedImageId, setAddedImageId] = useState<string | null>(null);
  // A photo from the camera has no other copy.
  const guard = useUnsavedChangesGuard(request.origin === "camera" && addedImageId === null);

  const saveAction = useAsyncAction(async (orientation: ImageOrientation) => {
    const plans = projectPlans.status === "ready" ? projectPlans.value.plans : [];
    const existingNames = plans.map(({ image }) => image.name);
    const name = createDefaultImageName(t, existingNames);
    const plan = await addProjectImage(services, storage, {
      project,
      name,
      phase: request.phase,
      source,
      orientation,
    });
    setAddedImageId(plan.image.id);
  });

  // Rendered, not called, so that it does not navigate after the user has left the screen.
  if (addedImageId !== null) {
    return <Redirect href={`/images/${addedImageId}/calibrate?next=planner`} />;
  }
  return (
    <>
      <CropEditor
        source={source}
        initialOrientation={createDefaultOrientation(source.size)}
        confirmLabel={t("imageImport.crop.confirm")}
        isSaving={saveAction.isPending}
        hasSaveFailed={saveAction.hasFailed}
        failureMessage={
          saveAction.error instanceof BundleError
            ? describeBundleError(saveAction.error, t)
            : undefined
        }
        onConfirm={saveAction.run}
      />
      <ConfirmDialog
        isOpen={guard.isConfirmationOpen}
        title={t("imageImport.discard.title")}
        message={t("imageImport.discard.message")}
        confirmLabel={t("imageImport.discard.confirm")}
        isDestructive
        onConfirm={guard.confirmNavigation}
        onCancel={guard.cancelNavigation}
      />
    </>
  );
}
