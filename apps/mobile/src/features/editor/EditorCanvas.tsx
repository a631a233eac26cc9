import { getDisplayedPlan } from "@kerf/planning";
import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";

import { getProjectFilePath } from "../../storage";
import type { SceneContent } from "../canvas/CanvasScene";
import { RadiographCanvas } from "../canvas/RadiographCanvas";
import type { ViewportController } from "../canvas/useViewport";
import type { EditorStore } from "./editorStore";
import { useEditorScene, type EditorSceneOptions } from "./useEditorScene";

export type { CanvasTool } from "./useEditorScene";

interface EditorCanvasProps
  extends EditorSceneOptions, Pick<SceneContent, "overlay" | "rightInset" | "badgeBounds"> {
  store: EditorStore;
  viewport: ViewportController;
  bottomInset: number | null;
  children?: ReactNode;
}

/** Draws the editor's plan and sends it one-finger input. */
export function EditorCanvas({
  store,
  isReadOnly,
  isUncut,
  tool,
  ...canvasProps
}: EditorCanvasProps): ReactElement {
  const image = useStore(store, (state) => getDisplayedPlan(state).image);
  const scene = useEditorScene(store, { isReadOnly, isUncut, tool });
  return (
    <RadiographCanvas
      {...canvasProps}
      {...scene}
      imagePath={getProjectFilePath(image.projectId, image.processedUri)}
      imageSize={{ width: image.widthPx, height: image.heightPx }}
    />
  );
}
