import type { DeformityLandmark } from "@kerf/planning";

import type { BoneDrawingProps } from "../drawings/BoneDrawing";

const bone = "longBone";
const PROXIMAL_SHAFT = "M32 9V32";
const DISTAL_SHAFT = "M32 32V55";
const PROXIMAL_JOINT = "M16 6H48M32 6V28";
const DISTAL_JOINT = "M16 59H48M32 59V36";
const BISECTOR = "M16 32H48";

export const AXIS_DRAWINGS = {
  proximal: {
    shaft: { bone, linePath: PROXIMAL_SHAFT },
    joint: { bone, linePath: PROXIMAL_JOINT },
  },
  distal: {
    shaft: { bone, linePath: DISTAL_SHAFT },
    joint: { bone, linePath: DISTAL_JOINT },
  },
} as const satisfies Record<string, Record<string, BoneDrawingProps>>;

export const LANDMARK_DRAWINGS: Record<DeformityLandmark, BoneDrawingProps> = {
  proximalShaftFirst: { bone, linePath: PROXIMAL_SHAFT, mark: { x: 32, y: 17 } },
  proximalShaftSecond: { bone, linePath: PROXIMAL_SHAFT, mark: { x: 32, y: 27 } },
  proximalJointFirst: { bone, linePath: PROXIMAL_JOINT, mark: { x: 24, y: 6 } },
  proximalJointSecond: { bone, linePath: PROXIMAL_JOINT, mark: { x: 40, y: 6 } },
  proximalJointCentre: { bone, linePath: PROXIMAL_JOINT, mark: { x: 32, y: 6 } },
  distalShaftFirst: { bone, linePath: DISTAL_SHAFT, mark: { x: 32, y: 37 } },
  distalShaftSecond: { bone, linePath: DISTAL_SHAFT, mark: { x: 32, y: 47 } },
  distalJointFirst: { bone, linePath: DISTAL_JOINT, mark: { x: 26, y: 59 } },
  distalJointSecond: { bone, linePath: DISTAL_JOINT, mark: { x: 38, y: 59 } },
  distalJointCentre: { bone, linePath: DISTAL_JOINT, mark: { x: 32, y: 57.5 } },
  lateralSide: { bone, mark: { x: 14, y: 32 } },
  cranialSide: { bone, mark: { x: 14, y: 32 } },
  firstCortex: { bone, cutPath: BISECTOR, mark: { x: 28, y: 32 } },
  secondCortex: { bone, cutPath: BISECTOR, mark: { x: 36, y: 32 } },
};

export function isDeformityLandmark(landmark: string): landmark is DeformityLandmark {
  return landmark in LANDMARK_DRAWINGS;
}
