import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../../../components/icons/Icon";
import { Text } from "../../../components/ui/Text";
import { colors } from "../../../theme";

const TONE_STYLES = {
  neutral: { icon: Info, color: "textSecondary" },
  success: { icon: CircleCheck, color: "success" },
  warning: { icon: TriangleAlert, color: "warning" },
} as const;

interface GuideNoteProps {
  message: string;
  tone?: keyof typeof TONE_STYLES;
}

/** A `Notice` without its box, since several can apply at once above a radiograph. */
export function GuideNote({ message, tone = "neutral" }: GuideNoteProps): ReactElement {
  const { icon, color } = TONE_STYLES[tone];
  return (
    <View
      role={tone === "warning" ? "alert" : undefined}
      aria-live="polite"
      className="flex-row items-center gap-2"
    >
      <Icon icon={icon} size={16} color={colors.dark[color]} />
      <Text variant="secondary" color={color} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
