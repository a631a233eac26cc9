import {
  formatAngle,
  MAX_WEDGE_ANGLE_DEG,
  MIN_OUTLINE_POINT_COUNT,
  MIN_WEDGE_ANGLE_DEG,
  type Drawing,
  type DrawingTool,
} from "@kerf/planning";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import type { ViewportController } from "../canvas/useViewport";
import type { EditorStore } from "../editor/editorStore";
import { Instruction } from "../editor/Instruction";
import { SawSnappingSwitch } from "./SawSnappingSwitch";
import { TOOL_ICONS } from "./toolIcons";

/** The tools of a group share one toolbar button. */
const VARIANT_GROUPS = [
  ["circle", "circleFromRim"],
  ["angle", "triangle", "lineAngle"],
] as const;

interface DrawingPanelProps {
  store: EditorStore;
  drawing: Drawing;
  viewport: ViewportController;
}

function getRejectionMessage(tool: DrawingTool, t: TFunction): string {
  switch (tool) {
    case "freeCut":
    case "circleFromRim":
      return t(`planner.rejection.${tool}`);
    case "wedgeCut":
      return t("planner.rejection.wedgeCut", {
        min: formatAngle(MIN_WEDGE_ANGLE_DEG),
        max: formatAngle(MAX_WEDGE_ANGLE_DEG),
      });
    default:
      return t("planner.rejection.other");
  }
}

export function DrawingPanel({ store, drawing, viewport }: DrawingPanelProps): ReactElement {
  const { t } = useTranslation();
  const isCalibrated = useStore(store, (state) => state.history.present.image.mmPerPx !== null);
  const { tool, placedPoints, isRejected } = drawing;
  const instructions = t(`planner.instructions.${tool}`, { returnObjects: true });
  const stepIndex = Math.min(placedPoints.length, instructions.length - 1);
  const variants = VARIANT_GROUPS.find((group) => group.some((variant) => variant === tool));

  function handleVariantChange(variant: DrawingTool): void {
    // Selecting a tool discards the placed points.
    if (variant !== tool) store.dispatch({ type: "selectTool", tool: variant });
  }

  return (
    <>
      {isRejected && <Notice tone="warning" message={getRejectionMessage(tool, t)} />}
      <Instruction
        icon={TOOL_ICONS[tool]}
        title={t(`planner.tool.${tool}`)}
        message={instructions[stepIndex] ?? ""}
      />
      {variants && (
        <SegmentedControl
          label={t("planner.variant.label")}
          options={variants.map((value) => ({ value, label: t(`planner.variant.${value}`) }))}
          value={tool}
          onChange={handleVariantChange}
        />
      )}
      {tool === "circularCut" && <SawSnappingSwitch isCalibrated={isCalibrated} />}
      <View className="flex-row gap-2.5">
        <Button
          label={t("common.cancel")}
          variant="secondary"
          isCompact
          className="flex-1"
          onPress={() => store.dispatch({ type: "selectTool", tool: "select" })}
        />
        {tool === "freeCut" && (
          <Button
            label={t("planner.finish")}
            isCompact
            isDisabled={placedPoints.length < MIN_OUTLINE_POINT_COUNT}
            className="flex-1"
            onPress={() => store.dispatch({ type: "finishOutline", scale: viewport.getScale() })}
          />
        )}
      </View>
    </>
  );
}
