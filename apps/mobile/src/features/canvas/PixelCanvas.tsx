import type { ImageAdjustments, PixelLayer } from "@kerf/planning";
import { Canvas, Group, type SkImage } from "@shopify/react-native-skia";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";

import { RadiographLayers } from "./RadiographLayers";
import type { Viewport } from "./viewport";

interface PixelCanvasProps {
  image: SkImage;
  adjustments: ImageAdjustments;
  layers: readonly PixelLayer[];
  viewport: DerivedValue<Viewport>;
}

/** Fills its parent with the radiograph as seen through `viewport`. */
export const PixelCanvas = memo(function PixelCanvas({
  image,
  adjustments,
  layers,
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
      </Group>
    </Canvas>
  );
});
