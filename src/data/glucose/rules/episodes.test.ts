import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { toMgdl } from "../../schema/units";
import { SEEDED } from "../../testing/diaries";
import { MINUTE_MS } from "../../time/calendar";
import { episodesText } from "../text/episodes";
import { episodesOf, needsFollowUp } from "./episodes";

const series = (source, start, stepMin, values) =>
  values.map((valueMgdl, index) => ({
    atMs: Date.parse(`${start}Z`) + index * stepMin * MINUTE_MS,
    ...{ valueMgdl, zone: "UTC", source },
  }));
const typed = (start, ...values) => series("manual", start, 15, values);

/** These values from `start` on, between ordinary ones. */
const sensor = (start, stepMin, values) =>
  series("import", start, stepMin, [90, 90, 90, 90, ...values, 90, 90, 90, 90]).map((reading) => ({
    ...reading,
    atMs: reading.atMs - 4 * stepMin * MINUTE_MS,
  }));

const lengths = (stepMin, values) => episodesOf(sensor("2026-03-05T14:00", stepMin, values)).map((one) => one.minutes);

test.each([
  [53.9, "mgdl", ["low"]],
  [54, "mgdl", []],
  [199.9, "mgdl", []],
  [200, "mgdl", ["high"]],
  [2.9, "mmol", ["low"]],
  [3, "mmol", []],
  [11, "mmol", []],
  [11.1, "mmol", ["high"]],
])("a finger prick of %d %s makes the episodes %j", (value, unit, sides) => {
  expect(episodesOf(typed("2026-03-05T12:00", toMgdl(value, unit))).map(({ side }) => side)).toEqual(sides);
});

describe("a sensor's episode", () => {
  test("takes 15 minutes in a row, and more than one reading", () => {
    expect([lengths(5, [50, 50]), lengths(5, [50, 50, 60, 50, 50]), lengths(15, [50])]).toEqual([[], [], []]);
    expect([lengths(5, [50, 50, 50]), lengths(15, [50, 50]), lengths(5, [210, 220, 205])]).toEqual([[15], [30], [15]]);
  });

  test("ends only after 15 minutes within the limits", () => {
    expect(lengths(5, [50, 50, 50, 60, 60, 50])).toEqual([30]);
    expect(lengths(5, [50, 50, 50, 60, 60, 60, 50, 50, 50])).toEqual([15, 15]);
  });

  test("says when it began, how low it went and how long it lasted", () => {
    expect(episodesText(episodesOf(sensor("2026-03-05T02:10", 15, [51, 47])), "mmol")).toMatch(
      /^The sensor read below 3.0\smmol\/L once. That was on 5 Mar 2026 at 0?2:10(\sam)?: down to 2.6\smmol\/L, for 30 minutes. At night/,
    );
  });

  test("lies within its readings, whatever they are", () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(-Infinity, 45, 90, 250)), fc.constantFrom(1, 5, 15), (values, stepMin) => {
        const episodes = episodesOf(sensor("2026-03-05T14:00", stepMin, values));
        for (const { minutes, device } of episodes) {
          expect([device, minutes >= 15, minutes <= values.length * stepMin]).toEqual(["sensor", true, true]);
        }
      }),
      SEEDED,
    );
  });
});

test("one low in a meter's file counts, and a repeated prick belongs to the same episode", () => {
  const log = series("import", "2026-03-05T08:00", 30, [90, 140, 120, 48, 80, 90]);
  expect(episodesOf([...log, ...typed("2026-03-06T10:00", 50, 38, 75)])).toEqual([
    { side: "low", device: "meter", date: "2026-03-05", time: "09:30", minutes: null, extremeMgdl: 48 },
    { side: "low", device: "meter", date: "2026-03-06", time: "10:00", minutes: 15, extremeMgdl: 38 },
  ]);
});

test.each([
  ["two sensor readings at night", sensor("2026-03-05T03:00", 15, [50, 50]), [false, false]],
  ["two hours low at night", sensor("2026-03-05T03:00", 15, Array(8).fill(50)), [true, false]],
  ["a sensor's low by day", sensor("2026-03-05T15:00", 15, [50, 50]), [true, false]],
  ["a low finger prick at night", typed("2026-03-05T03:00", 50), [true, true]],
  ["a sensor's high", sensor("2026-03-05T15:00", 15, [210, 220]), [true, true]],
])("whether the doctor is to follow up %s, in the same week and in July", (_name, readings, expected) => {
  expect(["2026-03-09", "2026-07-01"].map((today) => needsFollowUp(episodesOf(readings), today))).toEqual(expected);
});
