import { getCalibration, getCalibrationLine, type Calibration, type Plan } from "@kerf/planning";
import RulerDimensionLine from "lucide-react-native/icons/ruler-dimension-line";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { Notice } from "../../components/ui/Notice";
import type { EditorStore } from "../editor/editorStore";
import { Instruction } from "../editor/Instruction";
import { NudgeControls } from "../editor/NudgeControls";
import { CalibrationForm } from "./CalibrationForm";

interface CalibrationPanelProps {
  store: EditorStore;
  plan: Plan;
  onSave: (calibration: Calibration) => Promise<void>;
}

/** Asks for the line, then for its real length. */
export function CalibrationPanel({ store, plan, onSave }: CalibrationPanelProps): ReactElement {
  const { t } = useTranslation();
  const line = useStore(store, useShallow(getCalibrationLine));
  const drawing = useStore(store, (state) => state.drawing);
  const hasHandle = useStore(store, (state) => typeof state.selection?.handleId === "string");
  // No preset is chosen at first: one accepted without thought can triple every length.
  const [lengthText, setLengthText] = useState(() =>
    String(getCalibration(plan.image)?.lengthMm ?? ""),
  );

  if (drawing !== null || line === null) {
    const hasStart = Boolean(drawing?.placedPoints.length);
    return (
      <>
        <Instruction
          icon={RulerDimensionLine}
          title={t("calibration.instruction.title")}
          message={t(hasStart ? "calibration.instruction.end" : "calibration.instruction.start")}
        />
        <Notice message={t("calibration.markerLevel")} />
      </>
    );
  }

  return (
    <>
      {hasHandle && <NudgeControls store={store} />}
      <CalibrationForm
        plan={plan}
        line={line}
        lengthText={lengthText}
        onLengthTextChange={setLengthText}
        onRedraw={() => store.dispatch({ type: "deleteSelection" })}
        onSave={onSave}
      />
    </>
  );
}
