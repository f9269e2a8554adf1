import { mean } from "simple-statistics";
import { identify } from "../../food/identify";
import { gentlerFoods, suggestibleItems } from "../../food/safety";
import type { FoodContext } from "../../food/types";
import type { MealItem } from "../../schema/diary";
import { RATINGS, type MealType } from "../../schema/vocabulary";
import { countRatings } from "../evidence";
import { ratingOf } from "../rating";
import { culpritsOf, mayCutDown } from "./blame";
import type { Learnt, OwnDish } from "./dishes";
import { isNoMeal, netCarbOf, plateOf, type Plate } from "./plate";

/** Less than this is a bite, and always gentle. Telling the patient to live on such would be telling them to starve. */
const MEAL_FROM_KCAL = 200;
const SIDE_FROM_KCAL = 50;
const SWAP_FROM_CHANCE = 0.7;
const SWAP_KEEPS_ENERGY_SHARE = 0.5;
const GENTLER_FOODS_NAMED = 2;

export const SLOTS = ["breakfast", "main", "snack"] as const;
export type Slot = (typeof SLOTS)[number];

export const slotOf = (type: MealType): Slot => (type === "lunch" || type === "dinner" ? "main" : type);

const NIBBLES = ["cheese", "nut", "cracker", "snack", "bar", "fruit"];

/** Cheese and crackers at seven are a snack, whatever they were logged as: nobody should be told to dine on them. */
export function servedAs({ meal, plate }: Compared): MealType {
  const parts = plate.lines.flatMap((line) => line.parts).filter(({ kcal }) => kcal >= SIDE_FROM_KCAL);
  const isNibble = parts.length > 0 && parts.every(({ food }) => NIBBLES.includes(food.family));
  return isNibble ? "snack" : meal.type;
}

export const isFilling = ({ plate }: Pick<OwnDish, "plate">) => plate.kcal >= MEAL_FROM_KCAL;

/** The patient will open the curves, so advice must not go against them, whatever the model makes of similar meals. */
export function wasMostly(rating: "green" | "red", { rated }: Pick<OwnDish, "rated">) {
  return rated.length > 0 && 2 * countRatings(rated)[rating] >= rated.length;
}

/** A meal as it is named in a suggestion: what the filter lets through, less the glass of water. Null if it is refused. */
export function asSuggested(items: readonly MealItem[], foods: FoodContext) {
  const isWater = (item: MealItem) =>
    identify(item, foods).parts.some(({ food }) => food.family === "water") && isNoMeal([item], foods);
  return suggestibleItems(
    items.filter((item) => !isWater(item)),
    foods,
  );
}

/** The energy of a dish as it would be suggested. Zero if it may not be. */
export function suggestedKcal(dish: OwnDish, foods: FoodContext) {
  const items = wasMostly("red", dish) ? null : asSuggested(dish.meal.items, foods);
  return items ? plateOf(items, foods).kcal : 0;
}

export const maySuggest = (dish: OwnDish, foods: FoodContext) => suggestedKcal(dish, foods) >= MEAL_FROM_KCAL;

type Compared = Pick<OwnDish, "plate" | "prediction" | "rated"> & { meal: { type: MealType } };

/** 0, 1 or 2 for a dish whose measured rises were on average small, medium or large. */
const usualRise = ({ rated }: Compared) => RATINGS.indexOf(ratingOf(mean(rated.map((meal) => meal.iaucMgdlMin))));

interface SwapOption {
  instead: Compared;
  option: OwnDish;
  chance: number;
}

const isAcrossSlots = ({ instead, option }: SwapOption) =>
  Number(slotOf(servedAs(instead)) !== slotOf(servedAs(option)));
const contrastOf = ({ instead, option }: SwapOption) =>
  Number(wasMostly("red", instead)) + Number(wasMostly("green", option));

/** Like for like comes first, then what the curves show most plainly, then the surest. */
export const bestSwapFirst = (a: SwapOption, b: SwapOption) =>
  isAcrossSlots(a) - isAcrossSlots(b) || contrastOf(b) - contrastOf(a) || b.chance - a.chance;

/** Those of the `options` that could replace a meal, each with its chance of rising less. Only measured ones do. */
export const swapsFor = <D extends Compared>(instead: D, options: readonly OwnDish[], { model }: Learnt) =>
  options
    .filter(
      (option) =>
        option.rated.length > 0 &&
        (option.meal.type === "breakfast") === (instead.meal.type === "breakfast") &&
        option.plate.kcal >= SWAP_KEEPS_ENERGY_SHARE * instead.plate.kcal &&
        (instead.rated.length === 0 || usualRise(option) < usualRise(instead)),
    )
    .map((option) => ({ instead, option, chance: model.chanceOfLess(option.prediction, instead.prediction) }))
    .filter(({ chance }) => chance >= SWAP_FROM_CHANCE);

const mainPartOf = (line: Plate["lines"][number]) => [...line.parts].sort((a, b) => netCarbOf(b) - netCarbOf(a))[0];

/** General advice on a meal's main starch or sugar, if it has one that the app may speak of. */
export function ideaFor(plate: Plate, { dishes, foods }: Learnt) {
  const [line] = culpritsOf(plate);
  const main = line && mainPartOf(line);
  if (!line || !main || !mayCutDown(line.item.name, foods)) return null;
  // What is gentle for most people is no idea for a patient who has measured otherwise.
  const foundSteep = dishes
    .filter((dish) => wasMostly("red", dish))
    .flatMap((dish) => culpritsOf(dish.plate).map((culprit) => mainPartOf(culprit)?.food));
  const gentler = gentlerFoods(main.food, foods).filter((food) => !foundSteep.includes(food));
  return {
    food: line.parts.length > 1 ? main.food.name : line.item.name,
    gentler: gentler.slice(0, GENTLER_FOODS_NAMED).map(({ name }) => name),
  };
}
