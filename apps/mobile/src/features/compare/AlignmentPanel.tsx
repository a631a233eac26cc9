import { areLandmarksTooClose, type PlanImage } from "@kerf/planning";
import Crosshair from "lucide-react-native/icons/crosshair";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { Instruction } from "../editor/Instruction";
import { NudgeControls } from "../editor/NudgeControls";
import { convertToLandmarkPair, type AlignmentDraft } from "./useAlignmentDraft";

const POINT_NUMBERS = [1, 2, 3, 4];

function PointProgress({ pointNumber }: { pointNumber: number }): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {POINT_NUMBERS.map((number) => (
        <View
          key={number}
          className={`h-1 flex-1 rounded-full ${number <= pointNumber ? "bg-dark-accent" : "bg-dark-surfaceMuted"}`}
        />
      ))}
    </View>
  );
}

interface AlignmentPanelProps {
  /** The image whose landmarks are being placed. */
  image: PlanImage;
  draft: AlignmentDraft;
  isSaving: boolean;
  hasSaveFailed: boolean;
  onBack: () => void;
  onContinue: () => void;
}

export function AlignmentPanel({
  image,
  draft,
  isSaving,
  hasSaveFailed,
  onBack,
  onContinue,
}: AlignmentPanelProps): ReactElement {
  const { t } = useTranslation();
  const { phase } = image;
  const store = draft.stores[phase];
  const hasHandle = useStore(store, (state) => typeof state.selection?.handleId === "string");
  const hasFirstPoint = draft.points[phase].length > 0;
  const landmarks = convertToLandmarkPair(draft.points[phase]);
  const isTooClose = landmarks !== null && areLandmarksTooClose(image, landmarks);
  const pointNumber = (phase === "preop" ? 1 : 3) + (hasFirstPoint ? 1 : 0);
  const instruction = landmarks
    ? "placed"
    : (`${phase}.${hasFirstPoint ? "second" : "first"}` as const);
  const continueLabel = t(phase === "preop" ? "compare.alignment.next" : "compare.alignment.save");

  return (
    <>
      <PointProgress pointNumber={pointNumber} />
      {hasHandle ? (
        <View className="min-h-14 justify-center">
          <NudgeControls store={store} />
        </View>
      ) : (
        <Instruction
          icon={Crosshair}
          title={t(`compare.alignment.${instruction}.title`)}
          message={t(`compare.alignment.${instruction}.message`)}
        />
      )}
      {isTooClose && <Notice tone="warning" message={t("compare.alignment.tooClose")} />}
      {phase === "postop" && (
        <SwitchRow
          label={t("compare.alignment.mirrored")}
          description={t("compare.alignment.mirroredDescription")}
          value={draft.isMirrored}
          onChange={draft.setIsMirrored}
        />
      )}
      {hasSaveFailed && <Notice tone="danger" message={t("compare.alignment.saveFailed")} />}
      <View className="flex-row gap-2.5">
        <Button
          label={t(phase === "preop" ? "common.cancel" : "compare.alignment.previous")}
          variant="secondary"
          isDisabled={isSaving}
          onPress={onBack}
          className="flex-[2]"
        />
        <Button
          label={
            landmarks ? continueLabel : t("compare.alignment.progress", { number: pointNumber })
          }
          isDisabled={landmarks === null || isTooClose}
          isLoading={isSaving}
          onPress={onContinue}
          className="flex-[3]"
        />
      </View>
    </>
  );
}
