import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { ColorSwatches } from "../../components/ui/ColorSwatches";
import { Notice } from "../../components/ui/Notice";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";
import { useSetting } from "./useSetting";

export function MeasurementSection(): ReactElement {
  const { t } = useTranslation();
  const { value: lineColor, saveValue, errorMessage } = useSetting("defaultLineColor");

  return (
    <SettingsSection title={t("settings.measurements.title")}>
      <SettingsRow
        label={t("settings.measurements.units")}
        value={t("settings.measurements.millimetres")}
        description={t("settings.measurements.unitsDescription")}
      />
      <Divider />
      <SettingsRow
        label={t("settings.measurements.lineColor")}
        description={t("settings.measurements.lineColorDescription")}
      />
      <ColorSwatches
        label={t("settings.measurements.lineColor")}
        value={lineColor}
        onChange={saveValue}
      />
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
    </SettingsSection>
  );
}
