const MAX_UNDO_STEPS = 50;

export interface History<Value> {
  /** Oldest first. */
  past: readonly Value[];
  present: Value;
  /** Next redo first. */
  future: readonly Value[];
}

export function createHistory<Value>(present: Value): History<Value> {
  return { past: [], present, future: [] };
}

export function pushHistory<Value>(history: History<Value>, present: Value): History<Value> {
  return { past: [...history.past, history.present].slice(-MAX_UNDO_STEPS), present, future: [] };
}

export function undoHistory<Value>(history: History<Value>): History<Value> {
  const present = history.past.at(-1);
  if (present === undefined) return history;
  return { past: history.past.slice(0, -1), present, future: [history.present, ...history.future] };
}

export function redoHistory<Value>(history: History<Value>): History<Value> {
  const [present, ...future] = history.future;
  if (present === undefined) return history;
  return { past: [...history.past, history.present], present, future };
}
