import {
  calibratePlan,
  createCalibrationEditorState,
  getCalibration,
  reduceCalibrationEditor,
  type Calibration,
  type Plan,
} from "@kerf/planning";
import { router, Stack } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "../../components/layout/navigateBack";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { UnavailableScreen } from "../../components/layout/UnavailableScreen";
import { Button } from "../../components/ui/Button";
import { getProjectFilePath, usePlan, useStorage } from "../../storage";
import { useRadiograph } from "../canvas/useRadiograph";
import { createEditorEnvironment } from "../editor/editorEnvironment";
import { createEditorStore } from "../editor/editorStore";
import { CalibrationCanvas } from "./CalibrationCanvas";
import { CalibrationPanel } from "./CalibrationPanel";
import { useMarkerDetection } from "./useMarkerDetection";

interface CalibrationScreenProps {
  imageId: string;
  /** After an import the screen can be skipped, and it leads on to the planner. */
  isAfterImport: boolean;
}

export function CalibrationScreen({
  imageId,
  isAfterImport,
}: CalibrationScreenProps): ReactElement {
  const plan = usePlan(imageId);
  if (plan.status !== "ready") return <UnavailableScreen subject="image" reason={plan.status} />;
  return <CalibrationEditor key={imageId} plan={plan.value} isAfterImport={isAfterImport} />;
}

function CalibrationEditor({
  plan,
  isAfterImport,
}: {
  plan: Plan;
  isAfterImport: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const radiograph = useRadiograph(
    getProjectFilePath(plan.image.projectId, plan.image.processedUri),
  );
  const [panelHeight, setPanelHeight] = useState<number | null>(null);
  const [store] = useState(() => {
    const environment = createEditorEnvironment(storage);
    const initialState = createCalibrationEditorState(plan.image, environment);
    return createEditorStore(initialState, reduceCalibrationEditor, () => environment);
  });
  // No size is chosen for the surgeon: one accepted without thought can triple every length.
  const [lengthText, setLengthText] = useState(() =>
    String(getCalibration(plan.image)?.lengthMm ?? ""),
  );
  const image = radiograph.status === "ready" ? radiograph.image : null;
  const marker = useMarkerDetection(store, image, () => setLengthText(""));

  function leaveScreen(): void {
    if (isAfterImport) router.replace(`/images/${plan.image.id}`);
    else navigateBack();
  }

  async function saveCalibration(calibration: Calibration): Promise<void> {
    await storage.savePlan(calibratePlan(plan, calibration));
    leaveScreen();
  }

  return (
    <Screen appearance="dark">
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader
        title={t("calibration.title")}
        subtitle={t("calibration.subtitle")}
        actions={
          isAfterImport && (
            <Button label={t("calibration.skip")} variant="text" isCompact onPress={leaveScreen} />
          )
        }
      />
      <CalibrationCanvas
        store={store}
        radiograph={radiograph}
        marker={marker}
        bottomInset={panelHeight}
      />
      <CalibrationPanel
        store={store}
        plan={plan}
        image={image}
        marker={marker}
        lengthText={lengthText}
        onLengthTextChange={setLengthText}
        onSave={saveCalibration}
        onHeightChange={setPanelHeight}
      />
    </Screen>
  );
}
