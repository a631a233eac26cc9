import {
  createPolyline,
  getImageCorners,
  type DisplayItem,
  type Handle,
  type ImageSize,
} from "@kerf/planning";

import { colors } from "../../theme";
import { CROP_ANCHORS, getAnchorPoint, type CropRect } from "./cropRect";

const FRAME_COLOR = colors.canvas.measurement;
const SURROUND_OPACITY = 0.62;
const GRID_FRACTIONS = [1 / 3, 2 / 3];

/** Returns the dimmed surround, a grid to align the bone with, and the frame. */
export function buildCropItem({ x, y, w, h }: CropRect, bounds: ImageSize): DisplayItem {
  const corners = getImageCorners({ widthPx: w, heightPx: h });
  const frame = createPolyline(
    corners.map((corner) => ({ x: x + corner.x, y: y + corner.y })),
    true,
  );
  const gridLines = GRID_FRACTIONS.flatMap((fraction) => {
    const lineX = x + w * fraction;
    const lineY = y + h * fraction;
    return [
      createPolyline(
        [
          { x: lineX, y },
          { x: lineX, y: y + h },
        ],
        false,
      ),
      createPolyline(
        [
          { x, y: lineY },
          { x: x + w, y: lineY },
        ],
        false,
      ),
    ];
  });

  return {
    id: "crop",
    labels: [],
    shapes: [
      {
        primitives: [createPolyline(getImageCorners(bounds), true), frame],
        color: colors.canvas.background,
        strokeWidthPt: 0,
        isDashed: false,
        fillOpacity: SURROUND_OPACITY,
      },
      {
        primitives: gridLines,
        color: FRAME_COLOR,
        strokeWidthPt: 0.5,
        isDashed: true,
        fillOpacity: 0,
      },
      {
        primitives: [frame],
        color: FRAME_COLOR,
        strokeWidthPt: 1.5,
        isDashed: false,
        fillOpacity: 0,
      },
    ],
  };
}

export function buildCropHandles(rect: CropRect): Handle[] {
  return CROP_ANCHORS.map((anchor) => ({
    id: `crop-${anchor.x}-${anchor.y}`,
    role: "point",
    point: getAnchorPoint(rect, anchor),
    color: FRAME_COLOR,
  }));
}
