import { usualContents } from "../../food/rules/contents";
import type { Food } from "../../food/rules/types";
import { mayServe } from "../recipes/ingredients";
import { RECIPES } from "../recipes/recipes";
import type { Recipe } from "../recipes/types";
import type { Diet } from "./diet";
import type { Dish, Learnt } from "./dishes";
import { recipePlate } from "./recipePlate";
import { foodsToLeave } from "./swaps";
import { GENTLER_FROM_CHANCE } from "./usual";

/** A gentler pizza is one for a pepperoni pizza too. */
const isVersionOf = ({ gentlerThan = [] }: Recipe, { id }: Food) =>
  gentlerThan.some((general) => usualContents(id).has(general) && (general === id || id.includes(general)));

/** The recipes that are a gentler version of a dish's main starch, and that this patient may be offered, gentlest first. */
export function gentlerVersions(dish: Pick<Dish, "plate" | "prediction">, learnt: Learnt, { isRecipeDismissed }: Diet) {
  const { model, foods } = learnt;
  const [food] = foodsToLeave(dish, learnt);
  if (!food) return [];
  return RECIPES.filter((recipe) => isVersionOf(recipe, food))
    .filter(({ id, ingredients }) => mayServe(ingredients, foods) && !isRecipeDismissed(id))
    .map((recipe) => ({ recipe, food, prediction: model.predict(recipePlate(recipe, foods)) }))
    .filter(({ prediction }) => model.chanceOfLess(prediction, dish.prediction) >= GENTLER_FROM_CHANCE)
    .sort((a, b) => a.prediction.mean - b.prediction.mean);
}
