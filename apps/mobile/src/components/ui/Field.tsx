import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface FieldProps {
  label: string;
  /** Shown opposite the label, such as "Optional". */
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a form control and the error below it. */
export function Field({ label, hint, errorMessage, children }: FieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </View>
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" variant="secondary" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}
