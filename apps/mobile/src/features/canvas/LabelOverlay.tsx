import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";
import { LABEL_FONT_SIZE_PT, LABEL_HEIGHT_PT } from "./labelLayout";
import type { LabelLayout } from "./useLabelLayout";

interface LabelViewProps {
  labelKey: string;
  text: string;
  color: string;
  widthPt: number;
  rectangles: LabelLayout["rectangles"];
}

const LabelView = memo(function LabelView({
  labelKey,
  text,
  color,
  widthPt,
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
    <Animated.View style={[styles.label, { width: widthPt }, positionStyle]}>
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

export function LabelOverlay({
  layout: { labels, rectangles },
}: {
  layout: LabelLayout;
}): ReactElement {
  return (
    <>
      {labels.map(({ key, text, color, widthPt }) => (
        <LabelView
          key={key}
          labelKey={key}
          text={text}
          color={color}
          widthPt={widthPt}
          rectangles={rectangles}
        />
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
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: LABEL_HEIGHT_PT / 2,
    backgroundColor: colors.canvas.labelBackground,
  },
});
