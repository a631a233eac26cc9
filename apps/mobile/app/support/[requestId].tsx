import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RequestScreen } from "../../src/features/support/RequestScreen";

export default function RequestRoute(): ReactElement {
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  return <RequestScreen requestId={requestId} />;
}
