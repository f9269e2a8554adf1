import { expect, test } from "vitest";
import { firstToCome, suggestMealType } from "./mealTiming";

const EATEN_MS = Date.parse("2026-03-13T08:00:00Z");

test.each([
  ["Europe/Berlin", "breakfast"],
  ["Asia/Dubai", "lunch"],
  ["Australia/Sydney", "dinner"],
  ["America/Los_Angeles", "snack"],
])("the meal type follows the patient's clock: 08:00 UTC in %s is %s", (zone, type) => {
  expect(suggestMealType(EATEN_MS, zone)).toBe(type);
});

test.each([
  ["10:35", {}, "breakfast"],
  ["10:35", { had: ["breakfast"] }, "snack"],
  ["10:35", { had: ["breakfast"], repeated: "breakfast" }, "breakfast"],
  ["11:15", { had: ["breakfast"] }, "lunch"],
  ["15:00", { repeated: "snack" }, "snack"],
  ["19:00", { repeated: "lunch" }, "dinner"],
  ["21:35", { had: ["lunch"] }, "dinner"],
  ["21:35", { had: ["dinner"] }, "snack"],
])("at %s, given %j, a meal is taken for %s", (time, hints, type) => {
  expect(suggestMealType(Date.parse(`2027-01-05T${time}Z`), "UTC", hints)).toBe(type);
});

test.each([
  ["12:00", ["dinner", "lunch"], "lunch"],
  ["15:00", ["breakfast", "lunch", "dinner"], "dinner"],
  ["22:00", ["dinner", "lunch"], "lunch"],
  ["12:00", [], undefined],
])("at %s, of %j the meal to measure next is %s", (time, types, type) => {
  expect(firstToCome(types, Date.parse(`2027-01-05T${time}Z`), "UTC")).toBe(type);
});
