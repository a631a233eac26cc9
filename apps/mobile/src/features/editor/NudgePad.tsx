import type { Point } from "@kerf/planning";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../components/ui/IconButton";

const DIRECTIONS = [
  { name: "left", icon: ArrowLeft, offset: { x: -1, y: 0 } },
  { name: "up", icon: ArrowUp, offset: { x: 0, y: -1 } },
  { name: "down", icon: ArrowDown, offset: { x: 0, y: 1 } },
  { name: "right", icon: ArrowRight, offset: { x: 1, y: 0 } },
] as const;

/** Four arrows, each of which reports an offset of one image pixel. */
export function NudgePad({ onNudge }: { onNudge: (offset: Point) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row rounded-full bg-dark-surfaceMuted px-0.5">
      {DIRECTIONS.map(({ name, icon, offset }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`planner.nudge.${name}`)}
          onPress={() => onNudge(offset)}
        />
      ))}
    </View>
  );
}
