import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { useProject } from "../../storage";
import { SettingsRow } from "../settings/SettingsRow";
import { BackupProblemNotice } from "./BackupProblemNotice";
import { useBackupManager, useBackupRecords } from "./BackupProvider";

function NamedProblemNotice({ projectId }: { projectId: string }): ReactElement {
  const project = useProject(projectId);
  const title = project.status === "ready" ? project.value.title : undefined;
  return <BackupProblemNotice projectId={projectId} title={title} />;
}

export function BackupOverview(): ReactElement {
  const { t } = useTranslation();
  const manager = useBackupManager();
  const okCount = useBackupRecords((records) => records.countByStatus("ok"));
  const totalCount = useBackupRecords((records) => records.countAll());
  const isUploading = useBackupRecords((records) => records.countByStatus("uploading") > 0);
  const problemProjectId = useBackupRecords(
    (records) => records.findProjectId("failed") ?? records.findProjectId("queued"),
  );
  const backUpAction = useAsyncAction(manager.backUpRemainingProjects);

  return (
    <>
      <SettingsRow
        label={t("backup.settings.status")}
        value={
          totalCount === 0
            ? t("backup.settings.noProjects")
            : t("backup.settings.summary", { okCount, count: totalCount })
        }
      />
      {problemProjectId !== undefined && <NamedProblemNotice projectId={problemProjectId} />}
      {backUpAction.hasFailed && <Notice tone="danger" message={t("settings.saveFailed")} />}
      {okCount < totalCount && (
        <Button
          variant="secondary"
          isCompact
          label={t(isUploading ? "backup.status.uploading" : "backup.settings.backUpNow")}
          isLoading={isUploading}
          onPress={backUpAction.run}
        />
      )}
    </>
  );
}
