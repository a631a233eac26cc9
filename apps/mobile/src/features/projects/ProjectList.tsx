import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { Notice } from "../../components/ui/Notice";
import { useStorage, type Project, type ProjectSummary } from "../../storage";
import { useBackupManager } from "../backup/BackupProvider";
import { createCopyTitle } from "./createCopyTitle";
import { DeleteProjectDialog } from "./DeleteProjectDialog";
import { ProjectOptionsSheet } from "./ProjectOptionsSheet";
import { ProjectRow } from "./ProjectRow";
import { SwipeableRow } from "./SwipeableRow";

interface ProjectListProps {
  projects: ProjectSummary[];
  emptyState: ReactElement;
  paddingBottom: number;
}

/** The project outlives its overlay, so that the text stays during the closing animation. */
interface Selection {
  project: Project;
  overlay: "options" | "delete" | null;
}

export function ProjectList({
  projects,
  emptyState,
  paddingBottom,
}: ProjectListProps): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const [selection, setSelection] = useState<Selection | null>(null);
  const duplication = useAsyncAction((project: Project) =>
    storage.duplicateProject(project.id, createCopyTitle(project.title)),
  );
  const backupManager = useBackupManager();
  const [hasBackupDeletionFailed, setHasBackupDeletionFailed] = useState(false);
  const closeOverlay = () => setSelection((current) => current && { ...current, overlay: null });

  function deleteBackup(projectId: string, backupKey: string): void {
    backupManager.deleteBackup(projectId, backupKey).catch(() => setHasBackupDeletionFailed(true));
  }

  function renderRow({ item: project }: { item: ProjectSummary }): ReactElement {
    return (
      <View className="px-5 py-1.5">
        {/* The key stops a recycled cell from showing another project's open swipe actions. */}
        <SwipeableRow
          key={project.id}
          onDuplicate={() => duplication.run(project)}
          onDelete={() => setSelection({ project, overlay: "delete" })}
        >
          <ProjectRow
            project={project}
            onOptionsPress={() => setSelection({ project, overlay: "options" })}
          />
        </SwipeableRow>
      </View>
    );
  }

  return (
    <>
      {duplication.isPending && (
        <View className="px-5 py-1.5">
          <Notice isLoading message={t("projects.actions.duplicating")} />
        </View>
      )}
      {duplication.hasFailed && (
        <View className="px-5 py-1.5">
          <Notice
            tone="danger"
            message={t("projects.actions.duplicateFailed")}
            action={{ label: t("common.close"), onPress: duplication.reset }}
          />
        </View>
      )}
      {hasBackupDeletionFailed && (
        <View className="px-5 py-1.5">
          <Notice
            tone="warning"
            message={t("backup.delete.failedWithProject")}
            action={{ label: t("common.close"), onPress: () => setHasBackupDeletionFailed(false) }}
          />
        </View>
      )}
      {projects.length === 0 ? (
        emptyState
      ) : (
        <FlashList
          data={projects}
          keyExtractor={(project) => project.id}
          renderItem={renderRow}
          // By default the list keeps its first row in position and hides a project inserted above it.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom }}
        />
      )}
      {selection && (
        <>
          <ProjectOptionsSheet
            project={selection.project}
            isOpen={selection.overlay === "options"}
            onClose={closeOverlay}
            onDuplicate={() => duplication.run(selection.project)}
            onDelete={() => setSelection({ ...selection, overlay: "delete" })}
          />
          <DeleteProjectDialog
            project={selection.project}
            isOpen={selection.overlay === "delete"}
            onDeleteBackup={(backupKey) => deleteBackup(selection.project.id, backupKey)}
            onClose={closeOverlay}
          />
        </>
      )}
    </>
  );
}
