import { createPolyline, type DisplayItem, type Handle, type Point } from "@kerf/planning";

import { colors } from "../../theme";
import { CORNER_COUNT } from "./cornerEditor";

/** A handle's id is the index of its corner. */
export function buildCornerGraphics(
  corners: readonly Point[],
  isInvalid: boolean,
): { items: DisplayItem[]; handles: Handle[] } {
  const color = isInvalid ? colors.canvas.cut : colors.canvas.measurement;
  const outline = {
    primitives: [createPolyline([...corners], corners.length === CORNER_COUNT)],
    color,
    strokeWidthPt: 1.5,
    isDashed: isInvalid,
    fillOpacity: 0,
  };
  return {
    items: corners.length < 2 ? [] : [{ id: "outline", labels: [], shapes: [outline] }],
    handles: corners.map((point, index) => ({ id: String(index), role: "point", point, color })),
  };
}
