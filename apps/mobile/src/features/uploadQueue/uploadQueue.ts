import { errorResponseSchema } from "@kerf/shared";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "../../services/services";
import type { ServerResponse } from "../../services/uploader";
import { createRecordStore, parseJson } from "../../storage/recordStore";
import { createJobSchedule, type ScheduleEntry } from "./jobSchedule";
import {
  uploadJobSchema,
  type UploadFailure,
  type UploadHandler,
  type UploadJob,
  type UploadKind,
} from "./uploadJob";
import { runWithTimeout, TimeoutError } from "../../services/runWithTimeout";

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
const OFFLINE_POLL_INTERVAL_MS = 30_000;
/** A message goes before backups, of which hundreds may be waiting. */
const KINDS_BY_PRIORITY: UploadKind[] = ["support", "backup"];

export interface UploadQueueState {
  /** By `getJobKey`. It changes in place, so that queueing a job costs the same with any number waiting. */
  jobs: ReadonlyMap<string, UploadJob>;
  sendingKey: string | null;
  isConnected: boolean;
}

export interface UploadQueue {
  store: StoreApi<UploadQueueState>;
  /** Jobs of `kind` wait until it has a handler. Returns a function that removes it. */
  registerHandler(kind: UploadKind, handler: UploadHandler): () => void;
  /** Starts the job afresh after `delayMs`, also after a current attempt. Throws if not stored. */
  enqueue(kind: UploadKind, subjectId: string, delayMs?: number): void;
  /** Removes the job, and aborts it if it is being sent. */
  cancel(kind: UploadKind, subjectId: string): void;
  /** The system suspends timers and requests in the background, which uses no retry. */
  handleAppStateChange(isActive: boolean): void;
  /** Follows the network until the returned function is called. */
  start(): () => void;
}

export function getJobKey(kind: UploadKind, subjectId: string): string {
  return `${kind}:${subjectId}`;
}

function readFailure({ status, body }: ServerResponse): UploadFailure {
  const fallback = status >= 400 && status < 500 ? "invalidRequest" : "unavailable";
  return errorResponseSchema.safeParse(parseJson(body)).data?.code ?? fallback;
}

/** Returns null if the job is finished, whether it succeeded or was refused. */
async function sendJob(
  { subjectId }: UploadJob,
  handler: UploadHandler,
  signal: AbortSignal,
): Promise<UploadFailure | null> {
  try {
    const send = (requestSignal: AbortSignal) => handler.send(subjectId, requestSignal);
    const response = await runWithTimeout(send, handler.timeoutMs, signal);
    if (response === null) return null;
    const statusClass = Math.floor(response.status / 100);
    if (statusClass === 2) await handler.handleSuccess(subjectId, response);
    else if (statusClass === 4) await handler.handleRefusal(subjectId, readFailure(response));
    else return readFailure(response);
    return null;
  } catch (error) {
    return error instanceof TimeoutError ? "timeout" : "noResponse";
  }
}

