import { getCalibrationLine, type CalibrationAction } from "@kerf/planning";
import type { SkImage } from "@shopify/react-native-skia";
import { useState } from "react";
import { useStore } from "zustand";

import type { EditorStore } from "../editor/editorStore";
import { findBall } from "./findBall";
import {
  addBall,
  createMarkerSelection,
  getMarkerLine,
  isMarkerLine,
  type CalibrationMethod,
  type MarkerSelection,
} from "./markerSelection";

export interface MarkerDetection extends MarkerSelection {
  /** Discards the line and the balls. */
  restart: (method: CalibrationMethod) => void;
  /** Call after the editor has received the event that lifts the finger. */
  handleTouchEnd: () => void;
}

/** Turns a tap into a ball, and the balls into the calibration line. A drag is left to the editor. */
export function useMarkerDetection(
  store: EditorStore<CalibrationAction>,
  image: SkImage | null,
  onMarkerChange: () => void,
): MarkerDetection {
  const [selection, setSelection] = useState(() => createMarkerSelection("ball"));
  const isDrawnByHand = useStore(store, (state) => {
    const line = getCalibrationLine(state);
    return line !== null && !isMarkerLine(selection, line);
  });

  function restart(method: CalibrationMethod): void {
    setSelection(createMarkerSelection(method));
    store.dispatch({ type: "deleteSelection" });
    store.dispatch({ type: "selectTool", tool: "line" });
    onMarkerChange();
  }

  function handleTouchEnd(): void {
    // The line tool places its first point on a tap, and both points on a drag.
    const tapPoint = store.getState().drawing?.placedPoints[0];
    if (tapPoint === undefined || image === null || selection.method === "line") return;
    const nextSelection = addBall(selection, findBall(image, tapPoint));
    setSelection(nextSelection);
    const line = getMarkerLine(nextSelection);
    if (line === null) {
      store.dispatch({ type: "selectTool", tool: "line" });
      return;
    }
    store.dispatch({ type: "setLine", line });
    onMarkerChange();
  }

  return { ...selection, balls: isDrawnByHand ? [] : selection.balls, restart, handleTouchEnd };
}
