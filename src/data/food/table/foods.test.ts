import { describe, expect, test } from "vitest";
import { NAMES } from "../../medicine/rules/names";
import { contextOf } from "../../testing/foodContexts";
import { COMMON_ALLERGENS } from "../rules/allergens";
import { readAllergy } from "../rules/allergies";
import { possibleContents, recipeOf, usualContents } from "../rules/contents";
import { identify } from "../rules/identify";
import { ALLERGY_WORDS } from "./allergyWords";
import { rowsOf, spaced } from "./cells";
import { FOODS } from "./foods";
import { GROUPS, INGREDIENTS } from "./ingredients";
import { OTHER_MEANINGS } from "./words";

const context = contextOf();
const idsWhere = (isWrong) => FOODS.filter(isWrong).map((food) => food.id);
const ingredientIds = rowsOf(INGREDIENTS).map(([id]) => id);

describe("the food table", () => {
  test("no id is used twice", () => {
    const ids = [...FOODS.map((food) => food.id), ...ingredientIds, ...spaced(GROUPS)];
    expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
  });

  test("every name finds its own food, and is known unless it is marked as ambiguous", () => {
    const strays = FOODS.flatMap((food) =>
      food.names.filter((name) => {
        const { parts, certainty } = identify({ name }, context);
        const expected = food.ambiguousNames.includes(name) ? "guessed" : "known";
        return parts.length !== 1 || parts[0].food !== food || certainty !== expected;
      }),
    );
    expect(strays).toEqual([]);
  });

  test("recipes and word lists name only foods, ingredients and groups", () => {
    const used = [...FOODS.map((food) => food.id), ...ingredientIds].flatMap((id) => [...possibleContents(id)]);
    const meant = [
      ...rowsOf(ALLERGY_WORDS).map(([ids]) => ids),
      ...rowsOf(OTHER_MEANINGS).map(([, ids]) => ids),
    ].flatMap(spaced);
    expect([...new Set([...used, ...meant])].filter((id) => !recipeOf(id)).sort()).toEqual(spaced(GROUPS).sort());
  });

  test("no food is its own main ingredient", () => {
    expect(idsWhere(({ id, recipe }) => recipe.usually.some((part) => usualContents(part).has(id)))).toEqual([]);
  });

  test("traits are spelt as the rules expect them", () => {
    const traits = new Set(FOODS.flatMap((food) => food.traits));
    expect([...traits].sort().join(" ")).toBe("alcohol base caffeine gentle poor sugary supplement sweet varied");
  });

  test("figures are possible: fibre is part of the carbohydrate, which is part of the weight and the energy", () => {
    const isImpossible = ({ per100g: { carbG, fibreG, kcal } }) =>
      !(fibreG >= 0 && fibreG <= carbG && carbG <= 100 && kcal <= 905 && 2.3 * (carbG - fibreG) <= kcal + 5);
    expect(idsWhere(isImpossible)).toEqual([]);
  });

  test("protein is possible: with the carbohydrate it fits into the weight and the energy", () => {
    const isImpossible = ({ per100g: { carbG, kcal, proteinG } }) =>
      !(proteinG >= 0 && proteinG + carbG <= 101 && 3.5 * proteinG <= kcal + 5);
    expect(idsWhere(isImpossible)).toEqual([]);
  });

  test("meat, fish and eggs have their protein", () => {
    const lacksIt = ({ family, per100g }) => ["meat", "fish", "egg"].includes(family) && per100g.proteinG < 5;
    expect(idsWhere(lacksIt)).toEqual([]);
  });

  test("a food whose name speaks of fast food or a packet snack is poor or sweet, but for three namesakes", () => {
    const soundsPoor = ({ name }) => /pizza|\b(chips|crisps|fries|nuggets|bar|pie|hot dog|cake)\b|fishcake/.test(name);
    const isMarked = ({ traits }) => traits.includes("poor") || traits.includes("sweet");
    expect(idsWhere((food) => soundsPoor(food) && !isMarked(food))).toEqual(["fishcake", "shepherds-pie", "fish-pie"]);
  });

  test.each([
    ["kidney beans", ["black-beans", "beans", "baked-beans"], ["lentils"]],
    ["soya", ["beans", "firm-tofu", "gluten-free-soy-sauce"], ["black-beans", "white-beans"]],
    ["cumin", ["cumin", "curry-powder", "chicken-curry"], ["cinnamon"]],
    ["spices", ["cumin", "cinnamon", "chilli-flakes", "garam-masala"], ["parsley"]],
    ["mustard", ["curry-powder"], ["cumin", "turmeric", "paprika"]],
    ["fish", ["vegetable-broth"], ["tinned-tomatoes"]],
    ["olives", ["olives", "olive-oil"], ["rapeseed-oil"]],
    ["sulphites", ["olives"], ["olive-oil"]],
  ])("an allergy to %s rules out %j, and not %j", (allergy, ruledOut, left) => {
    const isRuledOut = (food) => readAllergy(allergy).ids.some((id) => possibleContents(food).has(id));
    expect([...ruledOut, ...left].filter(isRuledOut)).toEqual(ruledOut);
  });

  test("a serving is one person's, and every portion has a weight", () => {
    const isOdd = ({ servingG, per100g, portionsG }) =>
      !(servingG >= 1 && servingG <= 600 && (per100g.kcal * servingG) / 100 < 1100) ||
      Object.entries(portionsG).some(([unit, g]) => !/^(cup|slice|piece)$/.test(unit) || !(g > 0));
    expect(idsWhere(isOdd)).toEqual([]);
  });

  test.each([
    [
      "milk",
      /\b(cheese|cheddar|yoghurt|cream|latte|custard)\b/,
      /vegan|soy|coconut|oat|soda|salad cream|cream (of wheat|cracker)|plant|almond|dairy-free|cashew|custard cream|bourbon/i,
    ],
    ["egg", /\b(eggs?|omelette|mayo|mayonnaise)\b/, /vegan|Easter/i],
    ["meat", /\b(chicken|beef|pork|ham|bacon|lamb|turkey|sausage)\b/, /veg|meatless|plant|tempeh|Linda|lettuce$/i],
    ["fish", /\b(fish|tuna|salmon|cod)\b/, /Swedish/i],
    ["crustaceans", /\b(prawns?|shrimp|crab|lobster)\b/, /^$/],
    ["tree-nuts", /\b(almonds?|cashews?|walnuts?|hazelnuts?|pecans?)\b/, /^$/],
    ["peanuts", /\bpeanuts?\b/, /^$/],
    [
      "gluten",
      /\b(bread|toast|wheat|pasta|sandwich|pizza|pie)\b/,
      /gluten-free|^GF |lentil|chickpea|marinara|pasta sauce|ice cream|shepherd|cottage|Ezekiel/i,
    ],
  ])("a food whose name speaks of %s may contain it", (id, speaksOfIt, isNamesake) => {
    const isNamedSo = (food) => food.names.some((name) => speaksOfIt.test(name) && !isNamesake.test(name));
    expect(idsWhere((food) => isNamedSo(food) && !possibleContents(food.id).has(id))).toEqual([]);
  });

  test.each(COMMON_ALLERGENS)("the choice “%s” is understood, and rules out some foods and not most", (allergen) => {
    const { ids, clear } = readAllergy(allergen);
    const ruledOut = idsWhere((food) => ids.some((id) => possibleContents(food.id).has(id)));
    expect(clear).toBe(true);
    expect(ruledOut.length).toBeGreaterThan(10);
    expect(ruledOut.length).toBeLessThan(0.7 * FOODS.length);
  });

  test("every listed medicine is taken for one, and for no food", () => {
    const isMedicine = (name) => identify({ name }, context).medicine && identify({ name }, context).kcal === 0;
    expect(
      Object.values(NAMES)
        .flat()
        .filter((name) => !isMedicine(name)),
    ).toEqual([]);
  });
});
