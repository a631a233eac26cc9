import type { Tool } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ToolButton } from "../../components/ui/ToolButton";
import { TOOL_ICONS } from "./toolIcons";

const COLUMN_COUNT = 5;
const TOOLBAR_ENTRIES = [
  "select",
  "line",
  "circle",
  "angle",
  "freeDraw",
  "freeCut",
  "wedgeCut",
  "circularCut",
  "implant",
  "guides",
] as const;

interface ToolbarProps {
  onToolPress: (tool: Tool) => void;
  onImplantPress: () => void;
  onGuidesPress: () => void;
}

/** Shown while the select tool is active and nothing is selected. */
export function Toolbar({
  onToolPress,
  onImplantPress,
  onGuidesPress,
}: ToolbarProps): ReactElement {
  const { t } = useTranslation();

  function handlePress(entry: (typeof TOOLBAR_ENTRIES)[number]): void {
    if (entry === "implant") onImplantPress();
    else if (entry === "guides") onGuidesPress();
    else onToolPress(entry);
  }

  return (
    <View role="toolbar" className="-mx-2.5 flex-row flex-wrap gap-y-1">
      {TOOLBAR_ENTRIES.map((entry) => (
        <View key={entry} className="flex-row" style={{ width: `${100 / COLUMN_COUNT}%` }}>
          <ToolButton
            icon={TOOL_ICONS[entry]}
            label={t(`planner.tool.${entry}`)}
            isSelected={entry === "select"}
            onPress={() => handlePress(entry)}
          />
        </View>
      ))}
    </View>
  );
}
