import { findHoleScrew, listHoleScrews, type HoleScrew, type PlacedImplant } from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "../../../components/ui/Button";
import { StepperFrame } from "../../../components/ui/StepperFrame";
import { Text } from "../../../components/ui/Text";
import { useCatalogue } from "../../implants/useCatalogue";
import type { SelectionProps } from "./selectionTypes";

/** The first screw of a plate starts at this multiple of the plate's nominal size. */
const INITIAL_LENGTH_FACTOR = 7;

/** Chooses the screw of the selected hole. */
export function ScrewControls({ store, annotation }: SelectionProps<PlacedImplant>): ReactElement {
  const { t } = useTranslation();
  const { implants } = useCatalogue();
  const { implant, screws } = annotation;
  const selectedIndex = useStore(store, (state) => state.selection?.holeIndex ?? null);
  // Undo can leave a plate with fewer holes than the selected index.
  if (selectedIndex === null || selectedIndex >= screws.length) {
    return <Text variant="secondary">{t("planner.implant.tapHole")}</Text>;
  }

  const screw = screws[selectedIndex] ?? null;
  const options = listHoleScrews(implants, implant, selectedIndex);
  const suggestedLengthMm =
    (screws.slice(0, selectedIndex + 1).findLast(Boolean) ?? screws.find(Boolean))?.lengthMm ??
    Number(implant.size) * INITIAL_LENGTH_FACTOR;
  const suggestScrew = (holeIndex: number) =>
    findHoleScrew(implants, implant, holeIndex, suggestedLengthMm);

  function findAdjacentScrew(direction: -1 | 1): HoleScrew | undefined {
    if (screw === null)
      return direction === 1 ? (suggestScrew(selectedIndex ?? 0) ?? undefined) : undefined;
    return direction === 1
      ? options.find(({ lengthMm }) => lengthMm > screw.lengthMm)
      : options.findLast(({ lengthMm }) => lengthMm < screw.lengthMm);
  }

  function setScrews(nextScrews: PlacedImplant["screws"]): void {
    store.dispatch({
      type: "editSelection",
      createEdit: () => ({ annotation: { ...annotation, screws: nextScrews } }),
    });
  }

  function setScrew(nextScrew: HoleScrew | null): void {
    setScrews(screws.map((current, index) => (index === selectedIndex ? nextScrew : current)));
  }

  return (
    <>
      <StepperFrame
        label={t("planner.implant.hole")}
        leading={
          <Button
            label={t("planner.implant.fillAll")}
            variant="secondary"
            isCompact
            isDisabled={screws.every(Boolean)}
            onPress={() =>
              setScrews(screws.map((current, index) => current ?? suggestScrew(index)))
            }
          />
        }
        canDecrease={selectedIndex > 0}
        canIncrease={selectedIndex < screws.length - 1}
        onStep={(direction) =>
          store.dispatch({ type: "selectHole", holeIndex: selectedIndex + direction })
        }
      >
        {t("planner.implant.holeNumber", { number: selectedIndex + 1 })}
      </StepperFrame>
      <StepperFrame
        label={t("planner.implant.screwLength")}
        leading={
          <Button
            label={t(screw ? "planner.implant.removeScrew" : "planner.implant.addScrew")}
            variant={screw ? "secondary" : "primary"}
            isCompact
            onPress={() => setScrew(screw ? null : suggestScrew(selectedIndex))}
          />
        }
        canDecrease={findAdjacentScrew(-1) !== undefined}
        canIncrease={findAdjacentScrew(1) !== undefined}
        onStep={(direction) => setScrew(findAdjacentScrew(direction) ?? screw)}
      >
        {screw ? `${screw.size} × ${screw.lengthMm}` : t("planner.implant.empty")}
      </StepperFrame>
    </>
  );
}
