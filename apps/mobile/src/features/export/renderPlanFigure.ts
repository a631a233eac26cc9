import { buildDisplayList, buildPixelLayers, type Plan } from "@kerf/planning";

import type { FileSystem } from "../../services/fileSystem";
import { createTemporaryPath, getProjectFilePath } from "../../storage";
import { decodeRadiograph } from "../canvas/useRadiograph";
import type { Size } from "../canvas/viewport";
import { computeFigureLayout } from "./figureLayout";
import { flattenRadiograph } from "./flattenRadiograph";
import { buildOverlay, type Overlay } from "./overlaySvg";
import { computePlanExtent } from "./planExtent";

/** A plan as a picture and an SVG overlay that cover the same rectangle. */
export interface PlanFigure {
  /** In points; see `EXPORT_PIXELS_PER_POINT`. */
  size: Size;
  /** A PNG in the temporary directory, which is emptied at start-up. */
  radiographPath: string;
  overlay: Overlay;
}

export async function renderPlanFigure(plan: Plan, fileSystem: FileSystem): Promise<PlanFigure> {
  const { projectId, processedUri, mmPerPx } = plan.image;
  const layers = buildPixelLayers(plan);
  const items = buildDisplayList(plan);
  const extent = computePlanExtent(plan.image, layers, items);
  const layout = computeFigureLayout(extent, mmPerPx !== null);

  const image = await decodeRadiograph(fileSystem, getProjectFilePath(projectId, processedUri));
  const pngBytes = await flattenRadiograph(image, plan.image, layers, layout).finally(() =>
    image.dispose(),
  );
  const radiographPath = createTemporaryPath("png");
  await fileSystem.writeBytes(radiographPath, pngBytes);

  return { size: layout.size, radiographPath, overlay: buildOverlay(items, layout, mmPerPx) };
}
