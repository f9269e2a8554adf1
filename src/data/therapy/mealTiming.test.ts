import { expect, test } from "vitest";
import { suggestMealType } from "./mealTiming";

const EATEN_MS = Date.parse("2026-03-13T08:00:00Z");

test.each([
  ["Europe/Berlin", "breakfast"],
  ["Asia/Dubai", "lunch"],
  ["Australia/Sydney", "dinner"],
  ["America/Los_Angeles", "snack"],
])("the meal type follows the patient's clock: 08:00 UTC in %s is %s", (zone, type) => {
  expect(suggestMealType(EATEN_MS, zone)).toBe(type);
});
