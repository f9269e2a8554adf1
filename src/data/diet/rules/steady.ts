import { sum } from "d3-array";
import type { FoodContext } from "../../food/rules/types";
import { isSafe, type Change } from "./change";
import { foodsIn, servedAs, wasMostly, type Dish } from "./dishes";
import type { IsDismissed } from "./marks";

const STEADY_UP_TO_CHANCE_LARGE = 0.1;
const GENTLEST_UP_TO_CHANCE_LARGE = 0.2;
/** Less than this is a bite, and always gentle. Telling the patient to live on such would be telling her to starve. */
const MEAL_FROM_KCAL = 200;
/** Two eggs, or a bowl of soup. */
const LIGHT_FROM_KCAL = 100;
const MEALS_IN_A_SLOT = 4;

const chanceLarge = (dish: Dish) => dish.prediction.forecast.chanceLarge;
const kcalOf = ({ plate }: Dish) => sum(plate.helpings, ({ kcal }) => kcal);

export const isSteady = (dish: Dish) => chanceLarge(dish) <= STEADY_UP_TO_CHANCE_LARGE;

export const isFilling = (dish: Dish) => kcalOf(dish) >= MEAL_FROM_KCAL;

export const toEat = (dish: Dish): Change => ({ kind: "meal", eat: foodsIn(dish), leave: [], type: servedAs(dish) });

/** A meal with anything unknown or guessed in it is suggested to nobody. */
export const isSuggestible = (dish: Dish, foods: FoodContext) =>
  dish.plate.isKnown && !wasMostly("red", dish) && kcalOf(dish) >= LIGHT_FROM_KCAL && isSafe(toEat(dish), foods);

const bestFirst = (a: Dish, b: Dish) =>
  Number(wasMostly("green", b)) - Number(wasMostly("green", a)) || a.prediction.mean - b.prediction.mean;

export interface MealToRepeat {
  change: Change;
  dish: Dish;
  /** "light" has too little energy to be a whole meal. "gentlest" stands in for a time of day with no steady meal. */
  standing: "steady" | "light" | "gentlest";
}

function standingOf(dish: Dish): MealToRepeat["standing"] | null {
  if (!isFilling(dish)) return isSteady(dish) && wasMostly("green", dish) ? "light" : null;
  return isSteady(dish) ? "steady" : chanceLarge(dish) <= GENTLEST_UP_TO_CHANCE_LARGE ? "gentlest" : null;
}

/** The best of one time of day's suggestible dishes. One that was dismissed is kept, and takes no other's place. */
export function mealsToRepeat(dishes: readonly Dish[], isDismissed: IsDismissed) {
  const ranked = dishes.toSorted(bestFirst);
  const chosen: MealToRepeat[] = [];
  for (const standing of ["steady", "light", "gentlest"] as const) {
    for (const dish of ranked.filter((one) => standingOf(one) === standing)) {
      const count = chosen.filter(({ change }) => !isDismissed(change)).length;
      if (count < (standing === "gentlest" ? 1 : MEALS_IN_A_SLOT)) chosen.push({ change: toEat(dish), dish, standing });
    }
  }
  return chosen;
}
