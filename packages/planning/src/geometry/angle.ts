export function convertDegreesToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertRadiansToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normaliseAngleDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in (-180, 180]. An angle in that range is returned unchanged. */
export function normaliseSignedAngleDeg(angleDeg: number): number {
  if (angleDeg > -180 && angleDeg <= 180) return angleDeg;
  const positiveDeg = normaliseAngleDeg(angleDeg);
  return positiveDeg > 180 ? positiveDeg - 360 : positiveDeg;
}

/** Returns `-value`, but 0 for 0: JSON does not preserve negative zero. */
export function negateValue(value: number): number {
  return 0 - value;
}

/** Rounds to the displayed 0.1°, so that the rotation applied is the rotation shown. */
export function roundRotationDeg(rotationDeg: number): number {
  const roundedDeg = Math.round(normaliseSignedAngleDeg(rotationDeg) * 10) / 10;
  return normaliseSignedAngleDeg(roundedDeg) + 0;
}
