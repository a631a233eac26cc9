import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { EditorStore } from "../editor/editorStore";
import { PlanSlider } from "../editor/PlanSlider";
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
  return (
    <PlanSlider
      store={store}
      label={t(`image.adjust.${name}`)}
      valueText={scale.formatValue(value)}
      min={-scale.maxPosition}
      max={scale.maxPosition}
      getPosition={(plan) => scale.convertToPosition(plan.image[name])}
      applyPosition={(plan, position) =>
        adjustPlan(plan, { [name]: scale.convertToValue(position) })
      }
    />
  );
}
