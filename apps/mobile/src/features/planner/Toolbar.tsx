import type { Tool } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { Text } from "../../components/ui/Text";
import { colors } from "../../theme";
import { TOOL_ICONS } from "./toolIcons";

const TOOLBAR_ENTRIES = ["select", "line", "circularCut", "implant"] as const;

interface ToolbarProps {
  onToolPress: (tool: Tool) => void;
  onImplantPress: () => void;
}

/** Shown while the select tool is active and nothing is selected. */
export function Toolbar({ onToolPress, onImplantPress }: ToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="toolbar" className="-mx-2.5 flex-row flex-wrap">
      {TOOLBAR_ENTRIES.map((entry) => (
        <Pressable
          key={entry}
          role="button"
          aria-label={t(`planner.tool.${entry}`)}
          aria-selected={entry === "select"}
          onPress={() => (entry === "implant" ? onImplantPress() : onToolPress(entry))}
          className="min-h-14 w-1/4 items-center justify-center gap-1 rounded-control py-1 active:opacity-60"
          style={entry === "select" && { backgroundColor: colors.dark.primary }}
        >
          <Icon icon={TOOL_ICONS[entry]} />
          <Text variant="tab" maxFontSizeMultiplier={1.4} className="text-center">
            {t(`planner.tool.${entry}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
