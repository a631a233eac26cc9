import type { ReactElement, ReactNode } from "react";

import type { Rectangle } from "../canvas/labelLayout";
import type { ViewportController } from "../canvas/useViewport";
import { EditorCanvas } from "../editor/EditorCanvas";
import type { EditorStore } from "../editor/editorStore";
import { useTemplateOverlay } from "../limbTemplate/useTemplateOverlay";
import { useTemplatePlacement } from "../limbTemplate/useTemplatePlacement";
import { useTemplateTool } from "../limbTemplate/useTemplateTool";
import { CANVAS_BUTTONS_INSET_PT } from "./CanvasButtons";
import type { PlannerMode } from "./plannerMode";

interface PlannerCanvasProps {
  store: EditorStore;
  viewport: ViewportController;
  mode: PlannerMode;
  bottomInset: number | null;
  badgeBounds: Rectangle | null;
  children: ReactNode;
}

/** The editor's canvas with the sound-limb template over it. */
export function PlannerCanvas({ store, mode, ...canvasProps }: PlannerCanvasProps): ReactElement {
  const placement = useTemplatePlacement(store);
  const overlay = useTemplateOverlay(placement);
  const templateTool = useTemplateTool(store, mode === "template" ? placement : null);
  return (
    <EditorCanvas
      {...canvasProps}
      store={store}
      rightInset={CANVAS_BUTTONS_INSET_PT}
      isReadOnly={mode !== "edit"}
      isUncut={mode === "uncut"}
      overlay={overlay}
      tool={templateTool}
    />
  );
}
