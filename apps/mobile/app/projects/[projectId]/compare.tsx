import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { CompareScreen } from "../../../src/features/compare/CompareScreen";

export default function CompareRoute(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <CompareScreen projectId={projectId} />;
}
