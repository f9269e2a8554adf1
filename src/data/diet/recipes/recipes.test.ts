import { sum } from "d3-array";
import { describe, expect, test } from "vitest";
import { COMMON_ALLERGENS } from "../../food/rules/allergens";
import { usualContents } from "../../food/rules/contents";
import { foodById } from "../../food/table/foods";
import { contextOf } from "../../testing/foodContexts";
import { hasOilyFish, mayServe, nutrientsOf } from "./ingredients";
import { recipeById, RECIPES } from "./recipes";
import { SIDES } from "./sides";
import { EATERS } from "./testing/eaters";
import { names, otherFoodsIn } from "./testing/wording";

const stepsOf = (recipe) => recipe.steps();
const foodIdsOf = ({ ingredients }) => ingredients.map(([id]) => id);
const holds = (recipe, part) => foodIdsOf(recipe).some((id) => usualContents(id).has(part));
const idsWhere = (isWrong, recipes = RECIPES) => recipes.filter(isWrong).map(({ id }) => id);
const ofKind = (kind) => RECIPES.filter((recipe) => recipe.kind === kind);

describe("the recipes", () => {
  test("each is found by its own id", () => {
    expect(idsWhere((recipe) => recipeById(recipe.id) !== recipe)).toEqual([]);
  });

  test("each ingredient is listed once, and may be recommended to someone who eats everything", () => {
    const isUnfit = ({ traits }) => traits.includes("poor") || traits.includes("varied");
    const isWrong = (dish) =>
      new Set(foodIdsOf(dish)).size < dish.ingredients.length ||
      !mayServe(dish.ingredients, contextOf()) ||
      foodIdsOf(dish).map(foodById).some(isUnfit);
    expect(idsWhere(isWrong, [...RECIPES, ...SIDES])).toEqual([]);
  });

  test("the common steep favourites have a gentler version, and all that are named are foods of the table", () => {
    const replaced = RECIPES.flatMap(({ gentlerThan = [] }) => gentlerThan);
    expect(replaced.filter((id) => !foodById(id))).toEqual([]);
    expect(replaced).toEqual(
      expect.arrayContaining(
        "spaghetti-bolognese lasagne pizza chicken-curry fried-rice cornflakes pancakes burrito hamburger macaroni-cheese fries sushi".split(
          " ",
        ),
      ),
    );
  });

  test("most take under 30 minutes, and about half of the main dishes suit a lunch", () => {
    expect(idsWhere(({ minutes }) => minutes < 30).length / RECIPES.length).toBeGreaterThan(2 / 3);
    expect(idsWhere(({ suitsLunch }) => suitsLunch, ofKind("main")).length / ofKind("main").length).toBeCloseTo(0.5, 1);
  });
});

describe("nutrition", () => {
  test("half a tin of lentils and a teaspoon of oil add up", () => {
    const { ingredients } = SIDES.find(({ id }) => id === "lentils");
    expect(nutrientsOf(ingredients)).toEqual({ carbG: 24, fibreG: 9.48, kcal: 178.5, proteinG: 10.8 });
  });

  test.each([
    ["breakfast", { kcal: [380, 480], carbG: [35, 48], fibreG: [5, 20], proteinG: [12, 35] }],
    ["main", { kcal: [480, 620], carbG: [42, 55], fibreG: [9, 25], proteinG: [20, 50] }],
    ["snack", { kcal: [150, 240], carbG: [14, 25], fibreG: [2, 10], proteinG: [3, 20] }],
  ])("each %s has %j", (kind, bounds) => {
    const isOutside = ({ ingredients }) =>
      Object.entries(bounds).some(([nutrient, [least, most]]) => {
        const amount = nutrientsOf(ingredients)[nutrient];
        return !(amount >= least && amount <= most);
      });
    expect(idsWhere(isOutside, ofKind(kind))).toEqual([]);
  });

  test("no dish has more than 40 g of carbohydrate less fibre", () => {
    const netCarbG = ({ carbG, fibreG }) => carbG - fibreG;
    expect(idsWhere(({ ingredients }) => netCarbG(nutrientsOf(ingredients)) > 40)).toEqual([]);
  });

  test("a main dish has 150 g of vegetables, without its potatoes and pulses", () => {
    const vegetablesG = ({ ingredients }) =>
      sum(ingredients, ([id, g]) => (foodById(id).family === "vegetable" ? g : 0));
    expect(idsWhere((recipe) => vegetablesG(recipe) < 150, ofKind("main"))).toEqual([]);
  });

  test("there is fish for twice a week, also oily, and little red meat", () => {
    const mainsWhere = (isSo) => ofKind("main").filter(isSo).length;
    expect(mainsWhere((recipe) => holds(recipe, "fish"))).toBeGreaterThanOrEqual(12);
    expect(mainsWhere(({ ingredients }) => hasOilyFish(ingredients))).toBeGreaterThanOrEqual(6);
    expect(mainsWhere((recipe) => holds(recipe, "red-meat"))).toBeLessThanOrEqual(10);
  });
});

