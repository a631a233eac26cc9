import type { PixelLayer, Point } from "@kerf/planning";
import {
  ClipOp,
  createPicture,
  FilterMode,
  Group,
  MipmapMode,
  Picture,
  type SkCanvas,
  Skia,
  type SkImage,
} from "@shopify/react-native-skia";
import { type ReactElement, useMemo } from "react";

function clipToPolygon(canvas: SkCanvas, polygon: readonly Point[], operation: ClipOp): void {
  const path = Skia.Path.Polygon([...polygon], true);
  // Anti-aliasing would dim each boundary pixel in both the fragment and its parent, leaving a
  // seam that looks like a fracture line. The `clip` prop of a Group is always anti-aliased.
  canvas.clipPath(path, operation, false);
  path.dispose();
}

function LayerPicture({ image, layer }: { image: SkImage; layer: PixelLayer }): ReactElement {
  const { includePolygons, excludePolygons } = layer;
  const { a, b, c, d, e, f } = layer.matrix;
  // Recorded without the matrix, because Skia may cull a picture's content at negative coordinates.
  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        for (const polygon of includePolygons) clipToPolygon(canvas, polygon, ClipOp.Intersect);
        for (const polygon of excludePolygons) clipToPolygon(canvas, polygon, ClipOp.Difference);
        canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear);
      }),
    [image, includePolygons, excludePolygons],
  );
  return (
    <Group matrix={[a, c, e, b, d, f, 0, 0, 1]}>
      <Picture picture={picture} />
    </Group>
  );
}

interface RadiographLayersProps {
  image: SkImage;
  /** Bottom first. */
  layers: readonly PixelLayer[];
}

/** Skia elements that draw a radiograph and its fragments in image pixels, on screen or offscreen. */
export function RadiographLayers({ image, layers }: RadiographLayersProps): ReactElement {
  return (
    <>
      {layers.map((layer) => (
        <LayerPicture key={layer.id} image={image} layer={layer} />
      ))}
    </>
  );
}
