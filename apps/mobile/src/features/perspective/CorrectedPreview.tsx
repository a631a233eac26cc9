import {
  DEFAULT_IMAGE_ADJUSTMENTS,
  IDENTITY_MATRIX,
  type PerspectiveCorrection,
  type PixelLayer,
} from "@kerf/planning";
import { Canvas, Group, type SkImage } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RadiographLayers } from "../canvas/RadiographLayers";

export const UNCUT_LAYERS: PixelLayer[] = [
  { id: "source", matrix: IDENTITY_MATRIX, includePolygons: [], excludePolygons: [] },
];

interface CorrectedPreviewProps {
  image: SkImage;
  correction: PerspectiveCorrection;
  /** The side of the square in which the result is centred. */
  sidePt: number;
}

export function CorrectedPreview({
  image,
  correction,
  sidePt,
}: CorrectedPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { homographyMatrix, widthPx, heightPx } = correction;
  const scale = sidePt / Math.max(widthPx, heightPx);
  const transform = [
    { translateX: (sidePt - widthPx * scale) / 2 },
    { translateY: (sidePt - heightPx * scale) / 2 },
    { scale },
  ];
  return (
    <View accessible role="img" aria-label={t("perspective.preview")}>
      <Canvas colorSpace="srgb" style={{ width: sidePt, height: sidePt }}>
        <Group transform={transform}>
          <Group clip={{ x: 0, y: 0, width: widthPx, height: heightPx }}>
            <Group matrix={homographyMatrix}>
              <RadiographLayers
                image={image}
                adjustments={DEFAULT_IMAGE_ADJUSTMENTS}
                layers={UNCUT_LAYERS}
              />
            </Group>
          </Group>
        </Group>
      </Canvas>
    </View>
  );
}
