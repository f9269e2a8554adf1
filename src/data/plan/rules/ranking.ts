import { sum } from "d3-array";
import { hasOilyFish } from "../../diet/recipes/ingredients";
import { groceryOf, isGrocery } from "../../diet/recipes/shopping";
import { digestOf } from "../../diet/rules/marks";
import { STEADY_UP_TO_CHANCE_LARGE } from "../../diet/rules/steady";
import { foodById } from "../../food/table/foods";
import type { MealType } from "../../schema/vocabulary";
import type { Menu, Option } from "./menu";

/** What speaks for and against a dish, against a draw between 0 and `chance` that makes each week another. */
const WEIGHT = {
  chance: 1.2,
  /** For each 0.1 by which the chance of a large rise passes that of a steady dish. Below that, taste may decide. */
  largeRise: -1.1,
  /** For each gram past `FIBRE_UP_TO_G`. The forecast alone would choose pulses three times a day, which few guts bear. */
  moreFibre: -0.16,
  own: 1.5,
  gentlerVersion: 1.6,
  preferredFood: 0.4,
  foodToLeave: -3,
  /** For having been served one, two, three… weeks before. */
  served: [-3.5, -2, -1.4, -0.9, -0.6, -0.4, -0.3, -0.2],
  moreToBuy: -0.22,
  sameCuisine: -0.25,
  sameLook: -0.45,
  /** Two soups in a day. */
  sameLookThatDay: -1.5,
  slow: -0.6,
  fish: 0.7,
};
export const EARLIER_WEEKS = WEIGHT.served.length;
const SLOW_FROM_MIN = { breakfast: 16, main: 36, snack: 11 };
const FIBRE_UP_TO_G = { breakfast: 8, main: 12, snack: 4 };
/** Fish twice a week, and oily fish no more often than that (NHS). */
const FISH_MEALS = 2;

/** What the dish for a place must be, if any is. */
export interface Place {
  slot: MealType;
  isCookedTwice: boolean;
  /** How often the dish is served. */
  times: number;
  /** The other dishes of its days. */
  beside: readonly Option[];
}

export interface Circumstances {
  /** The week's first day. */
  from: string;
  /** The keys of the dishes of the weeks before, the latest first. */
  earlier: readonly ReadonlySet<string>[];
}

/** Between 0 and 1, and the same on every phone. */
const drawFor = (text: string) => (Math.imul(Number(digestOf(digestOf(text))), 0x9e3779b1) >>> 0) / 2 ** 32;

const toBuy = ({ ingredients }: Option) =>
  ingredients.map(([id]) => id).filter((id) => !isGrocery(id) || groceryOf(id).aisle !== "cupboard");

const hasFish = ({ ingredients }: Option) => ingredients.some(([id]) => foodById(id)!.family === "fish");

/** The options for a place, best first. `week` holds each serving of the other places. */
export function ranked(
  options: readonly Option[],
  { times, beside }: Place,
  week: readonly Option[],
  menu: Menu,
  { from, earlier }: Circumstances,
) {
  const bought = new Set(week.flatMap(toBuy));
  const lacksFish = week.filter(hasFish).length < FISH_MEALS;
  const hasRoomForOilyFish = week.filter(({ ingredients }) => hasOilyFish(ingredients)).length + times <= FISH_MEALS;

  const recipesOfWeek = [...new Set(week)].flatMap(({ recipe }) => recipe ?? []);

  function scoreOf(option: Option) {
    const { key, kind, recipe, own, prediction, ingredients, nutrients } = option;
    const alike = recipesOfWeek.filter((other) => other.kind === kind);
    const countAlike = (trait: "cuisine" | "picture") =>
      alike.filter((other) => other[trait] === recipe?.[trait]).length;
    return sum([
      WEIGHT.chance * drawFor(`${key} ${from}`),
      WEIGHT.largeRise * 10 * Math.max(0, prediction.forecast.chanceLarge - STEADY_UP_TO_CHANCE_LARGE),
      WEIGHT.moreFibre * Math.max(0, nutrients.fibreG - FIBRE_UP_TO_G[kind]),
      own ? WEIGHT.own : 0,
      menu.replacedBy(option) ? WEIGHT.gentlerVersion : 0,
      recipe && menu.preferredIn(option) ? WEIGHT.preferredFood : 0,
      menu.holdsFoodToLeave(ingredients) ? WEIGHT.foodToLeave : 0,
      sum(WEIGHT.served, (weight, ago) => (earlier[ago]?.has(key) ? weight : 0)),
      WEIGHT.moreToBuy * toBuy(option).filter((id) => !bought.has(id)).length,
      WEIGHT.sameCuisine * countAlike("cuisine") + WEIGHT.sameLook * countAlike("picture"),
      recipe && beside.some((other) => other.recipe?.picture === recipe.picture) ? WEIGHT.sameLookThatDay : 0,
      recipe && recipe.minutes >= SLOW_FROM_MIN[kind] ? WEIGHT.slow : 0,
      kind === "main" && lacksFish && hasFish(option) ? WEIGHT.fish : 0,
    ]);
  }
  return options
    .filter(({ ingredients }) => hasRoomForOilyFish || !hasOilyFish(ingredients))
    .map((option) => ({ option, score: scoreOf(option) }))
    .sort((a, b) => b.score - a.score)
    .map(({ option }) => option);
}
