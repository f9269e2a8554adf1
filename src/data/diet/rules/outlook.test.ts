import { expect, test } from "vitest";
import { diaryOf, foodsOf, mealAt, reportOn } from "../../testing/diaries";
import { RECIPES } from "../recipes/recipes";
import { changeText } from "../text/change";
import { improvedItems } from "../text/improvement";
import { deriveDiet } from "./diet";
import { markIdsOf, recipeMarkId } from "./marks";
import { outlookOf } from "./outlook";

const eaten = (foods, ratings) => ratings.split(" ").map((rating) => [rating, foods, "dinner"]);
const DIARY = [
  ...eaten(["Salmon", "Broccoli"], "green green green"),
  ...eaten(["White rice", "Tofu"], "red red red"),
  ...eaten(["Zorblat"], "green"),
];

function outlook(names, { diary = DIARY, today = {}, dismissed = [] } = {}) {
  const marks = dismissed.map((id) => ({ id, tried: false, dismissed: true }));
  const diet = deriveDiet(reportOn(diaryOf(diary)).meals, foodsOf(today), marks);
  return outlookOf(mealAt(0, names, "dinner"), diet.learnt, diet);
}

test("a gentle meal comes with its earlier curves, however it is typed, and with no improvement", () => {
  const found = outlook(["broccoli with salmon", "black coffee"]);
  expect(found).toMatchObject({ verdict: "small", improvement: null });
  expect(found.earlier.map(({ rating }) => rating)).toEqual(["green", "green", "green"]);
});

const NO_RECIPES = RECIPES.map(({ id }) => recipeMarkId(id));
const changeFor = (names, { today = {}, dismissed = [] } = {}) =>
  outlook(names, { today, dismissed: [...NO_RECIPES, ...dismissed.flatMap(markIdsOf)] }).improvement?.change;

test("a steep favourite comes with a gentler version of the same dish", () => {
  const { verdict, improvement } = outlook(["Pizza"], { diary: [...DIARY, ...eaten(["Pizza"], "red red")] });
  expect([verdict, improvement.recipe.name()]).toEqual([
    expect.stringMatching(/large/i),
    expect.stringMatching(/pizza/),
  ]);
});

test("without one, it comes with a swap", () => {
  expect(changeText(changeFor(["White rice", "Tofu"]))).toBe("Have salmon and broccoli instead of white rice and tofu");
});

test("an idea stands in for a swap that an allergy rules out, that was dismissed, or whose meal was", () => {
  const swap = changeFor(["White rice", "Tofu"]);
  const meal = { kind: "meal", eat: swap.eat, leave: [] };
  for (const options of [{ today: { allergies: ["Fish"] } }, { dismissed: [swap] }, { dismissed: [meal] }]) {
    expect(changeText(changeFor(["White rice"], options))).toMatch(/^Have a smaller portion of white rice/);
  }
  const idea = changeFor(["White rice"], { dismissed: [swap] });
  expect(changeFor(["White rice"], { dismissed: [swap, idea] })).toBeUndefined();
});

test("an idea changes the starch, and leaves the other lines as they were typed", () => {
  const { plate, improvement } = outlook(["White rice", "some tofu"], {
    today: { allergies: ["Fish"] },
    dismissed: NO_RECIPES,
  });
  expect(improvedItems(plate, improvement).map(({ name }) => name.toLowerCase())).toEqual([
    improvement.change.eat[0].name,
    "some tofu",
  ]);
});

test("a dish with an allergen is said to hold one, and gets no advice on how to eat it", () => {
  expect(outlook(["Salmon"], { today: { allergies: ["Fish"] } })).toMatchObject({
    mayHoldAllergen: true,
    mayBeAdvisedOn: false,
  });
  expect(outlook(["Salmon"])).toMatchObject({ mayHoldAllergen: false, mayBeAdvisedOn: true });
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
  expect(outlook(["Steak"], { diary }).verdict).toBe("wasSteep");
});
