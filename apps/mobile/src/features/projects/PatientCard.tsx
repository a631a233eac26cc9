import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../components/ui/Badge";
import { Card } from "../../components/ui/Card";
import { FramedIcon } from "../../components/ui/FramedIcon";
import { Text } from "../../components/ui/Text";
import type { Project } from "../../storage";
import { ProjectBackupBadge } from "../backup/BackupBadges";
import { BackupProblemNotice } from "../backup/BackupProblemNotice";
import { SPECIES_ICONS } from "./speciesIcons";

export function PatientCard({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <FramedIcon icon={SPECIES_ICONS[project.species]} />
        <View className="flex-1 gap-1.5">
          <Text variant="title">{project.patientName ?? t("projects.detail.unnamedPatient")}</Text>
          <View className="flex-row flex-wrap gap-1.5">
            <Badge label={t(`common.species.${project.species}`)} />
            {project.bodyWeightKg !== null && (
              <Badge label={t("projects.detail.bodyWeight", { weight: project.bodyWeightKg })} />
            )}
            {project.limbSide !== "none" && (
              <Badge label={t(`common.limbSide.${project.limbSide}`)} />
            )}
            <Badge tone="accent" label={t(`common.procedure.${project.procedure}`)} />
            <ProjectBackupBadge projectId={project.id} />
          </View>
        </View>
      </View>
      <BackupProblemNotice projectId={project.id} />
    </Card>
  );
}
