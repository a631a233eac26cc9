import {
  formatQuantity,
  type Annotation,
  type LimbSide,
  type Measurement,
  type Point,
} from "@kerf/planning";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View, type AccessibilityActionEvent } from "react-native";

import { Icon } from "../../../components/icons/Icon";
import { IconButton } from "../../../components/ui/IconButton";
import { Text } from "../../../components/ui/Text";
import { colors } from "../../../theme";
import { NUDGE_DIRECTIONS } from "../../editor/nudgeDirections";
import { getAnnotationTitle } from "../annotationTitle";
import { TOOL_ICONS } from "../toolIcons";

interface ItemRowProps {
  annotation: Annotation;
  limbSide: LimbSide;
  measurements: Measurement[];
  isSelected: boolean;
  onPress: () => void;
  onVisibilityPress: () => void;
  /** Called for a screen reader's action, with an offset in image pixels. */
  onNudge: (offset: Point) => void;
}

export function ItemRow({
  annotation,
  limbSide,
  measurements,
  isSelected,
  onPress,
  onVisibilityPress,
  onNudge,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { isHidden } = annotation;
  const kindTitle = getAnnotationTitle(annotation, limbSide, t);
  const title = annotation.label === null ? kindTitle : `${annotation.label} · ${kindTitle}`;
  const values = measurements.map(
    (measurement) =>
      `${t(`planner.measurement.${measurement.name}`)} ${formatQuantity(measurement)}`,
  );
  const accessibleName = [title, ...values, ...(isHidden ? [t("image.items.hidden")] : [])].join(
    ", ",
  );
  const nudgeActions = NUDGE_DIRECTIONS.map(({ name }) => ({
    name,
    label: t(`planner.nudge.${name}`),
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = NUDGE_DIRECTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (direction) onNudge(direction.offset);
  }

  return (
    <View
      className="mx-5 mb-2 flex-row items-center rounded-tile border-2 bg-dark-surface pr-1"
      style={{ borderColor: isSelected ? colors.dark.accent : colors.dark.surface }}
    >
      <Pressable
        role="button"
        aria-label={accessibleName}
        aria-selected={isSelected}
        accessibilityActions={isHidden ? [] : nudgeActions}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 p-2 active:opacity-60"
      >
        <View className="size-11 items-center justify-center rounded-segment bg-dark-page">
          <Icon
            icon={TOOL_ICONS[annotation.kind]}
            size={22}
            color={isHidden ? colors.dark.textSecondary : annotation.color}
          />
        </View>
        <View className="flex-1">
          <Text variant="title" color={isHidden ? "textSecondary" : "heading"} numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row flex-wrap gap-x-3">
            {values.map((value, index) => (
              <Text key={index} variant="secondary">
                {value}
              </Text>
            ))}
          </View>
        </View>
      </Pressable>
      <IconButton
        icon={isHidden ? EyeOff : Eye}
        label={t(isHidden ? "image.items.show" : "image.items.hide", { name: title })}
        color={isHidden ? "textSecondary" : "heading"}
        onPress={onVisibilityPress}
      />
    </View>
  );
}
