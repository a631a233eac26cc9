import type { ReactElement } from "react";
import Animated, { type DerivedValue, useAnimatedProps } from "react-native-reanimated";
import { Path, type PathProps } from "react-native-svg";

import { colors } from "../../theme";
import { OUTLINE_EXTRA_WIDTH_PT } from "./shapePath";

const ReanimatedPath = Animated.createAnimatedComponent(Path);

interface AnimatedPathProps extends Omit<PathProps, "d"> {
  pathData: DerivedValue<string>;
}

export function AnimatedPath({ pathData, ...pathProps }: AnimatedPathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return (
    <ReanimatedPath
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
      animatedProps={animatedProps}
    />
  );
}

interface OutlinedPathProps extends Pick<AnimatedPathProps, "pathData" | "strokeDasharray"> {
  color: string;
  widthPt: number;
}

/** A line over a wider dark one, which reads on white bone and on black air. */
export function OutlinedPath({ color, widthPt, ...pathProps }: OutlinedPathProps): ReactElement {
  return (
    <>
      <AnimatedPath
        {...pathProps}
        stroke={colors.canvas.outline}
        strokeWidth={widthPt + OUTLINE_EXTRA_WIDTH_PT}
      />
      <AnimatedPath {...pathProps} stroke={color} strokeWidth={widthPt} />
    </>
  );
}
