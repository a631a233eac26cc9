import { formatDecimal, MAX_GAMMA } from "@kerf/planning";

export const SLIDER_NAMES = ["brightness", "contrast", "gamma"] as const;
export type SliderName = (typeof SLIDER_NAMES)[number];

/** Maps a value to a whole slider position in ±`maxPosition`, where 0 leaves the image unchanged. */
interface SliderScale {
  maxPosition: number;
  convertToPosition: (value: number) => number;
  convertToValue: (position: number) => number;
  formatValue: (value: number) => string;
}

const GAMMA_STEPS_PER_DOUBLING = 20;

const LINEAR_SCALE: SliderScale = {
  maxPosition: 100,
  convertToPosition: (value) => value,
  convertToValue: (position) => position,
  formatValue: (value) => `${value > 0 ? "+" : ""}${formatDecimal(value, 0)}`,
};

const GAMMA_SCALE: SliderScale = {
  maxPosition: Math.log2(MAX_GAMMA) * GAMMA_STEPS_PER_DOUBLING,
  convertToPosition: (gamma) => Math.round(Math.log2(gamma) * GAMMA_STEPS_PER_DOUBLING),
  convertToValue: (position) => 2 ** (position / GAMMA_STEPS_PER_DOUBLING),
  formatValue: (gamma) => formatDecimal(gamma, 2),
};

export const SLIDER_SCALES: Record<SliderName, SliderScale> = {
  brightness: LINEAR_SCALE,
  contrast: LINEAR_SCALE,
  gamma: GAMMA_SCALE,
};
