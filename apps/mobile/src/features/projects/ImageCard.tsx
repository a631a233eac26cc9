import { findScaleProblem, type PlanImage } from "@kerf/planning";
import { router } from "expo-router";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { Badge } from "../../components/ui/Badge";
import { Card } from "../../components/ui/Card";
import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";
import { formatRelativeDate } from "./formatRelativeDate";
import { ImageBadges } from "./ImageBadges";
import { Thumbnail } from "./Thumbnail";

interface ImageCardProps {
  image: PlanImage;
  onOptionsPress: () => void;
}

export function ImageCard({ image, onOptionsPress }: ImageCardProps): ReactElement {
  const { t } = useTranslation();
  const scaleProblem = findScaleProblem(image);
  const date = formatRelativeDate(image.createdAt);

  return (
    <Card className="" layoutStyle={{ flexGrow: 1 }}>
      <Pressable
        role="button"
        onPress={() => router.navigate(`/images/${image.id}`)}
        className="active:opacity-70"
      >
        <Thumbnail
          projectId={image.projectId}
          thumbnailUri={image.thumbnailUri}
          className="aspect-square"
        />
        <View className="px-3 pb-3 pt-2.5">
          <Text variant="title" numberOfLines={2}>
            {image.name}
          </Text>
          <Text variant="secondary">
            {scaleProblem === null ? `${t("projects.calibrated")} · ${date}` : date}
          </Text>
          {scaleProblem !== null && (
            <View className="mt-1.5">
              <Badge tone="warning" icon={TriangleAlert} label={t(`planner.${scaleProblem}`)} />
            </View>
          )}
          {image.isUncorrectedPhoto && (
            <View className="mt-1.5">
              <Badge tone="warning" label={t("imageImport.uncorrectedPhoto")} />
            </View>
          )}
        </View>
        <View className="absolute left-2.5 right-11 top-2.5 flex-row flex-wrap gap-1">
          <ImageBadges image={image} />
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t("projects.options", { name: image.name })}
        onPress={() => onOptionsPress()}
        className="absolute right-0 top-0 size-11 items-center justify-center active:opacity-60"
      >
        <View className="size-7 items-center justify-center rounded-full bg-canvas-labelBackground">
          <Icon icon={EllipsisVertical} size={18} color={colors.onPrimary} />
        </View>
      </Pressable>
    </Card>
  );
}
