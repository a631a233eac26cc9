import type { Point } from "@kerf/planning";
import { type Bounds, computePaddedBounds } from "./outline";

export interface DistanceField {
  bounds: Bounds;
  /** Returns the distance to the outline: positive inside it, negative outside. */
  sampleDepth(x: number, y: number): number;
}

/** Computes exact signed distances on a grid of pitch `cellSize` and interpolates between them. */
export function createDistanceField(polygon: readonly Point[], cellSize: number): DistanceField {
  const bounds = computePaddedBounds(polygon, 2 * cellSize);
  const columnCount = Math.ceil((bounds.right - bounds.left) / cellSize) + 1;
  const rowCount = Math.ceil((bounds.bottom - bounds.top) / cellSize) + 1;
  const depths = Float32Array.from({ length: columnCount * rowCount }, (_, index) =>
    computeSignedDistance(
      polygon,
      bounds.left + (index % columnCount) * cellSize,
      bounds.top + Math.floor(index / columnCount) * cellSize,
    ),
  );

  function sampleDepth(x: number, y: number): number {
    const gridX = (x - bounds.left) / cellSize;
    const gridY = (y - bounds.top) / cellSize;
    if (gridX < 0 || gridY < 0 || gridX >= columnCount - 1 || gridY >= rowCount - 1) {
      return -Infinity;
    }
    const column = Math.floor(gridX);
    const row = Math.floor(gridY);
    const weightX = gridX - column;
    const weightY = gridY - row;
    const topIndex = row * columnCount + column;
    const bottomIndex = topIndex + columnCount;
    const top = depths[topIndex]! * (1 - weightX) + depths[topIndex + 1]! * weightX;
    const bottom = depths[bottomIndex]! * (1 - weightX) + depths[bottomIndex + 1]! * weightX;
    return top * (1 - weightY) + bottom * weightY;
  }

  return { bounds, sampleDepth };
}

function computeSignedDistance(polygon: readonly Point[], x: number, y: number): number {
  let minimumSquaredDistance = Infinity;
  let isInside = false;
  let start = polygon.at(-1)!;
  for (const end of polygon) {
    const edgeX = end.x - start.x;
    const edgeY = end.y - start.y;
    const offsetX = x - start.x;
    const offsetY = y - start.y;
    const projection = (offsetX * edgeX + offsetY * edgeY) / (edgeX * edgeX + edgeY * edgeY);
    const fraction = Math.min(1, Math.max(0, projection));
    const squaredDistance = (offsetX - edgeX * fraction) ** 2 + (offsetY - edgeY * fraction) ** 2;
    if (squaredDistance < minimumSquaredDistance) minimumSquaredDistance = squaredDistance;
    const crossesRow = start.y > y !== end.y > y;
    if (crossesRow && offsetX < (edgeX * offsetY) / edgeY) isInside = !isInside;
    start = end;
  }
  return (isInside ? 1 : -1) * Math.sqrt(minimumSquaredDistance);
}
