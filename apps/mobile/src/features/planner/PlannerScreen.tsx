import type { Plan } from "@kerf/planning";
import { router, Stack } from "expo-router";
import { useState, type ReactElement } from "react";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { Screen } from "../../components/layout/Screen";
import { UnavailableScreen } from "../../components/layout/UnavailableScreen";
import { useStorage } from "../../storage";
import { useViewport } from "../canvas/useViewport";
import { BottomPanel } from "../editor/BottomPanel";
import { EditorCanvas } from "../editor/EditorCanvas";
import { CANVAS_BUTTONS_INSET_PT, CanvasButtons } from "./CanvasButtons";
import { CanvasBadges } from "./CanvasBadges";
import { ImplantPlacement } from "./ImplantPlacement";
import { PlannerHeader } from "./PlannerHeader";
import { PlannerPanel } from "./PlannerPanel";
import { UnsavedPlanGuard } from "./UnsavedPlanGuard";
import { useHardwareBack } from "./useHardwareBack";
import { usePlannerSession } from "./usePlannerSession";
import { useSnapFeedback } from "./useSnapFeedback";

export function PlannerScreen({ imageId }: { imageId: string }): ReactElement {
  // Read without subscribing: the editor owns the plan, and an autosave must not render the screen.
  const plan = useStorage().getPlan(imageId);
  if (plan.status !== "ready") return <UnavailableScreen subject="image" reason={plan.status} />;
  return <Planner key={imageId} initialPlan={plan.value} />;
}

function Planner({ initialPlan }: { initialPlan: Plan }): ReactElement {
  const session = usePlannerSession(initialPlan);
  const { store, autosaver } = session;
  const viewport = useViewport();
  const [panelHeight, setPanelHeight] = useState<number | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useSnapFeedback(store);
  useHardwareBack(store);

  // Those screens read the stored plan, so they open only once it is saved.
  const openScreen = useAsyncAction(async (screenName: "calibrate" | "share") => {
    if (await autosaver.flush()) router.navigate(`/images/${initialPlan.image.id}/${screenName}`);
  });
  const openCalibration = () => openScreen.run("calibrate");

  return (
    <Screen appearance="dark">
      <Stack.Screen options={{ gestureEnabled: false }} />
      <PlannerHeader session={session} onSharePress={() => openScreen.run("share")} />
      <EditorCanvas
        store={store}
        viewport={viewport}
        bottomInset={panelHeight}
        rightInset={CANVAS_BUTTONS_INSET_PT}
      >
        <CanvasBadges store={store} onCalibratePress={openCalibration} />
        <CanvasButtons onFitPress={viewport.fitImage} onCalibratePress={openCalibration} />
      </EditorCanvas>
      <BottomPanel onHeightChange={setPanelHeight}>
        <PlannerPanel session={session} onImplantPress={() => setIsPickerOpen(true)} />
      </BottomPanel>
      <ImplantPlacement
        store={store}
        viewport={viewport}
        isPickerOpen={isPickerOpen}
        onPickerClose={() => setIsPickerOpen(false)}
        onCalibratePress={openCalibration}
      />
      <UnsavedPlanGuard autosaver={autosaver} />
    </Screen>
  );
}
