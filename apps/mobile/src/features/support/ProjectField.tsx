import { FlashList } from "@shopify/flash-list";
import Folder from "lucide-react-native/icons/folder";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { BottomSheet } from "../../components/ui/BottomSheet";
import { Field } from "../../components/ui/Field";
import { FramedIcon } from "../../components/ui/FramedIcon";
import { RowCard } from "../../components/ui/RowCard";
import { useProjectList, type ProjectSummary } from "../../storage";
import { Thumbnail } from "../projects/Thumbnail";

interface ProjectOptionProps {
  project: ProjectSummary | null;
  /** Given for a row of the sheet, which has no chevron. */
  isSelected?: boolean;
  onPress: () => void;
}

function ProjectOption({ project, isSelected, onPress }: ProjectOptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard
      title={project?.title ?? t("support.form.noProject")}
      subtitle={project?.patientName ?? undefined}
      leading={
        project?.thumbnailUri ? (
          <Thumbnail
            projectId={project.id}
            thumbnailUri={project.thumbnailUri}
            className="size-11 rounded-tile"
          />
        ) : (
          <FramedIcon icon={Folder} tone={project ? "accent" : "neutral"} />
        )
      }
      trailing={isSelected === undefined ? undefined : null}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

interface ProjectFieldProps {
  projectId: string | null;
  onChange: (projectId: string | null) => void;
}

/** Renders nothing while there is no project to choose. */
export function ProjectField({ projectId, onChange }: ProjectFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { projects } = useProjectList();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (projects.length === 0) return null;

  const selectedProject = projects.find(({ id }) => id === projectId) ?? null;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectProject(project: ProjectSummary | null): void {
    setIsSheetOpen(false);
    if (project !== selectedProject) onChange(project?.id ?? null);
  }

  const renderOption = (project: ProjectSummary | null) => (
    <View className="px-5 py-1.5">
      <ProjectOption
        project={project}
        isSelected={project === selectedProject}
        onPress={() => selectProject(project)}
      />
    </View>
  );

  return (
    <Field label={t("support.form.project")} hint={t("support.form.optional")}>
      <ProjectOption project={selectedProject} onPress={openSheet} />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("support.form.chooseProject")}
        height="70%"
      >
        <FlashList
          data={projects}
          keyExtractor={(project) => project.id}
          ListHeaderComponent={renderOption(null)}
          renderItem={({ item }) => renderOption(item)}
        />
      </BottomSheet>
    </Field>
  );
}
