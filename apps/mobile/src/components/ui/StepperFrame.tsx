import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsLargeText } from "../hooks/useIsLargeText";
import { usePalette } from "../../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface StepperFrameProps {
  label: string;
  /** Shown in place of `label`, which screen readers still use. */
  leading?: ReactElement;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: -1 | 1) => void;
  /** The value: text, or a control that edits it. */
  children: string | ReactElement;
}

/** A labelled row with a "− value +" control. */
export function StepperFrame({
  label,
  leading,
  canDecrease,
  canIncrease,
  onStep,
  children,
}: StepperFrameProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  // With large text, `leading` has no room beside the control.
  const isStacked = isLargeText && leading !== undefined;
  return (
    <View className={isStacked ? "gap-2" : "flex-row items-center gap-3"}>
      <View className={isStacked ? "" : "flex-1"}>
        {leading ?? (
          <Text variant="button" maxFontSizeMultiplier={1.7}>
            {label}
          </Text>
        )}
      </View>
      <View
        className="flex-row items-center justify-between rounded-full"
        style={{ backgroundColor: palette.surfaceMuted }}
      >
        <IconButton
          icon={Minus}
          label={t("common.stepper.decrease", { label })}
          isDisabled={!canDecrease}
          onPress={() => onStep(-1)}
        />
        <View className={isLargeText ? "min-w-[108px]" : "min-w-[88px]"}>
          {typeof children === "string" ? (
            <Text
              aria-label={`${label}: ${children}`}
              variant="header"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {children}
            </Text>
          ) : (
            children
          )}
        </View>
        <IconButton
          icon={Plus}
          label={t("common.stepper.increase", { label })}
          isDisabled={!canIncrease}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}
