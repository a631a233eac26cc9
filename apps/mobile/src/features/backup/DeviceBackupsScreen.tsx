import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { useDeviceKey } from "./BackupProvider";
import { RemoteBackups } from "./RemoteBackups";
import { RestoreScreen } from "./RestoreScreen";

export function DeviceBackupsScreen(): ReactElement {
  const { t } = useTranslation();
  const deviceKey = useDeviceKey();
  // A phone that has never backed up can only list the backups of another.
  if (deviceKey === null) return <RestoreScreen />;
  return (
    <Screen>
      <ScreenHeader title={t("backup.list.title")} />
      <RemoteBackups backupKey={deviceKey} />
    </Screen>
  );
}
