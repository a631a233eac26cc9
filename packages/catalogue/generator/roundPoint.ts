import type { PointD } from "clipper2-ts";

export function roundToHundredths(value: number): number {
  return Number(value.toFixed(2));
}

export function roundPoint({ x, y }: PointD): PointD {
  return { x: roundToHundredths(x), y: roundToHundredths(y) };
}
