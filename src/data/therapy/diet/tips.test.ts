import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { RATINGS } from "../../schema/vocabulary";
import { tipEvidence } from "../../text/advice";
import { diaryOf, foodsOf, reportOn, SEEDED } from "../testing/diaries";
import { deriveTips, restrictTips } from "./tips";

const ranked = (entries) => reportOn(diaryOf(entries)).meals;
const adviceOn = (entries, answers) => deriveTips(ranked(entries), foodsOf(answers));
const eaten = (foods, ratings, type) => ratings.split(" ").map((rating) => [rating, foods, type]);
const summary = ({ tips }) => tips.map(({ kind, foods }) => [kind, ...foods].join(" "));

describe("a food's tip", () => {
  test.each([
    ["green green", "prefer", "hint"],
    ["green green green", "prefer", "consistent"],
    ["green green green green amber amber", "prefer", "consistent"],
    ["green green green amber amber", "prefer", "hint"],
    ["green green green green green red", "prefer", "hint"],
    ["red red", "limit", "hint"],
    ["red red red", "limit", "consistent"],
    ["red red red amber amber green", "limit", "consistent"],
    ["red red red amber amber amber amber", "limit", "hint"],
  ])("after %s it is %s, as %s", (ratings, kind, strength) => {
    expect(adviceOn(eaten(["rice"], ratings)).tips).toMatchObject([{ kind, strength, foods: ["rice"] }]);
  });

  test("a name that only its dose shows to be a medicine gets none", () => {
    const items = [{ name: "Broccoli" }, { name: "Zorblatin", portion: "50 mg" }];
    const meals = ranked(eaten(["broccoli"], "green green")).map((meal) => ({ ...meal, items }));
    expect(summary(deriveTips(meals, foodsOf()))).toEqual(["prefer broccoli"]);
  });

  test("one green and one red meal, or any number of amber ones, earn none", () => {
    expect(adviceOn(eaten(["rice"], "green red amber amber amber"))).toEqual({ tips: [], mixed: [] });
  });

  test("a food with two green and two red meals is mixed, and in neither list", () => {
    const { tips, mixed } = adviceOn(eaten(["pasta"], "green green green red red"));
    expect(tips).toEqual([]);
    expect(mixed).toMatchObject([{ foods: ["pasta"], counts: { green: 3, red: 2 } }]);
  });

  test("it shows its counts, and opens every meal with that food, the contrary ones too", () => {
    const meals = ranked([...eaten(["rice"], "green green green red"), ["amber", ["soup"]]]);
    const [tip] = deriveTips(meals, foodsOf()).tips;
    expect(tipEvidence(tip)).toBe("Small rise in 3 of 4 meals, large rise in 1");
    expect(tip.mealIds).toEqual(meals.filter(({ rating }) => rating !== "amber").map(({ id }) => id));
  });

  test("consistent tips come before early hints", () => {
    const advice = adviceOn([...eaten(["eggs"], "green green green green red"), ...eaten(["rice"], "red red red")]);
    expect(summary(advice)).toEqual(["limit rice", "prefer eggs"]);
  });
});

describe("which names are one food", () => {
  test("spaces, letter case, Unicode form and the plural make no difference", () => {
    const spellings = [" Sautéed  mushroom", "SAUTE\u0301ED MUSHROOMS ", "sautéed\u00a0mushroom"];
    const { tips } = adviceOn(spellings.map((name) => ["green", [name]]));
    expect(tips).toMatchObject([{ foods: ["sautéed mushroom"], counts: { green: 3 } }]);
  });

  test("a food named twice in one meal counts once", () => {
    expect(adviceOn([["green", ["Eggs", "eggs"]]]).tips).toEqual([]);
  });

  test("foods backed by exactly the same meals share one tip, until a meal tells them apart", () => {
    const together = eaten(["salmon", "broccoli"], "green green");
    expect(summary(adviceOn(together))).toEqual(["prefer salmon broccoli"]);
    expect(summary(adviceOn([...together, ["amber", ["salmon"]]]))).toEqual(["prefer salmon", "prefer broccoli"]);
  });
});

describe("what a tip never names", () => {
  test("wine, an allergen and a food against the diet drop out of a tip that keeps the rest", () => {
    const meals = eaten(["wine", "peanuts", "ham", "broccoli"], "green green");
    expect(summary(adviceOn(meals, { allergies: ["Peanut"], dietType: "vegetarian" }))).toEqual(["prefer broccoli"]);
  });

  test.each([
    ["the company of a starch", ["white rice", "tofu", "water"], ["limit white rice"]],
    ["a medicine", ["propranolol", "cornflakes"], ["limit cornflakes"]],
    ["a food with under 10 g of carbohydrate, even alone", ["steak"], []],
    ["a food that the app does not know", ["zorblat"], []],
  ])("%s is not limited", (_, foods, expected) => {
    expect(summary(adviceOn(eaten(foods, "red red")))).toEqual(expected);
  });

  test("a tablet and a black coffee are not mixed results", () => {
    expect(adviceOn(eaten(["propranolol", "black coffee"], "green green red red")).mixed).toEqual([]);
  });

  test("an allergy reported later hides an older report's tip, and the others keep their ids", () => {
    const meals = ranked([...eaten(["eggs"], "green green green"), ...eaten(["broccoli"], "green green")]);
    const { tips } = deriveTips(meals, foodsOf());
    expect(restrictTips(tips, meals, foodsOf({ allergies: ["egg"] }))).toEqual([tips[1]]);
  });
});

describe("the breakfast pattern", () => {
  const breakfast = (rating, food) => [rating, [food], "breakfast"];

  test("two red breakfasts give it, whatever was eaten", () => {
    const { tips } = adviceOn([breakfast("red", "toast"), breakfast("red", "cereal"), breakfast("amber", "oats")]);
    expect(tips.map(tipEvidence)).toEqual(["Large rise in 2 of 3 breakfasts"]);
  });

  test("one red breakfast and a red dinner do not", () => {
    expect(adviceOn([breakfast("red", "toast"), ["red", ["pizza"], "dinner"]]).tips).toEqual([]);
  });
});

describe("for any diary", () => {
  // Two of these at most, so that each brings a third of a meal's carbohydrate.
  const FOODS = ["white rice", "brown rice", "pasta", "couscous"];
  const diaries = fc.array(fc.tuple(fc.constantFrom(...RATINGS), fc.subarray(FOODS, { minLength: 1, maxLength: 2 })));
  const verdictsOf = ({ tips, mixed }) =>
    [...tips, ...mixed].flatMap(({ kind = "mixed", foods }) => foods.map((food) => `${food} ${kind}`)).sort();

  test("each food gets exactly the verdict that its green and red meals call for", () => {
    fc.assert(
      fc.property(diaries, (entries) => {
        const expected = FOODS.flatMap((food) => {
          const twice = (rating) => entries.filter(([its, foods]) => its === rating && foods.includes(food)).length > 1;
          if (twice("green")) return `${food} ${twice("red") ? "mixed" : "prefer"}`;
          return twice("red") ? `${food} limit` : [];
        });
        expect(verdictsOf(adviceOn(entries))).toEqual(expected.sort());
      }),
      SEEDED,
    );
  });

  test("the order of the meals, and of the foods in them, changes no verdict", () => {
    fc.assert(
      fc.property(diaries, (entries) => {
        const reversed = entries.map(([rating, foods]) => [rating, foods.toReversed()]).reverse();
        expect(verdictsOf(adviceOn(reversed))).toEqual(verdictsOf(adviceOn(entries)));
      }),
      SEEDED,
    );
  });
});
