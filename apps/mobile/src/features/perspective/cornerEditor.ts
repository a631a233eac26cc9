import {
  addPoints,
  computeDistance,
  subtractPoints,
  type ImageSize,
  type Point,
  type PointerEvent,
} from "@kerf/planning";

import { HANDLE_TOUCH_RADIUS_PT } from "../canvas/handlePath";

export const CORNER_COUNT = 4;

export interface CornerEditorState {
  imageSize: ImageSize;
  /** In the order of placement. */
  corners: readonly Point[];
  selectedIndex: number | null;
  /** `grabOffset` runs from the finger to the selected corner, so that the corner does not jump. */
  drag: { grabOffset: Point; previousCorners: readonly Point[] } | null;
}

type CornerAction = PointerEvent | { type: "nudge"; offset: Point } | { type: "clear" };

export function createCornerEditorState(
  imageSize: ImageSize,
  corners: readonly Point[],
): CornerEditorState {
  return { imageSize, corners, selectedIndex: null, drag: null };
}

/** Returns the index of the corner that a touch moves or adds, or null when it pans the view. */
export function findTouchedIndex(
  corners: readonly Point[],
  point: Point,
  scale: number,
): number | null {
  const distancesPt = corners.map((corner) => computeDistance(corner, point) * scale);
  const nearestDistancePt = Math.min(...distancesPt);
  if (nearestDistancePt <= HANDLE_TOUCH_RADIUS_PT) return distancesPt.indexOf(nearestDistancePt);
  return corners.length < CORNER_COUNT ? corners.length : null;
}

export function getSelectedCorner({ corners, selectedIndex }: CornerEditorState): Point | null {
  return selectedIndex === null ? null : (corners[selectedIndex] ?? null);
}

function setCorner(state: CornerEditorState, index: number, { x, y }: Point): CornerEditorState {
  const corners = [...state.corners];
  corners[index] = {
    x: Math.min(Math.max(x, 0), state.imageSize.widthPx),
    y: Math.min(Math.max(y, 0), state.imageSize.heightPx),
  };
  return { ...state, corners, selectedIndex: index };
}

export function reduceCornerEditor(
  state: CornerEditorState,
  action: CornerAction,
): CornerEditorState {
  const { imageSize, corners, selectedIndex, drag } = state;
  switch (action.type) {
    case "down": {
      const index = findTouchedIndex(corners, action.point, action.scale);
      if (index === null) return state;
      const corner = corners[index] ?? action.point;
      const grabOffset = subtractPoints(corner, action.point);
      return { ...setCorner(state, index, corner), drag: { grabOffset, previousCorners: corners } };
    }
    case "move":
    case "up": {
      if (drag === null || selectedIndex === null) return state;
      const movedState = setCorner(state, selectedIndex, addPoints(action.point, drag.grabOffset));
      return action.type === "up" ? { ...movedState, drag: null } : movedState;
    }
    case "cancel":
      return drag === null ? state : createCornerEditorState(imageSize, drag.previousCorners);
    case "nudge": {
      const corner = getSelectedCorner(state);
      if (corner === null || selectedIndex === null) return state;
      return setCorner(state, selectedIndex, addPoints(corner, action.offset));
    }
    case "clear":
      return createCornerEditorState(imageSize, []);
  }
}
