import type { Implant } from "@kerf/shared";
import type { ReactElement } from "react";
import { G, Rect } from "react-native-svg";

import { usePalette } from "../../../theme";
import { groupHolesByDiameter } from "./holeGroups";

interface PlateSideViewProps {
  implant: Implant;
  ptPerMm: number;
}

/** The uncontoured plate seen edge on, centred on the origin, with a band at each hole. */
export function PlateSideView({ implant, ptPerMm }: PlateSideViewProps): ReactElement {
  const palette = usePalette();
  const { lengthMm, thicknessMm } = implant;
  const edge = { x: -thicknessMm / 2, width: thicknessMm, y: -lengthMm / 2, height: lengthMm };
  return (
    <G transform={`scale(${ptPerMm})`}>
      <Rect {...edge} fill={palette.surface} />
      {groupHolesByDiameter(implant).flatMap(({ diameterMm, centres }) =>
        centres.map(({ x, y }) => (
          <Rect
            key={`${x},${y}`}
            {...edge}
            y={y - diameterMm / 2}
            height={diameterMm}
            fill={palette.borderStrong}
          />
        )),
      )}
      <Rect {...edge} fill="none" stroke={palette.heading} strokeWidth={1 / ptPerMm} />
    </G>
  );
}
