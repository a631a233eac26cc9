import type { PointerEvent } from "@kerf/planning";
import { useLayoutEffect, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { colors } from "../../theme";
import { CanvasScene } from "../canvas/CanvasScene";
import { CanvasFailure, CanvasLoading } from "../canvas/CanvasStatus";
import { useCanvasGesture } from "../canvas/useCanvasGesture";
import type { Radiograph } from "../canvas/useRadiograph";
import { useViewport } from "../canvas/useViewport";
import type { Size } from "../canvas/viewport";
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
  const { canDoubleTapFit, onPointerEvent, items = [], ...content } = useEditorScene(store);
  const outlines = useMemo(() => buildBallOutlines(marker.balls), [marker.balls]);
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);
  const isMeasured = canvasSize !== null && bottomInset !== null;
  const visibleWidth = isMeasured ? canvasSize.width : 0;
  const visibleHeight = isMeasured ? Math.max(canvasSize.height - bottomInset, 0) : 0;
  const layout = useMemo(
    () => ({
      imageSize: { width: widthPx, height: heightPx },
      visibleSize: { width: visibleWidth, height: visibleHeight },
    }),
    [widthPx, heightPx, visibleWidth, visibleHeight],
  );

  function handlePointerEvent(event: PointerEvent) {
    const result = onPointerEvent?.(event);
    if (event.type === "up") marker.handleTouchEnd();
    return result;
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setCanvasSize({ width, height });
  }

  const gesture = useCanvasGesture({
    viewport,
    layout,
    canDoubleTapFit,
    onPointerEvent: handlePointerEvent,
  });
  useLayoutEffect(() => viewport.setLayout(layout), [viewport, layout]);
  // visibleHeight is not a dependency: a panel that changes height must not move the image.
  useLayoutEffect(() => viewport.fitImage(), [viewport, visibleWidth]);

  function renderBody(): ReactElement {
    if (radiograph.status === "failed")
      return <CanvasFailure bottomInset={bottomInset ?? 0} onRetry={radiograph.retry} />;
    if (radiograph.status === "loading" || !isMeasured)
      return <CanvasLoading bottomInset={bottomInset ?? 0} />;
    return (
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <CanvasScene
            {...content}
            items={[outlines, ...items]}
            image={radiograph.image}
            overlay={null}
            canvasSize={canvasSize}
            layout={layout}
            viewport={viewport.sharedViewport}
          />
        </View>
      </GestureDetector>
    );
  }

  return (
    <View testID="radiograph-canvas" style={styles.canvas} onLayout={handleLayout}>
      {renderBody()}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden", backgroundColor: colors.canvas.background },
});
