import { sum } from "d3-array";
import type { MealItem } from "../../schema/diary";
import type { Meaning } from "../../schema/foodCorrection";
import type { Ingredient } from "../../schema/ingredients";
import { commaSeparated } from "../table/cells";
import { foodById } from "../table/foods";
import { ABOUT_MEDICINES } from "../table/medicines";
import { isCondiment } from "./families";
import { foodKey } from "./foodName";
import { isFamiliar, ownPhrases, termsOf, type Sense } from "./lexicon";
import { nutrientsIn, totalOf } from "./nutrients";
import { gramsOf, isAmountWord, plausibleWeight, servingsIn, weightOf } from "./portions";
import { readName, type Component, type OwnWords } from "./readName";
import { spelt } from "./spelling";
import type { Food, FoodContext, FoodPart, IdentifiedItem, Nutrients } from "./types";

/** What an unknown food is taken for. It may have raised glucose, so it is never taken for nothing. */
const UNKNOWN: Nutrients = { carbG: 18, fibreG: 0, kcal: 150, proteinG: 0 };
const MILK_IN_A_HOT_DRINK_G = 30;
/** A filling or flavour weighs at most this share of the food that holds it. */
const EXTRA_SHARE = 0.3;
const SHORTEST_MEDICINE_NAME = 3;

type TypedItem = Pick<MealItem, "name"> & Partial<MealItem>;

/** A correction of "2 zorblats" holds for "zorblat" too. */
export const correctionKey = (name: string) =>
  spelt(name)
    .filter((word, index, words) => !(isAmountWord(word) && words[index + 1] !== "%") && !/^([,()x]|of)$/.test(word))
    .join(" ") || foodKey(name);

const aboutMedicines = new Set(commaSeparated(ABOUT_MEDICINES).flatMap(spelt));

/** A food's word in the list stays a food: whoever takes "ginger extract" may still cook with ginger. */
const namesOwnMedicine = (word: string) =>
  word.length >= SHORTEST_MEDICINE_NAME && !isFamiliar(word) && !aboutMedicines.has(word);

function senseOf(meaning: Meaning): Sense {
  if (meaning.is !== "food") return meaning;
  // A newer version's table may have a food that this one lacks.
  const food = foodById(meaning.food);
  return food ? { is: "food", food, ambiguous: false } : { is: "unlisted" };
}

function knowledgeFrom({ medicines, corrections }: FoodContext) {
  const senses = new Map(corrections.map(({ name, meaning }) => [correctionKey(name), senseOf(meaning)]));
  return {
    own: { medicines: new Set(medicines.flatMap(spelt).filter(namesOwnMedicine)), phrases: ownPhrases(senses) },
    read: new Map<string, IdentifiedItem>(),
  };
}

const knowledgeByContext = new WeakMap<FoodContext, ReturnType<typeof knowledgeFrom>>();

function knowledgeOf(context: FoodContext) {
  if (!knowledgeByContext.has(context)) knowledgeByContext.set(context, knowledgeFrom(context));
  return knowledgeByContext.get(context)!;
}

function correctedComponent(sense: Sense, name: string): Component {
  const main = sense.is === "food" ? sense.food : undefined;
  const medicine = sense.is === "medicine";
  const amount = termsOf(spelt(name)).flatMap((term) => (term.is === "amount" ? term.words : []));
  return { main, extras: [], amount, medicine, sure: medicine || main !== undefined };
}

const toPart = (food: Food, grams: number, isSure: boolean): FoodPart => ({
  food,
  grams,
  isSure,
  ...nutrientsIn(food, grams),
});

