import type { Implant } from "@kerf/shared";
import type { ReactElement } from "react";
import { Circle, G, Polygon } from "react-native-svg";

import { usePalette } from "../../theme";

const MAX_STROKE_WIDTH_PT = 1.2;
/** Thins the stroke on a long plate, where it would otherwise fill the holes. */
const MAX_STROKE_WIDTH_MM = 0.9;

interface ImplantShapeProps {
  implant: Implant;
  ptPerMm: number;
}

/** The outline and holes, centred on the origin of an `Svg` with an `accentTint` background. */
export function ImplantShape({ implant, ptPerMm }: ImplantShapeProps): ReactElement {
  const palette = usePalette();
  return (
    <G
      transform={`scale(${ptPerMm})`}
      stroke={palette.heading}
      strokeWidth={Math.min(MAX_STROKE_WIDTH_PT / ptPerMm, MAX_STROKE_WIDTH_MM)}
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
  );
}
