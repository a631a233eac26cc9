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

import { DisplayItemPaths } from "./DisplayItemPaths";
import { HandlePaths } from "./HandlePaths";
import { ImageFrame } from "./ImageFrame";
import { LabelOverlay } from "./LabelOverlay";
import { Magnifier } from "./Magnifier";
import type { DecodedOverlay, ImageOverlay } from "./OverlayLayers";
import { PixelCanvas } from "./PixelCanvas";
import { computeScaleBarBounds, ScaleBarPath, ScaleBarText } from "./ScaleBar";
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
}: CanvasSceneProps): ReactElement {
  const scaleBar =
    mmPerPx === null ? null : { mmPerPx, viewport, bounds: computeScaleBarBounds(visibleSize) };
  const labelArea = { size: visibleSize, rightInset, obstacles: scaleBar ? [scaleBar.bounds] : [] };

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
      <LabelOverlay items={items} handles={handles} area={labelArea} viewport={viewport} />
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
