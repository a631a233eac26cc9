import type { EditorAction, EditorEnvironment, EditorState } from "@kerf/planning";
import { createStore, type StoreApi } from "zustand";

export interface EditorStore extends StoreApi<EditorState> {
  dispatch: (action: EditorAction) => void;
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
    dispatch: (action) => store.setState(reduce(store.getState(), action, getEnvironment()), true),
  };
}
