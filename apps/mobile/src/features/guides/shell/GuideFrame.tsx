import { getGuidePrompt } from "@kerf/planning";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../../components/ui/Button";
import type { PlannerStore } from "../../editor/editorStore";
import { getGuideStage } from "../guideStages";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { StepBars } from "./StepBars";

/** The content scrolls beyond this, so that the bone and the buttons stay visible. */
const MAX_CONTENT_WINDOW_FRACTION = 0.32;

export interface GuideAction {
  label: string;
  isDisabled?: boolean;
  onPress?: () => void;
}

interface GuideFrameProps {
  store: PlannerStore;
  /**
   * The pinned action, which goes to the next step unless it has `onPress`. By default it counts
   * the points while one is asked for, finishes the review, and otherwise reads "Next".
   */
  action?: GuideAction;
  children: ReactNode;
}

/** The step bars, the step's content, and the pinned Back and next action. */
export function GuideFrame({ store, action, children }: GuideFrameProps): ReactElement | null {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_CONTENT_WINDOW_FRACTION;
  const plan = useStore(store, (state) => state.history.present);
  const { guide } = plan;
  if (guide === undefined) return null;
  const stage = getGuideStage(guide);
  const isAtStart = stage.isFirstStep && guide.points.length === 0;

  function getDefaultAction(): GuideAction {
    const prompt = getGuidePrompt(plan);
    if (prompt !== null) {
      const label = t("guides.pointCount", { number: prompt.index + 1, total: prompt.count });
      return { label, isDisabled: true };
    }
    if (stage.name !== "review") return { label: t("guides.next") };
    return { label: t("guides.finish"), onPress: () => store.dispatch({ type: "finishGuide" }) };
  }
  const {
    label,
    isDisabled,
    onPress = () => store.dispatch({ type: "stepGuide", direction: 1 }),
  } = action ?? getDefaultAction();

  return (
    <>
      <StepBars stageIndex={stage.index} stageCount={stage.count} />
      <ScrollView
        key={guide.stepName}
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        className="-mx-5"
        style={{ maxHeight }}
      >
        <View className="gap-2 px-5">{children}</View>
      </ScrollView>
      <View className="flex-row gap-2.5">
        <Button
          label={t(isAtStart ? "guides.leave" : "common.back")}
          variant="secondary"
          isCompact
          className="flex-[2]"
          onPress={() =>
            store.dispatch(
              isAtStart ? { type: "leaveGuide" } : { type: "stepGuide", direction: -1 },
            )
          }
        />
        <DoubleTapGuard actionKey={`${guide.stepName}:${label}`} className="flex-[3] flex-row">
          <Button
            label={label}
            isCompact
            isDisabled={isDisabled}
            className="flex-1"
            onPress={onPress}
          />
        </DoubleTapGuard>
      </View>
    </>
  );
}
