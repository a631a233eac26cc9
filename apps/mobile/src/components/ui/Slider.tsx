import CommunitySlider from "@react-native-community/slider";
import type { ReactElement } from "react";

import { usePalette } from "../../theme";

interface SliderProps {
  /** Read by screen readers, with `valueText`. */
  label: string;
  value: number;
  /** The value with its unit, such as "90.0°". */
  valueText: string;
  min: number;
  max: number;
  /** Receives whole numbers between `min` and `max`. */
  onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, min, max, onChange }: SliderProps): ReactElement {
  const palette = usePalette();
  // The library treats a value of 0 as unset, so its range starts at 0, where the two agree.
  return (
    <CommunitySlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value - min}
      minimumValue={0}
      maximumValue={max - min}
      step={1}
      tapToSeek
      onValueChange={(offset) => onChange(offset + min)}
      // A fill from the left would misread as an amount on a range that is centred on zero.
      minimumTrackTintColor={min < 0 ? palette.borderStrong : palette.accent}
      maximumTrackTintColor={palette.borderStrong}
      thumbTintColor={palette.accentText}
      style={{ height: 44 }}
    />
  );
}
