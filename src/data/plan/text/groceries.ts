import * as m from "#messages";
import type { Grocery, Unit } from "../../diet/recipes/groceries";
import { amountToBuy, amountToCook, groceryOf, isGrocery, type Amount } from "../../diet/recipes/shopping";
import { shownName } from "../../food/rules/shownName";
import type { Food } from "../../food/rules/types";
import { foodById } from "../../food/table/foods";
import { asTitle } from "../../food/text/foods";
import { formatLocale } from "../../format/locale";
import { formatNumber } from "../../format/numbers";
import type { Option } from "../rules/menu";
import type { SECTIONS, ShoppingItem, ShoppingSection } from "../rules/shoppingList";

export const SECTION_NAMES: Record<(typeof SECTIONS)[number], () => string> = {
  produce: m.aisle_produce,
  bakery: m.aisle_bakery,
  meatAndFish: m.aisle_meat_and_fish,
  chilled: m.aisle_chilled,
  tins: m.aisle_tins,
  dryGoods: m.aisle_dry_goods,
  frozen: m.aisle_frozen,
  cupboard: m.aisle_cupboard,
  ownMeals: m.aisle_own_meals,
};

const MEASURES: Record<Exclude<Unit, "millilitre">, (values: { amount: string; count: number }) => string> = {
  teaspoon: m.measure_teaspoons,
  tablespoon: m.measure_tablespoons,
  slice: m.measure_slices,
  piece: ({ amount }) => amount,
  clove: m.measure_cloves,
  handful: m.measure_handfuls,
  tin: m.measure_tins,
};

const QUARTERS = ["", "¼", "½", "¾"];
const inQuarters = (count: number) => `${Math.floor(count) || ""}${QUARTERS[(4 * count) % 4]}`;

/** Nobody weighs a spoonful or a clove, but a spoon of rice must say that it is dry. */
const UNWEIGHED: readonly Unit[] = ["teaspoon", "tablespoon", "clove"];

const [OUNCE_G, POUND_G, CUP_ML, TABLESPOON_ML] = [28.35, 453.6, 236.6, 14.79];

const isUsKitchen = () => formatLocale() === "en-US";

/** As a count and as it is written, to the nearest quarter. */
function inUnits(value: number, unit: number) {
  const count = Math.max(1, Math.round((4 * value) / unit)) / 4;
  return { amount: inQuarters(count), count: Math.ceil(count) };
}

function weightText(grams: number, form: NonNullable<Grocery["form"]> | "other") {
  // A quarter of an ounce would be too coarse a step for less.
  if (!isUsKitchen() || grams < OUNCE_G / 2) return m.measure_grams({ grams: formatNumber(grams), form });
  const weight =
    grams < 2 * POUND_G
      ? m.region_measure_ounces(inUnits(grams, OUNCE_G))
      : m.region_measure_pounds(inUnits(grams, POUND_G));
  return m.region_measure_us_weight({ weight, form });
}

function volumeText(millilitres: number) {
  if (!isUsKitchen()) return m.measure_millilitres({ amount: formatNumber(5 * Math.ceil(millilitres / 5)) });
  return millilitres < CUP_ML / 2
    ? m.measure_tablespoons(inUnits(millilitres, TABLESPOON_ML))
    : m.region_measure_cups(inUnits(millilitres, CUP_ML));
}

function amountText({ grams, measure }: Amount, form: Grocery["form"]) {
  const weight = weightText(grams, form ?? "other");
  if (!measure) return weight;
  const { unit, count } = measure;
  if (unit === "millilitre") return volumeText(count);
  const household = MEASURES[unit]({ amount: inQuarters(count), count: Math.ceil(count) });
  return UNWEIGHED.includes(unit) && !form ? household : m.measure_with_weight({ measure: household, weight });
}

function lineOf(food: Food, grams: number, amountOf: typeof amountToBuy) {
  const { id } = food;
  const amount = isGrocery(id)
    ? amountText(amountOf(id, grams), groceryOf(id).form)
    : amountText({ grams: Math.round(grams) }, undefined);
  return { name: asTitle(shownName(food)), amount };
}

/** In the form in which they are bought, so grains are dry and meat is raw. */
export const ingredientLines = ({ ingredients }: Pick<Option, "ingredients">, portions: number) =>
  ingredients.map(([id, grams]) => lineOf(foodById(id)!, grams * portions, amountToCook));

export const shoppingLine = ({ food, grams }: ShoppingItem) => lineOf(food, grams, amountToBuy);

/** What is not ticked yet. */
export function shoppingText(sections: readonly ShoppingSection[]) {
  const parts = sections.flatMap(({ section, items }) => {
    const lines = items.filter(({ isTicked }) => !isTicked).map((item) => m.shopping_text_line(shoppingLine(item)));
    return lines.length > 0 ? [SECTION_NAMES[section](), ...lines].join("\n") : [];
  });
  return [m.shopping_title(), ...parts].join("\n\n");
}
