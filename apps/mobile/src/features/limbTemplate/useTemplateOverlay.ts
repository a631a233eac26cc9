import {
  buildPixelLayers,
  computeTemplateMatrix,
  createEmptyPlan,
  type TemplatePlacement,
} from "@kerf/planning";
import { useMemo } from "react";

import { getProjectFilePath } from "../../storage";
import type { SceneContent } from "../canvas/CanvasScene";
import { getAdjustments } from "../canvas/imageAdjustments";

/** Returns the template's image for the canvas, without any cut that was planned on it. */
export function useTemplateOverlay(placement: TemplatePlacement | null): SceneContent["overlay"] {
  const image = placement?.templateImage;
  const content = useMemo(
    () =>
      image && {
        imagePath: getProjectFilePath(image.projectId, image.processedUri),
        layers: buildPixelLayers(createEmptyPlan(image)),
        adjustments: getAdjustments(image),
      },
    [image],
  );
  return useMemo(() => {
    if (placement === null || content === undefined) return null;
    const opacity = placement.template.opacityPercent / 100;
    return { ...content, matrix: computeTemplateMatrix(placement), opacity };
  }, [placement, content]);
}
