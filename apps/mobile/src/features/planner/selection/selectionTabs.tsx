import type { PlacedImplant } from "@kerf/planning";

import { NudgeControls } from "../../editor/NudgeControls";
import { GuideControls } from "../../guides/GuideControls";
import { findGuideName } from "../../guides/guideNames";
import { BladeControls } from "./BladeControls";
import { FragmentControls } from "./FragmentControls";
import { ImplantControls } from "./ImplantControls";
import { ImplantSizeControls } from "./ImplantSizeControls";
import { OutlineHint } from "./OutlineHint";
import { ScrewControls } from "./ScrewControls";
import type { SelectionProps, SelectionTab } from "./selectionTypes";
import { StyleControls } from "./StyleControls";
import { WedgeControls } from "./WedgeControls";

export function getSelectionTabs(props: SelectionProps): SelectionTab[] {
  return [
    ...getKindTabs(props),
    ...getGuideTabs(props),
    {
      name: "nudge",
      areFiguresHidden: props.annotation.kind === "implant",
      content: <NudgeControls store={props.store} />,
    },
    { name: "style", areFiguresHidden: true, content: <StyleControls {...props} /> },
  ];
}

function getKindTabs(props: SelectionProps): SelectionTab[] {
  const { annotation } = props;
  switch (annotation.kind) {
    case "line":
    case "circle":
    case "angle":
    case "lineAngle":
    case "freeDraw":
    case "tpa":
    case "tploGuide":
    case "ctwoGuide":
    case "deformity":
      return [];
    case "freeCut":
      return getFragmentTabs(props);
    case "wedgeCut":
      return [
        {
          name: "wedge",
          handleMode: "shape",
          content: <WedgeControls {...props} annotation={annotation} />,
        },
        ...getFragmentTabs(props),
      ];
    case "circularCut":
      return [
        { name: "rotate", content: <FragmentControls {...props} /> },
        { name: "blade", content: <BladeControls {...props} annotation={annotation} /> },
      ];
    case "implant":
      return getImplantTabs({ ...props, annotation });
  }
}

function getGuideTabs({ store, plan, annotation }: SelectionProps): SelectionTab[] {
  const name = findGuideName(plan, annotation);
  return name
    ? [{ name: "guide", content: <GuideControls store={store} plan={plan} name={name} /> }]
    : [];
}

function getFragmentTabs(props: SelectionProps): SelectionTab[] {
  return [
    { name: "move", handleMode: "fragment", content: <FragmentControls {...props} /> },
    { name: "outline", handleMode: "outline", areFiguresHidden: true, content: <OutlineHint /> },
  ];
}

function getImplantTabs(props: SelectionProps<PlacedImplant>): SelectionTab[] {
  const tabs: SelectionTab[] = [
    { name: "move", content: <ImplantControls {...props} /> },
    { name: "size", content: <ImplantSizeControls {...props} /> },
  ];
  if (!props.annotation.implant.isScrew)
    tabs.push({ name: "screws", content: <ScrewControls {...props} /> });
  return tabs.map((tab) => ({ ...tab, areFiguresHidden: true }));
}
