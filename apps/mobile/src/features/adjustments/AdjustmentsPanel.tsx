import { DEFAULT_IMAGE_ADJUSTMENTS, type ImageAdjustments } from "@kerf/planning";
import Blend from "lucide-react-native/icons/blend";
import Contrast from "lucide-react-native/icons/contrast";
import Crop from "lucide-react-native/icons/crop";
import RulerDimensionLine from "lucide-react-native/icons/ruler-dimension-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../components/ui/Button";
import { Text } from "../../components/ui/Text";
import { ToolButton } from "../../components/ui/ToolButton";
import { hasAdjustments } from "../canvas/imageAdjustments";
import type { EditorStore } from "../editor/editorStore";
import { AdjustmentSlider } from "./AdjustmentSlider";
import { adjustPlan } from "./adjustPlan";
import { SLIDER_NAMES } from "./sliderScales";

interface AdjustmentsPanelProps {
  store: EditorStore;
  onCropPress: () => void;
  onCalibratePress: () => void;
  onClose: () => void;
}

export function AdjustmentsPanel({
  store,
  onCropPress,
  onCalibratePress,
  onClose,
}: AdjustmentsPanelProps): ReactElement {
  const { t } = useTranslation();
  const image = useStore(store, (state) => state.history.present.image);

  function commitAdjustments(changes: Partial<ImageAdjustments>): void {
    const plan = adjustPlan(store.getState().history.present, changes);
    store.dispatch({ type: "replacePlan", plan });
  }

  return (
    <View>
      <View className="flex-row items-center gap-1">
        <Text role="heading" variant="title" className="flex-1">
          {t("image.adjust.title")}
        </Text>
        <Button
          label={t("image.adjust.reset")}
          variant="text"
          isCompact
          isDisabled={!hasAdjustments(image)}
          onPress={() => commitAdjustments(DEFAULT_IMAGE_ADJUSTMENTS)}
        />
        <Button label={t("common.done")} isCompact onPress={onClose} />
      </View>
      {SLIDER_NAMES.map((name) => (
        <AdjustmentSlider key={name} store={store} name={name} />
      ))}
      <View className="mt-1 flex-row gap-1">
        <ToolButton
          icon={Blend}
          label={t("image.adjust.greyscale")}
          isSelected={image.greyscale}
          onPress={() => commitAdjustments({ greyscale: !image.greyscale })}
        />
        <ToolButton
          icon={Contrast}
          label={t("image.adjust.invert")}
          isSelected={image.inverted}
          onPress={() => commitAdjustments({ inverted: !image.inverted })}
        />
        <View className="my-2 w-px bg-dark-border" />
        <ToolButton icon={Crop} label={t("image.adjust.crop")} onPress={onCropPress} />
        <ToolButton
          icon={RulerDimensionLine}
          label={t("planner.calibrate")}
          onPress={onCalibratePress}
        />
      </View>
    </View>
  );
}
