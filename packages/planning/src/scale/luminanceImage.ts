import type { Point } from "../geometry/point";

/** Row-major. Pixel (0, 0) covers 0..1 on both axes. */
export interface LuminanceImage {
  luminance: Uint8Array;
  widthPx: number;
  heightPx: number;
}

/** A unit vector. */
export type Direction = Point;

/** Returns `count` directions, evenly spaced around the circle. */
export function createDirections(count: number): Direction[] {
  return Array.from({ length: count }, (_, index) => {
    const angleRad = (2 * Math.PI * (index + 0.5)) / count;
    return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
  });
}

/** Interpolates bilinearly. Returns NaN outside the image. */
export function sampleLuminance(
  { luminance, widthPx, heightPx }: LuminanceImage,
  x: number,
  y: number,
): number {
  const column = Math.floor(x - 0.5);
  const row = Math.floor(y - 0.5);
  if (column < 0 || row < 0 || column >= widthPx - 1 || row >= heightPx - 1) return NaN;
  const right = x - 0.5 - column;
  const down = y - 0.5 - row;
  const index = row * widthPx + column;
  const upper = (luminance[index] ?? 0) * (1 - right) + (luminance[index + 1] ?? 0) * right;
  const lower =
    (luminance[index + widthPx] ?? 0) * (1 - right) + (luminance[index + widthPx + 1] ?? 0) * right;
  return upper * (1 - down) + lower * down;
}
