import {
  DEFAULT_IMAGE_ADJUSTMENTS,
  type DisplayItem,
  type Handle,
  type ImageAdjustments,
  type PixelLayer,
  type Point,
} from "@kerf/planning";
import type { SkImage } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { DerivedValue } from "react-native-reanimated";
import Svg from "react-native-svg";

import { colors } from "../../theme";
import { OutlinedPath } from "./AnimatedPath";
import { DisplayItemPaths } from "./DisplayItemPaths";
import { HandlePaths } from "./HandlePaths";
import { ImageFrame } from "./ImageFrame";
import type { Rectangle } from "./labelLayout";
import { LabelOverlay } from "./LabelOverlay";
import { LEADER_WIDTH_PT } from "./leaderPath";
import { Magnifier } from "./Magnifier";
import type { DecodedOverlay, ImageOverlay } from "./OverlayLayers";
import { PixelCanvas } from "./PixelCanvas";
import { computeScaleBarBounds, ScaleBarPath, ScaleBarText } from "./ScaleBar";
import { useLabelLayout } from "./useLabelLayout";
import type { CanvasLayout, Size, Viewport } from "./viewport";

export interface SceneContent {
  layers: readonly PixelLayer[];
  adjustments?: ImageAdjustments;
  overlay?: ImageOverlay | null;
  items?: readonly DisplayItem[];
  handles?: readonly Handle[];
  selectedHandleId?: string | null;
  /** The image pixel to magnify, or null for no magnifier. */
  magnifierPoint?: Point | null;
  /** The items that pass near `magnifierPoint`. */
  magnifierItems?: readonly DisplayItem[];
  /** The scale bar shows unless this is null. */
  mmPerPx?: number | null;
  /** The width of a button column over the right edge. Labels and the magnifier keep out of it. */
  rightInset?: number;
  /** The bounds of badges over the canvas, in points. Labels keep off them. */
  badgeBounds?: Rectangle | null;
}

interface CanvasSceneProps extends Omit<SceneContent, "overlay"> {
  overlay: DecodedOverlay | null;
  image: SkImage;
  canvasSize: Size;
  layout: CanvasLayout;
  viewport: DerivedValue<Viewport>;
}

/** Everything that the canvas draws, bottom first. None of it receives touches. */
export function CanvasScene({
  image,
  canvasSize,
  layout: { imageSize, visibleSize },
  viewport,
  layers,
  overlay,
  adjustments = DEFAULT_IMAGE_ADJUSTMENTS,
  items = [],
  handles = [],
  selectedHandleId = null,
  magnifierPoint = null,
  magnifierItems = [],
  mmPerPx = null,
  rightInset = 0,
  badgeBounds = null,
}: CanvasSceneProps): ReactElement {
  const scaleBar =
    mmPerPx === null ? null : { mmPerPx, viewport, bounds: computeScaleBarBounds(visibleSize) };
  const obstacles = [scaleBar?.bounds, badgeBounds].flatMap((bounds) => bounds ?? []);
  const labelArea = { size: visibleSize, rightInset, obstacles };
  const labelLayout = useLabelLayout(items, handles, labelArea, viewport);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scene]}>
      <PixelCanvas
        image={image}
        adjustments={adjustments}
        layers={layers}
        overlay={overlay}
        viewport={viewport}
      />
      <Svg {...canvasSize} style={StyleSheet.absoluteFill}>
        <ImageFrame imageSize={imageSize} viewport={viewport} />
        {items.map((item) => (
          <DisplayItemPaths key={item.id} item={item} viewport={viewport} canvasSize={canvasSize} />
        ))}
        <OutlinedPath
          pathData={labelLayout.leaderPathData}
          color={colors.dark.heading}
          widthPt={LEADER_WIDTH_PT}
        />
        {handles.map((handle) => (
          <HandlePaths
            key={handle.id}
            handle={handle}
            isSelected={handle.id === selectedHandleId}
            viewport={viewport}
          />
        ))}
        {scaleBar && <ScaleBarPath {...scaleBar} />}
      </Svg>
      {scaleBar && <ScaleBarText {...scaleBar} />}
      <LabelOverlay layout={labelLayout} />
      <Magnifier
        point={magnifierPoint}
        image={image}
        adjustments={adjustments}
        layers={layers}
        overlay={overlay}
        items={magnifierItems}
        availableWidthPt={canvasSize.width - rightInset}
        viewport={viewport}
      />
    </View>
  );
}

const styles = StyleSheet.create({ scene: { pointerEvents: "none" } });
