import { buildDisplayList, buildPixelLayers, type Bounds, type Plan } from "@kerf/planning";

import type { FileSystem } from "../../services/fileSystem";
import type { RasterOptions } from "./flattenRadiograph";
import { computePlanExtent } from "./planExtent";
import { renderFigure, type PlanFigure } from "./renderFigure";

export type { PlanFigure };

interface PlanFigureOptions extends RasterOptions {
  /** The part to show, in image pixels. Defaults to the image and all that is drawn outside it. */
  extent?: Bounds;
}

export function renderPlanFigure(
  plan: Plan,
  fileSystem: FileSystem,
  options: PlanFigureOptions = {},
): Promise<PlanFigure> {
  const { image } = plan;
  const layers = buildPixelLayers(plan);
  const items = buildDisplayList(plan);
  const content = {
    radiographs: [{ image, layers, opacity: 1 }],
    items,
    headings: [],
    extent: options.extent ?? computePlanExtent(image, layers, items),
    mmPerPx: image.mmPerPx,
  };
  return renderFigure(content, fileSystem, options);
}
