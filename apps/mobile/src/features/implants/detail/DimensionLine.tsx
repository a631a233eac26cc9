import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { usePalette } from "../../../theme";
import { DrawingLabel } from "./DrawingLabel";

const OFFSET_PT = 16;
const OVERSHOOT_PT = 4;
const ARROW_LENGTH_PT = 6;
const ARROW_HALF_WIDTH_PT = 2;
/** A shorter span has no room for both arrowheads, which then go outside it. */
const MIN_INSIDE_SPAN_PT = 20;

interface DimensionLineProps {
  label: string;
  spanPt: number;
  /** Moves the origin, the midpoint of the measured edge. The line is drawn above that edge. */
  transform: string;
}

export function DimensionLine({ label, spanPt, transform }: DimensionLineProps): ReactElement {
  const palette = usePalette();
  const halfSpanPt = spanPt / 2;
  const hasInsideArrows = spanPt >= MIN_INSIDE_SPAN_PT;
  const arrowBasePt = halfSpanPt + (hasInsideArrows ? -ARROW_LENGTH_PT : ARROW_LENGTH_PT);
  const lineEndPt = hasInsideArrows ? halfSpanPt : arrowBasePt + OVERSHOOT_PT;

  return (
    <G transform={`${transform} translate(0 ${-OFFSET_PT})`}>
      {[-1, 1].map((sign) => (
        <G key={sign} transform={`scale(${sign} 1)`}>
          <Path
            d={`M0 0H${lineEndPt}M${halfSpanPt} ${-OVERSHOOT_PT}V${OFFSET_PT - OVERSHOOT_PT}`}
            stroke={palette.textSecondary}
            strokeWidth={0.75}
          />
          <Path
            d={`M${halfSpanPt} 0L${arrowBasePt} ${-ARROW_HALF_WIDTH_PT}V${ARROW_HALF_WIDTH_PT}Z`}
            fill={palette.textSecondary}
          />
        </G>
      ))}
      <DrawingLabel text={label} x={0} y={-8} />
    </G>
  );
}
