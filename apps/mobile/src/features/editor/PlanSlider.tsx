import type { Plan } from "@kerf/planning";
import { useRef, type ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useIsLargeText } from "../../components/hooks/useIsLargeText";
import { Slider } from "../../components/ui/Slider";
import { Text } from "../../components/ui/Text";
import type { EditorStore } from "./editorStore";

interface PlanSliderProps {
  store: EditorStore;
  label: string;
  valueText: string;
  min: number;
  max: number;
  /** Returns the whole slider position that stands for the value in `plan`. */
  getPosition: (plan: Plan) => number;
  applyPosition: (plan: Plan, position: number) => Plan;
}

/** A labelled slider that edits the plan. One drag is one undo step. */
export function PlanSlider({
  store,
  label,
  valueText,
  min,
  max,
  getPosition,
  applyPosition,
}: PlanSliderProps): ReactElement {
  const currentPosition = useStore(store, (state) => getPosition(state.history.present));
  const isLargeText = useIsLargeText();
  const dragResultRef = useRef<Plan | null>(null);

  // The first change of a drag adds an undo step, and the others replace that step's plan.
  function handleChange(position: number): void {
    const { history } = store.getState();
    if (position === getPosition(history.present)) return;
    const plan = applyPosition(history.present, position);
    const isSameDrag = history.present === dragResultRef.current;
    store.dispatch({ type: isSameDrag ? "amendPlan" : "replacePlan", plan });
    dragResultRef.current = plan;
  }

  function handleTouchStart(): void {
    dragResultRef.current = null;
  }

  return (
    <View className="flex-row items-center gap-2" onTouchStart={handleTouchStart}>
      <Text
        aria-hidden
        variant="label"
        maxFontSizeMultiplier={1.5}
        className={isLargeText ? "w-1/3" : "w-1/4"}
      >
        {label}
      </Text>
      <View className="flex-1">
        <Slider
          label={label}
          value={currentPosition}
          valueText={valueText}
          min={min}
          max={max}
          onChange={handleChange}
        />
      </View>
      <Text
        aria-hidden
        variant="label"
        color="accentText"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.5}
        className={`text-right ${isLargeText ? "w-14" : "w-11"}`}
      >
        {valueText}
      </Text>
    </View>
  );
}
