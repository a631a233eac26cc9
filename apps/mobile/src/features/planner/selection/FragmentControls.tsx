import {
  getFragmentOfCut,
  getFragmentTree,
  isFragmentMovedByHand,
  resetFragment,
  setFragmentRotation,
} from "@kerf/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/ui/Button";
import { Text } from "../../../components/ui/Text";
import { RotationControl } from "../../editor/RotationControl";
import type { SelectionProps } from "./selectionTypes";

export function FragmentRotationControl({ store, plan, annotation }: SelectionProps): ReactElement {
  const fragment = getFragmentOfCut(getFragmentTree(plan.fragments), annotation.id);

  function handleRotationChange(rotationDeg: number): void {
    const edit = { annotation, fragment: setFragmentRotation(fragment, rotationDeg) };
    store.dispatch({ type: "editSelection", createEdit: () => edit });
  }

  return <RotationControl rotationDeg={fragment.rotDeg} onChange={handleRotationChange} />;
}

/** Rotates and resets the fragment of the selected cut. */
export function FragmentControls({ store, plan, annotation }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const hintName = annotation.kind === "circularCut" ? "arcHint" : "moveHint";
  return (
    <>
      <FragmentRotationControl store={store} plan={plan} annotation={annotation} />
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" className="flex-1">
          {t(`planner.fragment.${hintName}`)}
        </Text>
        <Button
          label={t("planner.fragment.reset")}
          variant="secondary"
          isCompact
          isDisabled={!isFragmentMovedByHand(plan, annotation)}
          onPress={() => store.dispatch({ type: "editSelection", createEdit: resetFragment })}
        />
      </View>
    </>
  );
}
