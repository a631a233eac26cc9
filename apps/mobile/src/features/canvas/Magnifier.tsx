import type { DisplayItem, ImageAdjustments, PixelLayer, Point } from "@kerf/planning";
import type { SkImage } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import Svg from "react-native-svg";

import { colors } from "../../theme";
import { OutlinedPath } from "./AnimatedPath";
import { DisplayItemPaths } from "./DisplayItemPaths";
import {
  computeMagnifierLeft,
  computeMagnifierViewport,
  MAGNIFIER_CENTRE,
  MAGNIFIER_DIAMETER_PT,
  MAGNIFIER_MARGIN_PT,
} from "./magnifierLayout";
import type { DecodedOverlay } from "./OverlayLayers";
import { formatCross } from "./pathData";
import { PixelCanvas } from "./PixelCanvas";
import { convertImageToScreen, type Viewport } from "./viewport";

const MAGNIFIER_SIZE = { width: MAGNIFIER_DIAMETER_PT, height: MAGNIFIER_DIAMETER_PT };
const HIDDEN_VIEWPORT: Viewport = { scale: 1, offsetX: 0, offsetY: 0 };
const NO_LAYERS: readonly PixelLayer[] = [];

function Crosshair(): ReactElement {
  const pathData = useDerivedValue(() => formatCross(MAGNIFIER_CENTRE, 5, 18));
  return <OutlinedPath pathData={pathData} color={colors.dark.heading} widthPt={1} />;
}

interface MagnifierProps {
  /** In image pixels; null hides the magnifier. */
  point: Point | null;
  image: SkImage;
  adjustments: ImageAdjustments;
  layers: readonly PixelLayer[];
  overlay: DecodedOverlay | null;
  items: readonly DisplayItem[];
  availableWidthPt: number;
  viewport: DerivedValue<Viewport>;
}

/** Stays mounted while hidden, because creating a Skia surface would delay the start of a drag. */
export function Magnifier({
  point,
  image,
  adjustments,
  layers,
  overlay,
  items,
  availableWidthPt,
  viewport,
}: MagnifierProps): ReactElement {
  const magnifierViewport = useDerivedValue(() =>
    point ? computeMagnifierViewport(point, viewport.get()) : HIDDEN_VIEWPORT,
  );
  const positionStyle = useAnimatedStyle(() => {
    const screenPoint = point && convertImageToScreen(point, viewport.get());
    const left = screenPoint ? computeMagnifierLeft(screenPoint, availableWidthPt) : 0;
    return { opacity: point ? 1 : 0, transform: [{ translateX: left }] };
  });
  return (
    <Animated.View aria-hidden testID="magnifier" style={[styles.magnifier, positionStyle]}>
      <PixelCanvas
        image={image}
        adjustments={adjustments}
        layers={point ? layers : NO_LAYERS}
        overlay={point ? overlay : null}
        viewport={magnifierViewport}
      />
      {point && (
        <Svg {...MAGNIFIER_SIZE} style={StyleSheet.absoluteFill}>
          {items.map((item) => (
            <DisplayItemPaths
              key={item.id}
              item={item}
              viewport={magnifierViewport}
              canvasSize={MAGNIFIER_SIZE}
            />
          ))}
          <Crosshair />
        </Svg>
      )}
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    ...MAGNIFIER_SIZE,
    position: "absolute",
    top: MAGNIFIER_MARGIN_PT,
    left: 0,
    overflow: "hidden",
    borderRadius: MAGNIFIER_DIAMETER_PT / 2,
    backgroundColor: colors.canvas.background,
  },
  rim: {
    borderRadius: MAGNIFIER_DIAMETER_PT / 2,
    borderWidth: 2.5,
    borderColor: colors.dark.heading,
  },
});
