import type { BackupSummary } from "@kerf/shared";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Notice } from "../../components/ui/Notice";
import { Text } from "../../components/ui/Text";
import { usePreference } from "../../storage";
import { DeleteDialog } from "../projects/DeleteDialog";
import { useBackupManager, useDeviceKey } from "./BackupProvider";
import { BackupRow } from "./BackupRow";
import { RestoreFooter } from "./RestoreFooter";
import { useRestore } from "./useRestore";

interface BackupListProps {
  backupKey: string;
  backups: BackupSummary[];
  onDeleted: (projectId: string) => void;
}

export function BackupList({ backupKey, backups, onDeleted }: BackupListProps): ReactElement {
  const { t } = useTranslation();
  const manager = useBackupManager();
  const isEnabled = usePreference("isBackupEnabled");
  const isDeviceKey = useDeviceKey() === backupKey;
  const restore = useRestore(backupKey);
  // The backup outlives its dialog, so that the text stays during the closing animation.
  const [deletion, setDeletion] = useState<{ backup: BackupSummary; isOpen: boolean } | null>(null);

  async function deleteBackup({ projectId }: BackupSummary): Promise<void> {
    await manager.deleteBackup(projectId, backupKey);
    onDeleted(projectId);
  }

  return (
    <>
      <FlashList
        data={backups}
        extraData={restore}
        keyExtractor={({ projectId }) => projectId}
        contentContainerStyle={{ paddingBottom: 16 }}
        ListHeaderComponent={
          <View className="gap-3 px-5 pb-1.5 pt-4">
            {!isDeviceKey && (
              <Notice message={t(isEnabled ? "backup.list.ownCodeOn" : "backup.list.ownCodeOff")} />
            )}
            <Text variant="secondary">
              {t("backup.list.introduction", { count: backups.length })}
            </Text>
          </View>
        }
        renderItem={({ item: backup }) => (
          <View className="px-5 py-1.5">
            <BackupRow
              backup={backup}
              restore={restore}
              onDelete={() => setDeletion({ backup, isOpen: true })}
            />
          </View>
        )}
      />
      <RestoreFooter backups={backups} restore={restore} />
      {deletion && (
        <DeleteDialog
          isOpen={deletion.isOpen}
          title={t("backup.delete.title")}
          message={t("backup.delete.message", {
            title: deletion.backup.title || t("backup.list.untitled"),
          })}
          failureMessage={t("backup.delete.failed")}
          onDelete={() => deleteBackup(deletion.backup)}
          onClose={() => setDeletion({ ...deletion, isOpen: false })}
        />
      )}
    </>
  );
}
