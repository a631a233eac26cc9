import type { DisplayItem, Handle } from "@kerf/planning";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";
import { HANDLE_RADII_PT } from "./handlePath";
import {
  createSquare,
  estimateLabelWidth,
  LABEL_FONT_SIZE_PT,
  LABEL_HEIGHT_PT,
  type LabelArea,
  layoutLabels,
  type Rectangle,
} from "./labelLayout";
import { convertImageToScreen, type Viewport } from "./viewport";

type RectanglesByKey = Record<string, Rectangle | null | undefined>;

interface LabelViewProps {
  labelKey: string;
  text: string;
  color: string;
  rectangles: DerivedValue<RectanglesByKey>;
}

const LabelView = memo(function LabelView({
  labelKey,
  text,
  color,
  rectangles,
}: LabelViewProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const rectangle = rectangles.get()[labelKey];
    return {
      opacity: rectangle ? 1 : 0,
      transform: [{ translateX: rectangle?.x ?? 0 }, { translateY: rectangle?.y ?? 0 }],
    };
  });
  return (
    <Animated.View style={[styles.label, { width: estimateLabelWidth(text) }, positionStyle]}>
      {/* The layout assumes this size. The panel shows the same values at the system's size. */}
      <Text
        variant="label"
        numberOfLines={1}
        allowFontScaling={false}
        style={{ color, fontSize: LABEL_FONT_SIZE_PT }}
      >
        {text}
      </Text>
    </Animated.View>
  );
});

interface LabelOverlayProps {
  items: readonly DisplayItem[];
  /** Labels keep off these, in addition to `area.obstacles`. */
  handles: readonly Handle[];
  area: LabelArea;
  viewport: DerivedValue<Viewport>;
}

export function LabelOverlay({ items, handles, area, viewport }: LabelOverlayProps): ReactElement {
  const labels = items.flatMap((item) =>
    item.labels.map((label, index) => ({ ...label, key: `${item.id}:${index}` })),
  );
  const rectangles = useDerivedValue<RectanglesByKey>(() => {
    const currentViewport = viewport.get();
    const handleSquares = handles.map(({ point, role }) =>
      createSquare(convertImageToScreen(point, currentViewport), 2 * HANDLE_RADII_PT[role]),
    );
    const obstacles = [...area.obstacles, ...handleSquares];
    const layout = layoutLabels(labels, currentViewport, { ...area, obstacles });
    return Object.fromEntries(labels.map(({ key }, index) => [key, layout[index]]));
  });
  return (
    <>
      {labels.map(({ key, text, color }) => (
        <LabelView key={key} labelKey={key} text={text} color={color} rectangles={rectangles} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    top: 0,
    left: 0,
    height: LABEL_HEIGHT_PT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: LABEL_HEIGHT_PT / 2,
    backgroundColor: colors.canvas.labelBackground,
  },
});
