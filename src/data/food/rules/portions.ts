import { isDrink } from "./families";
import { wordsOf } from "./foodName";
import type { Food } from "./types";

const CUP_G = 240;
const TABLESPOONS_IN_A_CUP = 16;
/** A typing slip such as "200 slices" must not swamp a meal. */
const MOST_SERVINGS = 5;
const MOST_WEIGHED_G = 400;
/** Nobody eats this many servings, so a bare number from here on is a weight. */
const BARE_GRAMS_FROM = 20;

const cupG = ({ portionsG, servingG }: Food) => portionsG.cup ?? Math.min(CUP_G, 3 * servingG);
const spoonG = (food: Food) => (food.portionsG.cup ?? CUP_G) / TABLESPOONS_IN_A_CUP;
const drinkOr = (ml: number) => (food: Food) => (isDrink(food) ? ml : food.servingG);

/** Spreads `"a b": value` into one entry for each word's stem. */
const byWord = <T>(values: Record<string, T>) =>
  new Map(Object.entries(values).flatMap(([words, value]) => wordsOf(words).map((word) => [word, value] as const)));

const WEIGHTS_G = byWord({
  "g gr gm gram gramme ml millilitre milliliter cc": 1,
  cl: 10,
  dl: 100,
  "kg kilo l litre liter": 1000,
  "oz ounce floz": 28.35,
  "lb pound": 453.6,
  dag: 10,
  halfkilo: 500,
  pint: 568,
  stein: 1000,
  slab: 100,
});

/** These are a weight without a number too: "pint of milk". A slab is a German bar of chocolate. */
const WHOLE_WEIGHTS = ["pint", "stein", "slab"];

const MEASURES = byWord<(food: Food) => number>({
  cup: cupG,
  mug: (food) => 1.2 * cupG(food),
  bowl: (food) => Math.max(food.servingG, Math.min(1.5 * cupG(food), 1.5 * food.servingG)),
  "tbsp tbs tbl tablespoon spoon spoonful dollop drizzle knob": spoonG,
  "tsp teaspoon": (food) => spoonG(food) / 3,
  "slice rasher": ({ portionsG, servingG }) => portionsG.slice ?? portionsG.piece ?? servingG,
  "piece pc square link clove ct count": ({ portionsG, servingG }) => portionsG.piece ?? portionsG.slice ?? servingG,
  scoop: ({ portionsG, servingG }) => portionsG.piece ?? servingG,
  handful: (food) => Math.min(food.servingG, 40),
  "splash dash sip bite mouthful": (food) => Math.min(food.servingG / 2, 25),
  "pinch sprinkle": () => 1,
  "can tin": drinkOr(330),
  bottle: drinkOr(500),
  shot: () => 35,
  "glass serving portion helping plate pack packet package sachet bag box pot tub container carton stick order": (
    food,
  ) => food.servingG,
});

const COUNTS = byWord({
  quarter: 0.25,
  third: 1 / 3,
  half: 0.5,
  "a an one single": 1,
  "two couple double": 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  eight: 8,
  ten: 10,
  dozen: 12,
});

const SIZES = byWord({
  "mini tiny fun": 0.5,
  "small sm little bit": 0.7,
  "medium med average size sized full level tall fl fluid": 1,
  "large lg big huge jumbo xl heaped heaping grande venti": 1.4,
});

function countOf(word: string) {
  if (!/^[.\d]/.test(word)) return COUNTS.get(word);
  const [above, below = 1] = word
    .replace(/^([1-9]\d?),(\d{3})$/, "$1$2")
    .replace(",", ".")
    .split("/")
    .map(Number);
  return below > 0 ? above! / below : undefined;
}

export const isAmountWord = (word: string) =>
  word === "%" || countOf(word) !== undefined || WEIGHTS_G.has(word) || MEASURES.has(word) || SIZES.has(word);

/** The number that the words open with or end in: "1 1/2", "half a", "2 x 30". */
function numberIn(words: readonly string[]) {
  const isNoCount = (word: string, index: number) =>
    words[index + 1] === "%" || (word === "a" && words[index - 1] === "and");
  const counts = words.flatMap((word, index) => (isNoCount(word, index) ? [] : (countOf(word) ?? [])));
  // Nobody logs what was not eaten, so a zero is a slip, and must not make a food count as nothing.
  const [first, second] = counts.filter((count) => count > 0);
  if (first === undefined || second === undefined) return first;
  if (words.includes("x") || first < 1) return first * second;
  if (second < 1) return /\d|one/.test(words[0]!) || first > 1 ? first + second : second;
  return first === 1 ? second : first;
}

/** The weight that the words state outright, such as "150 g" or "2 slices (60 g)". */
export function weightOf(words: readonly string[]) {
  const at = words.findIndex((word) => WEIGHTS_G.has(word));
  if (at < 0) return undefined;
  const before = words.slice(0, at);
  const count = numberIn(before.slice(before.findLastIndex((word) => MEASURES.has(word) || word === "(") + 1));
  if (count === undefined && !WHOLE_WEIGHTS.includes(words[at]!)) return undefined;
  return (count ?? 1) * WEIGHTS_G.get(words[at]!)!;
}

export const plausibleWeight = (grams: number, servingG: number) =>
  Math.min(grams, Math.max(MOST_SERVINGS * servingG, MOST_WEIGHED_G));

/** What a bare number counts. "15" almonds are nuts and "2" eggs are eggs, but "1" rice or almonds is a serving. */
function countedG({ portionsG: { piece }, servingG }: Food, count: number) {
  if (piece === undefined) return count >= BARE_GRAMS_FROM ? 1 : servingG;
  if (count < 1) return Math.max(piece, servingG);
  return count <= 2 && piece < servingG / MOST_SERVINGS ? servingG : piece;
}

/** How many servings the words speak of, where they state no weight: "half", "2", "a large plate". */
export function servingsIn(words: readonly string[]) {
  if (weightOf(words) !== undefined) return 1;
  const size = words.map((word) => SIZES.get(word)).find(Boolean);
  return Math.min((numberIn(words) ?? 1) * (size ?? 1), MOST_SERVINGS);
}

const isCut = (words: readonly string[]) => words.includes("slice") || words.includes("piece");

/** German menus give a drink's size so: "Radler 0,33". */
const isBareLitres = (words: readonly string[]) => words.length === 1 && /^0,\d+$/.test(words[0]!);

/** How much of a food the words stand for, or undefined if they say nothing of an amount. */
export function gramsOf(food: Food, words: readonly string[]) {
  const weightG = weightOf(isDrink(food) && isBareLitres(words) ? [...words, "l"] : words);
  if (weightG !== undefined) return plausibleWeight(weightG, food.servingG);
  const count = numberIn(words);
  const measure = words.map((word) => MEASURES.get(word)).find(Boolean);
  const size = words.map((word) => SIZES.get(word)).find(Boolean);
  if (count === undefined && !measure && !size) return undefined;
  const eachG = measure?.(food) ?? (count === undefined ? food.servingG : countedG(food, count));
  // "Apple slices" and "ham slices" are a serving, but "pizza slice" is one slice.
  if (count === undefined && isCut(words) && eachG < food.servingG / 3) return food.servingG;
  return Math.min((count ?? 1) * (size ?? 1) * eachG, MOST_SERVINGS * food.servingG);
}
