import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Card } from "../../components/ui/Card";
import { SectionHeading } from "../../components/ui/SectionHeading";

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  return (
    <View className="gap-2">
      <SectionHeading title={title} />
      <Card className="gap-3 p-4">{children}</Card>
    </View>
  );
}
