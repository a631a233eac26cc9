import { formatQuantity, type TploAssessment } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GuideNote } from "../shell/GuideNote";

/** Shows nothing while a warning is about the rotation. */
export function SafePointNote({ assessment }: { assessment: TploAssessment }): ReactElement | null {
  const { t } = useTranslation();
  const { exitStatus, safePoint, chord, warnings } = assessment;
  if (exitStatus === "missing") return <GuideNote message={t("guides.tplo.exitsMissing")} />;
  if (exitStatus === "unconfirmed")
    return <GuideNote tone="warning" message={t("guides.tplo.exitsUnconfirmed")} />;
  const hasRotationWarning =
    warnings.includes("pastSafePoint") || warnings.includes("reverseRotation");
  if (safePoint === null || hasRotationWarning) return null;
  const values = { chord: formatQuantity(chord), safeChord: formatQuantity(safePoint.chord) };
  return <GuideNote tone="success" message={t("guides.tplo.safe", values)} />;
}
