import type { ReactElement } from "react";
import { View } from "react-native";

import { usePalette } from "../../theme";
import { Icon, type IconComponent } from "../icons/Icon";
import { TONE_COLORS, type Tone } from "./tones";

interface FramedIconProps {
  icon: IconComponent;
  tone?: Tone;
}

export function FramedIcon({ icon, tone = "accent" }: FramedIconProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      className="size-11 items-center justify-center rounded-tile"
      style={{ backgroundColor: palette[background] }}
    >
      <Icon icon={icon} size={22} color={palette[foreground]} />
    </View>
  );
}
