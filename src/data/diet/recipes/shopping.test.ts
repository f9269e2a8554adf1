import { expect, test } from "vitest";
import { foodById } from "../../food/table/foods";
import { AISLES, GROCERIES } from "./groceries";
import { RECIPES } from "./recipes";
import { amountToBuy, amountToCook, groceryOf } from "./shopping";
import { SIDES } from "./sides";

const ingredients = [...RECIPES, ...SIDES].flatMap((dish) => dish.ingredients);
const amount = (grams, count, unit) => ({ grams, measure: unit && { unit, count } });

test("the groceries are the recipes' ingredients, at most 150 foods of the table, and fill every aisle", () => {
  const ids = Object.keys(GROCERIES);
  expect(new Set(ingredients.map(([id]) => id))).toEqual(new Set(ids));
  expect(ids.filter((id) => !foodById(id))).toEqual([]);
  expect(ids.length).toBeLessThanOrEqual(150);
  expect(new Set(ids.map((id) => groceryOf(id).aisle))).toEqual(new Set(AISLES));
});

test("every amount is a number of quarters of its measure, and eggs and slices are whole", () => {
  const isAwkward = ([id, grams]) => {
    const { measure: [unit, unitG] = ["gram", 5], boughtPerG = 1 } = groceryOf(id);
    const steps = ((grams * boughtPerG) / unitG) * (id === "egg" || ["slice", "gram"].includes(unit) ? 1 : 4);
    return Math.abs(steps - Math.round(steps)) > 0.01;
  };
  expect(ingredients.filter(isAwkward)).toEqual([]);
});

test("dry goods as bought have the energy of dry grains and pulses", () => {
  const dry = Object.entries(GROCERIES).filter(([, { form }]) => form === "dry");
  const kcalAsBought = ([id, { boughtPerG }]) => foodById(id).per100g.kcal / boughtPerG;
  expect(dry.filter((one) => !(kcalAsBought(one) > 320 && kcalAsBought(one) < 450))).toEqual([]);
});

test.each([
  ["onion", 60, amount(60, 0.5, "piece")],
  ["chickpeas", 120, amount(120, 0.5, "tin")],
  ["brown-rice", 108, amount(35, 3, "tablespoon")],
  ["wholewheat-pasta", 100, amount(40)],
  ["chicken-breast", 90, amount(120)],
  ["chilli-flakes", 0.5, amount(1, 0.25, "teaspoon")],
  ["olive-oil", 9, amount(9, 2, "teaspoon")],
  ["olive-oil", 13.5, amount(14, 1, "tablespoon")],
  ["olive-oil", 45, amount(45, 3.5, "tablespoon")],
  ["greek-yoghurt", 600, amount(600)],
  ["milk", 200, amount(200, 200, "millilitre")],
])("the cook takes %s for %d g as %j", (id, grams, expected) => {
  expect(amountToCook(id, grams)).toEqual(expected);
});

test.each([
  ["onion", 150, amount(240, 2, "piece")],
  ["egg", 300, amount(300, 6, "piece")],
  ["salmon", 336, amount(420, 3, "piece")],
  ["chickpeas", 300, amount(300, 2, "tin")],
  ["tinned-coconut-milk", 120, amount(120, 1, "tin")],
  ["spinach", 240, amount(240)],
  ["quinoa", 324, amount(110)],
  ["milk", 650, amount(650, 650, "millilitre")],
])("the list has %s for %d g as %j", (id, grams, expected) => {
  expect(amountToBuy(id, grams)).toEqual(expected);
});
