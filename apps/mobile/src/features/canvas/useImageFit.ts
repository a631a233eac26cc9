import { useLayoutEffect, useState } from "react";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import type { ViewportController } from "./useViewport";
import type { CanvasLayout } from "./viewport";

/**
 * Gives `layout` to `viewport`, and fits the image when its size or the canvas width changes.
 * Returns false until the first fit: an animated layer takes its first frame from the viewport at
 * render time, so it must not mount earlier.
 */
export function useImageFit(viewport: ViewportController, layout: CanvasLayout): boolean {
  const [isFitted, setIsFitted] = useState(false);
  const { width: imageWidth, height: imageHeight } = layout.imageSize;
  const visibleWidth = layout.visibleSize.width;

  useLayoutEffect(() => {
    if (visibleWidth > 0) viewport.setLayout(layout);
  }, [viewport, layout, visibleWidth]);

  // The visible height is not a dependency: a panel that changes height must not move the image.
  useLayoutEffect(() => {
    if (visibleWidth === 0) return;
    viewport.fitImage();
    // The UI thread runs jobs in order, so it has applied the fit when this one runs.
    scheduleOnUI(() => {
      "worklet";
      scheduleOnRN(setIsFitted, true);
    });
  }, [viewport, imageWidth, imageHeight, visibleWidth]);

  return isFitted;
}
