import type { Plan } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/ui/Card";
import { SectionHeading } from "../../components/ui/SectionHeading";
import { Text } from "../../components/ui/Text";
import { buildImplantRows } from "../implants/implantName";

/** One list for each image that has implants. The lists are never added together. */
export function ImplantSection({ plans }: { plans: readonly Plan[] }): ReactElement | null {
  const { t } = useTranslation();
  const lists = plans
    .map((plan) => ({ image: plan.image, rows: buildImplantRows(plan) }))
    .filter(({ rows }) => rows.length > 0);
  if (lists.length === 0) return null;

  return (
    <>
      <SectionHeading title={t("projects.detail.implants")} />
      {lists.map(({ image, rows }) => (
        <Card key={image.id} className="gap-2 p-4">
          <Text variant="title">{`${image.name} · ${t(`common.phase.${image.phase}`)}`}</Text>
          {rows.map(({ name, quantity }, index) => (
            <View
              key={index}
              accessible
              aria-label={`${quantity} × ${name}`}
              className="flex-row gap-2"
            >
              <Text variant="button" color="accentText" className="min-w-8">{`${quantity} ×`}</Text>
              <Text className="flex-1">{name}</Text>
            </View>
          ))}
        </Card>
      ))}
      <Text variant="secondary">{t("projects.detail.implantsNote")}</Text>
    </>
  );
}
