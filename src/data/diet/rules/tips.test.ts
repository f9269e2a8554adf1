import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { withStarts } from "../../meals/rules/highStarts";
import { RATINGS } from "../../schema/vocabulary";
import { diaryOf, foodsOf, reportOn, SEEDED } from "../../testing/diaries";
import { tipEvidence } from "../text/advice";
import { learn } from "./dishes";
import { deriveTips, isHint } from "./tips";

const ranked = (entries) => reportOn(diaryOf(entries)).meals;
const tipsOf = (meals, answers) => deriveTips(learn(withStarts(meals), foodsOf(answers)));
const tipsOn = (entries, answers) => tipsOf(ranked(entries), answers);
const eaten = (foods, ratings, type) => ratings.split(" ").map((rating) => [rating, foods, type]);
const summary = (tips) => tips.map(({ kind, foods }) => [kind, ...foods.map(({ name }) => name)].join(" "));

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
    const tips = tipsOn(eaten(["rice"], ratings));
    expect([summary(tips), isHint(tips[0]) ? "hint" : "consistent"]).toEqual([[`${kind} white rice`], strength]);
  });

  test("a name that only its dose shows to be a medicine gets none", () => {
    const items = [{ name: "Broccoli" }, { name: "Zorblatin", portion: "50 mg" }];
    const meals = ranked(eaten(["broccoli"], "green green")).map((meal) => ({ ...meal, items }));
    expect(summary(tipsOf(meals))).toEqual(["prefer broccoli"]);
  });

  test("one green and one red meal, or any number of amber ones, earn none", () => {
    expect(tipsOn(eaten(["rice"], "green red amber amber amber"))).toEqual([]);
  });

  test("a food with two green and two red meals is mixed, and in neither list", () => {
    const tips = tipsOn(eaten(["pasta"], "green green green red red"));
    expect(tips).toMatchObject([{ kind: "mixed", foods: [{ id: "pasta" }], counts: { green: 3, red: 2 } }]);
  });

  test("it shows its counts, and opens every meal with that food, the contrary ones too", () => {
    const meals = ranked([...eaten(["rice"], "green green green red"), ["amber", ["soup"]]]);
    const [tip] = tipsOf(meals);
    expect(tipEvidence(tip)).toBe("Small rise in 3 of 4 meals, large rise in 1");
    expect(tip.meals.map(({ id }) => id)).toEqual(meals.filter(({ rating }) => rating !== "amber").map(({ id }) => id));
  });

  test("consistent tips come before early hints", () => {
    const advice = tipsOn([...eaten(["eggs"], "green green green green red"), ...eaten(["rice"], "red red red")]);
    expect(summary(advice)).toEqual(["limit white rice", "prefer egg"]);
  });
});

describe("which names are one food", () => {
  test("spaces, letter case, Unicode form and the plural make no difference", () => {
    const spellings = [" Sautéed  mushroom", "SAUTE\u0301ED MUSHROOMS ", "sautéed\u00a0mushroom"];
    const tips = tipsOn(spellings.map((name) => ["green", [name]]));
    expect(tips).toMatchObject([{ foods: [{ name: "mushrooms" }], counts: { green: 3 } }]);
  });

  test("nor does another name of the table, or what else stands on its line", () => {
    expect(
      summary(
        tipsOn([
          ["red", ["jasmine rice"]],
          ["red", ["Tofu with rice"]],
        ]),
      ),
    ).toEqual(["limit white rice"]);
  });

  test("a food named twice in one meal counts once", () => {
    expect(tipsOn([["green", ["Eggs", "eggs"]]])).toEqual([]);
  });

  test("foods backed by exactly the same meals share one tip, until a meal tells them apart", () => {
    const together = eaten(["salmon", "broccoli"], "green green");
    expect(summary(tipsOn(together))).toEqual(["prefer salmon broccoli"]);
    expect(summary(tipsOn([...together, ["amber", ["salmon"]]]))).toEqual(["prefer salmon", "prefer broccoli"]);
  });
});

describe("what a tip never names", () => {
  test("wine, an allergen and a food against the diet drop out of a tip that keeps the rest", () => {
    const meals = eaten(["wine", "peanuts", "ham", "broccoli"], "green green");
    expect(summary(tipsOn(meals, { allergies: ["Peanut"], dietType: "vegetarian" }))).toEqual(["prefer broccoli"]);
  });

  test.each([
    ["the company of a starch", ["white rice", "tofu", "water"], ["limit white rice"]],
    ["a medicine", ["propranolol", "cornflakes"], ["limit cornflakes"]],
    ["a food with under 10 g of carbohydrate, even alone", ["steak"], []],
    ["a food that the app does not know", ["zorblat"], []],
    ["a food that it only guesses", ["chips"], []],
    ["an allergen", ["baguette"], []],
  ])("%s is not limited", (_, foods, expected) => {
    expect(
      summary(tipsOn(eaten(foods, "red red"), { allergies: foods.includes("baguette") ? ["Gluten"] : [] })),
    ).toEqual(expected);
  });

  test("a tablet and a black coffee are not mixed results", () => {
    expect(tipsOn(eaten(["propranolol", "black coffee"], "green green red red"))).toEqual([]);
  });

  test("a misspelt medicine, an unknown name, a guess and a seasoning are not preferred", () => {
    const meals = eaten(["Propranalol", "Zorblat", "bannana", "salt", "coffee with milk", "broccoli"], "green green");
    expect(summary(tipsOn(meals))).toEqual(["prefer broccoli"]);
  });
});

describe("the breakfast pattern", () => {
  const breakfast = (rating, food) => [rating, [food], "breakfast"];

  test("two red breakfasts give it, whatever was eaten", () => {
    const tips = tipsOn([breakfast("red", "toast"), breakfast("red", "cereal"), breakfast("amber", "oats")]);
    expect(tips.map(tipEvidence)).toEqual(["Large rise in 2 of 3 breakfasts"]);
  });

  test("one red breakfast and a red dinner do not", () => {
    expect(tipsOn([breakfast("red", "toast"), ["red", ["pizza"], "dinner"]])).toEqual([]);
  });
});

describe("for any diary", () => {
  // Two of these at most, so that each brings a third of a meal's carbohydrate.
  const FOODS = ["white rice", "brown rice", "pasta", "couscous"];
  const diaries = fc.array(fc.tuple(fc.constantFrom(...RATINGS), fc.subarray(FOODS, { minLength: 1, maxLength: 2 })));
  const verdictsOf = (tips) => tips.flatMap(({ kind, foods }) => foods.map(({ name }) => `${name} ${kind}`)).sort();

  test("each food gets exactly the verdict that its green and red meals call for", () => {
    fc.assert(
      fc.property(diaries, (entries) => {
        const expected = FOODS.flatMap((food) => {
          const twice = (rating) => entries.filter(([its, foods]) => its === rating && foods.includes(food)).length > 1;
          if (twice("green")) return `${food} ${twice("red") ? "mixed" : "prefer"}`;
          return twice("red") ? `${food} limit` : [];
        });
        expect(verdictsOf(tipsOn(entries))).toEqual(expected.sort());
      }),
      SEEDED,
    );
  });

  test("the order of the meals, and of the foods in them, changes no verdict", () => {
    fc.assert(
      fc.property(diaries, (entries) => {
        const reversed = entries.map(([rating, foods]) => [rating, foods.toReversed()]).reverse();
        expect(verdictsOf(tipsOn(reversed))).toEqual(verdictsOf(tipsOn(entries)));
      }),
      SEEDED,
    );
  });
});
