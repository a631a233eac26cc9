import { createDependencyCache } from "../dependencyCache";
import type { PixelLayer } from "../display/displayTypes";
import type { Polygon } from "../geometry/polygon";
import type { PlanImage } from "../plan/imageSchema";
import { computeSourceOutline } from "../plan/orientation";
import type { Plan } from "../plan/planSchema";
import { getFragmentTree } from "./fragmentTree";
import { getRegion } from "./regions";

const IMAGE_LAYER_ID = "image";

const cacheImageClips = createDependencyCache<PlanImage["cropRect"], Polygon[]>();
const cacheLayer = createDependencyCache<object, PixelLayer>();

/** Returns the uncut remainder of the image, then each fragment, in drawing order. */
export function buildPixelLayers({ image, fragments }: Plan): PixelLayer[] {
  const tree = getFragmentTree(fragments);
  const imageClips = getImageClips(image);

  function buildLayer(cacheKey: object, fragmentId: string | null): PixelLayer {
    const matrix = tree.getMatrix(fragmentId);
    const { includePolygons, excludePolygons } = getRegion(tree, fragmentId);
    const dependencies = [fragmentId, matrix, imageClips, ...includePolygons, ...excludePolygons];
    return cacheLayer(cacheKey, dependencies, () => ({
      id: fragmentId ?? IMAGE_LAYER_ID,
      matrix,
      includePolygons: [...imageClips, ...includePolygons],
      excludePolygons,
    }));
  }

  return [
    buildLayer(imageClips, null),
    ...fragments.map((fragment) => buildLayer(fragment.polygon, fragment.id)),
  ];
}

/** A freely rotated file has padding in its corners, whose colour depends on the platform. */
function getImageClips(image: PlanImage): Polygon[] {
  return cacheImageClips(image.cropRect, [image.rotationDeg, image.mirrored], () =>
    image.rotationDeg % 90 === 0 ? [] : [computeSourceOutline(image)],
  );
}
