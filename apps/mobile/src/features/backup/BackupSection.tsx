import { router } from "expo-router";
import Cloud from "lucide-react-native/icons/cloud";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { ConfirmDialog } from "../../components/ui/ConfirmDialog";
import { MenuRow } from "../../components/ui/MenuRow";
import { Notice } from "../../components/ui/Notice";
import { SwitchRow } from "../../components/ui/SwitchRow";
import { usePreference } from "../../storage";
import { SettingsSection } from "../settings/SettingsSection";
import { BackupOverview } from "./BackupOverview";
import { useBackupManager, useDeviceKey } from "./BackupProvider";
import { RecoveryCode } from "./RecoveryCode";

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const manager = useBackupManager();
  const isEnabled = usePreference("isBackupEnabled");
  const deviceKey = useDeviceKey();
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const disableAction = useAsyncAction(manager.disable);
  const enableAction = useAsyncAction(async () => {
    await manager.enable();
    setIsConsentOpen(false);
  });
  const disabledDescription = deviceKey === null ? "off" : "offWithBackups";

  return (
    <SettingsSection title={t("backup.settings.title")}>
      <SwitchRow
        label={t("backup.settings.toggle")}
        description={t(`backup.settings.${isEnabled ? "on" : disabledDescription}`)}
        value={isEnabled}
        onChange={(value) => (value ? setIsConsentOpen(true) : disableAction.run())}
      />
      {disableAction.hasFailed && <Notice tone="danger" message={t("settings.saveFailed")} />}
      {isEnabled && <BackupOverview />}
      {deviceKey !== null && (
        <>
          <Divider />
          <RecoveryCode backupKey={deviceKey} />
        </>
      )}
      <Divider />
      <View>
        {deviceKey !== null && (
          <MenuRow
            icon={Cloud}
            label={t("backup.list.title")}
            onPress={() => router.navigate("/backups")}
          />
        )}
        <MenuRow
          icon={CloudDownload}
          label={t("backup.entry.open")}
          onPress={() => router.navigate("/backups/restore")}
        />
      </View>
      <ConfirmDialog
        isOpen={isConsentOpen}
        title={t("backup.consent.title")}
        message={t("backup.consent.message")}
        confirmLabel={t("backup.consent.confirm")}
        isPending={enableAction.isPending}
        errorMessage={enableAction.hasFailed ? t("settings.saveFailed") : undefined}
        onConfirm={enableAction.run}
        onCancel={() => {
          enableAction.reset();
          setIsConsentOpen(false);
        }}
      />
    </SettingsSection>
  );
}
