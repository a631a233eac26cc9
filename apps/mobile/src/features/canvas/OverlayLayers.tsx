import type { ImageAdjustments, Matrix, PixelLayer } from "@kerf/planning";
import { Group, Skia, type SkImage } from "@shopify/react-native-skia";
import { type ReactElement, useMemo } from "react";

import { RadiographLayers } from "./RadiographLayers";

/** A second radiograph, drawn over the first. */
export interface ImageOverlay {
  /** A `FileSystem` path. */
  imagePath: string;
  layers: readonly PixelLayer[];
  adjustments: ImageAdjustments;
  /** Maps the overlay's pixels to those of the image below. */
  matrix: Matrix;
  /** From 0 to 1. */
  opacity: number;
}

export interface DecodedOverlay extends Omit<ImageOverlay, "imagePath"> {
  image: SkImage;
}

/** Skia elements that draw an overlay as one translucent group, on screen or offscreen. */
export function OverlayLayers({
  image,
  layers,
  adjustments,
  matrix: { a, b, c, d, e, f },
  opacity,
}: DecodedOverlay): ReactElement {
  // The `opacity` prop of a Group does not apply to a Picture.
  const layerPaint = useMemo(() => {
    const paint = Skia.Paint();
    paint.setAlphaf(opacity);
    return paint;
  }, [opacity]);
  return (
    <Group layer={layerPaint} matrix={[a, c, e, b, d, f, 0, 0, 1]}>
      <RadiographLayers image={image} adjustments={adjustments} layers={layers} />
    </Group>
  );
}
