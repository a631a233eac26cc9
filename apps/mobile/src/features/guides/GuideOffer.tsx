import type { GuideName } from "@kerf/planning";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "../../components/icons/Icon";
import { Button } from "../../components/ui/Button";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { useProject } from "../../storage";
import { colors } from "../../theme";
import type { PlannerStore } from "../editor/editorStore";
import { GUIDE_ICONS } from "./guideIcons";
import { findOfferedGuideName } from "./guideNames";
import { formatGuideStage } from "./guideStages";

interface GuideOfferProps {
  store: PlannerStore;
  onAccept: (name: GuideName) => void;
  onDismiss: () => void;
}

export function GuideOffer({ store, onAccept, onDismiss }: GuideOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const plan = useStore(store, (state) => state.history.present);
  const project = useProject(plan.image.projectId);
  const name = findOfferedGuideName(
    plan,
    project.status === "ready" ? project.value.procedure : "other",
  );
  if (name === null) return null;

  return (
    <View className="-mx-2.5 flex-row items-center rounded-control bg-dark-surface py-1 pl-3">
      <Icon icon={GUIDE_ICONS[name]} size={22} color={colors.dark.accentText} />
      <View className="flex-1 px-3">
        <Text variant="label">{t(`guides.name.${name}`)}</Text>
        <Text variant="caption">
          {plan.guide ? formatGuideStage(plan.guide, t) : t("guides.offer.message")}
        </Text>
      </View>
      <Button
        label={t(plan.guide ? "guides.offer.resume" : "guides.offer.start")}
        isCompact
        onPress={() => onAccept(name)}
      />
      <IconButton
        icon={X}
        label={t("guides.offer.dismiss")}
        color="textSecondary"
        onPress={onDismiss}
      />
    </View>
  );
}
