import { createDependencyCache } from "../dependencyCache";
import type { Point } from "../geometry/point";
import {
  doBoundsOverlap,
  getPolygonBounds,
  isPointInPolygon,
  type Polygon,
} from "../geometry/polygon";
import type { CutFragment } from "../plan/planSchema";
import type { FragmentTree } from "./fragmentTree";

/** The uncut-image pixels inside every `includePolygons` and no `excludePolygons` entry. */
export interface Region {
  includePolygons: readonly Polygon[];
  excludePolygons: readonly Polygon[];
}

interface RegionNode extends Region {
  /** The fragment that this one took its pixels from; null is the image. */
  sourceId: string | null;
  excludePolygons: Polygon[];
  /** The entries of `excludePolygons` that a later child with `sharesPixels` may overlap. */
  sharedPolygons: Set<Polygon>;
}

type RegionMap = ReadonlyMap<string | null, RegionNode>;

const cacheRegionsByTree = createDependencyCache<FragmentTree, RegionMap>();
const cacheRegionsByOutlines = createDependencyCache<object, RegionMap>();

/** Returns the pixels that `fragmentId` holds, after later cuts have taken theirs. */
export function getRegion(tree: FragmentTree, fragmentId: string | null): RegionNode {
  const region = getRegions(tree).get(fragmentId);
  if (region === undefined) throw new Error(`fragmentId ${fragmentId} is not in the plan`);
  return region;
}

export function isPointInRegion(uncutPoint: Point, region: Region): boolean {
  const containsPoint = (polygon: Polygon) => isPointInPolygon(uncutPoint, polygon);
  // The fragment's own polygon is last, and rejects most points without a test of its ancestors.
  return (
    region.includePolygons.findLast((polygon) => !containsPoint(polygon)) === undefined &&
    !region.excludePolygons.some(containsPoint)
  );
}

function getRegions(tree: FragmentTree): RegionMap {
  // Moving a fragment makes a new tree with the same outlines, and so the same regions.
  return cacheRegionsByTree(tree, [], () =>
    cacheRegionsByOutlines(
      tree.fragments[0]?.polygon ?? tree,
      tree.fragments.flatMap(({ id, parentId, polygon, excisedPolygon }) => [
        id,
        parentId,
        polygon,
        excisedPolygon,
      ]),
      () => computeRegions(tree),
    ),
  );
}

/** Replays the cuts in order of creation: each takes its pixels from what its source still holds. */
function computeRegions(tree: FragmentTree): RegionMap {
  const imageRegion: RegionNode = {
    sourceId: null,
    includePolygons: [],
    excludePolygons: [],
    sharedPolygons: new Set(),
  };
  const regions = new Map<string | null, RegionNode>([[null, imageRegion]]);
  for (const fragment of tree.fragments) {
    // A wedge that adopted this fragment is newer than it, and is not where its pixels came from.
    let sourceId = fragment.parentId;
    while (sourceId !== null && !regions.has(sourceId))
      sourceId = tree.getFragment(sourceId).parentId;
    const source = regions.get(sourceId) ?? imageRegion;

    regions.set(fragment.id, {
      ...cutRegion(source, fragment),
      sourceId,
      sharedPolygons: new Set(),
    });
    source.excludePolygons.push(fragment.polygon);
    if (fragment.excisedPolygon !== null) source.excludePolygons.push(fragment.excisedPolygon);
    if (fragment.sharesPixels) source.sharedPolygons.add(fragment.polygon);
  }
  return regions;
}

function cutRegion(source: RegionNode, fragment: CutFragment): Pick<RegionNode, keyof Region> {
  const bounds = getPolygonBounds(fragment.polygon);
  return {
    includePolygons: [...source.includePolygons, fragment.polygon],
    excludePolygons: source.excludePolygons.filter(
      (polygon) =>
        doBoundsOverlap(bounds, getPolygonBounds(polygon)) &&
        !(fragment.sharesPixels && source.sharedPolygons.has(polygon)),
    ),
  };
}
