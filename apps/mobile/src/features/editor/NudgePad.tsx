import type { Point } from "@kerf/planning";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../components/ui/IconButton";
import { NUDGE_DIRECTIONS } from "./nudgeDirections";

const ICONS = { left: ArrowLeft, up: ArrowUp, down: ArrowDown, right: ArrowRight };

/** Four arrows, each of which reports an offset of one image pixel. */
export function NudgePad({ onNudge }: { onNudge: (offset: Point) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row rounded-full bg-dark-surfaceMuted px-0.5">
      {NUDGE_DIRECTIONS.map(({ name, offset }) => (
        <IconButton
          key={name}
          icon={ICONS[name]}
          label={t(`planner.nudge.${name}`)}
          onPress={() => onNudge(offset)}
        />
      ))}
    </View>
  );
}
