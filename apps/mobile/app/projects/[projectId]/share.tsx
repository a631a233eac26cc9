import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { parseShareParameters } from "../../../src/features/share/shareParameters";
import { ShareScreen } from "../../../src/features/share/ShareScreen";

export default function ShareRoute(): ReactElement {
  const { projectId, ...parameters } = useLocalSearchParams<{ projectId: string }>();
  return <ShareScreen projectId={projectId} parameters={parseShareParameters(parameters)} />;
}
