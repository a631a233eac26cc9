import type { ReactNode } from "react";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { usePreference, useStorage } from "../../storage";
import { DisclaimerScreen } from "./DisclaimerScreen";

/** Shows the disclaimer instead of `children` until it is accepted. */
export function DisclaimerGate({ children }: { children: ReactNode }): ReactNode {
  const storage = useStorage();
  const isAccepted = usePreference("isDisclaimerAccepted");
  const acceptance = useAsyncAction(() => storage.setPreference("isDisclaimerAccepted", true));

  // A failed write must not lock the app; the disclaimer then returns at the next launch.
  if (isAccepted || acceptance.hasFailed) return children;
  return <DisclaimerScreen onAccept={acceptance.run} />;
}
