import {
  composeMatrices,
  computeComparisonMatrix,
  computeMatrixScale,
  findRegistration,
  IDENTITY_MATRIX,
  type Matrix,
  type Plan,
} from "@kerf/planning";
import { useMemo, type ReactElement } from "react";
import { View } from "react-native";

import { RadiographCanvas } from "../canvas/RadiographCanvas";
import { useViewport } from "../canvas/useViewport";
import { BadgeArea, ComparisonBadges } from "./ComparisonBadges";
import type { ComparisonPair } from "./comparisonPair";
import { buildPlanScene, type PlanScene, type PlanView } from "./comparisonView";

/** Returns the postop radiograph alone, drawn through `matrix`. */
function buildPostopScene(postop: Plan, matrix: Matrix): PlanScene {
  const scene = buildPlanScene(postop, "uncut");
  return {
    ...scene,
    layers: scene.layers.map((layer) => ({
      ...layer,
      matrix: composeMatrices(layer.matrix, matrix),
    })),
    items: [],
    mmPerPx: scene.mmPerPx === null ? null : scene.mmPerPx / computeMatrixScale(matrix),
  };
}

interface SideBySideViewProps {
  pair: ComparisonPair;
  preopView: PlanView;
  bottomInset: number | null;
}

/** Once aligned, both panes are in preop pixels and share one viewport, which links them. */
export function SideBySideView({
  pair: { preop, postop },
  preopView,
  bottomInset,
}: SideBySideViewProps): ReactElement {
  const preopViewport = useViewport();
  const postopViewport = useViewport();
  const isAligned = findRegistration(preop.image, postop.image) !== null;
  const matrix = useMemo(
    () => (isAligned ? computeComparisonMatrix(preop.image, postop.image) : IDENTITY_MATRIX),
    [isAligned, preop, postop],
  );
  const preopScene = useMemo(() => buildPlanScene(preop, preopView), [preop, preopView]);
  const postopScene = useMemo(() => buildPostopScene(postop, matrix), [postop, matrix]);

  return (
    <View className="flex-1 flex-row gap-0.5" style={{ marginBottom: bottomInset }}>
      <RadiographCanvas {...preopScene} viewport={preopViewport} canDoubleTapFit>
        <BadgeArea>
          <ComparisonBadges image={preop.image} />
        </BadgeArea>
      </RadiographCanvas>
      <RadiographCanvas
        // A canvas keeps the viewport that it was mounted with.
        key={isAligned ? "linked" : "independent"}
        {...postopScene}
        imageSize={(isAligned ? preopScene : postopScene).imageSize}
        viewport={isAligned ? preopViewport : postopViewport}
        canDoubleTapFit
      >
        <BadgeArea>
          <ComparisonBadges image={postop.image} matrix={matrix} />
        </BadgeArea>
      </RadiographCanvas>
    </View>
  );
}
