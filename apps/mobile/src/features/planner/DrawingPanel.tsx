import type { Drawing } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "../../components/ui/Button";
import type { EditorStore } from "../editor/editorStore";
import { Instruction } from "../editor/Instruction";
import { SawSnappingSwitch } from "./SawSnappingSwitch";
import { TOOL_ICONS } from "./toolIcons";

interface DrawingPanelProps {
  store: EditorStore;
  drawing: Drawing;
}

export function DrawingPanel({ store, drawing }: DrawingPanelProps): ReactElement {
  const { t } = useTranslation();
  const isCalibrated = useStore(store, (state) => state.history.present.image.mmPerPx !== null);
  const { tool, placedPoints } = drawing;
  const instructions = t(`planner.instructions.${tool}`, { returnObjects: true });

  return (
    <>
      <Instruction
        icon={TOOL_ICONS[tool]}
        title={t(`planner.tool.${tool}`)}
        message={instructions[placedPoints.length] ?? ""}
      />
      {tool === "circularCut" && <SawSnappingSwitch isCalibrated={isCalibrated} />}
      <Button
        label={t("common.cancel")}
        variant="secondary"
        isCompact
        onPress={() => store.dispatch({ type: "selectTool", tool: "select" })}
      />
    </>
  );
}
