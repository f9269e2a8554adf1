import type { FoodContext } from "../../food/types";
import type { Dish } from "../../schema/advice";
import { maySuggest, servedAs, slotOf, SLOTS, suggestedKcal, wasMostly } from "./choices";
import { toStored, type OwnDish } from "./dishes";

const STEADY_UP_TO_CHANCE_LARGE = 0.1;
const GENTLEST_UP_TO_CHANCE_LARGE = 0.2;
/** Two eggs, or a bowl of soup. */
const LIGHT_FROM_KCAL = 100;
const MEALS_IN_A_SLOT = 4;

const chanceLarge = (dish: OwnDish) => dish.prediction.forecast.chanceLarge;
const isMeasured = (dish: OwnDish) => dish.rated.length > 0;
const isKnown = ({ plate }: OwnDish) => plate.lines.every(({ certainty }) => certainty === "known");
const isRecognised = ({ plate }: OwnDish) => plate.lines.some(({ parts }) => parts.length > 0);

export const isSteady = (dish: OwnDish) => chanceLarge(dish) <= STEADY_UP_TO_CHANCE_LARGE;

/** Seen to be gentle, then measured, then only forecast. */
const standingOf = (dish: OwnDish) => Number(wasMostly("green", dish)) + Number(isMeasured(dish));
const bestFirst = (a: OwnDish, b: OwnDish) => standingOf(b) - standingOf(a) || a.prediction.mean - b.prediction.mean;

function chooseInSlot(dishes: OwnDish[], foods: FoodContext) {
  const filling = dishes.filter((dish) => maySuggest(dish, foods));
  const steady = filling
    .filter((dish) => isSteady(dish) && (isMeasured(dish) || isKnown(dish)))
    .slice(0, MEALS_IN_A_SLOT);
  const room = MEALS_IN_A_SLOT - steady.filter(isMeasured).length;
  const light = dishes
    .filter((dish) => !filling.includes(dish) && isSteady(dish) && wasMostly("green", dish))
    .filter((dish) => isRecognised(dish) && suggestedKcal(dish, foods) >= LIGHT_FROM_KCAL)
    .slice(0, room);
  const gentlest = filling
    .filter((dish) => isMeasured(dish) && chanceLarge(dish) <= GENTLEST_UP_TO_CHANCE_LARGE)
    .slice(0, [...steady, ...light].some(isMeasured) ? 0 : 1);
  return { steady, light, gentlest };
}

/** The meals to repeat at each time of day. Where few are steady, lighter ones and the gentlest of the rest stand in. */
export function chooseSteady(dishes: readonly OwnDish[], foods: FoodContext) {
  const ranked = [...dishes].sort(bestFirst);
  const chosen = SLOTS.map((slot) =>
    chooseInSlot(
      ranked.filter((dish) => slotOf(servedAs(dish)) === slot),
      foods,
    ),
  );
  const stored = (kind: keyof (typeof chosen)[number]): Dish[] =>
    chosen.flatMap((inSlot) => inSlot[kind]).map((dish) => ({ ...toStored(dish), type: servedAs(dish) }));
  return { steady: stored("steady"), light: stored("light"), gentlest: stored("gentlest") };
}