/** A weight in the portion field is that of the whole line. Any other amount there is that of its first food. */
function partsOf(components: readonly Component[], portion: readonly string[]): FoodPart[] {
  const lineG = components.every((component) => component.main) ? weightOf(portion) : undefined;
  const weighed = components.flatMap(({ main, extras, amount, sure, medicine }, index) => {
    if (!main) return [];
    const before = components.slice(0, index).findLast((other) => !other.main || !isCondiment(other.main));
    const isSplash = main.family === "milk" && before?.main?.family === "hot-drink";
    const stated = index === 0 && lineG === undefined ? gramsOf(main, portion) : undefined;
    const grams = stated ?? gramsOf(main, amount) ?? (isSplash ? MILK_IN_A_HOT_DRINK_G : main.servingG);
    return [
      { food: main, grams },
      ...extras.map((food) => ({ food, grams: Math.min(food.servingG / 2, EXTRA_SHARE * grams) })),
    ].map((part) => ({ ...part, isSure: sure && !medicine }));
  });
  const usualG = sum(weighed, ({ grams }) => grams);
  const scale = lineG === undefined || usualG === 0 ? 1 : plausibleWeight(lineG, usualG) / usualG;
  return weighed.map(({ food, grams, isSure }) => toPart(food, grams * scale, isSure));
}

function toItem(components: readonly Component[], portion: readonly string[]): IdentifiedItem {
  const parts = partsOf(components, portion);
  const unknown = components.filter((component) => !component.main && !component.medicine);
  return {
    certainty: components.every((component) => component.sure)
      ? "known"
      : unknown.length === components.length
        ? "unknown"
        : "guessed",
    parts,
    medicine: components.some((component) => component.medicine),
    ...totalOf(unknown.length > 0 ? [UNKNOWN, ...parts] : parts),
  };
}

/** Not the "and" of "one and a half", nor the comma of "0,5". */
const BEFORE_ADDED_FOOD = /\b(?:with|plus)\b|\bw\/|[+;]|(?:\band\b|&|,)(?!\d|\s*(?:a\s+)?(?:half|quarter|½|1\/))/i;

/** The portion field can hold more than an amount: "1 mug with 2 sugars", "200 g and peanuts", "50 mg". */
function withPortion(components: Component[], portion: string, own: OwnWords) {
  const [amount = "", ...added] = portion.split(BEFORE_ADDED_FOOD);
  const [said] = readName(amount, own);
  // A food that comes in tablets is advised on no more than a drug is, but what it brings still counts: dextrose.
  const asMedicine = (component: Component) => ({
    ...component,
    medicine: true,
    sure: component.sure || !component.main,
  });
  return {
    components: [
      ...(said!.medicine ? components.map(asMedicine) : components),
      ...added.flatMap((text) => readName(text, own)).filter((component) => component.main),
    ],
    amount: spelt(amount),
  };
}

function fromIngredients(ingredients: readonly Ingredient[], portion: readonly string[]): IdentifiedItem {
  const [servingG, lineG] = [sum(ingredients, ([, grams]) => grams), weightOf(portion)];
  const servings = lineG === undefined ? servingsIn(portion) : plausibleWeight(lineG, servingG) / servingG;
  const parts = ingredients.flatMap(([id, grams]) => {
    const food = foodById(id);
    return food ? toPart(food, grams * servings, true) : [];
  });
  return {
    certainty: parts.length < ingredients.length ? "guessed" : "known",
    parts,
    medicine: false,
    ...totalOf(parts),
  };
}

/** What a line of a meal is, and how much it brings. */
export function identify({ name, portion, madeOf }: TypedItem, context: FoodContext) {
  if (madeOf?.name === name) return fromIngredients(madeOf.ingredients, spelt(portion ?? ""));
  const { own, read } = knowledgeOf(context);
  const { senses } = own.phrases;
  const key = `${name}\0${portion ?? ""}`;
  if (!read.has(key)) {
    const sense = senses.size > 0 ? senses.get(correctionKey(name)) : undefined;
    const named = sense ? [correctedComponent(sense, name)] : readName(name, own);
    const { components, amount } = portion ? withPortion(named, portion, own) : { components: named, amount: [] };
    read.set(key, toItem(components, amount));
  }
  return read.get(key)!;
}

/** Whether the patient has said what this name stands for. */
export const isCorrected = (name: string, context: FoodContext) =>
  knowledgeOf(context).own.phrases.senses.has(correctionKey(name));
