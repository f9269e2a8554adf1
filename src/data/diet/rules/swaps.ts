import { mean } from "d3-array";
import { gentlerFoods, mayCutDown } from "../../food/rules/safety";
import { culpritsOf } from "../../meals/rules/plate";
import { ratingOf } from "../../meals/rules/rating";
import { RATINGS } from "../../schema/vocabulary";
import type { Change } from "./change";
import { foodsIn, servedAs, slotOf, wasMostly, type Dish, type Learnt } from "./dishes";

const SWAP_FROM_CHANCE = 0.7;
const SWAP_KEEPS_ENERGY_SHARE = 0.5;
const GENTLER_FOODS_NAMED = 2;

export interface Swap {
  change: Change;
  instead: Dish;
  option: Dish;
  /** That the option rises less. */
  chance: number;
}

/** The foods of a steep dish that advice may speak of, its main starch or sugar first. None if that is not among them. */
export function foodsToLeave(dish: Pick<Dish, "plate">, { foods }: Learnt) {
  const [main] = culpritsOf(dish.plate);
  if (!main || !mayCutDown(main, foods)) return [];
  return [main, ...foodsIn(dish).filter((food) => food !== main && mayCutDown(food, foods))];
}

/** 0, 1 or 2 for a dish whose measured rises were on average small, medium or large. */
const usualRise = ({ rated }: Dish) => RATINGS.indexOf(ratingOf(mean(rated, (meal) => meal.iaucMgdlMin)!));

const isAcrossSlots = ({ instead, option }: Swap) => Number(slotOf(servedAs(instead)) !== slotOf(servedAs(option)));
const contrastOf = ({ instead, option }: Swap) =>
  Number(wasMostly("red", instead)) + Number(wasMostly("green", option));

/** Like for like comes first, then what the curves show most plainly, then the surest. */
export const bestSwapFirst = (a: Swap, b: Swap) =>
  isAcrossSlots(a) - isAcrossSlots(b) || contrastOf(b) - contrastOf(a) || b.chance - a.chance;

/** Those of the `options` that could replace a dish. */
export function swapsFor(instead: Dish, options: readonly Dish[], learnt: Learnt): Swap[] {
  const leave = foodsToLeave(instead, learnt);
  if (leave.length === 0) return [];
  const riseToBeat = instead.rated.length === 0 ? null : usualRise(instead);
  return options
    .filter(
      (option) =>
        (option.type === "breakfast") === (instead.type === "breakfast") &&
        option.plate.kcal >= SWAP_KEEPS_ENERGY_SHARE * instead.plate.kcal &&
        (riseToBeat === null || usualRise(option) < riseToBeat) &&
        !foodsIn(option).includes(leave[0]!),
    )
    .map((option) => ({
      change: { kind: "swap" as const, eat: foodsIn(option), leave },
      instead,
      option,
      chance: learnt.model.chanceOfLess(option.prediction, instead.prediction),
    }))
    .filter(({ chance }) => chance >= SWAP_FROM_CHANCE);
}

/** General advice on a dish's main starch or sugar, unless that is among the gentlest of its kind already. */
export function ideaFor(dish: Pick<Dish, "plate">, learnt: Learnt): Change | null {
  const [main] = foodsToLeave(dish, learnt);
  if (!main || main.traits.includes("gentle")) return null;
  // What is gentle for most people is no idea for a patient who has measured otherwise.
  const foundSteep = learnt.dishes.filter((own) => wasMostly("red", own)).flatMap(({ plate }) => culpritsOf(plate));
  const gentler = gentlerFoods(main, learnt.foods).filter((food) => !foundSteep.includes(food));
  return { kind: "idea", eat: gentler.slice(0, GENTLER_FOODS_NAMED), leave: [main] };
}
