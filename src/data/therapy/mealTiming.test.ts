import fc from "fast-check";
import { expect, test } from "vitest";
import { MINUTE_MS } from "../time/calendar";
import { measuringTimesMs, suggestMealType } from "./mealTiming";
import { assessMeals } from "./rating";
import { mealAt, SEEDED } from "./testing/diaries";

const EATEN_MS = Date.parse("2026-03-13T08:00:00Z");

test("finger pricks are suggested at minutes 20, 45, 70, 95 and 120", () => {
  expect(measuringTimesMs(EATEN_MS).map((atMs) => (atMs - EATEN_MS) / MINUTE_MS)).toEqual([20, 45, 70, 95, 120]);
});

test("a patient who is up to five minutes late for any of them still gets a rating", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5 * MINUTE_MS), { minLength: 5, maxLength: 5 }), (lateMs) => {
      const times = [EATEN_MS - MINUTE_MS, ...measuringTimesMs(EATEN_MS).map((atMs, index) => atMs + lateMs[index])];
      const samples = times.map((atMs) => ({ atMs, valueMgdl: 100 }));
      expect(assessMeals([mealAt(EATEN_MS)], samples, Infinity)[0].assessment.evaluable).toBe(true);
    }),
    SEEDED,
  );
});

test.each([
  ["Europe/Berlin", "breakfast"],
  ["Asia/Dubai", "lunch"],
  ["Australia/Sydney", "dinner"],
  ["America/Los_Angeles", "snack"],
])("the meal type follows the patient's clock: 08:00 UTC in %s is %s", (zone, type) => {
  expect(suggestMealType(EATEN_MS, zone)).toBe(type);
});
