import type { BackupSummary } from "@kerf/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScreenFooter } from "../../components/layout/ScreenFooter";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { ProgressBar } from "../../components/ui/ProgressBar";
import type { Restore } from "./useRestore";

interface RestoreFooterProps {
  backups: BackupSummary[];
  restore: Restore;
}

export function RestoreFooter({ backups, restore }: RestoreFooterProps): ReactElement {
  const { t } = useTranslation();
  const { progress, results } = restore;

  if (progress !== null) {
    const { completedCount, totalCount } = progress;
    return (
      <ScreenFooter>
        <ProgressBar
          label={t("backup.restore.progress", { position: completedCount + 1, totalCount })}
          fraction={completedCount / totalCount}
        />
        <Button variant="secondary" label={t("backup.restore.stop")} onPress={restore.stop} />
      </ScreenFooter>
    );
  }

  const hasFailed = ({ projectId }: BackupSummary) => results[projectId]?.status === "failed";
  const failedCount = backups.filter(hasFailed).length;
  const remainingBackups = backups.filter(
    (backup) => results[backup.projectId] === undefined || hasFailed(backup),
  );
  const isComplete = remainingBackups.length === 0;
  const isUntouched = remainingBackups.length === backups.length;

  return (
    <ScreenFooter>
      {failedCount > 0 && (
        <Notice tone="danger" message={t("backup.restore.failed", { count: failedCount })} />
      )}
      {isComplete ? (
        <Button label={t("backup.restore.showProjects")} onPress={() => router.dismissTo("/")} />
      ) : (
        <Button
          label={t(isUntouched ? "backup.restore.all" : "backup.restore.remaining")}
          onPress={() => restore.start(remainingBackups)}
        />
      )}
    </ScreenFooter>
  );
}
