import { sum } from "simple-statistics";
import { foodKey } from "../../food/foodName";
import { identify } from "../../food/identify";
import type { FoodContext, IdentifiedItem, Nutrients } from "../../food/types";
import type { MealItem } from "../../schema/diary";

const NO_MEAL_BELOW = { carbG: 5, kcal: 50 };

/** Fibre is carbohydrate that does not become glucose. */
export const netCarbOf = ({ carbG, fibreG }: Nutrients) => Math.max(0, carbG - fibreG);

interface Line extends IdentifiedItem {
  item: MealItem;
  netCarbG: number;
}

/** What the app makes of a meal's foods. */
export interface Plate {
  lines: Line[];
  netCarbG: number;
  kcal: number;
}

/** Stands for what was eaten at a meal that names no food. */
const UNNAMED: MealItem = { name: "?", portion: null };

export function plateOf(items: readonly MealItem[], foods: FoodContext): Plate {
  const lines = (items.length > 0 ? items : [UNNAMED]).map((item) => {
    const identified = identify(item, foods);
    return { ...identified, item, netCarbG: netCarbOf(identified) };
  });
  return { lines, netCarbG: sum(lines.map((line) => line.netCarbG)), kcal: sum(lines.map((line) => line.kcal)) };
}

/** Water, black coffee, a tablet. Whatever the app does not know may have raised glucose, so it counts. */
export function isNoMeal(items: readonly MealItem[], foods: FoodContext) {
  const { lines, kcal } = plateOf(items, foods);
  const carbG = sum(lines.map((line) => line.carbG));
  return lines.every((line) => line.certainty === "known") && carbG < NO_MEAL_BELOW.carbG && kcal < NO_MEAL_BELOW.kcal;
}

/** Grams of net carbohydrate from each food. A food of the table is the same food under all its names. */
export function carbByFood({ lines }: Plate) {
  const grams = new Map<string, number>();
  const add = (key: string, carbG: number) => carbG > 0 && grams.set(key, (grams.get(key) ?? 0) + carbG);
  for (const { item, parts, netCarbG } of lines) {
    for (const part of parts) add(part.food.id, netCarbOf(part));
    const unknownG = netCarbG - sum(parts.map(netCarbOf));
    if (unknownG >= 1) add(`typed:${foodKey(item.name)}`, unknownG);
  }
  return grams;
}
