import {
  findAdjacentLength,
  findAdjacentSize,
  formatQuantity,
  replaceImplant,
  type PlacedImplant,
} from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StepperFrame } from "../../../components/ui/StepperFrame";
import { useCatalogue } from "../../implants/useCatalogue";
import type { SelectionProps } from "./selectionTypes";

/** Steps the selected implant through the lengths and sizes of its series, in place. */
export function ImplantSizeControls({
  store,
  annotation,
}: SelectionProps<PlacedImplant>): ReactElement {
  const { t } = useTranslation();
  const { implants } = useCatalogue();
  const { implant } = annotation;

  function getStepperProps(findAdjacent: typeof findAdjacentLength) {
    return {
      canDecrease: findAdjacent(implants, implant, -1) !== undefined,
      canIncrease: findAdjacent(implants, implant, 1) !== undefined,
      onStep(direction: -1 | 1): void {
        const adjacent = findAdjacent(implants, implant, direction);
        if (adjacent === undefined) return;
        store.dispatch({
          type: "editSelection",
          createEdit: (_annotation, context) =>
            replaceImplant(annotation, adjacent, implants, context),
        });
      },
    };
  }

  return (
    <>
      <StepperFrame
        label={t("planner.measurement.length")}
        {...getStepperProps(findAdjacentLength)}
      >
        {formatQuantity({ value: implant.lengthMm, unit: "mm" })}
      </StepperFrame>
      <StepperFrame label={t("planner.tabs.size")} {...getStepperProps(findAdjacentSize)}>
        {implant.size}
      </StepperFrame>
    </>
  );
}
