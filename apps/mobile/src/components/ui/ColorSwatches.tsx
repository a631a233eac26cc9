import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { colors, usePalette } from "../../theme";
import { Icon } from "../icons/Icon";

const { swatches } = colors.canvas;
const SWATCH_NAMES = Object.keys(swatches) as (keyof typeof swatches)[];

interface ColorSwatchesProps {
  /** Names the group for screen readers. */
  label: string;
  /** A hex colour. No swatch is selected if it is not in `colors.canvas.swatches`. */
  value: string;
  onChange: (value: string) => void;
}

export function ColorSwatches({ label, value, onChange }: ColorSwatchesProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row justify-between">
      {SWATCH_NAMES.map((name) => {
        const color = swatches[name];
        const isSelected = color === value;
        return (
          <Pressable
            key={name}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`common.color.${name}`)}
            onPress={() => onChange(color)}
            className="size-11 items-center justify-center rounded-full border-2 active:opacity-60"
            style={{ borderColor: isSelected ? palette.heading : "transparent" }}
          >
            <View
              className="size-[34px] items-center justify-center rounded-full"
              style={{ backgroundColor: color }}
            >
              {isSelected && <Icon icon={Check} size={18} color={colors.text} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
