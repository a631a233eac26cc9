import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import type { EditorStore } from "./editorStore";

const DIRECTIONS = [
  { name: "left", icon: ArrowLeft, offset: { x: -1, y: 0 } },
  { name: "up", icon: ArrowUp, offset: { x: 0, y: -1 } },
  { name: "down", icon: ArrowDown, offset: { x: 0, y: 1 } },
  { name: "right", icon: ArrowRight, offset: { x: 1, y: 0 } },
] as const;

/** Moves the selected handle, or else the whole selection, by one image pixel. */
export function NudgeControls({ store }: { store: EditorStore }): ReactElement {
  const { t } = useTranslation();
  const hasHandle = useStore(store, (state) => typeof state.selection?.handleId === "string");
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="button">{t(hasHandle ? "planner.nudge.point" : "planner.nudge.item")}</Text>
        <Text variant="caption">{t("planner.nudge.step")}</Text>
      </View>
      <View className="flex-row rounded-full bg-dark-surfaceMuted px-0.5">
        {DIRECTIONS.map(({ name, icon, offset }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`planner.nudge.${name}`)}
            onPress={() => store.dispatch({ type: "nudgeSelection", offset })}
          />
        ))}
      </View>
    </View>
  );
}
