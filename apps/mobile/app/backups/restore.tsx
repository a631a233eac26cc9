import type { ReactElement } from "react";

import { RestoreScreen } from "../../src/features/backup/RestoreScreen";

export default function RestoreRoute(): ReactElement {
  return <RestoreScreen />;
}
