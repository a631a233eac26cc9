import type { PlanImage } from "@kerf/planning";
import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsLargeText } from "../../components/hooks/useIsLargeText";
import { useStorage } from "../../storage";
import { DeleteDialog } from "./DeleteDialog";
import { ImageCard } from "./ImageCard";
import { ImageOptionsSheet } from "./ImageOptionsSheet";
import { RenameImageDialog } from "./RenameImageDialog";

interface Selection {
  imageId: string;
  overlay: "options" | "rename" | "delete" | null;
}

export function ImageGrid({ images }: { images: PlanImage[] }): ReactElement {
  const { t } = useTranslation();
  const storage = useStorage();
  const cardWidth = useIsLargeText() ? "100%" : "50%";
  const [selection, setSelection] = useState<Selection | null>(null);
  const selectedImage = images.find(({ id }) => id === selection?.imageId);
  const setOverlay = (overlay: Selection["overlay"]) =>
    setSelection((current) => current && { ...current, overlay });
  const closeOverlay = () => setOverlay(null);

  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {images.map((image) => (
        <View key={image.id} className="p-1.5" style={{ width: cardWidth }}>
          <ImageCard
            image={image}
            onOptionsPress={() => setSelection({ imageId: image.id, overlay: "options" })}
          />
        </View>
      ))}
      {selection && selectedImage && (
        <Fragment key={selectedImage.id}>
          <ImageOptionsSheet
            image={selectedImage}
            isOpen={selection.overlay === "options"}
            onClose={closeOverlay}
            onRename={() => setOverlay("rename")}
            onDelete={() => setOverlay("delete")}
          />
          {selection.overlay === "rename" && (
            <RenameImageDialog image={selectedImage} onClose={closeOverlay} />
          )}
          <DeleteDialog
            isOpen={selection.overlay === "delete"}
            title={t("projects.image.deleteTitle")}
            message={t("projects.image.deleteMessage", { name: selectedImage.name })}
            onDelete={() => storage.deleteImage(selectedImage.projectId, selectedImage.id)}
            onClose={closeOverlay}
          />
        </Fragment>
      )}
    </View>
  );
}
