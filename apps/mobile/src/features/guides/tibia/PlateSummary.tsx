import { findGuidePlate, type Plan, type TibialGuide } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "../../../components/ui/Text";
import { formatImplantName } from "../../implants/implantName";

export function PlateSummary({ plan, guide }: { plan: Plan; guide: TibialGuide }): ReactElement {
  const { t } = useTranslation();
  const plate = findGuidePlate(plan, guide);
  return (
    <Text variant="label">
      {plate ? formatImplantName(plate.implant, plan.image.limbSide) : t("guides.plate.none")}
    </Text>
  );
}
