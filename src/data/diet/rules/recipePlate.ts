import type { FoodContext } from "../../food/rules/types";
import { carbsOf } from "../../meals/rules/plate";
import { memoize } from "../../memoize";
import type { MealItem } from "../../schema/diary";
import type { Ingredient } from "../../schema/ingredients";
import type { Recipe } from "../recipes/types";

/** A line of the diary that is known by its ingredients, whatever its name would be read as. */
export const itemMadeOf = (name: string, ingredients: readonly Ingredient[]): MealItem => ({
  name,
  portion: null,
  madeOf: { name, ingredients: [...ingredients] },
});

export const plateMadeOf = (ingredients: readonly Ingredient[], foods: FoodContext) =>
  carbsOf([itemMadeOf("", ingredients)], foods);

/** The same for every patient, as no correction of a name reaches a table's food. */
export const recipePlate = memoize((recipe: Recipe, foods: FoodContext) => plateMadeOf(recipe.ingredients, foods));
