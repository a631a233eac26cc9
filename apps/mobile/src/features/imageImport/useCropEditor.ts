import {
  computeRotatedSize,
  type ImageOrientation,
  type ImageSize,
  type PointerEvent,
} from "@kerf/planning";
import { useRef, useState } from "react";

import { useServices } from "../../services/ServicesContext";
import { computeDraggedRect, startCropDrag, type CropDrag } from "./cropDrag";
import {
  createDefaultOrientation,
  findSnapAngle,
  mirrorOrientation,
  rotateByQuarterTurn,
  rotateToAngle,
} from "./cropOrientation";

export interface CropEditorState {
  orientation: ImageOrientation;
  handlePointerEvent: (event: PointerEvent) => "edit" | "pan";
  setRotation: (rotationDeg: number) => void;
  /** Like `setRotation`, with a snap at each multiple of 90°. */
  slideRotation: (rotationDeg: number) => void;
  rotateByQuarterTurn: (turnDeg: 90 | -90) => void;
  mirrorImage: () => void;
  resetOrientation: () => void;
}

export function useCropEditor(
  sourceSize: ImageSize,
  initialOrientation: ImageOrientation,
): CropEditorState {
  const { haptics } = useServices();
  // Free rotation is derived from the last other edit, so that a crop which was clamped at one
  // angle regains its size and position at the next.
  const [{ baseOrientation, orientation }, setOrientations] = useState({
    baseOrientation: initialOrientation,
    orientation: initialOrientation,
  });
  const dragRef = useRef<CropDrag | null>(null);

  function setOrientation(nextOrientation: ImageOrientation): void {
    setOrientations({ baseOrientation: nextOrientation, orientation: nextOrientation });
  }

  function setRotation(rotationDeg: number): void {
    setOrientations({
      baseOrientation,
      orientation: rotateToAngle(sourceSize, baseOrientation, rotationDeg),
    });
  }

  function slideRotation(rotationDeg: number): void {
    const snapAngleDeg = findSnapAngle(rotationDeg);
    if (snapAngleDeg === orientation.rotationDeg) return;
    if (snapAngleDeg !== null) haptics.triggerSelectionFeedback();
    setRotation(snapAngleDeg ?? rotationDeg);
  }

  function handlePointerEvent(event: PointerEvent): "edit" | "pan" {
    const bounds = computeRotatedSize(sourceSize, orientation.rotationDeg);
    if (event.type === "down") {
      dragRef.current = startCropDrag(orientation.cropRect, bounds, event.point, event.scale);
      return dragRef.current === null ? "pan" : "edit";
    }

    const drag = dragRef.current;
    if (drag === null) return "pan";
    const cropRect =
      event.type === "cancel" ? drag.startRect : computeDraggedRect(drag, event.point, bounds);
    setOrientation({ ...orientation, cropRect });
    if (event.type !== "move") dragRef.current = null;
    return "edit";
  }

  return {
    orientation,
    handlePointerEvent,
    slideRotation,
    setRotation,
    rotateByQuarterTurn: (turnDeg) =>
      setOrientation(rotateByQuarterTurn(sourceSize, orientation, turnDeg)),
    mirrorImage: () => setOrientation(mirrorOrientation(sourceSize, orientation)),
    resetOrientation: () => setOrientation(createDefaultOrientation(sourceSize)),
  };
}
