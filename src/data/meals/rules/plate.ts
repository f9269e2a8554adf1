import { group, sum } from "d3-array";
import { isCondiment, isDish } from "../../food/rules/families";
import { foodKey } from "../../food/rules/foodName";
import { identify } from "../../food/rules/identify";
import { totalOf } from "../../food/rules/nutrients";
import type { Food, FoodContext, FoodPart, IdentifiedItem, Nutrients } from "../../food/rules/types";
import type { MealItem } from "../../schema/diary";

const SLIGHT_BELOW = { carbG: 5, kcal: 50 };
const BLAME_FROM_CARB_G = 10;
const BLAME_FROM_SHARE = 1 / 3;

/** Fibre is carbohydrate that does not become glucose. */
const netCarbOf = ({ carbG, fibreG }: Nutrients) => Math.max(0, carbG - fibreG);

interface Line extends IdentifiedItem {
  item: MealItem;
  netCarbG: number;
}

/** All of one food in a meal. */
interface Helping extends Nutrients {
  food: Food;
  grams: number;
}

/** What the app makes of a meal's foods. */
export interface Plate {
  lines: Line[];
  /** The foods that it is sure of, the most filling first, without the coffee or water beside them. Advice names no other. */
  helpings: Helping[];
  /** Nothing in it is unknown or only guessed. */
  isKnown: boolean;
  /** The same for two meals of one dish, however it was typed, and whatever slight things went with it. */
  dishKey: string;
  netCarbG: number;
  kcal: number;
}

/** Stands for what was eaten at a meal that names no food. */
const UNNAMED: MealItem = { name: "?", portion: null };

/** A dish never is, however light. */
export const isSlight = ({ carbG, kcal }: Pick<Nutrients, "carbG" | "kcal">, foods: readonly Food[]) =>
  carbG < SLIGHT_BELOW.carbG && kcal < SLIGHT_BELOW.kcal && !foods.some(isDish);

const isCoffeeOrTea = ({ family, traits }: Food) => family === "hot-drink" && !traits.includes("sugary");
const isPlainDrink = (food: Food) => food.family === "water" || isCoffeeOrTea(food);

/** What goes into a coffee follows it on its line, or is cream or sugar on a line of its own. */
function withoutPlainDrinks(lines: readonly Line[]) {
  const hasCoffee = lines.some(({ parts }) => parts.some(({ food }) => isCoffeeOrTea(food)));
  return lines.flatMap(({ parts }) =>
    parts.filter(({ food }, index) => {
      const followsDrink = parts.slice(0, index).some((part) => isPlainDrink(part.food));
      if (followsDrink && (food.family === "milk" || isCondiment(food))) return false;
      return !isPlainDrink(food) && !(hasCoffee && parts.length === 1 && ["cream", "sugar"].includes(food.family));
    }),
  );
}

function toHelpings(parts: readonly FoodPart[]): Helping[] {
  const sure = parts.filter(({ isSure }) => isSure);
  return [...group(sure, ({ food }) => food)]
    .map(([food, own]) => ({ food, grams: sum(own, ({ grams }) => grams), ...totalOf(own) }))
    .sort((a, b) => Number(isCondiment(a.food)) - Number(isCondiment(b.food)) || b.kcal - a.kcal);
}

function dishKeyOf(lines: readonly Line[]) {
  const helpings = toHelpings(lines.flatMap(({ parts }) => parts));
  const substantial = helpings.filter((helping) => !isSlight(helping, [helping.food]));
  const typed = ({ item }: Line) => `typed:${foodKey(item.name)}`;
  const names = [
    ...(substantial.length > 0 ? substantial : helpings).map(({ food }) => food.id),
    ...lines.filter(({ certainty }) => certainty !== "known").map(typed),
  ];
  // Tablets alone have no food to tell them apart.
  return [...new Set(names.length > 0 ? names : lines.map(typed))].sort().join();
}

/** All of a plate that a forecast needs. */
export type Carbs = Pick<Plate, "lines" | "netCarbG">;

export function carbsOf(items: readonly MealItem[], foods: FoodContext): Carbs {
  const lines = (items.length > 0 ? items : [UNNAMED]).map((item) => {
    const identified = identify(item, foods);
    return { ...identified, item, netCarbG: netCarbOf(identified) };
  });
  return { lines, netCarbG: sum(lines, (line) => line.netCarbG) };
}

export function plateOf(items: readonly MealItem[], foods: FoodContext): Plate {
  const { lines, netCarbG } = carbsOf(items, foods);
  return {
    lines,
    helpings: toHelpings(withoutPlainDrinks(lines)),
    isKnown: lines.every(({ certainty }) => certainty === "known"),
    dishKey: dishKeyOf(lines),
    netCarbG,
    kcal: sum(lines, (line) => line.kcal),
  };
}

/** Water, black coffee, a tablet. Whatever the app does not know may have raised glucose, so it counts. */
export function isNoMeal(items: readonly MealItem[], foods: FoodContext) {
  const lines = items.map((item) => identify(item, foods));
  const eaten = lines.flatMap(({ parts }) => parts.map(({ food }) => food));
  return lines.length > 0 && lines.every(({ certainty }) => certainty === "known") && isSlight(totalOf(lines), eaten);
}

/** Grams of net carbohydrate from each food. A food of the table is the same food under all its names. */
export function carbByFood({ lines }: Carbs) {
  const grams = new Map<string, number>();
  const add = (key: string, carbG: number) => carbG > 0 && grams.set(key, (grams.get(key) ?? 0) + carbG);
  for (const { item, parts, netCarbG } of lines) {
    for (const part of parts) add(part.food.id, netCarbOf(part));
    const unknownG = netCarbG - sum(parts, netCarbOf);
    if (unknownG >= 1) add(`typed:${foodKey(item.name)}`, unknownG);
  }
  return grams;
}

/** The foods that can explain a rise, the weightiest first: the rice, and not the tofu beside it. */
export function culpritsOf(plate: Plate) {
  const enoughG = Math.min(Math.max(...carbByFood(plate).values()), BLAME_FROM_SHARE * plate.netCarbG);
  return plate.helpings
    .filter((helping) => netCarbOf(helping) >= Math.max(BLAME_FROM_CARB_G, enoughG))
    .sort((a, b) => netCarbOf(b) - netCarbOf(a))
    .map(({ food }) => food);
}
