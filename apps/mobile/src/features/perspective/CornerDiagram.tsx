import type { ReactElement } from "react";
import Svg, { Circle, Polygon } from "react-native-svg";

import { colors } from "../../theme";

const DIAGRAM_CORNERS = [
  { x: 32, y: 22 },
  { x: 70, y: 26 },
  { x: 78, y: 78 },
  { x: 22, y: 76 },
];

/** A tilted film whose corner at `activeIndex`, clockwise from the top left, is highlighted. */
export function CornerDiagram({ activeIndex }: { activeIndex: number }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100">
      <Polygon
        points={DIAGRAM_CORNERS.map(({ x, y }) => `${x},${y}`).join(" ")}
        fill={colors.dark.surfaceMuted}
        stroke={colors.dark.textSecondary}
        strokeWidth={1.5}
      />
      {DIAGRAM_CORNERS.slice(0, activeIndex + 1).map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index === activeIndex ? 6 : 3}
          fill={index === activeIndex ? colors.canvas.measurement : colors.dark.textSecondary}
        />
      ))}
    </Svg>
  );
}
