import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t("settings.about.title")}>
      <SettingsRow label={t("settings.about.version")} value={Constants.expoConfig?.version} />
    </SettingsSection>
  );
}
