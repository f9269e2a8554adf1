import type { Food } from "../../food/rules/types";
import type { Recipe } from "../recipes/types";
import type { Change } from "./change";
import type { Diet } from "./diet";
import type { Dish, Learnt } from "./dishes";
import { gentlerVersions } from "./gentlerVersions";
import { bestSwapFirst, ideaFor, swapsFor } from "./swaps";

/** A gentler recipe for the same dish, a meal that the patient has measured, or general advice on its starch. */
export type Improvement =
  | { kind: "version"; recipe: Recipe; food: Food }
  | { kind: "swap"; change: Change; option: Dish }
  | { kind: "idea"; change: Change };

/** The one that keeps closest to the dish. */
export function improvementOf(dish: Dish, learnt: Learnt, diet: Diet): Improvement | null {
  const [version] = gentlerVersions(dish, learnt, diet);
  if (version) return { kind: "version", recipe: version.recipe, food: version.food };

  const isWelcome = (change: Change) => !diet.marksOf(change).dismissed;
  const swaps = swapsFor(dish, learnt.dishes.filter(diet.maySwapIn), learnt).sort(bestSwapFirst);
  const swap = swaps.find(({ change }) => isWelcome(change));
  if (swap) return { kind: "swap", change: swap.change, option: swap.option };

  const change = ideaFor(dish, learnt);
  return change && isWelcome(change) ? { kind: "idea", change } : null;
}
