import type { ImageOrientation } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { Button } from "../../components/ui/Button";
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
  isUncorrectedPhoto: boolean;
  onOpenCornerStep: () => void;
  onImageAdded: (imageId: string) => void;
}

/** Crops a new image and adds it to the project. */
export function CropStep({
  project,
  request,
  source,
  isUncorrectedPhoto,
  onOpenCornerStep,
  onImageAdded,
}: CropStepProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const storage = useStorage();
  const projectPlans = useProjectPlans(project.id);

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
      isUncorrectedPhoto,
    });
    onImageAdded(plan.image.id);
  });

  return (
    <>
      <ScreenHeader
        title={t("imageImport.crop.title")}
        subtitle={t("imageImport.crop.hint")}
        maxSubtitleLineCount={2}
        actions={
          <Button
            label={t("perspective.open")}
            variant="text"
            isCompact
            isDisabled={saveAction.isPending}
            onPress={onOpenCornerStep}
          />
        }
      />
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
    </>
  );
}
