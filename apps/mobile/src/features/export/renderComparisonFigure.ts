import {
  buildDisplayList,
  buildPixelLayers,
  composeMatrices,
  computeBounds,
  computeComparisonMatrix,
  createTranslationMatrix,
  getImageCorners,
  transformPoints,
  type Bounds,
  type Matrix,
  type Phase,
  type Plan,
  type PlanImage,
} from "@kerf/planning";

import { i18n } from "../../i18n";
import type { FileSystem } from "../../services/fileSystem";
import type { RasterOptions } from "./flattenRadiograph";
import type { FigureHeading } from "./overlaySvg";
import { computePlanExtent } from "./planExtent";
import { renderFigure, type PlanFigure } from "./renderFigure";

/** The gap between two images side by side, as a fraction of the preop image's width. */
const GAP_FRACTION = 0.03;

export interface Comparison {
  /** Drawn with its plan. Pass the result of `createUncutPlan` for the uncut image. */
  preop: Plan;
  /** Only its radiograph is drawn. */
  postop: Plan;
  mode: "overlay" | "sideBySide";
  /** Of the postop image in an overlay, from 0 to 100. */
  opacity: number;
}

function computeImageBounds(image: PlanImage, matrix: Matrix): Bounds {
  return computeBounds(transformPoints(matrix, getImageCorners(image)));
}

/** Moves the aligned postop image to the right of the preop image, so that landmarks stay level. */
function computeSideBySideMatrix(image: PlanImage, matrix: Matrix, preopBounds: Bounds): Matrix {
  const gapPx = GAP_FRACTION * (preopBounds.maxX - preopBounds.minX);
  const x = preopBounds.maxX + gapPx - computeImageBounds(image, matrix).minX;
  return composeMatrices(matrix, createTranslationMatrix({ x, y: 0 }));
}

function createHeading(phase: Phase, { minX, maxX }: Bounds, y: number): FigureHeading {
  return { text: i18n.t(`common.phase.${phase}`), anchor: { x: (minX + maxX) / 2, y } };
}

export function renderComparisonFigure(
  { preop, postop, mode, opacity }: Comparison,
  fileSystem: FileSystem,
  options: RasterOptions = {},
): Promise<PlanFigure> {
  const isOverlay = mode === "overlay";
  const preopLayers = buildPixelLayers(preop);
  const items = buildDisplayList(preop);
  const preopBounds = computePlanExtent(preop.image, preopLayers, items);

  const alignment = computeComparisonMatrix(preop.image, postop.image);
  const matrix = isOverlay
    ? alignment
    : computeSideBySideMatrix(postop.image, alignment, preopBounds);
  const postopLayers = buildPixelLayers({ ...postop, fragments: [] }).map((layer) => ({
    ...layer,
    matrix,
  }));
  const postopBounds = computeImageBounds(postop.image, matrix);

  const extent = computeBounds(
    [preopBounds, postopBounds].flatMap(({ minX, minY, maxX, maxY }) => [
      { x: minX, y: minY },
      { x: maxX, y: maxY },
    ]),
  );
  const headings = [
    createHeading("preop", preopBounds, extent.minY),
    createHeading("postop", postopBounds, extent.minY),
  ];
  const content = {
    radiographs: [
      { image: preop.image, layers: preopLayers, opacity: 1 },
      { image: postop.image, layers: postopLayers, opacity: isOverlay ? opacity / 100 : 1 },
    ],
    items,
    headings: isOverlay ? [] : headings,
    extent,
    mmPerPx: preop.image.mmPerPx,
  };
  return renderFigure(content, fileSystem, options);
}
