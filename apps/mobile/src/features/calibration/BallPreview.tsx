import {
  buildPixelLayers,
  createEmptyPlan,
  formatDecimal,
  type PlanImage,
  type Circle,
} from "@kerf/planning";
import type { SkImage } from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import Svg from "react-native-svg";

import { colors } from "../../theme";
import { DisplayItemPaths } from "../canvas/DisplayItemPaths";
import { PixelCanvas } from "../canvas/PixelCanvas";
import { buildBallOutlines } from "./ballGraphics";

const SIDE_PT = 96;
const BALL_RADIUS_PT = 36;
const SIZE = { width: SIDE_PT, height: SIDE_PT };

interface BallPreviewProps {
  ball: Circle;
  image: SkImage;
  planImage: PlanImage;
}

/** The ball, magnified, under its fitted circle. */
export function BallPreview({ ball, image, planImage }: BallPreviewProps): ReactElement {
  const { t } = useTranslation();
  const layers = useMemo(() => buildPixelLayers(createEmptyPlan(planImage)), [planImage]);
  const outline = useMemo(() => buildBallOutlines([ball]), [ball]);
  const viewport = useDerivedValue(() => {
    const scale = BALL_RADIUS_PT / ball.radiusPx;
    return {
      scale,
      offsetX: SIDE_PT / 2 - ball.centre.x * scale,
      offsetY: SIDE_PT / 2 - ball.centre.y * scale,
    };
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t("calibration.fit.label", { diameterPx: formatDecimal(2 * ball.radiusPx) })}
      className="overflow-hidden rounded-tile"
      style={styles.preview}
    >
      <PixelCanvas
        image={image}
        adjustments={planImage}
        layers={layers}
        overlay={null}
        viewport={viewport}
      />
      <Svg {...SIZE} style={StyleSheet.absoluteFill}>
        <DisplayItemPaths item={outline} viewport={viewport} canvasSize={SIZE} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { ...SIZE, pointerEvents: "none", backgroundColor: colors.canvas.background },
});
