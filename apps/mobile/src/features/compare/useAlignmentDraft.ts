import {
  createLandmarkEditorState,
  findLandmarks,
  getLandmarkPoints,
  reduceLandmarkEditor,
  type LandmarkPair,
  type Phase,
  type PlanImage,
  type Point,
} from "@kerf/planning";
import { dequal } from "dequal/lite";
import { useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useStorage } from "../../storage";
import { createEditorEnvironment } from "../editor/editorEnvironment";
import { createEditorStore, type EditorStore } from "../editor/editorStore";

export interface AlignmentDraft {
  stores: Record<Phase, EditorStore>;
  /** Up to two landmarks for each image, in processed pixels. */
  points: Record<Phase, readonly Point[]>;
  isMirrored: boolean;
  setIsMirrored: (isMirrored: boolean) => void;
  hasChanges: boolean;
}

export function convertToLandmarkPair([first, second]: readonly Point[]): LandmarkPair | null {
  return first && second ? [first, second] : null;
}

function useLandmarkStore(image: PlanImage, points: LandmarkPair | null): EditorStore {
  const storage = useStorage();
  const [store] = useState(() => {
    const environment = createEditorEnvironment(storage);
    const initialState = createLandmarkEditorState(image, points, environment);
    return createEditorStore(initialState, reduceLandmarkEditor, () => environment);
  });
  return store;
}

/** Holds the unsaved landmarks of a pair, starting from its registration if it has one. */
export function useAlignmentDraft(preop: PlanImage, postop: PlanImage): AlignmentDraft {
  const storedLandmarks = findLandmarks(preop, postop);
  const preopStore = useLandmarkStore(preop, storedLandmarks?.preopPoints ?? null);
  const postopStore = useLandmarkStore(postop, storedLandmarks?.postopPoints ?? null);
  const [isMirrored, setIsMirrored] = useState(storedLandmarks?.isMirrored ?? false);
  const points = {
    preop: useStore(preopStore, useShallow(getLandmarkPoints)),
    postop: useStore(postopStore, useShallow(getLandmarkPoints)),
  };
  const [initialValues] = useState({ points, isMirrored });

  return {
    stores: { preop: preopStore, postop: postopStore },
    points,
    isMirrored,
    setIsMirrored,
    hasChanges: !dequal(initialValues, { points, isMirrored }),
  };
}
