import { findScaleProblem } from "@kerf/planning";
import Eye from "lucide-react-native/icons/eye";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";

import { Badge } from "../../components/ui/Badge";
import type { Rectangle } from "../canvas/labelLayout";
import type { EditorStore } from "../editor/editorStore";
import { TemplateBadge } from "../limbTemplate/TemplateBadge";

interface CanvasBadgesProps {
  store: EditorStore;
  isUncut: boolean;
  onCalibratePress: () => void;
  /** Receives the area that the badges cover, in the canvas's points. */
  onBoundsChange: (bounds: Rectangle) => void;
}

/** The limb side and any warnings. They give way to the magnifier, which uses the same corner. */
export function CanvasBadges({
  store,
  isUncut,
  onCalibratePress,
  onBoundsChange,
}: CanvasBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const image = useStore(store, (state) => state.history.present.image);
  const { limbSide, mirrored, isUncorrectedPhoto } = image;
  const scaleProblem = findScaleProblem(image);
  const isEditing = useStore(store, ({ gesture }) => gesture !== null && gesture.kind !== "pan");
  if (isEditing) return null;

  return (
    <View className="absolute left-0 right-16 top-0 flex-row pl-3 pt-1" pointerEvents="box-none">
      <View
        className="min-h-11 shrink flex-row flex-wrap content-center items-center gap-x-1.5"
        pointerEvents="box-none"
        onLayout={({
          nativeEvent: {
            layout: { x, y, width, height },
          },
        }) => onBoundsChange({ x, y, width, height })}
      >
        <View className="shrink flex-row flex-wrap gap-1.5" style={{ pointerEvents: "none" }}>
          {isUncut && <Badge label={t("image.uncut.title")} tone="accent" icon={Eye} />}
          {limbSide !== "none" && <Badge label={t(`common.limbSide.${limbSide}`)} />}
          {mirrored && <Badge label={t("planner.mirrored")} tone="warning" />}
          {isUncorrectedPhoto && <Badge label={t("imageImport.uncorrectedPhoto")} tone="warning" />}
          <TemplateBadge store={store} />
        </View>
        {scaleProblem !== null && (
          <Pressable
            role="button"
            aria-label={t(`planner.${scaleProblem}Action`)}
            onPress={onCalibratePress}
            // On Android, the canvas also gets the touches of a view that has no background drawable.
            // A radius creates one.
            className="min-h-11 justify-center rounded-full active:opacity-60"
          >
            <Badge label={t(`planner.${scaleProblem}`)} tone="warning" icon={TriangleAlert} />
          </Pressable>
        )}
      </View>
    </View>
  );
}
