import { createFakeKeyValueStore } from "../../../../../dev/testing/fakeKeyValueStore";
import { createUploadQueue } from "./uploadQueue";

const OK = { status: 200, body: "" };
const UNAVAILABLE = { status: 503, body: "" };
const ONE_HOUR_MS = 3_600_000;

function hangUntilAborted(_subjectId, signal) {
  return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
}

function startQueue(send, { keyValueStore = createFakeKeyValueStore(), isConnected = true } = {}) {
  let notifyListener;
  const networkMonitor = {
    isConnected: async () => isConnected,
    subscribe(listener) {
      notifyListener = listener;
      return () => {};
    },
  };
  const queue = createUploadQueue({ keyValueStore, networkMonitor });
  const handler = {
    timeoutMs: 60_000,
    send: jest.fn(send),
    handleSuccess: jest.fn(),
    handleRefusal: jest.fn(),
  };
  queue.registerHandler("support", handler);
  queue.registerHandler("backup", handler);
  const stop = queue.start();
  async function setConnected(value) {
    isConnected = value;
    notifyListener(value);
    await advanceTime(0);
  }
  const getJob = () => queue.store.getState().jobs.get("support:a");
  return { queue, handler, keyValueStore, stop, setConnected, getJob };
}

function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it("removes a job after a 2xx", async () => {
  const { queue, keyValueStore } = startQueue(async () => OK);
  queue.enqueue("support", "a");
  await advanceTime(0);
  expect(keyValueStore.listKeys()).toEqual([]);
});

it("reports a 4xx once, with the server's reason", async () => {
  const body = JSON.stringify({ code: "snapshotTooLarge", message: "" });
  const { queue, handler } = startQueue(async () => ({ status: 413, body }));
  queue.enqueue("support", "a");
  await advanceTime(ONE_HOUR_MS);
  expect(handler.handleRefusal.mock.calls).toEqual([["a", "snapshotTooLarge"]]);
});

it("retries a 5xx after 30 s, 2 min and 10 min, then stops", async () => {
  const attemptTimesS = [];
  const { queue } = startQueue(async () => {
    attemptTimesS.push(Math.floor(Date.now() / 1000));
    return UNAVAILABLE;
  });
  queue.enqueue("support", "a");
  await advanceTime(ONE_HOUR_MS);
  expect(attemptTimesS).toEqual([0, 30, 150, 750]);
});

it("counts a request that hangs as a timeout", async () => {
  const { queue, getJob } = startQueue(hangUntilAborted);
  queue.enqueue("support", "a");
  await advanceTime(61_000);
  expect(getJob()).toMatchObject({ failedAttemptCount: 1, lastFailure: "timeout" });
});

describe("offline", () => {
  it("makes no attempt", async () => {
    const { queue, handler } = startQueue(async () => OK, { isConnected: false });
    queue.enqueue("support", "a");
    await advanceTime(ONE_HOUR_MS);
    expect(handler.send).not.toHaveBeenCalled();
  });

  it("uses no retry when the connection drops during an attempt", async () => {
    const { queue, getJob, setConnected } = startQueue(hangUntilAborted);
    queue.enqueue("support", "a");
    await advanceTime(1000);
    await setConnected(false);
    await advanceTime(ONE_HOUR_MS);
    expect(getJob().failedAttemptCount).toBe(0);
  });

  it("tries at once on reconnecting, without waiting out a delay", async () => {
    const { queue, handler, setConnected } = startQueue(async () => UNAVAILABLE);
    queue.enqueue("support", "a");
    await advanceTime(1000);
    await setConnected(false);
    await setConnected(true);
    expect(handler.send).toHaveBeenCalledTimes(2);
  });

  it("retries a failed message before one that was queued offline", async () => {
    const { queue, handler, setConnected } = startQueue(async () => UNAVAILABLE);
    queue.enqueue("support", "a");
    await advanceTime(1000);
    await setConnected(false);
    queue.enqueue("support", "b");
    await advanceTime(1000);
    await setConnected(true);
    expect(handler.send.mock.calls.map(([subjectId]) => subjectId)).toEqual(["a", "a", "b"]);
  });

  it("does not send a paused job on reconnecting", async () => {
    const { queue, handler, setConnected } = startQueue(async () => UNAVAILABLE);
    queue.enqueue("support", "a");
    await advanceTime(ONE_HOUR_MS);
    await setConnected(false);
    await setConnected(true);
    expect(handler.send).toHaveBeenCalledTimes(4);
  });
});

it("sends a waiting job after a restart", async () => {
  const { queue, keyValueStore, stop } = startQueue(async () => OK, { isConnected: false });
  queue.enqueue("support", "a");
  stop();
  const { handler } = startQueue(async () => OK, { keyValueStore });
  await advanceTime(1);
  expect(handler.handleSuccess).toHaveBeenCalledTimes(1);
});

it("sends again a job that was enqueued during its own upload", async () => {
  const { queue, handler } = startQueue(
    () => new Promise((resolve) => setTimeout(resolve, 1000, OK)),
  );
  queue.enqueue("backup", "a");
  await advanceTime(500);
  queue.enqueue("backup", "a");
  await advanceTime(ONE_HOUR_MS);
  expect(handler.send).toHaveBeenCalledTimes(2);
});

it("does not retry a job that was cancelled during its upload", async () => {
  const { queue, handler } = startQueue(hangUntilAborted);
  queue.enqueue("backup", "a");
  await advanceTime(500);
  queue.cancel("backup", "a");
  await advanceTime(ONE_HOUR_MS);
  expect(handler.send).toHaveBeenCalledTimes(1);
});

it("sends a message before waiting backups", async () => {
  const { queue, handler, setConnected } = startQueue(async () => OK, { isConnected: false });
  queue.enqueue("backup", "project");
  queue.enqueue("support", "message");
  await advanceTime(0);
  await setConnected(true);
  expect(handler.send.mock.calls.map(([subjectId]) => subjectId)).toEqual(["message", "project"]);
});

it("interrupts a backup to send a message", async () => {
  const { queue, handler } = startQueue((subjectId, signal) =>
    subjectId === "message" ? Promise.resolve(OK) : hangUntilAborted(subjectId, signal),
  );
  queue.enqueue("backup", "project");
  await advanceTime(500);
  queue.enqueue("support", "message");
  await advanceTime(500);
  expect(handler.send.mock.calls.map(([subjectId]) => subjectId)).toEqual([
    "project",
    "message",
    "project",
  ]);
});
