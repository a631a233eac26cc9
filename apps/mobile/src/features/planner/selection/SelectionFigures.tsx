import {
  formatQuantity,
  measureAnnotation,
  type HandleMode,
  type MeasurementName,
} from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FigureGroup } from "../../../components/ui/FigureGroup";
import type { SelectionProps } from "./selectionTypes";

const MOTION_NAMES: readonly MeasurementName[] = ["rotation", "displacement"];

interface SelectionFiguresProps extends Omit<SelectionProps, "store"> {
  handleMode: HandleMode;
}

export function SelectionFigures({
  plan,
  annotation,
  handleMode,
}: SelectionFiguresProps): ReactElement {
  const { t } = useTranslation();
  // A wedge has more values than fit in a row, so it shows those that its handles change.
  const measurements = measureAnnotation(plan, annotation).filter(
    ({ name }) =>
      annotation.kind !== "wedgeCut" || MOTION_NAMES.includes(name) === (handleMode === "fragment"),
  );

  return (
    <FigureGroup
      figures={measurements.map((measurement) => ({
        value: formatQuantity(measurement),
        caption: t(`planner.measurement.${measurement.name}`),
        valueColor: annotation.color,
      }))}
    />
  );
}
