import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { ApiError } from "./apiError";
import { keepTrying } from "./retrying";

const HOUR_MS = 3_600_000;

let window;

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  window = new EventTarget();
  vi.stubGlobal("addEventListener", window.addEventListener.bind(window));
  vi.stubGlobal("document", Object.assign(new EventTarget(), { hidden: false }));
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
});

const failing = (status) => vi.fn().mockRejectedValue(new ApiError("Failed", status, null));

/** The seconds at which attempts are made, given whether each of them succeeds. */
async function attemptTimes(random, outcomes, runAgainAtMs = HOUR_MS) {
  vi.spyOn(Math, "random").mockReturnValue(random);
  const times = [];
  const runner = keepTrying(async () => {
    if (outcomes[times.push(Date.now() / 1000) - 1] === "fails") throw new ApiError("Offline", null, null);
  });
  await vi.advanceTimersByTimeAsync(runAgainAtMs);
  if (times.length < outcomes.length) void runner.run();
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  return times;
}

test("the wait doubles from a second up to a minute", async () => {
  expect(await attemptTimes(1, Array(8).fill("fails"))).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test("chance shortens a wait by up to half", async () => {
  expect(await attemptTimes(0, Array(3).fill("fails"))).toEqual([0, 0.5, 1.5, 3.5]);
});

test("a success starts the waits afresh", async () => {
  expect(await attemptTimes(1, ["fails", "fails", "works", "fails"], 100_000)).toEqual([0, 1, 3, 100, 101]);
});

test.each([null, 408, 429, 500, 503])("a failure with status %s is tried again", async (status) => {
  const attempt = failing(status);
  keepTrying(attempt);
  await vi.advanceTimersByTimeAsync(1000);
  expect(attempt).toHaveBeenCalledTimes(2);
});

test.each([400, 401, 403, 404])("a refusal with status %s is not tried again", async (status) => {
  const attempt = failing(status);
  keepTrying(attempt);
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(attempt).toHaveBeenCalledOnce();
});

test("it tries at once when the connection or the app comes back, but not when the app is put away", async () => {
  const attempt = vi.fn();
  await keepTrying(attempt).run();
  async function attemptsAfter(target, event) {
    target.dispatchEvent(new Event(event));
    await vi.advanceTimersByTimeAsync(0);
    return attempt.mock.calls.length;
  }
  expect(await attemptsAfter(window, "online")).toBe(2);
  document.hidden = true;
  expect(await attemptsAfter(document, "visibilitychange")).toBe(2);
  document.hidden = false;
  expect(await attemptsAfter(document, "visibilitychange")).toBe(3);
});

test("requests made during an attempt share one further attempt, which begins after it", async () => {
  const starts = [];
  const runner = keepTrying(() => new Promise((resolve) => starts.push(Date.now()) && setTimeout(resolve, 500)));
  await vi.advanceTimersByTimeAsync(100);
  const ends = Promise.all([runner.run(), runner.run()].map((run) => run.then(() => Date.now())));
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(starts).toEqual([0, 500]);
  expect(await ends).toEqual([1000, 1000]);
});

test("nothing is tried after a stop", async () => {
  const attempt = failing(503);
  const runner = keepTrying(attempt);
  await runner.run();
  runner.stop();
  window.dispatchEvent(new Event("online"));
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(attempt).toHaveBeenCalledOnce();
});
