import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";
import { OutlinedPath } from "./AnimatedPath";
import type { Rectangle } from "./labelLayout";
import { formatPolyline } from "./pathData";
import { computeScaleBarLength, SCALE_BAR_LENGTHS_MM } from "./scaleBarLength";
import type { Size, Viewport } from "./viewport";

const MARGIN_PT = 14;
const MAX_LENGTH_PT = 96;
const HEIGHT_PT = 28;
const END_MARK_HEIGHT_PT = 5;

/** Returns the space that the bar and its text take, at the bottom left of the visible area. */
export function computeScaleBarBounds(visibleSize: Size): Rectangle {
  const y = visibleSize.height - MARGIN_PT - HEIGHT_PT;
  return { x: MARGIN_PT, y, width: MAX_LENGTH_PT, height: HEIGHT_PT };
}

interface ScaleBarProps {
  mmPerPx: number;
  bounds: Rectangle;
  viewport: DerivedValue<Viewport>;
}

/** The bar, for the canvas's `Svg`. */
export function ScaleBarPath({ mmPerPx, bounds, viewport }: ScaleBarProps): ReactElement {
  const left = bounds.x;
  const bottom = bounds.y + bounds.height;
  const pathData = useDerivedValue(() => {
    const { lengthPt } = computeScaleBarLength(mmPerPx, viewport.get().scale, MAX_LENGTH_PT);
    return formatPolyline([
      { x: left, y: bottom - END_MARK_HEIGHT_PT },
      { x: left, y: bottom },
      { x: left + lengthPt, y: bottom },
      { x: left + lengthPt, y: bottom - END_MARK_HEIGHT_PT },
    ]);
  });
  return <OutlinedPath pathData={pathData} color={colors.dark.heading} widthPt={1.5} />;
}

interface LengthTextProps {
  lengthMm: number;
  shownLengthMm: DerivedValue<number>;
}

const LengthText = memo(function LengthText({
  lengthMm,
  shownLengthMm,
}: LengthTextProps): ReactElement {
  const { t } = useTranslation();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: shownLengthMm.get() === lengthMm ? 1 : 0,
  }));
  return (
    <Animated.View testID={`scale-bar-${lengthMm}`} style={[styles.length, opacityStyle]}>
      <Text variant="badge" allowFontScaling={false} style={{ color: colors.dark.heading }}>
        {t("canvas.scaleBarLength", { lengthMm })}
      </Text>
    </Animated.View>
  );
});

/** Text cannot be animated, so every length is rendered once and the zoom selects one by opacity. */
export function ScaleBarText({ mmPerPx, bounds, viewport }: ScaleBarProps): ReactElement {
  const shownLengthMm = useDerivedValue(
    () => computeScaleBarLength(mmPerPx, viewport.get().scale, MAX_LENGTH_PT).lengthMm,
  );
  return (
    <View aria-hidden style={[styles.container, { left: bounds.x, top: bounds.y }]}>
      {SCALE_BAR_LENGTHS_MM.map((lengthMm) => (
        <LengthText key={lengthMm} lengthMm={lengthMm} shownLengthMm={shownLengthMm} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", width: MAX_LENGTH_PT, height: HEIGHT_PT },
  length: {
    position: "absolute",
    top: 0,
    left: -1,
    paddingHorizontal: 5,
    borderRadius: 6,
    backgroundColor: colors.canvas.labelBackground,
  },
});
