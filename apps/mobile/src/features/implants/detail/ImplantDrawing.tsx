import { formatDecimal } from "@kerf/planning";
import type { Implant } from "@kerf/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";

import { formatMillimetres } from "../formatMillimetres";
import { ImplantShape } from "../ImplantShape";
import { DimensionLine } from "./DimensionLine";
import { DrawingLabel } from "./DrawingLabel";
import { HoleCallout } from "./HoleCallout";
import { groupHolesByDiameter } from "./holeGroups";
import { PlateSideView } from "./PlateSideView";

const DRAWING_WIDTH_PT = 326;
const TOP_MARGIN_PT = 50;
const BOTTOM_MARGIN_PT = 36;
const MAX_SHAPE_WIDTH_PT = 130;
const MAX_SHAPE_HEIGHT_PT = 280;
const MAX_PT_PER_MM = 12;
const TOP_VIEW_CENTRE_X_PT = 116;
const SIDE_VIEW_CENTRE_X_PT = 290;

/** A dimensioned drawing: a plate from above and edge on, or a screw from the side. */
export function ImplantDrawing({ implant }: { implant: Implant }): ReactElement {
  const { t } = useTranslation();
  const { lengthMm, widthMm, thicknessMm, isScrew } = implant;
  const ptPerMm = Math.min(
    MAX_PT_PER_MM,
    MAX_SHAPE_WIDTH_PT / widthMm,
    MAX_SHAPE_HEIGHT_PT / lengthMm,
  );
  const lengthPt = lengthMm * ptPerMm;
  const widthPt = widthMm * ptPerMm;
  const heightPt = TOP_MARGIN_PT + lengthPt + BOTTOM_MARGIN_PT;
  const centreXPt = isScrew ? DRAWING_WIDTH_PT / 2 : TOP_VIEW_CENTRE_X_PT;
  const centreYPt = TOP_MARGIN_PT + lengthPt / 2;
  const topEdgeTransform = `translate(0 ${-lengthPt / 2})`;
  const captionYPt = lengthPt / 2 + 22;
  const width = formatDecimal(widthMm);

  return (
    <View
      accessible
      role="img"
      aria-label={t("implants.detail.drawing", {
        length: formatMillimetres(lengthMm),
        width: formatMillimetres(widthMm),
      })}
      className="rounded-tile bg-accentTint"
    >
      <Svg width="100%" height={heightPt} viewBox={`0 0 ${DRAWING_WIDTH_PT} ${heightPt}`}>
        <G transform={`translate(${centreXPt} ${centreYPt})`}>
          <ImplantShape implant={implant} ptPerMm={ptPerMm} />
          <DimensionLine
            label={isScrew ? t("implants.detail.diameter", { diameter: width }) : width}
            spanPt={widthPt}
            transform={topEdgeTransform}
          />
          <DimensionLine
            label={formatDecimal(lengthMm)}
            spanPt={lengthPt}
            transform={`translate(${-widthPt / 2} 0) rotate(-90)`}
          />
          {groupHolesByDiameter(implant).map((group) => (
            <HoleCallout
              key={group.diameterMm}
              group={group}
              ptPerMm={ptPerMm}
              labelXPt={widthPt / 2 + 12}
            />
          ))}
          <DrawingLabel
            isCaption
            text={t(isScrew ? "implants.detail.sideView" : "implants.detail.topView")}
            x={0}
            y={captionYPt}
          />
        </G>
        {!isScrew && (
          <G transform={`translate(${SIDE_VIEW_CENTRE_X_PT} ${centreYPt})`}>
            <PlateSideView implant={implant} ptPerMm={ptPerMm} />
            <DimensionLine
              label={formatDecimal(thicknessMm)}
              spanPt={thicknessMm * ptPerMm}
              transform={topEdgeTransform}
            />
            <DrawingLabel isCaption text={t("implants.detail.sideView")} x={0} y={captionYPt} />
          </G>
        )}
      </Svg>
    </View>
  );
}
