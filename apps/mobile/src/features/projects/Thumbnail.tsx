import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useProjectFileUri } from "../../storage";

interface ThumbnailProps {
  projectId: string;
  thumbnailUri: string;
  /** Sets the size and radius. */
  className: string;
}

/** Keeps the top of a tall image, where a limb radiograph has its proximal joint. */
export function Thumbnail({ projectId, thumbnailUri, className }: ThumbnailProps): ReactElement {
  const uri = useProjectFileUri(projectId, thumbnailUri);
  return (
    <View aria-hidden className={`overflow-hidden bg-canvas-background ${className}`}>
      {/* A disk cache would keep the patient's image after its project is deleted. */}
      <Image
        source={uri}
        recyclingKey={uri}
        cachePolicy="memory"
        contentFit="cover"
        contentPosition="top"
        style={{ flex: 1 }}
      />
    </View>
  );
}
