import { getFragmentOfCut, getFragmentTree, roundRotationDeg } from "@kerf/planning";
import type { ReactElement } from "react";

import { RotationControl } from "./RotationControl";
import type { SelectionProps } from "./selectionTypes";

export function FragmentRotationControl({ store, plan, annotation }: SelectionProps): ReactElement {
  const fragment = getFragmentOfCut(getFragmentTree(plan.fragments), annotation.id);

  function handleChange(rotationDeg: number): void {
    const edit = { annotation, fragment: { ...fragment, rotDeg: roundRotationDeg(rotationDeg) } };
    store.dispatch({ type: "editSelection", createEdit: () => edit });
  }

  return <RotationControl rotationDeg={fragment.rotDeg} onChange={handleChange} />;
}
