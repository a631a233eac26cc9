import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../services/ServicesContext";
import { SettingsRow } from "../settings/SettingsRow";
import { formatRecoveryCode } from "./backupKey";

export function RecoveryCode({ backupKey }: { backupKey: string }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const recoveryCode = formatRecoveryCode(backupKey);
  const copyAction = useAsyncAction(() => clipboard.copyText(recoveryCode));

  return (
    <>
      <SettingsRow label={t("backup.code.label")} description={t("backup.code.description")} />
      <View className="items-center rounded-control bg-accentTint p-3">
        <Text
          testID="recovery-code"
          selectable
          variant="header"
          className="max-w-[225px] text-center tracking-wider"
        >
          {recoveryCode}
        </Text>
      </View>
      {copyAction.hasFailed && <Notice tone="danger" message={t("backup.code.copyFailed")} />}
      <Button
        variant="secondary"
        isCompact
        icon={copyAction.hasSucceeded ? Check : Copy}
        label={t(copyAction.hasSucceeded ? "backup.code.copied" : "backup.code.copy")}
        onPress={copyAction.run}
      />
    </>
  );
}
