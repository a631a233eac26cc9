import type { ImageAdjustments, PixelLayer } from "@kerf/planning";
import { Canvas, Group, type SkImage } from "@shopify/react-native-skia";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";

import { type DecodedOverlay, OverlayLayers } from "./OverlayLayers";
import { RadiographLayers } from "./RadiographLayers";
import type { Viewport } from "./viewport";

interface PixelCanvasProps {
  image: SkImage;
  adjustments: ImageAdjustments;
  layers: readonly PixelLayer[];
  overlay: DecodedOverlay | null;
  viewport: DerivedValue<Viewport>;
}

/** Fills its parent with the radiograph as seen through `viewport`. */
export const PixelCanvas = memo(function PixelCanvas({
  image,
  adjustments,
  layers,
  overlay,
  viewport,
}: PixelCanvasProps): ReactElement {
  const transform = useDerivedValue(() => {
    const { scale, offsetX, offsetY } = viewport.get();
    return [{ translateX: offsetX }, { translateY: offsetY }, { scale }];
  });
  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <RadiographLayers image={image} adjustments={adjustments} layers={layers} />
        {overlay && <OverlayLayers {...overlay} />}
      </Group>
    </Canvas>
  );
});
