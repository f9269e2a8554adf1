import { expect, test } from "vitest";
import { samplesAfter } from "../../testing/diaries";
import { numbers } from "../../testing/headaches";
import { DAY_MS } from "../../time/calendar";
import { summariseGlucose } from "./summary";

const DAYS = [0, 1, 2, 3].map((day) => day * DAY_MS);
const onEachDay = (points, days = DAYS) => days.flatMap((startMs) => samplesAfter(startMs, points));
/** Every 15 minutes: 160 from 08:00 to 11:00, and 96 otherwise. */
const SENSOR = numbers(0, 95).map((step) => [15 * step, step >= 32 && step < 44 ? 160 : 96]);

test("a sensor's days give the mean, the time in range, the peak and each hour's median", () => {
  const { sensor, peakMgdl, profile } = summariseGlucose(onEachDay(SENSOR), DAYS.slice(0, 3));
  expect(sensor).toEqual({ days: 3, meanMgdl: 104, shareBelow: 0, shareInRange: 0.875, shareAbove: 0.125 });
  expect(peakMgdl).toBe(160);
  expect(profile.filter(({ medianMgdl }) => medianMgdl === 160).map(({ hour }) => hour)).toEqual([8, 9, 10]);
});

test("scanning often during a peak does not raise the mean", () => {
  const scans = numbers(481, 494).map((minute) => [minute, 160]);
  const samples = onEachDay([...SENSOR, ...scans].sort(([a], [b]) => a - b));
  expect(summariseGlucose(samples, DAYS.slice(0, 3)).sensor.meanMgdl).toBe(104);
});

test("finger pricks around four meals a day give a peak, and no mean or time in range", () => {
  const pricks = [420, 720, 960, 1200].flatMap((start) => numbers(0, 4).map((step) => [start + 30 * step, 150]));
  expect(summariseGlucose(onEachDay(pricks), DAYS)).toEqual({ peakMgdl: 150, sensor: null, profile: [] });
});

test("two days of a sensor are too few", () => {
  expect(summariseGlucose(onEachDay(SENSOR, DAYS.slice(0, 2)), DAYS).sensor).toBeNull();
});
