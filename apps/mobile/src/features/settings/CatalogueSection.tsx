import { format } from "date-fns/format";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import { Button } from "../../components/ui/Button";
import { Notice } from "../../components/ui/Notice";
import { useCatalogueSource } from "../catalogueUpdate/CatalogueProvider";
import type { UpdateResult } from "../catalogueUpdate/catalogueSource";
import { useCatalogue } from "../implants/useCatalogue";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

export function CatalogueSection(): ReactElement {
  const { t } = useTranslation();
  const source = useCatalogueSource();
  const { version, updatedAt, implants } = useCatalogue();
  const [result, setResult] = useState<UpdateResult | null>(null);
  const checkAction = useAsyncAction(async () => {
    setResult(null);
    setResult(await source.checkForUpdate());
  });

  return (
    <SettingsSection title={t("settings.catalogue.title")}>
      <SettingsRow
        label={t("settings.catalogue.version")}
        value={version}
        description={t("settings.catalogue.summary", {
          itemCount: implants.length,
          date: format(updatedAt, "d MMM yyyy"),
        })}
      />
      {result !== null && (
        <Notice
          tone={result === "unavailable" ? "neutral" : "success"}
          message={t(`settings.catalogue.result.${result}`)}
        />
      )}
      <Button
        label={t("settings.catalogue.check")}
        variant="secondary"
        isCompact
        isLoading={checkAction.isPending}
        onPress={checkAction.run}
      />
    </SettingsSection>
  );
}
