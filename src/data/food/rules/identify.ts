import { sum } from "d3-array";
import { memoize } from "../../memoize";
import type { MealItem } from "../../schema/diary";
import type { Ingredient } from "../../schema/ingredients";
import { foodById } from "../table/foods";
import { ALSO_ENGLISH } from "../table/german/words";
import { usualContents } from "./contents";
import { ENGLISH } from "./english";
import { isCondiment } from "./families";
import { GERMAN } from "./german/lexicon";
import { termsOf, type Lexicon, type Sense } from "./lexicon";
import { lexiconOf } from "./lexicons";
import { nutrientsIn, totalOf } from "./nutrients";
import { correctionKey, ownWordsOf } from "./ownWords";
import { gramsOf, isAmountWord, plausibleWeight, servingsIn, weightOf } from "./portions";
import { readName, type Component, type OwnWords } from "./readName";
import type { Food, FoodContext, FoodPart, IdentifiedItem, Nutrients, TypedName } from "./types";

/** What an unknown food is taken for. It may have raised glucose, so it is never taken for nothing. */
const UNKNOWN: Nutrients = { carbG: 18, fibreG: 0, kcal: 150, proteinG: 0 };
const MILK_IN_A_HOT_DRINK_G = 30;
/** A filling or flavour weighs at most this share of the food that holds it. */
const EXTRA_SHARE = 0.3;

type TypedItem = Pick<MealItem, "name"> & Partial<MealItem>;

const knowledgeFrom = (context: FoodContext) => ({
  ownIn: memoize((lexicon: Lexicon) => ownWordsOf(lexicon, context)),
  read: new Map<string, IdentifiedItem>(),
});

const knowledgeByContext = new WeakMap<FoodContext, ReturnType<typeof knowledgeFrom>>();

function knowledgeOf(context: FoodContext) {
  if (!knowledgeByContext.has(context)) knowledgeByContext.set(context, knowledgeFrom(context));
  return knowledgeByContext.get(context)!;
}

function correctedComponent(sense: Sense, name: string, lexicon: Lexicon): Component {
  const main = sense.is === "food" ? sense.food : undefined;
  const medicine = sense.is === "medicine";
  const amount = termsOf(lexicon.spelt(name), lexicon).flatMap((term) => (term.is === "amount" ? term.words : []));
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
const BEFORE_ADDED_FOOD =
  /\b(?:with|mit|plus)\b|\bw\/|[+;]|(?:\b[au]nd\b|&|,)(?!\d|\s*(?:(?:a|ein\w*)\s+)?(?:hal[fb]|quarter|½|1\/))/i;

/** A line keeps its language when only its portion is typed anew, which may be in German. */
function amountWords(portion: string, lexicon: Lexicon) {
  const words = lexicon.spelt(portion);
  const german = words.every(lexicon.isFamiliar) ? [] : GERMAN.spelt(portion);
  return german.filter(isAmountWord).length > words.filter(isAmountWord).length ? german : words;
}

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
    amount: amountWords(amount, own.lexicon),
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

function readLine({ name, portion }: TypedItem, own: OwnWords) {
  const { senses } = own.phrases;
  const sense = senses.size > 0 ? senses.get(correctionKey({ name }, own.lexicon)) : undefined;
  const named = sense ? [correctedComponent(sense, name, own.lexicon)] : readName(name, own);
  return portion ? withPortion(named, portion, own) : { components: named, amount: [] };
}

type Reading = ReturnType<typeof readLine>;

const doubtsIn = ({ components }: Reading) => components.filter(({ sure }) => !sure).length;

const alsoEnglish = ENGLISH.spelt(ALSO_ENGLISH);

/** German holds for an English line that has strange words, if it leaves less in doubt and every English food stays. */
function orInGerman(item: TypedItem, english: Reading, ownIn: (lexicon: Lexicon) => OwnWords) {
  if (doubtsIn(english) === 0) return english;
  const terms = termsOf(ENGLISH.spelt(item.name), ENGLISH, ownIn(ENGLISH).phrases);
  if (!terms.some(({ is, words }) => is === "unknown" && !alsoEnglish.includes(words[0]!))) return english;
  const german = readLine(item, ownIn(GERMAN));
  const foods = german.components.flatMap(({ main, extras }) => (main ? [main, ...extras] : []));
  const stays = ({ id }: Food) => foods.some((food) => usualContents(food.id).has(id));
  const agrees = terms.every((term) => term.is !== "food" || stays(term.food));
  return agrees && doubtsIn(german) < doubtsIn(english) ? german : english;
}

/** What a line of a meal is, and how much it brings. It follows the line's language, and never the app's. */
export function identify(item: TypedItem, context: FoodContext) {
  const { name, portion, madeOf } = item;
  const lexicon = lexiconOf(item);
  if (madeOf?.name === name) return fromIngredients(madeOf.ingredients, amountWords(portion ?? "", lexicon));
  const { ownIn, read } = knowledgeOf(context);
  const key = `${lexicon.language}\0${name}\0${portion ?? ""}`;
  if (!read.has(key)) {
    const reading = readLine(item, ownIn(lexicon));
    const { components, amount } = lexicon === ENGLISH ? orInGerman(item, reading, ownIn) : reading;
    read.set(key, toItem(components, amount));
  }
  return read.get(key)!;
}

/** Whether the patient has said what this name stands for. */
export const isCorrected = (typed: TypedName, context: FoodContext) =>
  knowledgeOf(context).ownIn(lexiconOf(typed)).phrases.senses.has(correctionKey(typed));
