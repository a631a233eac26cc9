import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DisclaimerStatements } from "../disclaimer/DisclaimerStatements";
import { SettingsSection } from "./SettingsSection";

export function DisclaimerSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t("settings.disclaimer.title")}>
      <DisclaimerStatements />
    </SettingsSection>
  );
}
