export class TimeoutError extends Error {
  override name = "TimeoutError";
}

/** Aborts `request` after `timeoutMs`, which rejects with a `TimeoutError`, or when `signal` does. */
export async function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timeout = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener("abort", abortRequest);
  try {
    return await request(controller.signal);
  } catch (cause) {
    if (!controller.signal.aborted || signal?.aborted) throw cause;
    throw new TimeoutError(`No response within timeoutMs ${timeoutMs}`, { cause });
  } finally {
    clearTimeout(timeout);
    signal?.removeEventListener("abort", abortRequest);
  }
}
