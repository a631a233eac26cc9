import type { Implant } from "@kerf/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import { RowCard } from "../../components/ui/RowCard";
import { ImplantPreview } from "./ImplantPreview";

interface ImplantRowProps {
  implant: Implant;
  onPress: () => void;
}

export function ImplantRow({ implant, onPress }: ImplantRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowCard
      title={implant.name}
      subtitle={t("implants.rowSubtitle", { lengthMm: implant.lengthMm })}
      leading={<ImplantPreview implant={implant} />}
      badges={
        <>
          <Badge label={implant.size} tone="accent" />
          {implant.isHanded && <Badge label={t("implants.handed")} />}
        </>
      }
      trailing={null}
      onPress={onPress}
    />
  );
}
