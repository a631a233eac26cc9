import type { GuideName } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useStore } from "zustand";

import { Badge } from "../../components/ui/Badge";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { FramedIcon } from "../../components/ui/FramedIcon";
import { RowCard } from "../../components/ui/RowCard";
import type { PlannerStore } from "../editor/editorStore";
import { GUIDE_ICONS } from "./guideIcons";
import { isScaleRequired } from "./guideNames";

const GUIDE_NAMES: readonly GuideName[] = ["tpa", "tplo", "ctwo", "deformity"];

interface GuideSheetProps {
  store: PlannerStore;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (name: GuideName) => void;
}

export function GuideSheet({ store, isOpen, onClose, onSelect }: GuideSheetProps): ReactElement {
  const { t } = useTranslation();
  const isCalibrated = useStore(store, ({ history }) => history.present.image.mmPerPx !== null);
  const unfinishedName = useStore(store, ({ history }) => history.present.guide?.name);

  function handlePress(name: GuideName): void {
    // The rows stay mounted during the closing animation.
    if (!isOpen) return;
    onClose();
    onSelect(name);
  }

  function renderBadge(name: GuideName): ReactElement | null {
    if (isScaleRequired(name) && !isCalibrated)
      return <Badge label={t("guides.needsScale")} tone="warning" />;
    return name === unfinishedName ? <Badge label={t("guides.unfinished")} tone="accent" /> : null;
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t("guides.title")} appearance="dark">
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 px-5 pb-2">
        {GUIDE_NAMES.map((name) => (
          <RowCard
            key={name}
            title={t(`guides.name.${name}`)}
            subtitle={t(`guides.description.${name}`)}
            leading={<FramedIcon icon={GUIDE_ICONS[name]} />}
            badges={renderBadge(name)}
            onPress={() => handlePress(name)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
