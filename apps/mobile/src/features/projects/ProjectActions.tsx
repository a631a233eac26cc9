import type { Plan } from "@kerf/planning";
import { router } from "expo-router";
import Columns from "lucide-react-native/icons/columns-2";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Plus from "lucide-react-native/icons/plus";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../components/ui/Text";
import { selectComparisonPair } from "../compare/comparisonPair";
import { ActionTile } from "./ActionTile";

interface ProjectActionsProps {
  projectId: string;
  plans: Plan[];
  onAddImagePress: () => void;
}

export function ProjectActions({
  projectId,
  plans,
  onAddImagePress,
}: ProjectActionsProps): ReactElement {
  const { t } = useTranslation();
  const compareReason = selectComparisonPair(plans) ? undefined : t("compare.needsImages");
  const shareReason = plans.length > 0 ? undefined : t("projects.detail.shareNeedsImage");
  const phaseHint = compareReason && plans.length > 1 ? t("projects.detail.phaseHint") : undefined;
  const hints = [compareReason, phaseHint, shareReason].filter(Boolean);

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <ActionTile
          icon={Plus}
          label={t("projects.detail.addImage")}
          isPrimary
          onPress={onAddImagePress}
        />
        <ActionTile
          icon={Columns}
          label={t("compare.title")}
          disabledReason={compareReason}
          onPress={() => router.navigate(`/projects/${projectId}/compare`)}
        />
        <ActionTile
          icon={Share}
          label={t("projects.detail.share")}
          disabledReason={shareReason}
          onPress={() => router.navigate(`/projects/${projectId}/share`)}
        />
        <ActionTile
          icon={LifeBuoy}
          label={t("support.contact")}
          onPress={() => router.navigate(`/support/compose?projectId=${projectId}`)}
        />
      </View>
      {hints.length > 0 && (
        <View>
          {hints.map((hint) => (
            <Text key={hint} variant="caption" className="text-center">
              {hint}
            </Text>
          ))}
        </View>
      )}
    </>
  );
}
