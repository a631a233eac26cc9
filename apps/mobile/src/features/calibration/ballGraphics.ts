import type { DisplayItem } from "@kerf/planning";

import { colors } from "../../theme";
import type { Ball } from "./findBall";

export function buildBallOutlines(balls: readonly Ball[]): DisplayItem {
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
