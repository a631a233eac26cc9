import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Screen } from "../../components/layout/Screen";
import { TabHeader } from "../../components/layout/TabHeader";
import { BackupSection } from "../backup/BackupSection";
import { AboutSection } from "./AboutSection";
import { CatalogueSection } from "./CatalogueSection";
import { DisclaimerSection } from "./DisclaimerSection";
import { GuideSection } from "./GuideSection";
import { MeasurementSection } from "./MeasurementSection";
import { SawSection } from "./SawSection";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("settings.title")} />
      <ScrollView contentContainerClassName="gap-3 px-5 pb-6 pt-2">
        <BackupSection />
        <MeasurementSection />
        <GuideSection />
        <SawSection />
        <CatalogueSection />
        <DisclaimerSection />
        <AboutSection />
      </ScrollView>
    </Screen>
  );
}
