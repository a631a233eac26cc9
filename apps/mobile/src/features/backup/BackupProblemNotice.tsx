import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { Notice } from "../../components/ui/Notice";
import { usePreference } from "../../storage";
import { useUploadProgress } from "../uploadQueue/useUploadProgress";
import { useBackupManager, useBackupRecords } from "./BackupProvider";

interface BackupProblemNoticeProps {
  projectId: string;
  title?: string;
}

/** Says why a project's backup failed or is held up. Shows nothing while it is on its way. */
export function BackupProblemNotice({
  projectId,
  title,
}: BackupProblemNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const manager = useBackupManager();
  const isEnabled = usePreference("isBackupEnabled");
  const failure = useBackupRecords((records) => records.get(projectId)?.failure ?? null);
  const progress = useUploadProgress("backup", projectId);
  const retry = useAsyncAction(() => manager.backUpProject(projectId));
  const action = { label: t("backup.retry"), onPress: retry.run };

  if (!isEnabled) return null;
  if (failure !== null) {
    const message =
      failure === "unreadable" || failure === "packingFailed"
        ? t(`backup.failure.${failure}`)
        : t(`uploads.failure.${failure}`);
    return <Notice tone="danger" title={title} message={message} action={action} />;
  }
  if (progress?.canRetry) {
    return <Notice tone="warning" title={title} message={progress.description} action={action} />;
  }
  if (progress?.status === "offline") {
    return <Notice tone="neutral" message={t("backup.offline")} />;
  }
  return null;
}
