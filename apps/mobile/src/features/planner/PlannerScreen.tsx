import type { GuideName, Plan } from "@kerf/planning";
import { Stack } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/layout/Screen";
import { UnavailableScreen } from "../../components/layout/UnavailableScreen";
import { useStorage } from "../../storage";
import type { Rectangle } from "../canvas/labelLayout";
import { useViewport } from "../canvas/useViewport";
import { BottomPanel } from "../editor/BottomPanel";
import { GuideOffer } from "../guides/GuideOffer";
import { isScaleRequired } from "../guides/guideNames";
import { GuideSheet } from "../guides/GuideSheet";
import { BlockedNavigationDialog } from "./BlockedNavigationDialog";
import { CalibrationPrompt } from "./CalibrationPrompt";
import { CanvasButtons } from "./CanvasButtons";
import { CanvasBadges } from "./CanvasBadges";
import { ImplantPlacement } from "./ImplantPlacement";
import { ItemListSheet } from "./itemList/ItemListSheet";
import { MirrorFailureDialog } from "./MirrorFailureDialog";
import { PlannerCanvas } from "./PlannerCanvas";
import { PlannerHeader } from "./PlannerHeader";
import type { PlannerMode } from "./plannerMode";
import { PlannerPanel } from "./PlannerPanel";
import { UnsavedPlanGuard } from "./UnsavedPlanGuard";
import { useCalibratedAction } from "./useCalibratedAction";
import { usePlannerBackPress } from "./usePlannerBackPress";
import { useMirrorAction } from "./useMirrorAction";
import { usePlannerSession } from "./usePlannerSession";
import { useSavedNavigation } from "./useSavedNavigation";
import { useSnapFeedback } from "./useSnapFeedback";
import { useViewportReorientation } from "./useViewportReorientation";

export function PlannerScreen({ imageId }: { imageId: string }): ReactElement {
  // Read without subscribing: the editor owns the plan, and an autosave must not render the screen.
  const plan = useStorage().getPlan(imageId);
  if (plan.status !== "ready") return <UnavailableScreen subject="image" reason={plan.status} />;
  return <Planner key={imageId} initialPlan={plan.value} />;
}

function Planner({ initialPlan }: { initialPlan: Plan }): ReactElement {
  const { t } = useTranslation();
  const session = usePlannerSession(initialPlan);
  const { store, autosaver } = session;
  const viewport = useViewport();
  const [badgeBounds, setBadgeBounds] = useState<Rectangle | null>(null);
  const [panelHeight, setPanelHeight] = useState<number | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isItemListOpen, setIsItemListOpen] = useState(false);
  const [isGuideSheetOpen, setIsGuideSheetOpen] = useState(false);
  const [isOfferDismissed, setIsOfferDismissed] = useState(false);
  const [mode, setMode] = useState<PlannerMode>("edit");
  const mirrorAction = useMirrorAction(store);
  useSnapFeedback(store);
  useViewportReorientation(store, viewport);
  usePlannerBackPress(store, mode, setMode);

  function changeMode(nextMode: PlannerMode): void {
    // Another finger may be dragging, and a read-only canvas would not report the end of that drag.
    store.dispatch({ type: "pointer", event: { type: "cancel" } });
    setMode(nextMode);
  }

  function openItemList(): void {
    changeMode("edit");
    setIsItemListOpen(true);
  }

  const { id: imageId, projectId } = initialPlan.image;
  const navigation = useSavedNavigation(autosaver, () => changeMode("edit"));
  const openCalibration = () => navigation.navigate(`/images/${imageId}/calibrate`);
  const openCrop = () => navigation.navigate(`/images/${imageId}/crop`);
  const openShare = () => navigation.navigate(`/projects/${projectId}/share?imageId=${imageId}`);

  const openGuide = (name: GuideName) => store.dispatch({ type: "openGuide", name });
  const scaledGuideAction = useCalibratedAction(store, openGuide, openCalibration);
  const requestGuide = (name: GuideName) =>
    isScaleRequired(name) ? scaledGuideAction.run(name) : openGuide(name);

  return (
    <Screen appearance="dark">
      <Stack.Screen options={{ gestureEnabled: false }} />
      <PlannerHeader session={session} onSharePress={openShare} />
      <PlannerCanvas
        store={store}
        viewport={viewport}
        mode={mode}
        bottomInset={panelHeight}
        badgeBounds={badgeBounds}
      >
        <CanvasBadges
          store={store}
          isUncut={mode === "uncut"}
          onCalibratePress={openCalibration}
          onBoundsChange={setBadgeBounds}
        />
        <CanvasButtons
          mode={mode}
          mirrorAction={mirrorAction}
          bottomInset={panelHeight ?? 0}
          onModeChange={changeMode}
          onFitPress={viewport.fitImage}
          onItemsPress={openItemList}
        />
      </PlannerCanvas>
      <BottomPanel onHeightChange={setPanelHeight}>
        <PlannerPanel
          session={session}
          viewport={viewport}
          mode={mode}
          onModeClose={() => changeMode("edit")}
          onCropPress={openCrop}
          onCalibratePress={openCalibration}
          onImplantPress={() => setIsPickerOpen(true)}
          onGuidesPress={() => setIsGuideSheetOpen(true)}
          guideOffer={
            !isOfferDismissed && (
              <GuideOffer
                store={store}
                onAccept={requestGuide}
                onDismiss={() => setIsOfferDismissed(true)}
              />
            )
          }
        />
      </BottomPanel>
      <ImplantPlacement
        store={store}
        viewport={viewport}
        isPickerOpen={isPickerOpen}
        onPickerClose={() => setIsPickerOpen(false)}
        onCalibratePress={openCalibration}
      />
      <GuideSheet
        store={store}
        isOpen={isGuideSheetOpen}
        onClose={() => setIsGuideSheetOpen(false)}
        onSelect={requestGuide}
      />
      <CalibrationPrompt {...scaledGuideAction.prompt} message={t("guides.calibrationMessage")} />
      <ItemListSheet
        store={store}
        isOpen={isItemListOpen}
        onClose={() => setIsItemListOpen(false)}
      />
      <MirrorFailureDialog action={mirrorAction} />
      <BlockedNavigationDialog navigation={navigation} />
      <UnsavedPlanGuard autosaver={autosaver} />
    </Screen>
  );
}
