import type { PlanImage } from "@kerf/planning";
import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { BottomSheet } from "../../components/ui/BottomSheet";
import { RowCard } from "../../components/ui/RowCard";
import { ActionTile } from "./ActionTile";
import { ImageBadges } from "./ImageBadges";
import { Thumbnail } from "./Thumbnail";

/** Opens the share screen, after asking for the image if there are several. */
export function SharePlanTile({ images }: { images: PlanImage[] }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openShareScreen(image: PlanImage): void {
    setIsSheetOpen(false);
    router.navigate(`/images/${image.id}/share`);
  }

  function handleTilePress(): void {
    const [firstImage] = images;
    if (firstImage && images.length === 1) openShareScreen(firstImage);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <ActionTile
        icon={Share}
        label={t("projects.detail.share")}
        disabledReason={images.length === 0 ? t("projects.detail.shareNeedsImage") : undefined}
        onPress={handleTilePress}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("projects.detail.shareTitle")}
      >
        <ScrollView contentContainerClassName="gap-3 px-5 pb-5 pt-1">
          {images.map((image) => (
            <RowCard
              key={image.id}
              title={image.name}
              leading={
                <Thumbnail
                  projectId={image.projectId}
                  thumbnailUri={image.thumbnailUri}
                  className="size-14 rounded-tile"
                />
              }
              badges={<ImageBadges image={image} />}
              onPress={() => openShareScreen(image)}
            />
          ))}
        </ScrollView>
      </BottomSheet>
    </>
  );
}
