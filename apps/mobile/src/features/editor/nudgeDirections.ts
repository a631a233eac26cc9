/** Offsets of one image pixel. Each name is a key of `planner.nudge`. */
export const NUDGE_DIRECTIONS = [
  { name: "left", offset: { x: -1, y: 0 } },
  { name: "up", offset: { x: 0, y: -1 } },
  { name: "down", offset: { x: 0, y: 1 } },
  { name: "right", offset: { x: 1, y: 0 } },
] as const;
