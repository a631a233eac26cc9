import { getDisplayedPlan, getSelectedAnnotation } from "@kerf/planning";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../../components/ui/Button";
import { IconButton } from "../../../components/ui/IconButton";
import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { Text } from "../../../components/ui/Text";
import type { PlannerStore } from "../../editor/editorStore";
import { getAnnotationTitle } from "../annotationTitle";
import { SelectionFigures } from "./SelectionFigures";
import { getSelectionTabs } from "./selectionTabs";

/** The selected annotation's live values, and its controls one tab at a time. */
export function SelectionPanel({ store }: { store: PlannerStore }): ReactElement | null {
  const { t } = useTranslation();
  const plan = useStore(store, getDisplayedPlan);
  const annotation = useStore(store, getSelectedAnnotation);
  const handleMode = useStore(store, (state) => state.selection?.handleMode);
  const isHoleSelected = useStore(store, (state) => typeof state.selection?.holeIndex === "number");
  const [pressedTabIndex, setPressedTabIndex] = useState(0);
  if (annotation === undefined || handleMode === undefined) return null;

  const tabs = getSelectionTabs({ store, plan, annotation });
  // Selecting the same annotation again restores its initial handle mode, that of the first tab.
  const isPressedTabCurrent = (tabs[pressedTabIndex]?.handleMode ?? handleMode) === handleMode;
  const chosenTabIndex = isPressedTabCurrent ? pressedTabIndex : 0;
  const tabIndex = isHoleSelected
    ? tabs.findIndex(({ name }) => name === "screws")
    : chosenTabIndex;
  const tab = tabs[tabIndex];

  function handleTabChange(index: number): void {
    const nextHandleMode = tabs[index]?.handleMode;
    if (nextHandleMode !== undefined && nextHandleMode !== handleMode) {
      store.dispatch({ type: "setHandleMode", handleMode: nextHandleMode });
    }
    store.dispatch({ type: "selectHole", holeIndex: tabs[index]?.name === "screws" ? 0 : null });
    setPressedTabIndex(index);
  }

  return (
    <>
      <View className="-mb-1.5 flex-row items-center gap-1">
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {getAnnotationTitle(annotation, plan.image.limbSide, t)}
        </Text>
        <IconButton
          icon={Trash}
          label={t("common.delete")}
          color="danger"
          onPress={() => store.dispatch({ type: "deleteSelection" })}
        />
        <Button
          label={t("common.done")}
          isCompact
          onPress={() => store.dispatch({ type: "selectTool", tool: "select" })}
        />
      </View>
      {!tab?.areFiguresHidden && (
        <SelectionFigures plan={plan} annotation={annotation} handleMode={handleMode} />
      )}
      {tab?.content}
      <SegmentedControl
        label={t("planner.tabs.label")}
        options={tabs.map(({ name }, index) => ({
          value: index,
          label: t(`planner.tabs.${name}`),
        }))}
        value={tabIndex}
        onChange={handleTabChange}
      />
    </>
  );
}
