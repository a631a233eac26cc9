import type { Implant } from "@kerf/shared";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";

import { usePalette } from "../../theme";
import { ImplantShape } from "./ImplantShape";

const TILE_WIDTH_PT = 92;
const TILE_HEIGHT_PT = 64;
const TILE_PADDING_PT = 6;
/** Keeps a short screw visibly shorter than a long one. */
const MAX_PT_PER_MM = 4;

interface ImplantPreviewProps {
  implant: Implant;
}

/** Draws the implant scaled to fit a tile, with its proximal end on the left. */
export const ImplantPreview = memo(function ImplantPreview({
  implant,
}: ImplantPreviewProps): ReactElement {
  const palette = usePalette();
  const ptPerMm = Math.min(
    MAX_PT_PER_MM,
    (TILE_WIDTH_PT - 2 * TILE_PADDING_PT) / implant.lengthMm,
    (TILE_HEIGHT_PT - 2 * TILE_PADDING_PT) / implant.widthMm,
  );

  return (
    <View aria-hidden className="rounded-tile" style={{ backgroundColor: palette.accentTint }}>
      <Svg width={TILE_WIDTH_PT} height={TILE_HEIGHT_PT}>
        <G transform={`translate(${TILE_WIDTH_PT / 2} ${TILE_HEIGHT_PT / 2}) rotate(-90)`}>
          <ImplantShape implant={implant} ptPerMm={ptPerMm} />
        </G>
      </Svg>
    </View>
  );
});
