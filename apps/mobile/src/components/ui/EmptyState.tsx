import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { usePalette } from "../../theme";
import { Icon, type IconComponent } from "../icons/Icon";
import { Text } from "./Text";
import { TONE_COLORS, type Tone } from "./tones";

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that lead on from this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "accent",
  children,
}: EmptyStateProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View className="grow items-center justify-center px-6 py-8">
      <View
        className="rounded-full border-2 border-dashed p-1.5"
        style={{ borderColor: palette.borderStrong }}
      >
        <View
          className="size-24 items-center justify-center rounded-full"
          style={{ backgroundColor: palette[background] }}
        >
          <Icon icon={icon} size={40} color={palette[foreground]} />
        </View>
      </View>
      <Text role="heading" variant="figure" className="mt-5 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="mt-1.5 max-w-[300px] text-center">
        {message}
      </Text>
      {children && <View className="mt-6 min-w-[200px] gap-2">{children}</View>}
    </View>
  );
}
