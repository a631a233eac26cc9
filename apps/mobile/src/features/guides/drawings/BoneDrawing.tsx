import type { Point } from "@kerf/planning";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { colors } from "../../../theme";
import { BONE_PATHS, type BoneName } from "./bonePaths";

const SIZE_PT = 64;

/** Coordinates are on a 64-unit grid. */
export interface BoneDrawingProps {
  bone: BoneName;
  /** The point to touch. */
  mark?: Point;
  /** Path data of the measurement that the point belongs to. */
  linePath?: string;
  /** Path data of the cut that the point belongs to. */
  cutPath?: string;
}

/** Decorative: the sentence beside it says the same. */
export function BoneDrawing({ bone, mark, linePath, cutPath }: BoneDrawingProps): ReactElement {
  const { outline, neighbours } = BONE_PATHS[bone];
  return (
    <View aria-hidden className="self-center overflow-hidden rounded-tile bg-dark-surface">
      <Svg
        width={SIZE_PT}
        height={SIZE_PT}
        viewBox="0 0 64 64"
        fill="none"
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={neighbours} stroke={colors.dark.borderStrong} />
        <Path d={outline} fill={colors.dark.surfaceMuted} stroke={colors.dark.textSecondary} />
        {linePath !== undefined && <Path d={linePath} stroke={colors.canvas.measurement} />}
        {cutPath !== undefined && <Path d={cutPath} stroke={colors.canvas.cut} />}
        {mark && (
          <Circle
            cx={mark.x}
            cy={mark.y}
            r={3.8}
            fill={colors.canvas.measurement}
            stroke={colors.dark.page}
          />
        )}
      </Svg>
    </View>
  );
}
