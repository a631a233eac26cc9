import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AlignmentScreen } from "../../../src/features/compare/AlignmentScreen";
import { ComparisonLoader } from "../../../src/features/compare/ComparisonLoader";

export default function AlignRoute(): ReactElement {
  const { projectId, preopId, postopId, preopView } = useLocalSearchParams<{
    projectId: string;
    preopId?: string;
    postopId?: string;
    preopView?: string;
  }>();
  return (
    <ComparisonLoader projectId={projectId} chosenIds={{ preop: preopId, postop: postopId }}>
      {(pair) => (
        <AlignmentScreen
          key={`${pair.preop.image.id}:${pair.postop.image.id}`}
          pair={pair}
          preopView={preopView === "uncut" ? "uncut" : "plan"}
        />
      )}
    </ComparisonLoader>
  );
}
