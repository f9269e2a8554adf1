import { expect, test } from "vitest";
import { highlightsOf } from "./highlights";
import { diaryOf, reportOn, UNRESTRICTED } from "./testing/diaries";

/** Takes meals such as "green eggs". Among meals of one rating, the earlier ranks first. */
function highlights(meals, restrictions = UNRESTRICTED) {
  const entries = meals.split(", ").map((meal) => [meal.split(" ")[0], meal.split(" ").slice(1)]);
  const lists = Object.entries(highlightsOf(reportOn(diaryOf(entries)).meals, restrictions));
  return Object.fromEntries(lists.map(([name, list]) => [name, list.map(({ items }) => items[0].name).join(" ")]));
}

test("a report without tips still has its three gentlest and steepest meals, and one of each to repeat", () => {
  expect(
    highlights("green eggs, green soup, green tofu, amber oats, amber wrap, amber pasta, red rice, red toast"),
  ).toEqual({ gentlest: "eggs soup tofu", steepest: "toast rice pasta", toRepeat: "eggs toast" });
});

test("a green meal is not called steep beside red ones, nor a red one gentle", () => {
  expect(highlights("green a, green b, green c, green d, green e, red f").steepest).toBe("f");
  expect(highlights("green a, red b, red c, red d, red e, red f").gentlest).toBe("a");
});

test("six meals of one rating are split in two, and none is in both lists", () => {
  const { gentlest, steepest } = highlights("green a, green b, green c, green d, green e, green f");
  expect([gentlest, steepest]).toEqual(["a b c", "f e d"]);
});

test("wine and allergens are neither called gentle nor suggested again, but can be among the steepest", () => {
  const meals = "green salad wine, green peanuts, green soup, amber oats, red rice, red cake";
  expect(highlights(meals, { ...UNRESTRICTED, allergies: ["peanut"] })).toEqual({
    gentlest: "soup",
    steepest: "cake rice oats",
    toRepeat: "soup rice",
  });
});

test("a dish that was already rated twice, in whatever order of foods, is not one to repeat", () => {
  const meals = "green eggs ham, green soup, green tofu, amber Ham Eggs, red rice, red toast";
  expect(highlights(meals).toRepeat).toBe("soup toast");
});
