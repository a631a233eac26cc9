import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { Notice } from "../../components/ui/Notice";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { BladeListEditor } from "./BladeListEditor";
import { SettingsSection } from "./SettingsSection";
import { useSetting } from "./useSetting";

export function SawSection(): ReactElement {
  const { t } = useTranslation();
  const { value: isSnappingEnabled, saveValue, errorMessage } = useSetting("isSawSnappingEnabled");

  return (
    <SettingsSection title={t("settings.saws.title")}>
      <SwitchRow
        label={t("settings.saws.snapping")}
        description={t("settings.saws.snappingDescription")}
        value={isSnappingEnabled}
        onChange={saveValue}
      />
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Divider />
      <BladeListEditor />
    </SettingsSection>
  );
}
