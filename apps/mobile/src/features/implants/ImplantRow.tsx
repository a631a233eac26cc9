import type { Implant } from "@kerf/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import { RowCard } from "../../components/ui/RowCard";
import { formatMillimetres } from "./formatMillimetres";
import { ImplantPreview } from "./ImplantPreview";

interface ImplantRowProps {
  implant: Implant;
  isRecent: boolean;
  isUsualSize: boolean;
  hasChevron: boolean;
  onPress: () => void;
}

export function ImplantRow({
  implant,
  isRecent,
  isUsualSize,
  hasChevron,
  onPress,
}: ImplantRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard
      title={implant.name}
      subtitle={t("implants.rowSubtitle", { length: formatMillimetres(implant.lengthMm) })}
      leading={<ImplantPreview implant={implant} />}
      badges={
        <>
          <Badge label={implant.size} tone="accent" />
          {isUsualSize && <Badge label={t("implants.usualSize")} tone="success" />}
          {isRecent && <Badge label={t("implants.recent")} />}
        </>
      }
      trailing={hasChevron ? undefined : null}
      onPress={onPress}
    />
  );
}
