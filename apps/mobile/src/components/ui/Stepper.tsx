import { parseDecimal } from "@kerf/planning";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, TextInput, View } from "react-native";

import { useAppearance, usePalette } from "../../theme";
import { IconButton } from "./IconButton";
import { getInputTextStyle } from "./inputStyle";
import { Text } from "./Text";

// Neither platform's decimal pad has a minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
const UNIT_PATTERN = /°|mm|px/i;

interface StepperProps {
  label: string;
  value: number;
  /** Returns the value with its unit, such as "5.0°". */
  formatValue: (value: number) => string;
  step: number;
  min: number;
  max: number;
  /** Receives a value between `min` and `max`, once per press or typed entry. */
  onChange: (value: number) => void;
  /** Replaces `value ± step`, for a list of allowed values. */
  onStep?: (direction: -1 | 1) => void;
}

/** A labelled row with a "− value +" control whose value can also be typed. */
export function Stepper({
  label,
  value,
  formatValue,
  step,
  min,
  max,
  onChange,
  onStep,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const appearance = useAppearance();
  const palette = usePalette();
  const [draftText, setDraftText] = useState<string | null>(null);
  const [isEntryRejected, setIsEntryRejected] = useState(false);

  function handleStep(direction: -1 | 1): void {
    setDraftText(null);
    setIsEntryRejected(false);
    if (onStep) onStep(direction);
    else onChange(Math.min(max, Math.max(min, value + direction * step)));
  }

  function commitDraftText(): void {
    if (draftText === null) return;
    const typedValue = parseDecimal(draftText, UNIT_PATTERN);
    const isValid = typedValue !== null && typedValue >= min && typedValue <= max;
    setDraftText(null);
    setIsEntryRejected(!isValid);
    if (isValid) onChange(typedValue);
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <Text variant="button" className="flex-1">
          {label}
        </Text>
        <View
          className="flex-row items-center rounded-full"
          style={{ backgroundColor: palette.surfaceMuted }}
        >
          <IconButton
            icon={Minus}
            label={t("common.stepper.decrease", { label })}
            isDisabled={value <= min}
            onPress={() => handleStep(-1)}
          />
          <TextInput
            aria-label={label}
            value={draftText ?? formatValue(value)}
            onChangeText={setDraftText}
            onBlur={commitDraftText}
            selectTextOnFocus
            keyboardType={min < 0 ? SIGNED_KEYBOARD_TYPE : "decimal-pad"}
            keyboardAppearance={appearance}
            returnKeyType="done"
            maxFontSizeMultiplier={1.2}
            className="h-11 w-[92px]"
            style={[getInputTextStyle("header"), { color: palette.heading, textAlign: "center" }]}
          />
          <IconButton
            icon={Plus}
            label={t("common.stepper.increase", { label })}
            isDisabled={value >= max}
            onPress={() => handleStep(1)}
          />
        </View>
      </View>
      {isEntryRejected && (
        <Text role="alert" variant="secondary" color="danger" className="text-right">
          {t("common.stepper.outOfRange", { min: formatValue(min), max: formatValue(max) })}
        </Text>
      )}
    </View>
  );
}
