import { NudgeControls } from "../../editor/NudgeControls";
import { BladeControls } from "./BladeControls";
import { FragmentRotationControl } from "./FragmentRotationControl";
import { ImplantControls } from "./ImplantControls";
import type { SelectionProps, SelectionTab } from "./selectionTypes";

export function getSelectionTabs(props: SelectionProps): SelectionTab[] {
  return [...getKindTabs(props), { name: "nudge", content: <NudgeControls store={props.store} /> }];
}

function getKindTabs({ annotation, ...props }: SelectionProps): SelectionTab[] {
  switch (annotation.kind) {
    case "line":
      return [];
    case "circularCut":
      return [
        { name: "rotate", content: <FragmentRotationControl {...props} annotation={annotation} /> },
        { name: "blade", content: <BladeControls {...props} annotation={annotation} /> },
      ];
    case "implant":
      return [{ name: "rotate", content: <ImplantControls {...props} annotation={annotation} /> }];
  }
}
