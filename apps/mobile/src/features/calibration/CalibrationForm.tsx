import {
  assessCalibration,
  MAX_CALIBRATION_LENGTH_MM,
  MIN_CALIBRATION_LENGTH_MM,
  MIN_CALIBRATION_LINE_PX,
  type Calibration,
  type Plan,
  parseDecimal,
} from "@kerf/planning";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { TextField } from "../../components/ui/TextField";
import { parseCalibrationInput } from "./calibrationInput";
import { CalibrationSummary } from "./CalibrationSummary";

const LIMITS = {
  minLinePx: MIN_CALIBRATION_LINE_PX,
  minLengthMm: MIN_CALIBRATION_LENGTH_MM,
  maxLengthMm: MAX_CALIBRATION_LENGTH_MM,
};
const PRESET_LENGTHS_MM = [25, 25.4, 30, 100];

interface CalibrationFormProps {
  plan: Plan;
  line: Pick<Calibration, "start" | "end">;
  lengthText: string;
  onLengthTextChange: (text: string) => void;
  onRedraw: () => void;
  onSave: (calibration: Calibration) => Promise<void>;
}

export function CalibrationForm({
  plan,
  line,
  lengthText,
  onLengthTextChange,
  onRedraw,
  onSave,
}: CalibrationFormProps): ReactElement {
  const { t } = useTranslation();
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

  return (
    <>
      <TextField
        label={t("calibration.length")}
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
        options={PRESET_LENGTHS_MM.map((value) => ({ value, label: `${value} mm` }))}
        value={parseDecimal(lengthText, /mm/)}
        onChange={(lengthMm) => onLengthTextChange(String(lengthMm))}
      />
      <CalibrationSummary
        assessment={
          input.status === "valid" ? assessCalibration(input.calibration, plan.image) : null
        }
      />
      {plan.annotations.length > 0 && <Notice message={t("calibration.rescales")} />}
      {saveAction.hasFailed && <Notice tone="danger" message={t("calibration.saveFailed")} />}
      <View className="flex-row gap-2.5">
        <Button label={t("calibration.redraw")} variant="secondary" onPress={onRedraw} />
        <Button
          label={t("calibration.save")}
          isLoading={saveAction.isPending || saveAction.hasSucceeded}
          onPress={handleSavePress}
          className="flex-1"
        />
      </View>
    </>
  );
}
