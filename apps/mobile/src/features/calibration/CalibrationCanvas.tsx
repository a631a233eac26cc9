import type { PointerEvent } from "@kerf/planning";
import { useEffect, useMemo, type ReactElement } from "react";
import { useStore } from "zustand";

import { DecodedRadiographCanvas } from "../canvas/RadiographCanvas";
import type { Radiograph } from "../canvas/useRadiograph";
import { useViewport } from "../canvas/useViewport";
import type { EditorStore } from "../editor/editorStore";
import { useEditorScene } from "../editor/useEditorScene";
import { buildBallOutlines } from "./ballGraphics";
import type { MarkerDetection } from "./useMarkerDetection";

interface CalibrationCanvasProps {
  store: EditorStore;
  /** Decoded by the screen, which shares it with the detector and the magnified fit. */
  radiograph: Radiograph;
  marker: MarkerDetection;
  bottomInset: number | null;
}

/** Draws the calibration line and the detected balls. */
export function CalibrationCanvas({
  store,
  radiograph,
  marker,
  bottomInset,
}: CalibrationCanvasProps): ReactElement {
  const viewport = useViewport();
  const { widthPx, heightPx } = useStore(store, (state) => state.history.present.image);
  const { onPointerEvent, items = [], ...scene } = useEditorScene(store);
  const outlines = useMemo(() => buildBallOutlines(marker.balls), [marker.balls]);

  // The form opens over the lower half of the image, where a found ball may lie.
  useEffect(() => {
    const isHandleSelected = typeof store.getState().selection?.handleId === "string";
    if (marker.balls.length === 0 || bottomInset === null || isHandleSelected) return;
    const ballBottomYs = marker.balls.map(({ centre, radiusPx }) => centre.y + radiusPx);
    viewport.panRowsIntoView(ballBottomYs, bottomInset);
  }, [store, viewport, marker.balls, bottomInset]);

  function handlePointerEvent(event: PointerEvent) {
    const result = onPointerEvent?.(event);
    if (event.type === "up") marker.handleTouchEnd();
    return result;
  }

  return (
    <DecodedRadiographCanvas
      {...scene}
      items={[outlines, ...items]}
      viewport={viewport}
      radiograph={radiograph}
      imageSize={{ width: widthPx, height: heightPx }}
      bottomInset={bottomInset}
      onPointerEvent={handlePointerEvent}
    />
  );
}
