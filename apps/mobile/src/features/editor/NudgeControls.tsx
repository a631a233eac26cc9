import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Text } from "../../components/ui/Text";
import type { EditorStore } from "./editorStore";
import { NudgePad } from "./NudgePad";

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
      <NudgePad onNudge={(offset) => store.dispatch({ type: "nudgeSelection", offset })} />
    </View>
  );
}