/** Sends support requests and backups one at a time. Its jobs survive a restart. */
export function createUploadQueue({
  keyValueStore,
  networkMonitor,
}: Pick<Services, "keyValueStore" | "networkMonitor">): UploadQueue {
  const records = createRecordStore(keyValueStore, "upload", uploadJobSchema);
  const storedJobs = records.findIds(keyValueStore.listKeys()).flatMap((key) => {
    const record = records.read(key);
    return record.status === "ready" ? [[key, record.value] as const] : [];
  });
  const jobs = new Map(storedJobs);
  const schedule = createJobSchedule((job) => jobs.get(getJobKey(job.kind, job.subjectId)) === job);
  jobs.forEach(schedule.addJob);
  const store = createStore<UploadQueueState>(() => ({
    jobs,
    sendingKey: null,
    isConnected: true,
  }));
  const handlers = new Map<UploadKind, UploadHandler>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let abortController: AbortController | null = null;
  let wasInBackground = false;
  let isRunning = false;
  let isProcessing = false;

  function cacheJob(key: string, job: UploadJob): void {
    jobs.set(key, job);
    schedule.addJob(job);
  }

  /** Memory comes first, so that a full disk cannot make the queue repeat a finished attempt. */
  function setJob(key: string, job: UploadJob | null): void {
    if (job === null) jobs.delete(key);
    else cacheJob(key, job);
    store.setState({ jobs });
    if (job === null) records.remove(key);
    else records.write(key, job);
  }

  /** Returns the earliest entry of each kind that has a handler, in order of priority. */
  function listEarliestEntries(): ScheduleEntry[] {
    return KINDS_BY_PRIORITY.filter((kind) => handlers.has(kind)).flatMap(
      (kind) => schedule.findEarliestEntry(kind) ?? [],
    );
  }

  function findDueJob(): UploadJob | undefined {
    return listEarliestEntries().find((entry) => entry.nextAttemptAtMs <= Date.now())?.job;
  }

  async function checkConnection(): Promise<boolean> {
    const isConnected = await networkMonitor.isConnected().catch(() => true);
    store.setState({ isConnected });
    return isConnected;
  }

  /** Ends the current attempt without using one of its job's retries. */
  function interruptAttempt(): void {
    abortController?.abort();
  }

  async function attemptJob(job: UploadJob, handler: UploadHandler): Promise<void> {
    const key = getJobKey(job.kind, job.subjectId);
    const controller = new AbortController();
    abortController = controller;
    wasInBackground = false;
    store.setState({ sendingKey: key });
    const failure = await sendJob(job, handler, controller.signal);
    const wasInterrupted =
      failure !== null &&
      (controller.signal.aborted || wasInBackground || !(await checkConnection()));
    store.setState({ sendingKey: null });

    // The job was cancelled or enqueued again meanwhile, or the connection was lost: no retry is used.
    if (jobs.get(key) !== job || wasInterrupted) return;
    if (failure === null) return setJob(key, null);
    const delayMs = RETRY_DELAYS_MS[job.failedAttemptCount];
    setJob(key, {
      ...job,
      failedAttemptCount: job.failedAttemptCount + 1,
      nextAttemptAtMs: delayMs === undefined ? null : Date.now() + delayMs,
      lastFailure: failure,
    });
  }

  async function sendDueJobs(): Promise<void> {
    while (isRunning && findDueJob() !== undefined && (await checkConnection())) {
      const job = findDueJob();
      const handler = job && handlers.get(job.kind);
      if (!job || !handler) return;
      await attemptJob(job, handler).catch((error: unknown) => {
        console.warn(
          `The state of upload ${getJobKey(job.kind, job.subjectId)} was not stored`,
          error,
        );
      });
    }
  }

  function scheduleNextPass(): void {
    const nextAttemptAtMs = Math.min(
      ...listEarliestEntries().map((entry) => entry.nextAttemptAtMs),
    );
    if (!isRunning || nextAttemptAtMs === Infinity) return;
    // Offline, the connection is polled in case its event is missed.
    const minDelayMs = store.getState().isConnected ? 0 : OFFLINE_POLL_INTERVAL_MS;
    timer = setTimeout(processJobs, Math.max(minDelayMs, nextAttemptAtMs - Date.now()));
  }

  function processJobs(): void {
    if (isProcessing) return;
    isProcessing = true;
    clearTimeout(timer);
    void sendDueJobs().finally(() => {
      isProcessing = false;
      scheduleNextPass();
    });
  }

  function handleConnectionChange(isConnected: boolean): void {
    const hasReconnected = isConnected && !store.getState().isConnected;
    store.setState({ isConnected });
    if (!isConnected) interruptAttempt();
    if (!hasReconnected) return;
    // Time 0 puts these jobs before any queued offline. After a restart the stored time applies again.
    for (const [key, job] of jobs) {
      const isBackingOff = job.failedAttemptCount > 0 && job.nextAttemptAtMs !== null;
      if (isBackingOff && key !== store.getState().sendingKey)
        cacheJob(key, { ...job, nextAttemptAtMs: 0 });
    }
    store.setState({ jobs });
    processJobs();
  }

  return {
    store,
    handleAppStateChange(isActive) {
      if (isActive) processJobs();
      else wasInBackground = true;
    },
    registerHandler(kind, handler) {
      handlers.set(kind, handler);
      processJobs();
      return () => void handlers.delete(kind);
    },
    enqueue(kind, subjectId, delayMs = 0) {
      const nextAttemptAtMs = Date.now() + delayMs;
      setJob(getJobKey(kind, subjectId), {
        kind,
        subjectId,
        failedAttemptCount: 0,
        nextAttemptAtMs,
        lastFailure: null,
      });
      // A large backup must not delay a message.
      const { sendingKey } = store.getState();
      if (kind === "support" && jobs.get(sendingKey ?? "")?.kind === "backup") interruptAttempt();
      processJobs();
    },
    cancel(kind, subjectId) {
      const key = getJobKey(kind, subjectId);
      if (store.getState().sendingKey === key) interruptAttempt();
      if (jobs.has(key)) setJob(key, null);
    },
    start() {
      isRunning = true;
      const unsubscribe = networkMonitor.subscribe(handleConnectionChange);
      void checkConnection().then(processJobs);
      return () => {
        isRunning = false;
        clearTimeout(timer);
        interruptAttempt();
        unsubscribe();
      };
    },
  };
}
