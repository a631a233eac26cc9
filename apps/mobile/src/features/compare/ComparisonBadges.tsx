import {
  hasImplausibleScale,
  IDENTITY_MATRIX,
  isShownMirrored,
  type Matrix,
  type PlanImage,
} from "@kerf/planning";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../components/ui/Badge";

/** Lies over the top of a canvas, and lets touches through. */
export function BadgeArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="absolute inset-x-2 top-2 gap-1" style={{ pointerEvents: "none" }}>
      {children}
    </View>
  );
}

interface ComparisonBadgesProps {
  image: PlanImage;
  /** The transform through which the image is drawn. */
  matrix?: Matrix;
}

export function ComparisonBadges({
  image,
  matrix = IDENTITY_MATRIX,
}: ComparisonBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1">
      <Badge
        tone={image.phase === "postop" ? "success" : "accent"}
        label={t(`common.phase.${image.phase}`)}
      />
      {image.limbSide !== "none" && <Badge label={t(`common.limbSide.${image.limbSide}`)} />}
      {isShownMirrored(image, matrix) && <Badge tone="warning" label={t("planner.mirrored")} />}
      {hasImplausibleScale(image) && <Badge tone="warning" label={t("planner.implausibleScale")} />}
      {image.isUncorrectedPhoto && (
        <Badge tone="warning" label={t("imageImport.uncorrectedPhoto")} />
      )}
    </View>
  );
}
