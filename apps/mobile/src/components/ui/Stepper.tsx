import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { usePalette } from "../../theme";
import { IconButton } from "./IconButton";
import { NumberDialog } from "./NumberDialog";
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
  const palette = usePalette();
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
    <View className="flex-row items-center gap-3">
      <View className="flex-1">{leading ?? <Text variant="button">{label}</Text>}</View>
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
        <Pressable
          role="button"
          aria-label={t("common.stepper.edit", { label, value: formatValue(value) })}
          onPress={() => setIsDialogOpen(true)}
          className="h-11 w-[88px] items-center justify-center active:opacity-50"
        >
          <Text variant="header" numberOfLines={1} adjustsFontSizeToFit>
            {formatValue(value)}
          </Text>
        </Pressable>
        <IconButton
          icon={Plus}
          label={t("common.stepper.increase", { label })}
          isDisabled={value >= max}
          onPress={() => handleStep(1)}
        />
      </View>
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
    </View>
  );
}
