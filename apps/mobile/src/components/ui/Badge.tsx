import type { ReactElement } from "react";
import { View } from "react-native";

import { usePalette } from "../../theme";
import { Icon, type IconComponent } from "../icons/Icon";
import { Text } from "./Text";
import { TONE_COLORS, type Tone } from "./tones";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-control px-2.5 py-[3px]"
      style={{ backgroundColor: palette[background] }}
    >
      {icon && <Icon icon={icon} size={14} color={palette[foreground]} />}
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={1.5} className="shrink">
        {label}
      </Text>
    </View>
  );
}
