import { expect, test } from "vitest";
import { MINUTE_MS } from "../time/calendar";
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
    hasTriedImport: false,
    typedReadingTimesMs: [],
    usesMeter: false,
    hasMealToday: true,
    ...changes,
  });

test.each([
  ["a day begins with its first meal", { hasMealToday: false }, "firstMeal"],
  ["after a meal comes the next one", { mealsForImport: 5 }, "nextMeal"],
  ["six waiting meals and none rated call for a first import", { mealsForImport: 6 }, "import"],
  ["once an import has worked, the next can wait", { mealsForImport: 6, evaluableMeals: 3 }, "nextMeal"],
  ["a patient with a meter is not asked for a file mid-test", { mealsForImport: 6, usesMeter: true }, "nextMeal"],
  ["day 13 is too early to finish", { testDay: 13, evaluableMeals: 30 }, "nextMeal"],
  ["day 14 with six evaluable meals can finish", { testDay: 14, evaluableMeals: 6 }, "finish"],
  ["many waiting meals are imported before finishing", { testDay: 14, evaluableMeals: 6, mealsForImport: 6 }, "import"],
  [
    "a file that lacked the waiting meals is not asked for again",
    { testDay: 14, evaluableMeals: 6, mealsForImport: 6, hasTriedImport: true },
    "finish",
  ],
  ["too few meals on day 15 first call for the file", { testDay: 15, evaluableMeals: 5, mealsForImport: 1 }, "import"],
  ["with none waiting, further meals keep counting", { testDay: 17, evaluableMeals: 5 }, "moreMeals"],
])("%s", (_, progress, step) => expect(next(progress)).toEqual({ step }));

test.each([
  ["after a meal, a patient with a meter is told the next time to measure", [-31, -10], "measure", 15],
  ["a reading taken a little early stands for its suggested time", [-31, -12], "measure", 15],
  ["after a very early reading the next comes early too, so that no gap opens", [-31, -18], "measure", 10],
  ["a missed reading is due now, not at the next suggested time", [-31], "measure", 0],
  ["half an hour into a meal, no finger prick can stand for the baseline", [-61, -29], "missed", 90],
])("%s", (_, minutes, step, dueMin) => {
  const progress = { runningMealAtMs: inMinutes(-30), usesMeter: true, typedReadingTimesMs: minutes.map(inMinutes) };
  expect(next(progress)).toMatchObject({ step, atMs: inMinutes(dueMin) });
});

test("after a meal, a patient with a sensor is told when its two hours end", () => {
  expect(next({ runningMealAtMs: inMinutes(-30) })).toMatchObject({ step: "wait", atMs: inMinutes(90) });
});

test("just after the first bite, a patient with a meter is asked for the reading from before it", () => {
  expect(next({ runningMealAtMs: inMinutes(-2), usesMeter: true })).toMatchObject({
    step: "baseline",
    asksBaseline: true,
  });
});

test("after a gap of over 30 minutes no more finger pricks are asked for", () => {
  const progress = { runningMealAtMs: inMinutes(-60), typedReadingTimesMs: [-60, -20].map(inMinutes) };
  expect(next(progress)).toMatchObject({ step: "missed", asksBaseline: false });
});

test("a finger prick at an earlier meal does not change what a sensor user is told", () => {
  expect(next({ runningMealAtMs: inMinutes(-30), typedReadingTimesMs: [inMinutes(-300)] }).step).toBe("wait");
});
