import Bone from "lucide-react-native/icons/bone";
import Eye from "lucide-react-native/icons/eye";
import Layers from "lucide-react-native/icons/layers";
import Scan from "lucide-react-native/icons/scan";
import Sun from "lucide-react-native/icons/sun";
import FlipHorizontal from "lucide-react-native/icons/triangles-centerline-dashed-vertical";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, View } from "react-native";

import { IconButton } from "../../components/ui/IconButton";
import { colors } from "../../theme";
import type { PlannerMode } from "./plannerMode";
import type { MirrorAction } from "./useMirrorAction";

/** The column's width with its margins. */
export const CANVAS_BUTTONS_INSET_PT = 60;

interface CanvasButtonsProps {
  mode: PlannerMode;
  mirrorAction: MirrorAction;
  /** The height of the bottom panel. The column scrolls if it does not fit above it. */
  bottomInset: number;
  onModeChange: (mode: PlannerMode) => void;
  onFitPress: () => void;
  onItemsPress: () => void;
}

export function CanvasButtons({
  mode,
  mirrorAction,
  bottomInset,
  onModeChange,
  onFitPress,
  onItemsPress,
}: CanvasButtonsProps): ReactElement {
  const { t } = useTranslation();
  const toggleMode = (target: PlannerMode) => onModeChange(mode === target ? "edit" : target);

  return (
    <View
      className="absolute right-2.5 top-0 py-2"
      pointerEvents="box-none"
      style={{ bottom: bottomInset }}
    >
      <View
        className="shrink overflow-hidden rounded-segment"
        style={{ backgroundColor: colors.canvas.labelBackground }}
      >
        <ScrollView alwaysBounceVertical={false}>
          <IconButton icon={Scan} label={t("planner.fit")} onPress={onFitPress} />
          <IconButton
            icon={Sun}
            label={t("image.adjust.title")}
            isSelected={mode === "adjust"}
            onPress={() => toggleMode("adjust")}
          />
          {mirrorAction.isPending ? (
            <View className="size-11 items-center justify-center">
              <ActivityIndicator
                accessibilityLabel={t("image.mirror.working")}
                color={colors.dark.accentText}
              />
            </View>
          ) : (
            <IconButton
              icon={FlipHorizontal}
              label={t("image.mirror.action")}
              onPress={mirrorAction.run}
            />
          )}
          <IconButton icon={Layers} label={t("image.items.title")} onPress={onItemsPress} />
          <IconButton
            icon={Eye}
            label={t("image.uncut.action")}
            isSelected={mode === "uncut"}
            onPress={() => toggleMode("uncut")}
          />
          <IconButton
            icon={Bone}
            label={t("limbTemplate.title")}
            isSelected={mode === "template"}
            onPress={() => toggleMode("template")}
          />
        </ScrollView>
      </View>
    </View>
  );
}
