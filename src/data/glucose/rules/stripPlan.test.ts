import { expect, test } from "vitest";
import { formDishes } from "../../meals/rules/assessDiary";
import { foodsOf, mealAt } from "../../testing/diaries";
import { DAY_MS } from "../../time/calendar";
import { stripPlan } from "./stripPlan";

const measured = (...meals) =>
  formDishes(
    meals.map((foods, day) => mealAt(day * DAY_MS, foods)),
    foodsOf(),
  ).meals;

test("a meal that is only a photo counts towards the report, but is no dish to measure again", () => {
  const plan = stripPlan(measured([], ["Pasta"]), 12, 3);
  expect(plan.toRepeat.map(({ items }) => items[0]?.name)).toEqual(["Pasta"]);
  expect(plan.stripsLacking).toBe(12);
});

test("toast and jam is one dish, with black coffee or typed on one line", () => {
  const plan = stripPlan(measured(["Toast", "Jam"], ["Toast", "Jam", "Black coffee"], ["toast with jam"]), 32, 4);
  expect([plan.dishes.map(({ times }) => times), plan.toRepeat]).toEqual([[3], []]);
});
