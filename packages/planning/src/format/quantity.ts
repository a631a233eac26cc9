/** A value with its unit. It is exact; only `formatQuantity` rounds it. */
export interface Quantity {
  value: number;
  unit: "mm" | "px" | "deg";
}

/** Half of the last displayed digit of an angle. */
export const DISPLAY_TOLERANCE_DEG = 0.05;

/** The only conversion from pixels to a displayed unit: without a scale there is no mm. */
export function measureLength(lengthPx: number, mmPerPx: number | null): Quantity {
  return mmPerPx === null
    ? { value: lengthPx, unit: "px" }
    : { value: lengthPx * mmPerPx, unit: "mm" };
}

export function measureAngle(angleDeg: number): Quantity {
  return { value: angleDeg, unit: "deg" };
}

/** Formats with a true minus sign, which a value that rounds to zero does not get. */
export function formatDecimal(value: number, fractionDigits = 1): string {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  return value < 0 && Number(magnitude) !== 0 ? `−${magnitude}` : magnitude;
}

export function formatQuantity({ value, unit }: Quantity): string {
  switch (unit) {
    case "mm":
      return `${formatDecimal(value)} mm`;
    case "px":
      return `${formatDecimal(value, 0)} px`;
    case "deg":
      return `${formatDecimal(value)}°`;
  }
}

export function formatLength(lengthPx: number, mmPerPx: number | null): string {
  return formatQuantity(measureLength(lengthPx, mmPerPx));
}

export function formatAngle(angleDeg: number): string {
  return formatQuantity(measureAngle(angleDeg));
}
