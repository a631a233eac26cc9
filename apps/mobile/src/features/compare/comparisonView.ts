import {
  buildDisplayList,
  buildPixelLayers,
  createUncutPlan,
  type DisplayItem,
  type ImageAdjustments,
  type PixelLayer,
  type Plan,
} from "@kerf/planning";

import { getProjectFilePath } from "../../storage";
import { getAdjustments } from "../canvas/imageAdjustments";
import type { Size } from "../canvas/viewport";

export type PlanView = "plan" | "uncut";

export interface ComparisonOptions {
  mode: "overlay" | "sideBySide";
  opacityPercent: number;
  preopView: PlanView;
}

/** The props of `RadiographCanvas` that show one plan. */
export interface PlanScene {
  imagePath: string;
  imageSize: Size;
  layers: PixelLayer[];
  adjustments: ImageAdjustments;
  items: DisplayItem[];
  mmPerPx: number | null;
}

export function buildPlanScene(storedPlan: Plan, view: PlanView): PlanScene {
  const plan = view === "uncut" ? createUncutPlan(storedPlan) : storedPlan;
  const { image } = plan;
  return {
    imagePath: getProjectFilePath(image.projectId, image.processedUri),
    imageSize: { width: image.widthPx, height: image.heightPx },
    layers: buildPixelLayers(plan),
    adjustments: getAdjustments(image),
    items: buildDisplayList(plan),
    mmPerPx: image.mmPerPx,
  };
}
