import { reorientPlan, type ImageOrientation, type Plan } from "@kerf/planning";
import { dequal } from "dequal/lite";
import { Stack, useNavigation } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { navigateBack } from "../../components/layout/navigateBack";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { UnavailableScreen } from "../../components/layout/UnavailableScreen";
import { useServices } from "../../services/ServicesContext";
import { usePlan, useStorage } from "../../storage";
import { CropEditor } from "./CropEditor";
import { getSourceImage, writeReorientedFiles } from "./writeReorientedFiles";

/** Crops or rotates an image that is already in a project, together with its plan. */
export function CropScreen({ imageId }: { imageId: string }): ReactElement {
  const plan = usePlan(imageId);
  if (plan.status !== "ready") return <UnavailableScreen subject="image" reason={plan.status} />;
  return <PlanCropScreen key={imageId} plan={plan.value} />;
}

function PlanCropScreen({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const storage = useStorage();
  const navigation = useNavigation();
  const { image } = plan;
  const source = useMemo(() => getSourceImage(image), [image]);
  const { mirrored, rotationDeg, cropRect } = image;
  const storedOrientation = { mirrored, rotationDeg, cropRect };

  const saveAction = useAsyncAction(async (orientation: ImageOrientation) => {
    if (!dequal(orientation, storedOrientation)) {
      const reorientation = await writeReorientedFiles(services, storage, image, orientation);
      // Leaving cancels the change, because the planner may have edited the plan since.
      if (navigation.isFocused()) await storage.savePlan(reorientPlan(plan, reorientation));
    }
    if (navigation.isFocused()) navigateBack();
  });

  return (
    <Screen appearance="dark">
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader
        title={t("imageImport.crop.title")}
        subtitle={t("image.crop.hint")}
        maxSubtitleLineCount={2}
      />
      <CropEditor
        source={source}
        plan={plan}
        initialOrientation={storedOrientation}
        confirmLabel={t("image.crop.confirm")}
        isSaving={saveAction.isPending}
        hasSaveFailed={saveAction.hasFailed}
        onConfirm={saveAction.run}
      />
    </Screen>
  );
}
