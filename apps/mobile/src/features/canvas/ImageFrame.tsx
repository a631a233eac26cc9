import type { ReactElement } from "react";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";

import { colors } from "../../theme";
import { AnimatedPath } from "./AnimatedPath";
import { buildShapePath } from "./shapePath";
import type { Size, Viewport } from "./viewport";

interface ImageFrameProps {
  imageSize: Size;
  viewport: DerivedValue<Viewport>;
}

/** A hairline that shows where a black film ends on the black canvas. */
export function ImageFrame({ imageSize, viewport }: ImageFrameProps): ReactElement {
  const { width, height } = imageSize;
  const pathData = useDerivedValue(() => {
    const points = [
      { x: 0, y: 0 },
      { x: width, y: 0 },
      { x: width, y: height },
      { x: 0, y: height },
    ];
    return buildShapePath([{ kind: "polyline", points, isClosed: true }], viewport.get());
  });
  return (
    <AnimatedPath
      testID="radiograph-frame"
      pathData={pathData}
      stroke={colors.dark.border}
      strokeWidth={0.5}
    />
  );
}
