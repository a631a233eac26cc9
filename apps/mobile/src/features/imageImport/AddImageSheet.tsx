import { phaseSchema, type Phase } from "@kerf/planning";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { FramedIcon } from "../../components/ui/FramedIcon";
import { Notice } from "../../components/ui/Notice";
import { RowCard } from "../../components/ui/RowCard";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import type { ImageOrigin, PickedImage } from "../../services/imagePicker";
import { useServices } from "../../services/ServicesContext";
import { useProjectPlans, useStorage } from "../../storage";
import { CameraTip } from "./CameraTip";
import { openImportScreen } from "./importRequest";
import { MAX_IMAGE_COUNT } from "../bundle/bundleError";

const ORIGIN_OPTIONS = [
  { origin: "camera", icon: Camera },
  { origin: "library", icon: Images },
] as const;

interface PickerError {
  origin: ImageOrigin;
  kind: "denied" | "failed";
}

interface AddImageSheetProps {
  projectId: string;
  isOpen: boolean;
  onClose: () => void;
  initialPhase?: Phase;
}

export function AddImageSheet({
  projectId,
  isOpen,
  onClose,
  initialPhase = "preop",
}: AddImageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { imagePicker, linkOpener } = useServices();
  const storage = useStorage();
  const [phase, setPhase] = useState(initialPhase);
  const [pickerError, setPickerError] = useState<PickerError | null>(null);
  const [isTipShown, setIsTipShown] = useState(false);
  const projectPlans = useProjectPlans(projectId);
  const isFull =
    projectPlans.status === "ready" && projectPlans.value.plans.length >= MAX_IMAGE_COUNT;
  const settingsAction = useAsyncAction(() => linkOpener.openAppSettings());

  function closeSheet(): void {
    setPickerError(null);
    setIsTipShown(false);
    onClose();
  }

  /** Android can destroy the app while the picker is open; `PendingCaptureRecovery` then resumes. */
  async function pickRecoverableImage(origin: ImageOrigin): Promise<PickedImage | null> {
    storage.setPreference("pendingCapture", { projectId, phase });
    try {
      return await imagePicker.pickImage(origin);
    } finally {
      storage.setPreference("pendingCapture", null);
    }
  }

  const pickAction = useAsyncAction(async (origin: ImageOrigin) => {
    setPickerError(null);
    setIsTipShown(false);
    try {
      if (!(await imagePicker.requestPermission(origin))) {
        setPickerError({ origin, kind: "denied" });
        return;
      }
      if (origin === "camera" && !storage.getPreference("isCameraTipSeen")) {
        setIsTipShown(true);
        return;
      }
      const pickedImage = await pickRecoverableImage(origin);
      if (pickedImage === null) return;
      closeSheet();
      openImportScreen({ projectId, phase, origin, pickedImage });
    } catch {
      setPickerError({ origin, kind: "failed" });
    }
  });

  function handleOpenCameraPress(): void {
    storage.setPreference("isCameraTipSeen", true);
    pickAction.run("camera");
  }

  if (isTipShown) {
    return (
      <BottomSheet isOpen={isOpen} onClose={closeSheet} title={t("imageImport.cameraTip.title")}>
        <CameraTip onOpenCameraPress={handleOpenCameraPress} />
      </BottomSheet>
    );
  }
  if (isFull) {
    return (
      <BottomSheet isOpen={isOpen} onClose={closeSheet} title={t("imageImport.sheet.title")}>
        <View className="px-5 pb-6 pt-1">
          <Notice
            tone="warning"
            message={t("bundle.error.tooManyImages", { maxImageCount: MAX_IMAGE_COUNT })}
          />
        </View>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet isOpen={isOpen} onClose={closeSheet} title={t("imageImport.sheet.title")}>
      <ScrollView alwaysBounceVertical={false}>
        <View className="gap-3 px-5 pb-6 pt-1">
          <SegmentedControl
            label={t("imageImport.sheet.phase")}
            options={phaseSchema.options.map((value) => ({
              value,
              label: t(`common.phase.${value}`),
            }))}
            value={phase}
            onChange={setPhase}
          />
          {pickerError !== null && (
            <Notice
              tone={pickerError.kind === "denied" ? "warning" : "danger"}
              title={t(`imageImport.sheet.${pickerError.origin}.${pickerError.kind}Title`)}
              message={t(`imageImport.sheet.${pickerError.origin}.${pickerError.kind}Message`)}
              action={
                pickerError.kind === "denied"
                  ? { label: t("imageImport.sheet.openSettings"), onPress: settingsAction.run }
                  : undefined
              }
            />
          )}
          {ORIGIN_OPTIONS.map(({ origin, icon }) => (
            <RowCard
              key={origin}
              title={t(`imageImport.sheet.${origin}.title`)}
              subtitle={t(`imageImport.sheet.${origin}.hint`)}
              leading={<FramedIcon icon={icon} />}
              isDisabled={pickAction.isPending}
              onPress={() => pickAction.run(origin)}
            />
          ))}
        </View>
      </ScrollView>
    </BottomSheet>
  );
}
