import type { DisplayItem, Shape } from "@kerf/planning";
import { memo, type ReactElement } from "react";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";

import { AnimatedPath, OutlinedPath } from "./AnimatedPath";
import { buildClippedShapePath, buildShapePath, DASH_PATTERN_PT } from "./shapePath";
import type { Size, Viewport } from "./viewport";

interface ProjectionProps {
  viewport: DerivedValue<Viewport>;
  canvasSize: Size;
}

interface ShapeProps extends ProjectionProps {
  shape: Shape;
}

function ShapeFill({ shape, viewport }: Omit<ShapeProps, "canvasSize">): ReactElement {
  const { primitives, color, fillOpacity } = shape;
  const pathData = useDerivedValue(() => buildShapePath(primitives, viewport.get()));
  return (
    <AnimatedPath pathData={pathData} fill={color} fillOpacity={fillOpacity} fillRule="evenodd" />
  );
}

function ShapePaths({ shape, viewport, canvasSize }: ShapeProps): ReactElement {
  const { primitives } = shape;
  const pathData = useDerivedValue(() =>
    buildClippedShapePath(primitives, viewport.get(), canvasSize),
  );
  return (
    <>
      {shape.fillOpacity > 0 && <ShapeFill shape={shape} viewport={viewport} />}
      {shape.strokeWidthPt > 0 && (
        <OutlinedPath
          pathData={pathData}
          color={shape.color}
          widthPt={shape.strokeWidthPt}
          strokeDasharray={shape.isDashed ? DASH_PATTERN_PT : undefined}
        />
      )}
    </>
  );
}

/** The SVG paths of one display item. It renders again only when the item's identity changes. */
export const DisplayItemPaths = memo(function DisplayItemPaths({
  item,
  ...projection
}: ProjectionProps & { item: DisplayItem }): ReactElement {
  return (
    <>
      {item.shapes.map((shape, index) => (
        <ShapePaths key={index} shape={shape} {...projection} />
      ))}
    </>
  );
});
