import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { NumberDialog } from "./NumberDialog";
import { StepperFrame } from "./StepperFrame";
import { Text } from "./Text";

interface StepperProps {
  label: string;
  /** Shown in place of `label`, which screen readers still use. */
  leading?: ReactElement;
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
  leading,
  value,
  formatValue,
  step,
  min,
  max,
  onChange,
  onStep,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  // A dialog, because a tap on a button does not blur an inline input and its text would be lost.
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleStep(direction: -1 | 1): void {
    if (onStep) onStep(direction);
    else onChange(Math.min(max, Math.max(min, value + direction * step)));
  }

  function handleTypedValue(typedValue: number): void {
    setIsDialogOpen(false);
    onChange(typedValue);
  }

  return (
    <>
      <StepperFrame
        label={label}
        leading={leading}
        canDecrease={value > min}
        canIncrease={value < max}
        onStep={handleStep}
      >
        <Pressable
          role="button"
          aria-label={t("common.stepper.edit", { label, value: formatValue(value) })}
          onPress={() => setIsDialogOpen(true)}
          className="h-11 items-center justify-center active:opacity-50"
        >
          <Text variant="header" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {formatValue(value)}
          </Text>
        </Pressable>
      </StepperFrame>
      {isDialogOpen && (
        <NumberDialog
          title={label}
          placeholder={formatValue(value)}
          formatValue={formatValue}
          min={min}
          max={max}
          onConfirm={handleTypedValue}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
