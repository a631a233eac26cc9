import { formatAngle } from "@kerf/planning";
import { router } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { Badge } from "../../components/ui/Badge";
import { IconButton } from "../../components/ui/IconButton";
import { RowCard } from "../../components/ui/RowCard";
import type { ProjectSummary } from "../../storage";
import { colors } from "../../theme";
import { ProjectBackupBadge } from "../backup/BackupBadges";
import { areOppositeLimbs } from "../keyFigures/limbSides";
import { formatRelativeDate } from "./formatRelativeDate";
import { SPECIES_ICONS } from "./speciesIcons";
import { Thumbnail } from "./Thumbnail";

interface ProjectRowProps {
  project: ProjectSummary;
  onOptionsPress: () => void;
}

export function ProjectRow({ project, onOptionsPress }: ProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const subtitle = [
    project.patientName,
    t(`common.species.${project.species}`),
    formatRelativeDate(project.updatedAt),
  ]
    .filter(Boolean)
    .join(" · ");
  const tpa = project.preopTpas.find(
    ({ limbSide }) => !areOppositeLimbs(limbSide, project.limbSide),
  );

  return (
    <RowCard
      title={project.title}
      subtitle={subtitle}
      onPress={() => router.navigate(`/projects/${project.id}`)}
      leading={
        project.thumbnailUri === null ? (
          <View className="size-[72px] items-center justify-center rounded-tile bg-accentTint">
            <Icon icon={SPECIES_ICONS[project.species]} size={30} color={colors.accentStrong} />
          </View>
        ) : (
          <Thumbnail
            projectId={project.id}
            thumbnailUri={project.thumbnailUri}
            className="size-[72px] rounded-tile"
          />
        )
      }
      badges={
        <>
          <Badge tone="accent" label={t(`common.procedure.${project.procedure}`)} />
          {project.limbSide !== "none" && (
            <Badge label={t(`common.limbSide.${project.limbSide}`)} />
          )}
          {tpa && <Badge label={t("keyFigures.tpaBadge", { angle: formatAngle(tpa.tpaDeg) })} />}
          {project.hasPostopImage && <Badge tone="success" label={t("common.phase.postop")} />}
          {project.hasUncalibratedImage && (
            <Badge tone="warning" label={t("projects.notCalibrated")} />
          )}
          <ProjectBackupBadge projectId={project.id} />
        </>
      }
      trailing={
        <IconButton
          icon={EllipsisVertical}
          label={t("projects.options", { name: project.title })}
          color="textSecondary"
          onPress={onOptionsPress}
        />
      }
    />
  );
}
