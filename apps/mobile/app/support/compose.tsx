import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ComposeScreen } from "../../src/features/support/ComposeScreen";

export default function ComposeRoute(): ReactElement {
  const { draftId, projectId } = useLocalSearchParams<{ draftId?: string; projectId?: string }>();
  return <ComposeScreen draftId={draftId} projectId={projectId} />;
}
