import { nutrientsIn, totalOf } from "../../food/rules/nutrients";
import { maySuggest } from "../../food/rules/safety";
import type { FoodContext } from "../../food/rules/types";
import { foodById } from "../../food/table/foods";
import type { Ingredient } from "../../schema/ingredients";

const OILY_FISH: readonly string[] = ["salmon", "smoked-salmon", "smoked-mackerel", "sardines"];

export const nutrientsOf = (ingredients: readonly Ingredient[]) =>
  totalOf(ingredients.map(([id, grams]) => nutrientsIn(foodById(id)!, grams)));

/** False too for a food that only a later release's table has. */
export const mayServe = (ingredients: readonly Ingredient[], context: FoodContext) =>
  ingredients.every(([id]) => {
    const food = foodById(id);
    return food && maySuggest(food, context);
  });

/** The NHS advises it once a week, and at most twice for anyone who may ever be pregnant. */
export const hasOilyFish = (ingredients: readonly Ingredient[]) => ingredients.some(([id]) => OILY_FISH.includes(id));
