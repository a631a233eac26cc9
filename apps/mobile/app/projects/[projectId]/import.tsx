import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ImportScreen } from "../../../src/features/imageImport/ImportScreen";

export default function ImportRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <ImportScreen projectId={projectId} />;
}
