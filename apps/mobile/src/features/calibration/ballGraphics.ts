import type { DisplayItem, Circle } from "@kerf/planning";

import { colors } from "../../theme";

export function buildBallOutlines(balls: readonly Circle[]): DisplayItem {
  const primitives = balls.map((ball) => ({
    kind: "arc" as const,
    ...ball,
    startDeg: 0,
    sweepDeg: 360,
  }));
  const shape = {
    primitives,
    color: colors.canvas.measurement,
    strokeWidthPt: 1.5,
    isDashed: false,
    fillOpacity: 0,
  };
  return { id: "ball-outlines", shapes: [shape], labels: [] };
}
