import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";

import { useIsLargeText } from "../hooks/useIsLargeText";
import { usePalette } from "../../theme";
import { Icon, type IconComponent } from "../icons/Icon";
import { Text } from "./Text";
import { TONE_COLORS, type Tone } from "./tones";

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** Replaces the icon with a spinner. */
  isLoading?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  message,
  title,
  tone = "accent",
  isLoading = false,
  action,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONE_COLORS[tone];
  const isLargeText = useIsLargeText();
  const isAlert = tone === "warning" || tone === "danger";
  const actionButton = action && (
    <Pressable
      role="button"
      onPress={() => action.onPress()}
      className={`min-h-11 min-w-11 items-center justify-center active:opacity-60 ${isLargeText ? "self-start" : "max-w-[40%]"}`}
    >
      <Text variant="label" color={foreground} className="underline">
        {action.label}
      </Text>
    </Pressable>
  );

  return (
    <View
      role={isAlert ? "alert" : undefined}
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-control px-3"
      style={{ backgroundColor: palette[background] }}
    >
      {isLoading ? (
        <ActivityIndicator color={palette[foreground]} />
      ) : (
        <Icon icon={TONE_ICONS[tone]} size={18} color={palette[foreground]} />
      )}
      <View className="flex-1 py-2.5">
        {title !== undefined && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
    </View>
  );
}
