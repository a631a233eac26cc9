import type { ImageAdjustments, PixelLayer, Point } from "@kerf/planning";
import {
  ClipOp,
  createPicture,
  Group,
  Picture,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkRect,
} from "@shopify/react-native-skia";
import { type ReactElement, useEffect, useMemo } from "react";

import { colors } from "../../theme/tokens";
import { createRadiographPaint } from "./radiographPaint";

/** A frame that is already queued may still draw a replaced picture. */
const DISPOSAL_DELAY_MS = 2000;

function clipToPolygon(canvas: SkCanvas, polygon: readonly Point[], operation: ClipOp): void {
  const path = Skia.Path.Polygon([...polygon], true);
  // Anti-aliasing would dim each boundary pixel in both the fragment and its parent, leaving a
  // seam that looks like a fracture line. The `clip` prop of a Group is always anti-aliased.
  canvas.clipPath(path, operation, false);
  path.dispose();
}

/** Bone is dark in an inverted image, where a black gap would look like the fragment that left it. */
function fillInvertedGaps(
  canvas: SkCanvas,
  gaps: PixelLayer["excludePolygons"],
  bounds: SkRect,
): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors.canvas.invertedBackground));
  for (const gap of gaps) {
    canvas.save();
    clipToPolygon(canvas, gap, ClipOp.Intersect);
    canvas.drawRect(bounds, paint);
    canvas.restore();
  }
  paint.dispose();
}

interface LayerPictureProps {
  image: SkImage;
  adjustments: ImageAdjustments;
  layer: PixelLayer;
  /** The bottom layer also fills the gaps that fragments leave. */
  isBottomLayer: boolean;
}

function LayerPicture({
  image,
  adjustments,
  layer,
  isBottomLayer,
}: LayerPictureProps): ReactElement {
  const { includePolygons, excludePolygons } = layer;
  const { a, b, c, d, e, f } = layer.matrix;
  // Recorded without the matrix, because Skia may cull a picture's content at negative coordinates.
  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        const bounds = Skia.XYWHRect(0, 0, image.width(), image.height());
        for (const polygon of includePolygons) clipToPolygon(canvas, polygon, ClipOp.Intersect);
        if (isBottomLayer && adjustments.inverted)
          fillInvertedGaps(canvas, excludePolygons, bounds);
        for (const polygon of excludePolygons) clipToPolygon(canvas, polygon, ClipOp.Difference);
        const paint = createRadiographPaint(image, adjustments);
        canvas.drawRect(bounds, paint);
        paint.dispose();
      }),
    [image, adjustments, includePolygons, excludePolygons, isBottomLayer],
  );
  // A picture retains its image, whose size the garbage collector does not see.
  useEffect(() => () => void setTimeout(() => picture.dispose(), DISPOSAL_DELAY_MS), [picture]);
  return (
    <Group matrix={[a, c, e, b, d, f, 0, 0, 1]}>
      <Picture picture={picture} />
    </Group>
  );
}

interface RadiographLayersProps {
  image: SkImage;
  adjustments: ImageAdjustments;
  /** Bottom first. */
  layers: readonly PixelLayer[];
}

/** Skia elements that draw a radiograph and its fragments in image pixels, on screen or offscreen. */
export function RadiographLayers({
  image,
  adjustments,
  layers,
}: RadiographLayersProps): ReactElement {
  return (
    <>
      {layers.map((layer, index) => (
        <LayerPicture
          key={layer.id}
          image={image}
          adjustments={adjustments}
          layer={layer}
          isBottomLayer={index === 0}
        />
      ))}
    </>
  );
}
