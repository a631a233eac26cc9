import {
  computeBounds,
  sampleArc,
  getImageCorners,
  transformPoints,
  type Bounds,
  type DisplayItem,
  type ImageSize,
  type PixelLayer,
  type Point,
  type Primitive,
} from "@kerf/planning";

function listPrimitivePoints(primitive: Primitive): readonly Point[] {
  switch (primitive.kind) {
    case "polyline":
      return primitive.points;
    case "tickMark":
      return [primitive.centre];
    case "arc":
      return sampleArc(primitive);
  }
}

export function listItemPoints({ shapes, labels }: DisplayItem): Point[] {
  const shapePoints = shapes.flatMap((shape) => shape.primitives.flatMap(listPrimitivePoints));
  return [...shapePoints, ...labels.map((label) => label.anchor)];
}

/** A layer's pixels lie inside the image and inside each of its include polygons. */
function listLayerCorners(layer: PixelLayer, imageSize: ImageSize): Point[] {
  const polygonBounds = [getImageCorners(imageSize), ...layer.includePolygons].map((polygon) =>
    computeBounds(transformPoints(layer.matrix, polygon)),
  );
  const minX = Math.max(...polygonBounds.map((bounds) => bounds.minX));
  const minY = Math.max(...polygonBounds.map((bounds) => bounds.minY));
  const maxX = Math.min(...polygonBounds.map((bounds) => bounds.maxX));
  const maxY = Math.min(...polygonBounds.map((bounds) => bounds.maxY));
  if (minX >= maxX || minY >= maxY) return [];
  return [
    { x: minX, y: minY },
    { x: maxX, y: maxY },
  ];
}

/** Returns the bounds, in image pixels, of the image and of whatever is drawn outside it. */
export function computePlanExtent(
  imageSize: ImageSize,
  layers: readonly PixelLayer[],
  items: readonly DisplayItem[],
): Bounds {
  return computeBounds([
    ...getImageCorners(imageSize),
    ...layers.flatMap((layer) => listLayerCorners(layer, imageSize)),
    ...items.flatMap(listItemPoints),
  ]);
}
