import {
  findRegistration,
  registerImage,
  removeRegistration,
  type Phase,
  type PlanImage,
} from "@kerf/planning";
import { Stack } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { useHardwareBackPress } from "../../components/hooks/useHardwareBackPress";
import { useUnsavedChangesGuard } from "../../components/hooks/useUnsavedChangesGuard";
import { navigateBack } from "../../components/layout/navigateBack";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { DiscardDialog } from "../../components/ui/DiscardDialog";
import { IconButton } from "../../components/ui/IconButton";
import { useStorage } from "../../storage";
import { BottomPanel } from "../editor/BottomPanel";
import { AlignmentPanel } from "./AlignmentPanel";
import type { ComparisonPair } from "./comparisonPair";
import type { PlanView } from "./comparisonView";
import { LandmarkCanvas } from "./LandmarkCanvas";
import { convertToLandmarkPair, useAlignmentDraft } from "./useAlignmentDraft";

interface AlignmentScreenProps {
  pair: ComparisonPair;
  /** The preop landmarks are placed on the view that is being compared. */
  preopView: PlanView;
}

export function AlignmentScreen({ pair, preopView }: AlignmentScreenProps): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const preop = pair.preop.image;
  const postop = pair.postop.image;
  const draft = useAlignmentDraft(preop, postop);
  const [phase, setPhase] = useState<Phase>("preop");
  const [panelHeights, setPanelHeights] = useState<Partial<Record<Phase, number>>>({});
  const [isRemoveDialogOpen, setIsRemoveDialogOpen] = useState(false);
  const saving = useAsyncAction((image: PlanImage) => storage.savePlan({ ...pair.postop, image }));
  const guard = useUnsavedChangesGuard(draft.hasChanges && !saving.hasSucceeded);
  useHardwareBackPress(phase === "postop", () => setPhase("preop"));

  // Navigates after the render that disables the guard.
  useEffect(() => {
    if (saving.hasSucceeded) navigateBack();
  }, [saving.hasSucceeded]);

  function saveAlignment(): void {
    const preopPoints = convertToLandmarkPair(draft.points.preop);
    const postopPoints = convertToLandmarkPair(draft.points.postop);
    if (preopPoints === null || postopPoints === null) return;
    const { isMirrored } = draft;
    saving.run(registerImage(preop, postop, { preopPoints, postopPoints, isMirrored }));
  }

  return (
    <Screen appearance="dark">
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScreenHeader
        title={t("compare.alignment.title")}
        subtitle={t("compare.alignment.subtitle", {
          step: phase === "preop" ? 1 : 2,
          phase: t(`common.phase.${phase}`),
        })}
        actions={
          findRegistration(preop, postop) && (
            <IconButton
              icon={Trash}
              label={t("compare.alignment.remove.action")}
              onPress={() => setIsRemoveDialogOpen(true)}
            />
          )
        }
      />
      <LandmarkCanvas
        key={`${phase}-canvas`}
        plan={pair[phase]}
        view={phase === "preop" ? preopView : "uncut"}
        store={draft.stores[phase]}
        bottomInset={panelHeights[phase] ?? null}
      />
      {/* Each step measures its own panel, so that its image is fitted above it. */}
      <BottomPanel
        key={`${phase}-panel`}
        onHeightChange={(height) => setPanelHeights((current) => ({ ...current, [phase]: height }))}
      >
        <AlignmentPanel
          image={pair[phase].image}
          draft={draft}
          isSaving={saving.isPending || saving.hasSucceeded}
          hasSaveFailed={saving.hasFailed && !isRemoveDialogOpen}
          onBack={phase === "preop" ? navigateBack : () => setPhase("preop")}
          onContinue={phase === "preop" ? () => setPhase("postop") : saveAlignment}
        />
      </BottomPanel>
      <ConfirmDialog
        isOpen={isRemoveDialogOpen}
        title={t("compare.alignment.remove.title")}
        message={t("compare.alignment.remove.message")}
        confirmLabel={t("compare.alignment.remove.confirm")}
        isDestructive
        isPending={saving.isPending || saving.hasSucceeded}
        errorMessage={saving.hasFailed ? t("compare.alignment.saveFailed") : undefined}
        onConfirm={() => saving.run(removeRegistration(preop, postop))}
        onCancel={() => setIsRemoveDialogOpen(false)}
      />
      <DiscardDialog guard={guard} keyPrefix="compare.alignment" />
    </Screen>
  );
}
