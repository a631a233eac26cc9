import type { ImageAdjustments, Plan } from "@kerf/planning";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Slider } from "../../components/ui/Slider";
import { Text } from "../../components/ui/Text";
import type { EditorStore } from "../editor/editorStore";
import { adjustPlan } from "./adjustPlan";
import { SLIDER_SCALES, type SliderName } from "./sliderScales";

interface AdjustmentSliderProps {
  store: EditorStore;
  name: SliderName;
}

export function AdjustmentSlider({ store, name }: AdjustmentSliderProps): ReactElement {
  const { t } = useTranslation();
  const scale = SLIDER_SCALES[name];
  const value = useStore(store, (state) => state.history.present.image[name]);
  const dragResultRef = useRef<Plan | null>(null);

  // The first change of a drag adds an undo step, and the others replace that step's plan.
  function handleChange(position: number): void {
    const { history } = store.getState();
    if (position === scale.convertToPosition(history.present.image[name])) return;
    const changes: Partial<ImageAdjustments> = { [name]: scale.convertToValue(position) };
    const plan = adjustPlan(history.present, changes);
    const isSameDrag = history.present === dragResultRef.current;
    store.dispatch({ type: isSameDrag ? "amendPlan" : "replacePlan", plan });
    dragResultRef.current = plan;
  }

  function handleTouchStart(): void {
    dragResultRef.current = null;
  }

  const label = t(`image.adjust.${name}`);
  const valueText = scale.formatValue(value);
  return (
    <View className="flex-row items-center gap-2" onTouchStart={handleTouchStart}>
      <Text aria-hidden variant="label" className="w-1/4">
        {label}
      </Text>
      <View className="flex-1">
        <Slider
          label={label}
          value={scale.convertToPosition(value)}
          valueText={valueText}
          min={-scale.maxPosition}
          max={scale.maxPosition}
          onChange={handleChange}
        />
      </View>
      <Text
        aria-hidden
        variant="label"
        color="accentText"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="w-11 text-right"
      >
        {valueText}
      </Text>
    </View>
  );
}
