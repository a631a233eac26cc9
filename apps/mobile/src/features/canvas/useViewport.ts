import type { Point } from "@kerf/planning";
import { useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import {
  type CanvasLayout,
  computeCentre,
  computeFitViewport,
  convertScreenToImage,
  createAnchoredViewport,
  panRowsAbovePanel,
  type Viewport,
} from "./viewport";

export interface ViewportController {
  sharedViewport: SharedValue<Viewport>;
  /** Called by the canvas. It does not move the image. */
  setLayout: (layout: CanvasLayout) => void;
  fitImage: () => void;
  /** Returns the image pixel at the centre of the area above the bottom panel. */
  getVisibleCentre: () => Point;
  /** Pans, without zooming, until `getVisibleCentre` returns `imagePoint`. */
  setVisibleCentre: (imagePoint: Point) => void;
  /** Pans up if the bottom panel covers one of the pixel rows `imageYs`. */
  panRowsIntoView: (imageYs: readonly number[], panelHeightPt: number) => void;
  /** Returns the zoom in screen points per image pixel. */
  getScale: () => number;
}

function createViewportController(sharedViewport: SharedValue<Viewport>): ViewportController {
  let currentLayout: CanvasLayout | null = null;
  return {
    sharedViewport,
    setLayout(layout) {
      currentLayout = layout;
    },
    fitImage() {
      if (currentLayout !== null) sharedViewport.set(computeFitViewport(currentLayout));
    },
    getVisibleCentre() {
      if (currentLayout === null) return { x: 0, y: 0 };
      return convertScreenToImage(computeCentre(currentLayout.visibleSize), sharedViewport.get());
    },
    setVisibleCentre(imagePoint) {
      if (currentLayout === null) return;
      const screenPoint = computeCentre(currentLayout.visibleSize);
      sharedViewport.set(
        createAnchoredViewport(imagePoint, screenPoint, sharedViewport.get().scale),
      );
    },
    panRowsIntoView(imageYs, panelHeightPt) {
      if (currentLayout === null) return;
      const panel = { topPt: currentLayout.visibleSize.height, heightPt: panelHeightPt };
      // On the JS thread, `get` would not yet return a fit that was set in the same commit.
      scheduleOnUI(() => {
        "worklet";
        sharedViewport.set(panRowsAbovePanel(sharedViewport.get(), imageYs, panel));
      });
    },
    getScale: () => sharedViewport.get().scale,
  };
}

/** Returns a controller that keeps its identity for the life of the component. */
export function useViewport(): ViewportController {
  const sharedViewport = useSharedValue<Viewport>({ scale: 1, offsetX: 0, offsetY: 0 });
  const [controller] = useState(() => createViewportController(sharedViewport));
  return controller;
}
