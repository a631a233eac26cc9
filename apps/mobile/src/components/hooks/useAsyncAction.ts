import { useRef, useState } from "react";

type ActionState =
  { status: "idle" | "pending" | "succeeded" } | { status: "failed"; error: unknown };

interface AsyncAction<Args extends unknown[]> {
  /** Starts the action, unless a previous call is still pending. Never throws. */
  run: (...args: Args) => void;
  reset: () => void;
  isPending: boolean;
  hasSucceeded: boolean;
  hasFailed: boolean;
  error: unknown;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): AsyncAction<Args> {
  const [state, setState] = useState<ActionState>({ status: "idle" });
  // A second tap can arrive before React renders the pending state.
  const isPendingRef = useRef(false);

  async function executeAction(args: Args): Promise<void> {
    isPendingRef.current = true;
    setState({ status: "pending" });
    try {
      await action(...args);
      setState({ status: "succeeded" });
    } catch (error) {
      setState({ status: "failed", error });
    } finally {
      isPendingRef.current = false;
    }
  }

  return {
    run: (...args) => {
      if (!isPendingRef.current) void executeAction(args);
    },
    reset: () => setState({ status: "idle" }),
    isPending: state.status === "pending",
    hasSucceeded: state.status === "succeeded",
    hasFailed: state.status === "failed",
    error: state.status === "failed" ? state.error : undefined,
  };
}
