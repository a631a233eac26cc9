import { router } from "expo-router";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { BottomSheet } from "../../components/ui/BottomSheet";
import { Card } from "../../components/ui/Card";
import { MenuRow } from "../../components/ui/MenuRow";
import type { Project } from "../../storage";

interface ProjectOptionsSheetProps {
  project: Project;
  isOpen: boolean;
  onClose: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
}

export function ProjectOptionsSheet({
  project,
  isOpen,
  onClose,
  onDuplicate,
  onDelete,
}: ProjectOptionsSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleEditPress(): void {
    onClose();
    router.navigate(`/projects/${project.id}/edit`);
  }

  function handleDuplicatePress(): void {
    onClose();
    onDuplicate();
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={project.title}>
      <ScrollView contentContainerClassName="px-5 pb-5 pt-1">
        <Card className="px-3.5 py-2">
          <MenuRow icon={Pencil} label={t("projects.actions.edit")} onPress={handleEditPress} />
          <MenuRow
            icon={Copy}
            label={t("projects.actions.duplicate")}
            onPress={handleDuplicatePress}
          />
          <MenuRow
            icon={Trash}
            label={t("projects.actions.delete")}
            isDestructive
            onPress={onDelete}
          />
        </Card>
      </ScrollView>
    </BottomSheet>
  );
}
