import { expect, test } from "vitest";
import { diaryOf, foodsOf, mealAt, reportOn } from "../../testing/diaries";
import { changeText } from "../text/change";
import { deriveDiet } from "./diet";
import { markIdsOf } from "./marks";
import { outlookOf } from "./outlook";

const eaten = (foods, ratings) => ratings.split(" ").map((rating) => [rating, foods, "dinner"]);
const DIARY = [
  ...eaten(["Salmon", "Broccoli"], "green green green"),
  ...eaten(["White rice", "Tofu"], "red red red"),
  ...eaten(["Zorblat"], "green"),
];

function outlook(names, { diary = DIARY, today = {}, dismissed = [] } = {}) {
  const marks = dismissed.flatMap(markIdsOf).map((id) => ({ id, tried: false, dismissed: true }));
  const diet = deriveDiet(reportOn(diaryOf(diary)).meals, foodsOf(today), marks);
  return outlookOf(mealAt(0, names, "dinner"), diet.learnt, diet);
}

test("a gentle meal comes with its earlier curves, however it is typed, and with no change", () => {
  const found = outlook(["broccoli with salmon", "black coffee"]);
  expect(found).toMatchObject({ verdict: "small", change: null });
  expect(found.earlier.map(({ rating }) => rating)).toEqual(["green", "green", "green"]);
});

test("a steep meal comes with a swap", () => {
  const { verdict, change } = outlook(["White rice", "Tofu"]);
  expect([verdict, changeText(change)]).toEqual([
    expect.stringMatching(/large/i),
    "Have salmon and broccoli instead of white rice and tofu",
  ]);
});

test("an idea stands in for a swap that an allergy rules out, that was dismissed, or whose meal was", () => {
  const swap = outlook(["White rice", "Tofu"]).change;
  const meal = { kind: "meal", eat: swap.eat, leave: [] };
  for (const options of [{ today: { allergies: ["Fish"] } }, { dismissed: [swap] }, { dismissed: [meal] }]) {
    expect(changeText(outlook(["White rice"], options).change)).toMatch(/^Have a smaller portion of white rice/);
  }
  const idea = outlook(["White rice"], { dismissed: [swap] }).change;
  expect(outlook(["White rice"], { dismissed: [swap, idea] }).change).toBeNull();
});

test("it cannot tell for an unknown food until that was measured, nor from too few meals", () => {
  expect(outlook(["Quibbleflam"])).toEqual({ cannotTell: "unknownFood", names: ["Quibbleflam"] });
  expect(outlook(["Zorblat"]).cannotTell).toBeNull();
  expect(outlook(["Salmon"], { diary: DIARY.slice(0, 5) })).toEqual({ cannotTell: "fewMeals" });
});

test.each([["Beer"], ["Red wine"], ["Salmon with a glass of wine"]])("“%s” is never called a small rise", (name) => {
  expect(outlook([name])).toEqual({ cannotTell: "alcohol" });
});

test("water has no forecast", () => {
  expect(outlook(["Water"])).toBeNull();
});

test("a meal that was steep is never forecast as gentle, however little carbohydrate it has", () => {
  const diary = [...DIARY, ...eaten(["Steak"], "red")];
  expect(outlook(["Steak"], { diary }).verdict).toBe("open");
});
