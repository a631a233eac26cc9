import type { ReadResult } from "./storageTypes";

/** The record was deleted or never existed, so a retry cannot succeed. */
export class MissingRecordError extends Error {
  override name = "MissingRecordError";
}

/** Returns the value of `result`, the record under `key`, or throws. */
export function requireValue<Value>(result: ReadResult<Value>, key: string): Value {
  if (result.status === "ready") return result.value;
  if (result.status === "missing") throw new MissingRecordError(`Record ${key} is missing`);
  throw new Error(`Record ${key} is unreadable: ${result.reason}`);
}

/** Runs work that the next start-up repeats, so its failure is logged and not thrown. */
export async function runDeferrable(description: string, work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.warn(`Deferred to the next start-up: ${description}`, error);
  }
}
