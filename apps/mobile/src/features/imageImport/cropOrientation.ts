import {
  composeMatrices,
  computeRotatedSize,
  computeSourceToRotatedMatrix,
  invertMatrix,
  negateValue,
  normaliseSignedAngleDeg,
  transformPoint,
  type ImageOrientation,
  type ImageSize,
} from "@kerf/planning";

import { clampCropRect, createFullCropRect, getAnchorPoint } from "./cropRect";

const SNAP_INTERVAL_DEG = 90;
const SNAP_TOLERANCE_DEG = 3;

export function createDefaultOrientation(sourceSize: ImageSize): ImageOrientation {
  return { mirrored: false, rotationDeg: 0, cropRect: createFullCropRect(sourceSize) };
}

function isUncropped(sourceSize: ImageSize, { rotationDeg, cropRect }: ImageOrientation): boolean {
  const rotatedSize = computeRotatedSize(sourceSize, rotationDeg);
  return cropRect.w === rotatedSize.widthPx && cropRect.h === rotatedSize.heightPx;
}

export function isDefaultOrientation(
  sourceSize: ImageSize,
  orientation: ImageOrientation,
): boolean {
  return (
    !orientation.mirrored && orientation.rotationDeg === 0 && isUncropped(sourceSize, orientation)
  );
}

/** Returns `target` with a crop of the given size, centred on the same anatomy as in `current`. */
function transferCrop(
  sourceSize: ImageSize,
  current: ImageOrientation,
  target: Omit<ImageOrientation, "cropRect">,
  { w, h }: { w: number; h: number },
): ImageOrientation {
  const currentToTarget = composeMatrices(
    invertMatrix(computeSourceToRotatedMatrix(sourceSize, current)),
    computeSourceToRotatedMatrix(sourceSize, target),
  );
  const centre = transformPoint(
    currentToTarget,
    getAnchorPoint(current.cropRect, { x: 0.5, y: 0.5 }),
  );
  const cropRect = clampCropRect(
    { x: centre.x - w / 2, y: centre.y - h / 2, w, h },
    computeRotatedSize(sourceSize, target.rotationDeg),
  );
  return { ...target, cropRect };
}

/** Flips the visible image left to right. The source is mirrored first, so the rotation reverses. */
export function mirrorOrientation(
  sourceSize: ImageSize,
  orientation: ImageOrientation,
): ImageOrientation {
  const target = {
    mirrored: !orientation.mirrored,
    rotationDeg: negateValue(orientation.rotationDeg),
  };
  return transferCrop(sourceSize, orientation, target, orientation.cropRect);
}

/** Rotates the image and its crop together. A positive `turnDeg` is clockwise. */
export function rotateByQuarterTurn(
  sourceSize: ImageSize,
  orientation: ImageOrientation,
  turnDeg: 90 | -90,
): ImageOrientation {
  const { mirrored, rotationDeg, cropRect } = orientation;
  const target = { mirrored, rotationDeg: normaliseSignedAngleDeg(rotationDeg + turnDeg) };
  return transferCrop(sourceSize, orientation, target, { w: cropRect.h, h: cropRect.w });
}

/** Rotates the image under the crop frame. An uncropped image stays uncropped. */
export function rotateToAngle(
  sourceSize: ImageSize,
  orientation: ImageOrientation,
  rotationDeg: number,
): ImageOrientation {
  const target = { mirrored: orientation.mirrored, rotationDeg };
  if (isUncropped(sourceSize, orientation)) {
    return { ...target, cropRect: createFullCropRect(computeRotatedSize(sourceSize, rotationDeg)) };
  }
  return transferCrop(sourceSize, orientation, target, orientation.cropRect);
}

/** Returns the multiple of 90° that `rotationDeg` snaps to, or null when none is near. */
export function findSnapAngle(rotationDeg: number): number | null {
  // Adding 0 turns negative zero into 0.
  const nearestDeg = Math.round(rotationDeg / SNAP_INTERVAL_DEG) * SNAP_INTERVAL_DEG + 0;
  return Math.abs(rotationDeg - nearestDeg) <= SNAP_TOLERANCE_DEG ? nearestDeg : null;
}
