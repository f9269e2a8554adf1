import { sum } from "d3-array";
import { usualContents } from "../../food/rules/contents";
import { isCondiment } from "../../food/rules/families";
import type { Food, FoodContext } from "../../food/rules/types";
import { isSafe, type Change } from "./change";
import { foodsIn, servedAs, wasMostly, type Dish } from "./dishes";
import type { IsDismissed } from "./marks";
import type { Prediction } from "./model";

export const STEADY_UP_TO_CHANCE_LARGE = 0.1;
/** Less than this is a bite, and always gentle. Telling the patient to live on such would be telling her to starve. */
const MEAL_FROM_KCAL = 200;
/** Two eggs, or a bowl of soup. */
const LIGHT_FROM_KCAL = 100;
const RICH_UP_TO_SHARE = 2 / 3;
const MEALS_IN_A_SLOT = 4;

const kcalOf = ({ plate }: Dish) => sum(plate.helpings, ({ kcal }) => kcal);

export const isSteady = ({ prediction }: { prediction: Prediction }) =>
  prediction.forecast.chanceLarge <= STEADY_UP_TO_CHANCE_LARGE;

export const isFilling = (dish: Dish) => kcalOf(dish) >= MEAL_FROM_KCAL;

export const toEat = (dish: Dish): Change => ({ kind: "meal", eat: foodsIn(dish), leave: [], type: servedAs(dish) });

const isProcessedMeat = ({ id, family }: Food) =>
  family === "meat" && (id === "bacon" || usualContents(id).has("cured"));

/** Sausage with cream cheese raises nobody's glucose, and no dietitian would call it a meal. */
function isMostlyRich(dish: Dish) {
  const isRich = (food: Food) =>
    isProcessedMeat(food) || isCondiment(food) || (food.family === "cheese" && servedAs(dish) !== "snack");
  return sum(dish.plate.helpings, ({ food, kcal }) => (isRich(food) ? kcal : 0)) > RICH_UP_TO_SHARE * kcalOf(dish);
}

/** A meal with anything unknown or guessed in it is suggested to nobody. */
export const isSuggestible = (dish: Dish, foods: FoodContext) =>
  dish.plate.isKnown &&
  !wasMostly("red", dish) &&
  kcalOf(dish) >= LIGHT_FROM_KCAL &&
  !isMostlyRich(dish) &&
  isSafe(toEat(dish), foods);

/** The best steady ones of one time of day's suggestible dishes. One that was dismissed is kept, and takes no other's place. */
export function mealsToRepeat(dishes: readonly Dish[], isDismissed: IsDismissed) {
  const ranked = dishes
    .filter((dish) => isSteady(dish) && wasMostly("green", dish))
    .sort((a, b) => Number(isFilling(b)) - Number(isFilling(a)) || a.prediction.mean - b.prediction.mean);
  const chosen: Dish[] = [];
  for (const dish of ranked) {
    if (chosen.filter((one) => !isDismissed(toEat(one))).length < MEALS_IN_A_SLOT) chosen.push(dish);
  }
  return chosen;
}
