import type { Implant } from "@kerf/shared";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Polygon } from "react-native-svg";

import { usePalette } from "../../theme";

const TILE_WIDTH_PT = 104;
const TILE_HEIGHT_PT = 64;
const TILE_PADDING_PT = 7;
const STROKE_WIDTH_PT = 1;

interface ImplantPreviewProps {
  implant: Implant;
}

/** Draws the implant scaled to fit a tile, with its proximal end on the left. */
export const ImplantPreview = memo(function ImplantPreview({
  implant,
}: ImplantPreviewProps): ReactElement {
  const palette = usePalette();
  const ptPerMm = Math.min(
    (TILE_WIDTH_PT - 2 * TILE_PADDING_PT) / implant.lengthMm,
    (TILE_HEIGHT_PT - 2 * TILE_PADDING_PT) / implant.widthMm,
  );

  return (
    <View aria-hidden className="rounded-tile" style={{ backgroundColor: palette.accentTint }}>
      <Svg width={TILE_WIDTH_PT} height={TILE_HEIGHT_PT}>
        <G
          transform={`translate(${TILE_WIDTH_PT / 2} ${TILE_HEIGHT_PT / 2}) rotate(-90) scale(${ptPerMm})`}
          stroke={palette.heading}
          strokeWidth={STROKE_WIDTH_PT / ptPerMm}
          strokeLinejoin="round"
        >
          <Polygon
            points={implant.outline.map(({ x, y }) => `${x},${y}`).join(" ")}
            fill={palette.surface}
          />
          {implant.holeCentres.map(({ x, y }, holeIndex) => (
            <Circle
              key={holeIndex}
              cx={x}
              cy={y}
              r={(implant.holeDiametersMm[holeIndex] ?? 0) / 2}
              fill={palette.accentTint}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
});
