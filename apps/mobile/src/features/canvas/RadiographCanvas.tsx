import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { colors } from "../../theme";
import { CanvasScene, type SceneContent } from "./CanvasScene";
import { CanvasFailure, CanvasLoading, OverlayStatus } from "./CanvasStatus";
import type { PointerEventHandler } from "./pointerDispatcher";
import { useCanvasGesture } from "./useCanvasGesture";
import { useImageFit } from "./useImageFit";
import { type Radiograph, useRadiograph } from "./useRadiograph";
import type { ViewportController } from "./useViewport";
import type { Size } from "./viewport";

interface DecodedRadiographCanvasProps extends SceneContent {
  viewport: ViewportController;
  radiograph: Radiograph;
  /** The extent to fit, in image pixels. The image is fitted again when it changes. */
  imageSize: Size;
  /**
   * The height of a panel over the bottom of the canvas. Changing it never moves the image. Pass
   * null until it is measured, which delays the first fit.
   */
  bottomInset?: number | null;
  /** Receives one-finger input on the JS thread. Without it, one finger pans. */
  onPointerEvent?: PointerEventHandler;
  canDoubleTapFit?: boolean;
  /** Absolutely positioned controls. Their touches do not reach the canvas. */
  children?: ReactNode;
}

interface RadiographCanvasProps extends Omit<DecodedRadiographCanvasProps, "radiograph"> {
  /** A `FileSystem` path. */
  imagePath: string;
}

interface CanvasBodyProps extends Omit<DecodedRadiographCanvasProps, "children"> {
  canvasSize: Size | null;
}

function CanvasBody({
  viewport,
  radiograph,
  imageSize: { width: imageWidth, height: imageHeight },
  canvasSize,
  bottomInset = 0,
  onPointerEvent,
  canDoubleTapFit = false,
  overlay = null,
  ...content
}: CanvasBodyProps): ReactElement {
  const overlayRadiograph = useRadiograph(overlay?.imagePath ?? null);
  const decodedOverlay = useMemo(
    () =>
      overlay && overlayRadiograph.status === "ready"
        ? { ...overlay, image: overlayRadiograph.image }
        : null,
    [overlay, overlayRadiograph],
  );
  const isMeasured = canvasSize !== null && bottomInset !== null;
  const visibleWidth = isMeasured ? canvasSize.width : 0;
  const visibleHeight = isMeasured ? Math.max(canvasSize.height - bottomInset, 0) : 0;
  const layout = useMemo(
    () => ({
      imageSize: { width: imageWidth, height: imageHeight },
      visibleSize: { width: visibleWidth, height: visibleHeight },
    }),
    [imageWidth, imageHeight, visibleWidth, visibleHeight],
  );
  const gesture = useCanvasGesture({ viewport, layout, canDoubleTapFit, onPointerEvent });
  const isFitted = useImageFit(viewport, layout);

  if (radiograph.status === "failed") {
    return <CanvasFailure bottomInset={bottomInset ?? 0} onRetry={radiograph.retry} />;
  }
  if (radiograph.status === "loading" || !isMeasured || !isFitted) {
    return <CanvasLoading bottomInset={bottomInset ?? 0} />;
  }
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <CanvasScene
            {...content}
            image={radiograph.image}
            overlay={decodedOverlay}
            canvasSize={canvasSize}
            layout={layout}
            viewport={viewport.sharedViewport}
          />
        </View>
      </GestureDetector>
      {overlay && <OverlayStatus radiograph={overlayRadiograph} bottomInset={bottomInset} />}
    </>
  );
}

/** A `RadiographCanvas` for a screen that also uses the decoded image itself. */
export function DecodedRadiographCanvas({
  children,
  ...props
}: DecodedRadiographCanvasProps): ReactElement {
  const [canvasSize, setCanvasSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can report no size. Ignoring that preserves its zoom.
    if (width > 0 && height > 0) setCanvasSize({ width, height });
  }

  return (
    <View testID="radiograph-canvas" style={styles.canvas} onLayout={handleLayout}>
      <CanvasBody {...props} canvasSize={canvasSize} />
      {children}
    </View>
  );
}

/** The pannable, zoomable view of a radiograph and its overlay. It belongs on a dark screen. */
export function RadiographCanvas({ imagePath, ...props }: RadiographCanvasProps): ReactElement {
  const radiograph = useRadiograph(imagePath);
  return <DecodedRadiographCanvas {...props} radiograph={radiograph} />;
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden", backgroundColor: colors.canvas.background },
});
