import {
  calibratePlan,
  createCalibrationEditorState,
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
import { usePlan, useStorage } from "../../storage";
import { useViewport } from "../canvas/useViewport";
import { BottomPanel } from "../editor/BottomPanel";
import { EditorCanvas } from "../editor/EditorCanvas";
import { createEditorEnvironment } from "../editor/editorEnvironment";
import { createEditorStore } from "../editor/editorStore";
import { CalibrationPanel } from "./CalibrationPanel";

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
  const viewport = useViewport();
  const [panelHeight, setPanelHeight] = useState<number | null>(null);
  const [store] = useState(() => {
    const environment = createEditorEnvironment(storage);
    const initialState = createCalibrationEditorState(plan.image, environment);
    return createEditorStore(initialState, reduceCalibrationEditor, () => environment);
  });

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
      <EditorCanvas store={store} viewport={viewport} bottomInset={panelHeight} />
      <BottomPanel onHeightChange={setPanelHeight}>
        <CalibrationPanel store={store} plan={plan} onSave={saveCalibration} />
      </BottomPanel>
    </Screen>
  );
}