describe("choice", () => {
  const servedTo = (context, kind) => ofKind(kind).filter(({ ingredients }) => mayServe(ingredients, context));

  test.each(EATERS)("%s has 6 breakfasts, 20 main dishes and 5 snacks", (_, context) => {
    expect(servedTo(context, "breakfast").length).toBeGreaterThanOrEqual(6);
    expect(servedTo(context, "main").length).toBeGreaterThanOrEqual(20);
    expect(servedTo(context, "snack").length).toBeGreaterThanOrEqual(5);
  });

  test.each(EATERS)("an average day with two snacks feeds %s", (_, context) => {
    const mean = (kind, nutrient) =>
      nutrientsOf(servedTo(context, kind).flatMap(({ ingredients }) => ingredients))[nutrient] /
      servedTo(context, kind).length;
    const daily = (nutrient) => mean("breakfast", nutrient) + 2 * mean("main", nutrient) + 2 * mean("snack", nutrient);
    expect(daily("kcal")).toBeGreaterThan(1650);
    expect(daily("carbG")).toBeGreaterThan(155);
    expect(daily("fibreG")).toBeGreaterThan(30);
    expect(daily("proteinG")).toBeGreaterThan(65);
  });

  // Every other diet allows all that a vegan's does.
  test("a vegan with any three of the 14 allergens has 2 breakfasts, 8 main dishes and 2 snacks", () => {
    const threes = COMMON_ALLERGENS.flatMap((a, i, all) =>
      all.slice(i + 1).flatMap((b, j, rest) => rest.slice(j + 1).map((c) => [a, b, c])),
    );
    const hasTooFew = (allergies) =>
      Object.entries({ breakfast: 2, main: 8, snack: 2 }).some(
        ([kind, least]) => servedTo(contextOf({ dietType: "vegan", allergies }), kind).length < least,
      );
    expect(threes).toHaveLength(364);
    expect(threes.filter(hasTooFew)).toEqual([]);
  });
});

describe("the words", () => {
  test("a name fits a phone's row, and there are two to five steps", () => {
    const hasOddSteps = (recipe) => ![2, 3, 4, 5].includes(stepsOf(recipe).split("\n").length);
    expect(idsWhere((recipe) => recipe.name().length > 36 || hasOddSteps(recipe))).toEqual([]);
  });

  test("the steps name every ingredient", () => {
    const unnamed = (recipe) => foodIdsOf(recipe).filter((id) => !names(stepsOf(recipe), id));
    expect(RECIPES.flatMap((recipe) => unnamed(recipe).map((id) => `${recipe.id}: ${id}`))).toEqual([]);
  });

  test("the steps name no other food, since the allergy filter would not see it", () => {
    const verbs = "chopped creamy crumble dip fry lay mash pop roll spread sprinkle stew stir-fry toast";
    const madeOnTheWay =
      "curry dressing juice meatballs pancakes quesadilla salad sauce slaw soup vegetables wedges yolk";
    const harmless = `water salt and pepper ${verbs} ${madeOnTheWay}`;
    const others = (recipe) => otherFoodsIn(stepsOf(recipe), foodIdsOf(recipe), harmless);
    expect(RECIPES.flatMap((recipe) => others(recipe).map((food) => `${recipe.id}: ${food}`))).toEqual([]);
  });

  test.each([
    ["poultry is cooked to 74 °C", (recipe) => holds(recipe, "poultry"), /74 °C, 165 °F/],
    [
      "eggs are cooked until firm",
      (recipe) => holds(recipe, "egg"),
      /yolks? (is|are) firm|until (golden and )?set|71 °C/,
    ],
    [
      "rice that is kept is chilled",
      (recipe) => recipe.keeps && holds(recipe, "white-rice"),
      /within an hour.+only once/,
    ],
    ["an oven's heat is in both scales", (recipe) => /oven/.test(stepsOf(recipe)), /\d °C \(\d+ °F\)/],
    ["a night's soaking comes first", (recipe) => recipe.soaksOvernight, /^The evening before/],
  ])("%s", (_, applies, advice) => {
    expect(idsWhere(applies)).not.toEqual([]);
    expect(idsWhere((recipe) => applies(recipe) && !advice.test(stepsOf(recipe)))).toEqual([]);
  });
});
