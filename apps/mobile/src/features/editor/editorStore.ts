import type {
  EditorAction,
  EditorEnvironment,
  EditorState,
  Plan,
  PlannerAction,
} from "@kerf/planning";
import { createStore, type StoreApi } from "zustand";

export interface EditorStore<Action = EditorAction> extends StoreApi<EditorState> {
  dispatch: (action: Action) => void;
  /** Displays `plan` without an undo step, until the next commit or cancelled gesture. */
  setDraft: (plan: Plan | null) => void;
  getEnvironment: () => EditorEnvironment;
}

/** The planner's store, which also takes the actions of the guides. */
export type PlannerStore = EditorStore<PlannerAction>;

type EditorReducer<Action> = (
  state: EditorState,
  action: Action,
  environment: EditorEnvironment,
) => EditorState;

export function createEditorStore<Action>(
  initialState: EditorState,
  reduce: EditorReducer<Action>,
  getEnvironment: () => EditorEnvironment,
): EditorStore<Action> {
  const store = createStore<EditorState>(() => initialState);
  return {
    ...store,
    getEnvironment,
    setDraft: (draft) => store.setState({ draft }),
    dispatch: (action) => store.setState(reduce(store.getState(), action, getEnvironment()), true),
  };
}
