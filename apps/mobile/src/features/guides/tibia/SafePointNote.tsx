import { formatQuantity, type TploAssessment } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GuideNote } from "../shell/GuideNote";

/** Shows nothing past the safe point, which is one of the warnings. */
export function SafePointNote({ assessment }: { assessment: TploAssessment }): ReactElement | null {
  const { t } = useTranslation();
  const { exitStatus, safePoint, chord, warnings } = assessment;
  if (exitStatus === "missing") return <GuideNote message={t("guides.tplo.exitsMissing")} />;
  if (exitStatus === "unconfirmed")
    return <GuideNote tone="warning" message={t("guides.tplo.exitsUnconfirmed")} />;
  if (safePoint === null || warnings.includes("pastSafePoint")) return null;
  const values = { chord: formatQuantity(chord), safeChord: formatQuantity(safePoint.chord) };
  return <GuideNote tone="success" message={t("guides.tplo.safe", values)} />;
}
