import { expect, test } from "vitest";
import { MINUTE_MS } from "./calendar";
import { nextStep } from "./nextStep";

const NOW_MS = Date.parse("2026-03-05T12:00:00Z");
const inMinutes = (minutes) => NOW_MS + minutes * MINUTE_MS;

const next = (changes) =>
  nextStep({
    nowMs: NOW_MS,
    testDay: 4,
    evaluableMeals: 0,
    mealsForImport: 0,
    runningMealAtMs: null,
    readingTimesMs: [],
    measuresByHand: false,
    hasMealToday: true,
    ...changes,
  });

test.each([
  ["a day begins with its first meal", { hasMealToday: false }, "firstMeal"],
  ["after a meal comes the next one", { mealsForImport: 5 }, "nextMeal"],
  ["six waiting meals and none rated call for a first import", { mealsForImport: 6 }, "import"],
  ["once an import has worked, the next can wait", { mealsForImport: 6, evaluableMeals: 3 }, "nextMeal"],
  ["a patient with a meter is not asked for a file mid-test", { mealsForImport: 6, measuresByHand: true }, "nextMeal"],
  ["day 13 is too early to finish", { testDay: 13, evaluableMeals: 30 }, "nextMeal"],
  ["day 14 with six evaluable meals can finish", { testDay: 14, evaluableMeals: 6 }, "finish"],
  ["many waiting meals are imported before finishing", { testDay: 14, evaluableMeals: 6, mealsForImport: 6 }, "import"],
  [
    "a finger-prick user is not held up for a file",
    { testDay: 15, mealsForImport: 1, measuresByHand: true },
    "moreMeals",
  ],
  ["too few meals on day 15 first call for the file", { testDay: 15, evaluableMeals: 5, mealsForImport: 1 }, "import"],
  ["with none waiting, further meals keep counting", { testDay: 17, evaluableMeals: 5 }, "moreMeals"],
])("%s", (_, progress, step) => expect(next(progress)).toEqual({ step }));

test.each([
  ["after a meal, a patient with a meter is told the next time to measure", [-31, -10], "measure", 15],
  ["a reading taken a little early stands for its suggested time", [-31, -14], "measure", 15],
  ["a missed reading is due now, not at the next suggested time", [-31], "measure", 0],
  ["the reading from before the first bite is asked for until it is there", [-61, -29], "baseline", -30],
])("%s", (_, minutes, step, dueMin) => {
  const progress = { runningMealAtMs: inMinutes(-30), measuresByHand: true, readingTimesMs: minutes.map(inMinutes) };
  expect(next(progress)).toMatchObject({ step, atMs: inMinutes(dueMin) });
});

test("after a meal, a patient with a sensor is told when its two hours end", () => {
  expect(next({ runningMealAtMs: inMinutes(-30) })).toMatchObject({ step: "wait", atMs: inMinutes(90) });
});
