import { computeComparisonMatrix } from "@kerf/planning";
import { useMemo, type ReactElement } from "react";

import { RadiographCanvas } from "../canvas/RadiographCanvas";
import { useViewport } from "../canvas/useViewport";
import { BadgeArea, ComparisonBadges } from "./ComparisonBadges";
import type { ComparisonPair } from "./comparisonPair";
import { buildPlanScene, type ComparisonOptions } from "./comparisonView";

interface OverlayViewProps {
  pair: ComparisonPair;
  options: ComparisonOptions;
  bottomInset: number | null;
}

export function OverlayView({
  pair: { preop, postop },
  options: { preopView, opacityPercent },
  bottomInset,
}: OverlayViewProps): ReactElement {
  const viewport = useViewport();
  const preopScene = useMemo(() => buildPlanScene(preop, preopView), [preop, preopView]);
  const { imagePath, layers, adjustments } = useMemo(
    () => buildPlanScene(postop, "uncut"),
    [postop],
  );
  const matrix = computeComparisonMatrix(preop.image, postop.image);

  return (
    <RadiographCanvas
      {...preopScene}
      overlay={{ imagePath, layers, adjustments, matrix, opacity: opacityPercent / 100 }}
      viewport={viewport}
      bottomInset={bottomInset}
      canDoubleTapFit
    >
      <BadgeArea>
        <ComparisonBadges image={preop.image} />
        <ComparisonBadges image={postop.image} matrix={matrix} />
      </BadgeArea>
    </RadiographCanvas>
  );
}
