import { isImageCalibrated, type CalibratedImage, type PlanImage } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { BottomSheet } from "../../components/ui/BottomSheet";
import { RowCard } from "../../components/ui/RowCard";
import { ImageBadges } from "../projects/ImageBadges";
import { Thumbnail } from "../projects/Thumbnail";

interface TemplateImageSheetProps {
  isOpen: boolean;
  images: readonly PlanImage[];
  selectedImageId: string | undefined;
  onSelect: (image: CalibratedImage) => void;
  onClose: () => void;
}

export function TemplateImageSheet({
  isOpen,
  images,
  selectedImageId,
  onSelect,
  onClose,
}: TemplateImageSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("limbTemplate.sheetTitle")}
      appearance="dark"
    >
      <ScrollView contentContainerClassName="gap-2.5 px-5 pb-5 pt-1">
        {images.map((image) => (
          <RowCard
            key={image.id}
            title={image.name}
            subtitle={isImageCalibrated(image) ? undefined : t("limbTemplate.calibrateFirst")}
            leading={
              <Thumbnail
                projectId={image.projectId}
                thumbnailUri={image.thumbnailUri}
                className="size-16 rounded-tile"
              />
            }
            badges={<ImageBadges image={image} />}
            trailing={null}
            isSelected={image.id === selectedImageId}
            isDisabled={!isImageCalibrated(image)}
            onPress={() => {
              if (isImageCalibrated(image)) onSelect(image);
            }}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
