import { foodById } from "./table";
import { rowsOf, toRecipe } from "./table/cells";
import { INGREDIENTS } from "./table/ingredients";
import type { Recipe } from "./types";

const ingredients = new Map(rowsOf(INGREDIENTS).map(([id = "", recipe = ""]) => [id, toRecipe(recipe)]));

/** A group has none. */
export const recipeOf = (id: string) => foodById(id)?.recipe ?? ingredients.get(id);

function following(listedIn: (recipe: Recipe) => readonly string[]) {
  const known = new Map<string, ReadonlySet<string>>();
  return (id: string) => {
    if (!known.has(id)) {
      const found = new Set([id]);
      // A set's iterator also visits what is added on the way.
      for (const each of found) {
        const recipe = recipeOf(each);
        if (recipe) for (const part of listedIn(recipe)) found.add(part);
      }
      known.set(id, found);
    }
    return known.get(id)!;
  };
}

/** The food itself and all that its usual recipe holds, down to allergens and groups. */
export const usualContents = following((recipe) => recipe.usually);

/** Also what only some recipes hold, and traces. */
export const possibleContents = following((recipe) => [...recipe.usually, ...recipe.sometimes]);
