import { createAutosaver } from "./autosaver";

const FIRST_PLAN = { annotations: ["first"] };
const SECOND_PLAN = { annotations: ["second"] };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("saves only the last plan, 2 s after the last change", async () => {
  const savePlan = jest.fn().mockResolvedValue(undefined);
  const autosaver = createAutosaver(savePlan);

  autosaver.scheduleSave(FIRST_PLAN);
  await jest.advanceTimersByTimeAsync(1999);
  autosaver.scheduleSave(SECOND_PLAN);
  await jest.advanceTimersByTimeAsync(2000);

  expect(savePlan.mock.calls).toEqual([[SECOND_PLAN]]);
});

it("writes nothing on flush when nothing has changed", async () => {
  const savePlan = jest.fn();
  await createAutosaver(savePlan).flush();
  expect(savePlan).not.toHaveBeenCalled();
});

it("stays pending when a change arrives during a write", async () => {
  const autosaver = createAutosaver(async () => {});
  autosaver.scheduleSave(FIRST_PLAN);

  const flushPromise = autosaver.flush();
  autosaver.scheduleSave(SECOND_PLAN);
  await flushPromise;

  expect(autosaver.statusStore.getState()).toBe("pending");
});

it("retries a failed save until it succeeds", async () => {
  const savePlan = jest.fn().mockRejectedValueOnce(new Error("Disk full"));
  const autosaver = createAutosaver(savePlan);
  const statuses = [];
  autosaver.statusStore.subscribe((status) => statuses.push(status));

  autosaver.scheduleSave(FIRST_PLAN);
  await jest.advanceTimersByTimeAsync(7000);

  expect(statuses).toEqual(["pending", "failed", "saved"]);
});
