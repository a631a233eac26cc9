import { computeReorientationMatrix, transformPoint } from "@kerf/planning";
import { useEffect } from "react";

import type { ViewportController } from "../canvas/useViewport";
import type { EditorStore } from "../editor/editorStore";

/** Keeps the same anatomy at the centre of the view when the image is mirrored, or that is undone. */
export function useViewportReorientation(store: EditorStore, viewport: ViewportController): void {
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const { image } = state.history.present;
        const previousImage = previousState.history.present.image;
        if (image.processedUri === previousImage.processedUri) return;
        const matrix = computeReorientationMatrix(previousImage, image);
        viewport.setVisibleCentre(transformPoint(matrix, viewport.getVisibleCentre()));
      }),
    [store, viewport],
  );
}
