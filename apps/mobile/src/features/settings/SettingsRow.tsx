import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "../../components/ui/Text";

interface SettingsRowProps {
  label: string;
  /** A read-only value, shown opposite the label. */
  value?: string;
  description?: string;
}

export function SettingsRow({ label, value, description }: SettingsRowProps): ReactElement {
  return (
    <View accessible>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="button">{label}</Text>
        {value !== undefined && <Text>{value}</Text>}
      </View>
      {description !== undefined && <Text variant="secondary">{description}</Text>}
    </View>
  );
}
