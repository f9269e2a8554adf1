import { expect, test } from "vitest";
import { stripPlan } from "./stripPlan";
import { mealAt } from "./testing/diaries";

test("a meal that is only a photo counts towards the report, but is no dish to measure again", () => {
  const plan = stripPlan([mealAt(0, []), mealAt(1, ["Pasta"])], 12, 3);
  expect(plan.toRepeat.map(({ items }) => items[0]?.name)).toEqual(["Pasta"]);
  expect(plan.stripsLacking).toBe(12);
});
