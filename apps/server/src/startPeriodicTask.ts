import { setTimeout } from "node:timers/promises";

export interface PeriodicTask {
  /** Resolves once the current run has ended. */
  stop(): Promise<void>;
}

interface PeriodicTaskOptions {
  intervalMs: number;
  run(stopSignal: AbortSignal): Promise<void>;
  onError(error: unknown): void;
}

/** Calls `run` now and again `intervalMs` after each run ends. */
export function startPeriodicTask({ intervalMs, run, onError }: PeriodicTaskOptions): PeriodicTask {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await run(signal).catch(onError);
      // The timer rejects only when the task is stopped.
      await setTimeout(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = runUntilStopped();
  return {
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
