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
  return (
    region.includePolygons.every((polygon) => isPointInPolygon(uncutPoint, polygon)) &&
    !region.excludePolygons.some((polygon) => isPointInPolygon(uncutPoint, polygon))
  );
}

function getRegions(tree: FragmentTree): RegionMap {
  // Moving a fragment makes a new tree with the same outlines, and so the same regions.
  return cacheRegionsByTree(tree, [], () =>
    cacheRegionsByOutlines(
      tree.fragments[0]?.polygon ?? tree,
      tree.fragments.flatMap(({ id, parentId, polygon }) => [id, parentId, polygon]),
      () => computeRegions(tree),
    ),
  );
}

/** Replays the cuts in order of creation: each takes its pixels from what its source still holds. */
function computeRegions(tree: FragmentTree): RegionMap {
  const regions = new Map<string | null, RegionNode>([
    [null, { sourceId: null, includePolygons: [], excludePolygons: [] }],
  ]);
  for (const fragment of tree.fragments) {
    const source = regions.get(fragment.parentId);
    if (source === undefined) throw new Error(`parentId ${fragment.parentId} is not in the plan`);
    regions.set(fragment.id, cutRegion(source, fragment));
    source.excludePolygons.push(fragment.polygon);
  }
  return regions;
}

function cutRegion(source: Region, fragment: CutFragment): RegionNode {
  const bounds = getPolygonBounds(fragment.polygon);
  return {
    sourceId: fragment.parentId,
    includePolygons: [...source.includePolygons, fragment.polygon],
    excludePolygons: source.excludePolygons.filter((polygon) =>
      doBoundsOverlap(bounds, getPolygonBounds(polygon)),
    ),
  };
}
