import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { usePalette, type ColorRole } from "../../theme";
import { Icon, type IconComponent } from "../icons/Icon";
import { Text } from "./Text";

type ButtonVariant = "primary" | "secondary" | "text" | "danger";

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorRole; foreground: ColorRole }> = {
  primary: { background: "primary", foreground: "onPrimary" },
  secondary: { background: "surfaceMuted", foreground: "heading" },
  text: { foreground: "accentText" },
  danger: { background: "dangerStrong", foreground: "onPrimary" },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  className = "",
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = VARIANT_COLORS[variant];
  const sizeClassName = isCompact ? "min-h-11 px-3.5" : "min-h-[50px] px-5";
  const stateClassName = isDisabled ? "opacity-40" : "opacity-100";

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${sizeClassName} ${stateClassName} ${className}`}
      style={background && { backgroundColor: palette[background] }}
    >
      {isLoading && <ActivityIndicator color={palette[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} size={20} color={palette[foreground]} />}
      <Text
        variant={isCompact ? "label" : "button"}
        color={foreground}
        maxFontSizeMultiplier={1.7}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
