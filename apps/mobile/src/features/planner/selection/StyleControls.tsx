import type { AnnotationBase } from "@kerf/planning";
import Tag from "lucide-react-native/icons/tag";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/ui/Button";
import { ColorSwatches } from "../../../components/ui/ColorSwatches";
import { Stepper } from "../../../components/ui/Stepper";
import { LabelDialog } from "./LabelDialog";
import type { SelectionProps } from "./selectionTypes";

const STROKE_WIDTH_RANGE_PT = { min: 1, max: 6, step: 0.5 };

type StyleChanges = Partial<Pick<AnnotationBase, "color" | "strokeWidth" | "label">>;

export function StyleControls({ store, annotation }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { color, strokeWidth, label } = annotation;

  function applyChanges(changes: StyleChanges): void {
    store.dispatch({
      type: "editSelection",
      createEdit: (selected) => ({ annotation: { ...selected, ...changes } }),
    });
  }

  function handleLabelConfirm(nextLabel: string | null): void {
    setIsDialogOpen(false);
    applyChanges({ label: nextLabel });
  }

  return (
    <>
      <ColorSwatches
        label={t("planner.style.color")}
        value={color}
        onChange={(nextColor) => applyChanges({ color: nextColor })}
      />
      <Stepper
        label={t("planner.style.strokeWidth")}
        value={strokeWidth}
        formatValue={(widthPt) => widthPt.toFixed(1)}
        {...STROKE_WIDTH_RANGE_PT}
        onChange={(widthPt) => applyChanges({ strokeWidth: widthPt })}
      />
      <Button
        label={
          label === null ? t("planner.style.addLabel") : t("planner.style.editLabel", { label })
        }
        icon={Tag}
        variant="secondary"
        isCompact
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <LabelDialog
          initialLabel={label}
          onConfirm={handleLabelConfirm}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
