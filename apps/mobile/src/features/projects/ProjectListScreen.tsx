import { router } from "expo-router";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Import from "lucide-react-native/icons/import";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { FloatingAction } from "../../components/layout/FloatingAction";
import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";
import { Button } from "../../components/ui/Button";
import { EmptyState } from "../../components/ui/EmptyState";
import { useProjectList, useStorage } from "../../storage";
import { OverallBackupBadge } from "../backup/BackupBadges";
import { filterProjects, type ProjectFilter } from "./filterProjects";
import { ProjectFilterBar } from "./ProjectFilterBar";
import { ProjectList } from "./ProjectList";
import { UnreadableNotice } from "./UnreadableNotice";
import { BundleImportNotice } from "../bundle/BundleImportNotice";
import { useBundleImport } from "../bundle/useBundleImport";
import { IconButton } from "../../components/ui/IconButton";
import { NewCodeNotice } from "../backup/NewCodeNotice";

const EMPTY_FILTER: ProjectFilter = { query: "", procedure: null };
const FLOATING_BUTTON_CLEARANCE_PT = 96;

export function ProjectListScreen(): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const { projects, unreadableProjectIds } = useProjectList();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const bundleImport = useBundleImport();
  const hasProjects = projects.length > 0;
  const matchingProjects = filterProjects(projects, filter);

  function handleNewProjectPress(): void {
    // A filter that is left in place could hide the new project.
    setFilter(EMPTY_FILTER);
    router.navigate("/projects/new");
  }

  const newProjectButton = (
    <Button icon={Plus} label={t("projects.list.newProject")} onPress={handleNewProjectPress} />
  );

  const emptyState = (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: hasProjects ? 0 : 1,
        paddingBottom: FLOATING_BUTTON_CLEARANCE_PT,
      }}
    >
      {hasProjects ? (
        <EmptyState
          icon={SearchX}
          title={t("projects.list.noResults.title")}
          message={t("projects.list.noResults.message")}
        >
          <Button
            variant="secondary"
            label={t("projects.list.noResults.clear")}
            onPress={() => setFilter(EMPTY_FILTER)}
          />
          {newProjectButton}
        </EmptyState>
      ) : (
        <EmptyState
          icon={FolderOpen}
          title={t("projects.list.empty.title")}
          message={t("projects.list.empty.message")}
        >
          {newProjectButton}
          <Button
            variant="text"
            label={t("backup.entry.open")}
            onPress={() => router.navigate("/backups/restore")}
          />
        </EmptyState>
      )}
    </ScrollView>
  );

  return (
    <Screen>
      <TabHeader
        title={t("projects.list.title")}
        actions={
          <>
            <OverallBackupBadge />
            <IconButton
              icon={Import}
              label={t("bundle.import")}
              isDisabled={bundleImport.isPending}
              onPress={bundleImport.start}
            />
          </>
        }
      />
      <NewCodeNotice />
      <BundleImportNotice bundleImport={bundleImport} />
      {unreadableProjectIds.length > 0 && (
        <View className="px-5 pt-4">
          <UnreadableNotice
            subject="project"
            ids={unreadableProjectIds}
            onDelete={storage.deleteProject}
          />
        </View>
      )}
      {hasProjects && <ProjectFilterBar filter={filter} onChange={setFilter} />}
      <ProjectList
        projects={matchingProjects}
        emptyState={emptyState}
        paddingBottom={FLOATING_BUTTON_CLEARANCE_PT}
      />
      {matchingProjects.length > 0 && <FloatingAction>{newProjectButton}</FloatingAction>}
    </Screen>
  );
}
