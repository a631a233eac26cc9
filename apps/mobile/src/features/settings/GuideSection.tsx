import { formatAngle, MAX_TARGET_TPA_DEG, MIN_TARGET_TPA_DEG } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../components/ui/Notice";
import { Stepper } from "../../components/ui/Stepper";
import { Text } from "../../components/ui/Text";
import { SettingsSection } from "./SettingsSection";
import { useSetting } from "./useSetting";

const TARGET_TPA_STEP_DEG = 0.5;

export function GuideSection(): ReactElement {
  const { t } = useTranslation();
  const { value: targetTpaDeg, saveValue, errorMessage } = useSetting("defaultTargetTpaDeg");

  return (
    <SettingsSection title={t("settings.guides.title")}>
      <Stepper
        label={t("settings.guides.targetTpa")}
        value={targetTpaDeg}
        formatValue={formatAngle}
        step={TARGET_TPA_STEP_DEG}
        min={MIN_TARGET_TPA_DEG}
        max={MAX_TARGET_TPA_DEG}
        onChange={saveValue}
      />
      <Text variant="secondary">{t("settings.guides.targetTpaDescription")}</Text>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
    </SettingsSection>
  );
}
