import type { ReactElement } from "react";

import { DeviceBackupsScreen } from "../../src/features/backup/DeviceBackupsScreen";

export default function DeviceBackupsRoute(): ReactElement {
  return <DeviceBackupsScreen />;
}
