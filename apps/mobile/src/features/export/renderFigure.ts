import type { Bounds, DisplayItem, PixelLayer, PlanImage } from "@kerf/planning";

import type { FileSystem } from "../../services/fileSystem";
import { createTemporaryPath, getProjectFilePath } from "../../storage";
import { decodeRadiograph } from "../canvas/useRadiograph";
import type { Size } from "../canvas/viewport";
import { computeFigureLayout } from "./figureLayout";
import { flattenRadiographs, type RasterOptions } from "./flattenRadiograph";
import { buildOverlay, type FigureHeading, type Overlay } from "./overlaySvg";

/** A picture and an SVG overlay that cover the same rectangle. */
export interface PlanFigure {
  /** In points; see `EXPORT_PIXELS_PER_POINT`. */
  size: Size;
  /** A PNG or JPEG in the temporary directory, which is emptied at start-up. */
  radiographPath: string;
  overlay: Overlay;
}

/** What a figure shows. Every coordinate is in the pixels of its first image. */
interface FigureContent {
  /** Bottom first. */
  radiographs: readonly { image: PlanImage; layers: readonly PixelLayer[]; opacity: number }[];
  items: readonly DisplayItem[];
  headings: readonly FigureHeading[];
  extent: Bounds;
  mmPerPx: number | null;
}

export async function renderFigure(
  { radiographs, items, headings, extent, mmPerPx }: FigureContent,
  fileSystem: FileSystem,
  options: RasterOptions,
): Promise<PlanFigure> {
  const layout = computeFigureLayout(extent, mmPerPx !== null);
  const sources = radiographs.map(({ image, layers, opacity }) => ({
    decodeImage: () =>
      decodeRadiograph(fileSystem, getProjectFilePath(image.projectId, image.processedUri)),
    adjustments: image,
    layers,
    opacity,
  }));
  const radiographPath = createTemporaryPath(options.format ?? "png");
  await fileSystem.writeBytes(radiographPath, await flattenRadiographs(sources, layout, options));

  const overlay = buildOverlay(items, layout, mmPerPx, headings);
  return { size: layout.size, radiographPath, overlay };
}
