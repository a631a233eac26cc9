import type { EditorAction, EditorEnvironment, EditorState, Plan } from "@kerf/planning";
import { createStore, type StoreApi } from "zustand";

export interface EditorStore extends StoreApi<EditorState> {
  dispatch: (action: EditorAction) => void;
  /** Displays `plan` without an undo step, until the next commit or cancelled gesture. */
  setDraft: (plan: Plan | null) => void;
  getEnvironment: () => EditorEnvironment;
}

type EditorReducer = (
  state: EditorState,
  action: EditorAction,
  environment: EditorEnvironment,
) => EditorState;

export function createEditorStore(
  initialState: EditorState,
  reduce: EditorReducer,
  getEnvironment: () => EditorEnvironment,
): EditorStore {
  const store = createStore<EditorState>(() => initialState);
  return {
    ...store,
    getEnvironment,
    setDraft: (draft) => store.setState({ draft }),
    dispatch: (action) => store.setState(reduce(store.getState(), action, getEnvironment()), true),
  };
}
