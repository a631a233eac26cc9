import type { ReactElement, Ref } from "react";
import { useWindowDimensions, type TextInput as NativeTextInput } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";

import { computeBaselineOffset, radii, typography, useAppearance, usePalette } from "../../theme";
import { Field } from "./Field";
import { getInputTextStyle } from "./inputStyle";

interface TextFieldProps extends Omit<
  TextInputProps,
  "label" | "error" | "mode" | "ref" | "style"
> {
  label: string;
  hint?: string;
  /** Shown at the end of the input, such as "mm". */
  unit?: string;
  errorMessage?: string;
  ref?: Ref<NativeTextInput>;
}

const MULTILINE_STYLE = { ...typography.input, minHeight: 112, paddingTop: 14, paddingBottom: 10 };

export function TextField({
  label,
  hint,
  unit,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const appearance = useAppearance();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const unitStyle = { top: computeBaselineOffset(typography.input.fontSize, fontScale) };

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        error={errorMessage !== undefined}
        keyboardAppearance={appearance}
        placeholderTextColor={palette.textSecondary}
        right={unit !== undefined && <TextInput.Affix text={unit} textStyle={unitStyle} />}
        style={{ backgroundColor: palette.surface }}
        outlineStyle={{ borderRadius: radii.control }}
        contentStyle={
          inputProps.multiline
            ? MULTILINE_STYLE
            : [getInputTextStyle("input", fontScale), { minHeight: 48 }]
        }
        {...inputProps}
      />
    </Field>
  );
}
