import type { Meaning } from "../schema/foodCorrection";
import { foodKey } from "./foodName";
import { isFamiliar, termsOf } from "./lexicon";
import { gramsOf, isAmountWord, plausibleWeight, weightOf } from "./portions";
import { readName, type Dish } from "./readName";
import { spelt } from "./spelling";
import { foodById } from "./table";
import { commaSeparated } from "./table/cells";
import { ABOUT_MEDICINES } from "./table/medicines";
import type { Food, FoodContext, FoodPart, IdentifiedItem, Nutrients } from "./types";

/** What an unknown food is taken for. It may have raised glucose, so it is never taken for nothing. */
const UNKNOWN: Nutrients = { carbG: 18, fibreG: 0, kcal: 150 };
const MILK_IN_A_HOT_DRINK_G = 30;
/** A filling or flavour weighs at most this share of the food that holds it. */
const EXTRA_SHARE = 0.3;
const SHORTEST_MEDICINE_NAME = 3;

export interface TypedItem {
  name: string;
  portion?: string | null;
}

/** A correction of "2 zorblats" holds for "zorblat" too. */
export const correctionKey = (name: string) =>
  spelt(name)
    .filter((word, index, words) => !(isAmountWord(word) && words[index + 1] !== "%") && !/^([,()x]|of)$/.test(word))
    .join(" ") || foodKey(name);

const aboutMedicines = new Set(commaSeparated(ABOUT_MEDICINES).flatMap(spelt));

/** A food's word in the list stays a food: whoever takes "ginger extract" may still cook with ginger. */
const namesOwnMedicine = (word: string) =>
  word.length >= SHORTEST_MEDICINE_NAME && !isFamiliar(word) && !aboutMedicines.has(word);

function knowledgeFrom({ medicines, corrections }: FoodContext) {
  return {
    ownMedicines: new Set(medicines.flatMap(spelt).filter(namesOwnMedicine)),
    meanings: new Map(corrections.map(({ name, meaning }) => [correctionKey(name), meaning])),
    read: new Map<string, { dishes: Dish[]; item: IdentifiedItem }>(),
  };
}

const knowledgeByContext = new WeakMap<FoodContext, ReturnType<typeof knowledgeFrom>>();

function knowledgeOf(context: FoodContext) {
  if (!knowledgeByContext.has(context)) knowledgeByContext.set(context, knowledgeFrom(context));
  return knowledgeByContext.get(context)!;
}

function correctedDish(meaning: Meaning, name: string): Dish {
  // A newer version's table may have a food that this one lacks.
  const main = meaning.is === "food" ? foodById(meaning.food) : undefined;
  const medicine = meaning.is === "medicine";
  const amount = termsOf(spelt(name)).flatMap((term) => (term.is === "amount" ? term.words : []));
  return { main, extras: [], amount, medicine, sure: medicine || main !== undefined };
}

const toPart = (food: Food, grams: number): FoodPart => ({
  food,
  grams,
  carbG: (food.per100g.carbG * grams) / 100,
  fibreG: (food.per100g.fibreG * grams) / 100,
  kcal: (food.per100g.kcal * grams) / 100,
});

/** A weight in the portion field is that of the whole line. Any other amount there is that of its first food. */
function partsOf(dishes: readonly Dish[], portion: readonly string[]): FoodPart[] {
  const lineG = dishes.every((dish) => dish.main) ? weightOf(portion) : undefined;
  const weighed = dishes.flatMap(({ main, extras, amount }, index) => {
    if (!main) return [];
    const isSplash = main.family === "milk" && dishes[0]!.main?.family === "hot-drink";
    const stated = index === 0 && lineG === undefined ? gramsOf(main, portion) : undefined;
    const grams = stated ?? gramsOf(main, amount) ?? (isSplash ? MILK_IN_A_HOT_DRINK_G : main.servingG);
    return [
      { food: main, grams },
      ...extras.map((food) => ({ food, grams: Math.min(food.servingG / 2, EXTRA_SHARE * grams) })),
    ];
  });
  const usualG = weighed.reduce((sum, { grams }) => sum + grams, 0);
  const scale = lineG === undefined || usualG === 0 ? 1 : plausibleWeight(lineG, usualG) / usualG;
  return weighed.map(({ food, grams }) => toPart(food, grams * scale));
}

function toItem(dishes: readonly Dish[], portion: readonly string[]): IdentifiedItem {
  const parts = partsOf(dishes, portion);
  const unknown = dishes.filter((dish) => !dish.main && !dish.medicine);
  const total = (nutrient: keyof Nutrients) =>
    parts.reduce((sum, part) => sum + part[nutrient], unknown.length > 0 ? UNKNOWN[nutrient] : 0);
  return {
    certainty: dishes.every((dish) => dish.sure) ? "known" : unknown.length === dishes.length ? "unknown" : "guessed",
    parts,
    medicine: dishes.some((dish) => dish.medicine),
    carbG: total("carbG"),
    fibreG: total("fibreG"),
    kcal: total("kcal"),
  };
}

/** The portion field can hold more than an amount: "1 mug with 2 sugars", "50 mg", "1 tablet". */
function withPortion(dishes: Dish[], portion: string, ownMedicines: ReadonlySet<string>) {
  const [amount = "", ...added] = portion.split(/\bwith\b|\bw\/|\+/i);
  const [said] = readName(amount, ownMedicines);
  // A food that comes in tablets is advised on no more than a drug is, but what it brings still counts: dextrose.
  const asMedicine = (dish: Dish) => ({ ...dish, medicine: true, sure: dish.sure || !dish.main });
  return {
    dishes: [
      ...(said!.medicine ? dishes.map(asMedicine) : dishes),
      ...added.flatMap((text) => readName(text, ownMedicines)).filter((dish) => dish.main),
    ],
    amount: spelt(amount),
  };
}

function read({ name, portion }: TypedItem, context: FoodContext) {
  const { ownMedicines, meanings, read } = knowledgeOf(context);
  const key = `${name}\0${portion ?? ""}`;
  if (!read.has(key)) {
    const meaning = meanings.size > 0 ? meanings.get(correctionKey(name)) : undefined;
    const named = meaning ? [correctedDish(meaning, name)] : readName(name, ownMedicines);
    const { dishes, amount } = portion ? withPortion(named, portion, ownMedicines) : { dishes: named, amount: [] };
    read.set(key, { dishes, item: toItem(dishes, amount) });
  }
  return read.get(key)!;
}

/** What a line of a meal is, and how much it brings. */
export const identify = (item: TypedItem, context: FoodContext) => read(item, context).item;

export const dishesOf = (item: TypedItem, context: FoodContext): readonly Dish[] => read(item, context).dishes;

/** What a name says beyond doubt, whatever the patient has corrected it to. */
export const dishesSpeltOut = (name: string, context: FoodContext) =>
  isCorrected(name, context) ? readName(name, knowledgeOf(context).ownMedicines).filter(({ sure }) => sure) : [];

/** Whether the patient has said what this name stands for. */
export const isCorrected = (name: string, context: FoodContext) =>
  knowledgeOf(context).meanings.has(correctionKey(name));
