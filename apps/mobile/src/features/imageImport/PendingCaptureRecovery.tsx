import { router } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { useServices } from "../../services/ServicesContext";
import { useStorage } from "../../storage";
import { openImportScreen } from "./importRequest";

/** Resumes an import whose picker was open when Android destroyed the app's activity. */
export function PendingCaptureRecovery(): ReactElement | null {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const storage = useStorage();
  const [failedProjectId, setFailedProjectId] = useState<string | null>(null);

  useEffect(() => {
    const capture = storage.getPreference("pendingCapture");
    if (capture === null) return;

    imagePicker
      .getPendingImage()
      .finally(() => storage.setPreference("pendingCapture", null))
      .then((pickedImage) => {
        if (pickedImage === null) return;
        router.navigate(`/projects/${capture.projectId}`);
        openImportScreen({ ...capture, origin: "camera", pickedImage });
      })
      .catch(() => setFailedProjectId(capture.projectId));
  }, [imagePicker, storage]);

  if (failedProjectId === null) return null;
  return (
    <ConfirmDialog
      isOpen
      title={t("imageImport.lostCapture.title")}
      message={t("imageImport.lostCapture.message")}
      confirmLabel={t("imageImport.lostCapture.openProject")}
      cancelLabel={t("common.close")}
      onConfirm={() => {
        setFailedProjectId(null);
        router.navigate(`/projects/${failedProjectId}`);
      }}
      onCancel={() => setFailedProjectId(null)}
    />
  );
}
