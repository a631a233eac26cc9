import {
  formatQuantity,
  getDisplayedPlan,
  getSelectedAnnotation,
  measureAnnotation,
} from "@kerf/planning";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../../components/ui/Button";
import { Figure } from "../../../components/ui/Figure";
import { IconButton } from "../../../components/ui/IconButton";
import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { Text } from "../../../components/ui/Text";
import type { EditorStore } from "../../editor/editorStore";
import { formatImplantName } from "../../implants/implantName";
import { getSelectionTabs } from "./selectionTabs";

/** The selected annotation's live values, and its controls one tab at a time. */
export function SelectionPanel({ store }: { store: EditorStore }): ReactElement | null {
  const { t } = useTranslation();
  const plan = useStore(store, getDisplayedPlan);
  const annotation = useStore(store, getSelectedAnnotation);
  const [tabIndex, setTabIndex] = useState(0);
  if (annotation === undefined) return null;

  const tabs = getSelectionTabs({ store, plan, annotation });
  const title =
    annotation.kind === "implant"
      ? formatImplantName(annotation.implant)
      : t(`planner.tool.${annotation.kind}`);

  return (
    <>
      <View className="-mb-1.5 flex-row items-center gap-1">
        <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
          {title}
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
      <View className="flex-row gap-2">
        {measureAnnotation(plan, annotation).map((measurement) => (
          <Figure
            key={measurement.name}
            value={formatQuantity(measurement)}
            caption={t(`planner.measurement.${measurement.name}`)}
            valueColor={annotation.color}
          />
        ))}
      </View>
      {tabs[tabIndex]?.content}
      {tabs.length > 1 && (
        <SegmentedControl
          label={t("planner.tabs.label")}
          options={tabs.map(({ name }, index) => ({
            value: index,
            label: t(`planner.tabs.${name}`),
          }))}
          value={tabIndex}
          onChange={setTabIndex}
        />
      )}
    </>
  );
}
