import { formatDecimal } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { G, Line } from "react-native-svg";

import { usePalette } from "../../../theme";
import { DrawingLabel } from "./DrawingLabel";
import type { HoleGroup } from "./holeGroups";

interface HoleCalloutProps {
  group: HoleGroup;
  ptPerMm: number;
  /** Where the leader line ends, from the implant's centre. */
  labelXPt: number;
}

/** Labels a group's count and diameter, with a leader line from its rightmost hole. */
export function HoleCallout({ group, ptPerMm, labelXPt }: HoleCalloutProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { diameterMm, centres } = group;
  const centre = centres.reduce((rightmost, next) => (next.x > rightmost.x ? next : rightmost));
  const text = t("implants.detail.holeGroup", {
    holeCount: centres.length,
    diameter: formatDecimal(diameterMm),
  });
  return (
    <G transform={`translate(0 ${centre.y * ptPerMm})`}>
      <Line
        x1={(centre.x + diameterMm / 2) * ptPerMm}
        x2={labelXPt}
        stroke={palette.textSecondary}
        strokeWidth={0.75}
      />
      <DrawingLabel text={text} x={labelXPt + 4} y={4} anchor="start" />
    </G>
  );
}
