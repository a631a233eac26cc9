import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SwitchRow } from "../../components/ui/SwitchRow";
import { useStorage, type Project } from "../../storage";
import { useBackupRecords, useDeviceKey } from "../backup/BackupProvider";
import { DeleteDialog } from "./DeleteDialog";

interface DeleteProjectDialogProps {
  project: Project;
  isOpen: boolean;
  /** Called once the project is deleted, if the surgeon chose to delete its backup too. */
  onDeleteBackup: (backupKey: string) => void;
  onClose: () => void;
}

export function DeleteProjectDialog({
  project,
  isOpen,
  onDeleteBackup,
  onClose,
}: DeleteProjectDialogProps): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const deviceKey = useDeviceKey();
  // An upload whose response was lost is still queued, and may be on the server.
  const hasUpload = useBackupRecords((records) => {
    const record = records.get(project.id);
    return record !== undefined && (record.lastUploadedAt !== null || record.status !== "idle");
  });
  const [shouldDeleteBackup, setShouldDeleteBackup] = useState(false);

  async function deleteProject(): Promise<void> {
    await storage.deleteProject(project.id);
    if (shouldDeleteBackup && deviceKey !== null) onDeleteBackup(deviceKey);
  }

  return (
    <DeleteDialog
      isOpen={isOpen}
      title={t("projects.actions.deleteTitle")}
      message={t(`projects.actions.${hasUpload ? "deleteMessageWithBackup" : "deleteMessage"}`, {
        title: project.title,
      })}
      onDelete={deleteProject}
      onClose={() => {
        setShouldDeleteBackup(false);
        onClose();
      }}
    >
      {hasUpload && deviceKey !== null && (
        <SwitchRow
          label={t("backup.delete.withProject")}
          description={t(shouldDeleteBackup ? "backup.delete.notKept" : "backup.delete.kept")}
          value={shouldDeleteBackup}
          onChange={setShouldDeleteBackup}
        />
      )}
    </DeleteDialog>
  );
}
