import { memoize } from "../../memoize";
import { rowsOf, toRecipe } from "../table/cells";
import { foodById } from "../table/foods";
import { INGREDIENTS } from "../table/ingredients";
import type { Recipe } from "./types";

const ingredients = new Map(rowsOf(INGREDIENTS).map(([id = "", recipe = ""]) => [id, toRecipe(recipe)]));

/** A group has none. */
export const recipeOf = (id: string) => foodById(id)?.recipe ?? ingredients.get(id);

const following = (listedIn: (recipe: Recipe) => readonly string[]) =>
  memoize((id: string): ReadonlySet<string> => {
    const found = new Set([id]);
    // A set's iterator also visits what is added on the way.
    for (const each of found) {
      const recipe = recipeOf(each);
      if (recipe) for (const part of listedIn(recipe)) found.add(part);
    }
    return found;
  });

/** The food itself and all that its usual recipe holds, down to allergens and groups. */
export const usualContents = following((recipe) => recipe.usually);

/** Also what only some recipes hold, and traces. */
export const possibleContents = following((recipe) => [...recipe.usually, ...recipe.sometimes]);

/** The food and its main ingredient all the way down, so cheddar means milk, and walnuts mean all tree nuts. */
export function withMainIngredients(id: string): string[] {
  const main = recipeOf(id)?.usually[0];
  return main && recipeOf(main) ? [id, ...withMainIngredients(main)] : [id];
}
