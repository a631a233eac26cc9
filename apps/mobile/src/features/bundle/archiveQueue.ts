import { createKeyedQueue } from "../../storage";

const enqueueTask = createKeyedQueue();

/** The native zip library runs one operation at a time. */
export function enqueueArchiveTask<Result>(task: () => Promise<Result>): Promise<Result> {
  return enqueueTask("archive", task);
}
