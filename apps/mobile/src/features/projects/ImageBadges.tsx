import type { PlanImage } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";

export function ImageBadges({ image }: { image: PlanImage }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Badge
        tone={image.phase === "postop" ? "success" : "accent"}
        label={t(`common.phase.${image.phase}`)}
      />
      {image.limbSide !== "none" && <Badge label={t(`common.limbSide.${image.limbSide}`)} />}
      {image.mirrored && <Badge tone="warning" label={t("planner.mirrored")} />}
    </>
  );
}
