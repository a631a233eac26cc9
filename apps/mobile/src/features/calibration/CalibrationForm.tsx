import {
  assessCalibration,
  MAX_CALIBRATION_LENGTH_MM,
  MIN_CALIBRATION_LENGTH_MM,
  MIN_CALIBRATION_LINE_PX,
  type Calibration,
  type CalibrationLine,
  type Plan,
  parseDecimal,
} from "@kerf/planning";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { useIsLargeText } from "../../components/hooks/useIsLargeText";
import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { TextField } from "../../components/ui/TextField";
import { BottomPanel } from "../editor/BottomPanel";
import { parseCalibrationInput } from "./calibrationInput";
import { CalibrationSummary } from "./CalibrationSummary";
import type { CalibrationMethod } from "./markerSelection";

const LIMITS = {
  minLinePx: MIN_CALIBRATION_LINE_PX,
  minLengthMm: MIN_CALIBRATION_LENGTH_MM,
  maxLengthMm: MAX_CALIBRATION_LENGTH_MM,
};
const PRESET_LENGTHS_MM: Record<CalibrationMethod, number[]> = {
  ball: [25, 25.4, 30],
  twoBalls: [100],
  line: [25, 25.4, 30, 100],
};

interface CalibrationFormProps {
  plan: Plan;
  line: CalibrationLine;
  /** How `line` was made. */
  method: CalibrationMethod;
  lengthText: string;
  onLengthTextChange: (text: string) => void;
  onRedraw: () => void;
  onSave: (calibration: Calibration) => Promise<void>;
  onHeightChange: (heightPt: number) => void;
  /** Shown above the fields. */
  children: ReactNode;
}

export function CalibrationForm({
  plan,
  line,
  method,
  lengthText,
  onLengthTextChange,
  onRedraw,
  onSave,
  onHeightChange,
  children,
}: CalibrationFormProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const saveAction = useAsyncAction(onSave);
  const input = parseCalibrationInput(line, lengthText);
  const isErrorShown =
    hasSubmitted || input.status === "lineTooShort" || input.status === "lengthNotNumber";

  function handleSavePress(): void {
    setHasSubmitted(true);
    if (input.status !== "valid") return;
    Keyboard.dismiss();
    saveAction.run(input.calibration);
  }

  const assessment =
    input.status === "valid" ? assessCalibration(input.calibration, plan.image) : null;
  // With large text the summary scrolls, so that the panel leaves some of the image in view.
  const summary = <CalibrationSummary assessment={assessment} />;
  // A warning about the size must be in view whenever the button that accepts it is.
  const footer = (
    <>
      {!isLargeText && summary}
      {assessment?.isPlausible === false && (
        <Notice tone="warning" message={t("calibration.implausible")} />
      )}
      {saveAction.hasFailed && <Notice tone="danger" message={t("calibration.saveFailed")} />}
      <View className="flex-row gap-2.5">
        <Button
          label={t(method === "line" ? "calibration.redraw" : "calibration.restart")}
          variant="secondary"
          onPress={onRedraw}
        />
        <Button
          label={t("calibration.save")}
          isLoading={saveAction.isPending || saveAction.hasSucceeded}
          onPress={handleSavePress}
          className="flex-1"
        />
      </View>
    </>
  );

  return (
    <BottomPanel onHeightChange={onHeightChange} footer={footer}>
      {children}
      <TextField
        label={t(`calibration.length.${method}`)}
        unit="mm"
        value={lengthText}
        onChangeText={onLengthTextChange}
        keyboardType="decimal-pad"
        returnKeyType="done"
        maxLength={16}
        errorMessage={
          isErrorShown && input.status !== "valid"
            ? t(`calibration.error.${input.status}`, LIMITS)
            : undefined
        }
      />
      <SegmentedControl
        label={t("calibration.presets")}
        options={PRESET_LENGTHS_MM[method].map((value) => ({ value, label: `${value} mm` }))}
        value={parseDecimal(lengthText, /mm/)}
        onChange={(lengthMm) => onLengthTextChange(String(lengthMm))}
      />
      {isLargeText && summary}
      {plan.annotations.length > 0 && <Notice message={t("calibration.rescales")} />}
    </BottomPanel>
  );
}
