import { memoize } from "../../memoize";
import { rowsOf, spaced } from "../table/cells";
import { foodById, FOODS } from "../table/foods";
import { OTHER_MEANINGS } from "../table/words";
import { foodKey } from "./foodName";
import { FOOD_NAMES, withoutTypo } from "./lexicon";
import { isAmountWord } from "./portions";
import { spelt } from "./spelling";
import type { Food } from "./types";
import { slipsBetween } from "./typos";

export interface Searchable {
  name: string;
  words: readonly string[];
}

export const searchable = (names: readonly string[]): Searchable[] =>
  names.map((name) => ({ name, words: spelt(name) }));

/** What counts against a match. A typo outweighs all the rest, so that names spelt as typed come first. */
const PENALTY = {
  unfinished: 1,
  typo: 10,
  untypedWord: 0.6,
  otherStart: 1,
  otherName: 0.5,
  rareFood: 0.5,
  otherKind: 2,
};

/** A stem ends in "i" where its word has "y", and "may" is the start of "mayonnaise". */
const sounded = (word: string) => word.replaceAll("y", "i");

function penaltyFor(typed: string, word: string) {
  if (typed[0] !== word[0]) return Infinity;
  if (typed === word) return 0;
  if (sounded(word).startsWith(sounded(typed))) return PENALTY.unfinished;
  // A slip may drop or add a letter, and the word may be unfinished as well.
  const starts = [word, ...[-1, 0, 1].map((more) => word.slice(0, typed.length + more))];
  return PENALTY.typo * Math.min(...starts.map((start) => slipsBetween(typed, start)));
}

function penaltiesFor(typed: string) {
  const penaltyOf = memoize((word: string) => penaltyFor(typed, word));
  return (word: string) => (typed[0] === word[0] ? penaltyOf(word) : Infinity);
}

/** Those that hold every typed word, best first. Equals keep their order. */
function ranked<T extends Searchable>(
  typed: readonly string[],
  candidates: readonly T[],
  handicap?: (one: T) => number,
) {
  const penalties = typed.map(penaltiesFor);
  const found: { one: T; penalty: number }[] = [];
  for (const one of typed.length > 0 ? candidates : []) {
    let penalty = 0;
    for (const penaltyOf of penalties) {
      penalty += one.words.reduce((least, word) => Math.min(least, penaltyOf(word)), Infinity);
      if (penalty === Infinity) break;
    }
    if (penalty === Infinity) continue;
    if (penalties[0]!(one.words[0]!) === Infinity) penalty += PENALTY.otherStart;
    penalty += PENALTY.untypedWord * Math.abs(one.words.length - typed.length) + (handicap?.(one) ?? 0);
    found.push({ one, penalty });
  }
  const best = found.sort((a, b) => a.penalty - b.penalty);
  // Names that need a typo are noise as long as others match without one.
  const isTypo = ({ penalty }: (typeof best)[number]) => penalty >= PENALTY.typo;
  return (best.every(isTypo) ? best : best.filter((each) => !isTypo(each))).map(({ one }) => one);
}

export const searchAmong = <T extends Searchable>(typed: string, candidates: readonly T[]) =>
  ranked(spelt(typed), candidates);

export interface FoundFood {
  /** The one of its names that matched. */
  name: string;
  food: Food;
}

function firstOfEach(found: readonly FoundFood[]) {
  const seen = new Set<Food>();
  return found.filter(({ food }) => !seen.has(food) && seen.add(food));
}

/** The table knows nothing of popularity, but what goes into many recipes is also what people eat most. */
const RECIPES_OF_A_STAPLE = 6;
const recipeCounts = new Map<string, number>();
for (const id of FOODS.flatMap((food) => food.recipe.usually)) recipeCounts.set(id, (recipeCounts.get(id) ?? 0) + 1);

const handicapOf = ({ name, food }: FoundFood) =>
  (name === food.name ? 0 : PENALTY.otherName) +
  PENALTY.rareFood * Math.max(0, 1 - (recipeCounts.get(food.id) ?? 0) / RECIPES_OF_A_STAPLE);

/** Foods of the table, each once, for a name that may be unfinished or misspelt. */
export const searchFoods = (typed: string) => firstOfEach(ranked(spelt(typed), FOOD_NAMES, handicapOf));

const otherMeanings = new Map(rowsOf(OTHER_MEANINGS).map(([name = "", ids = ""]) => [foodKey(name), spaced(ids)]));

/** What a finished name might stand for, beginning with its last word, which in English says what kind of thing it is. */
export function foodsLike(name: string) {
  const words = spelt(name).filter(isTelling).map(withoutTypo);
  const holding = (wanted: string[]) => {
    const names = FOOD_NAMES.filter((one) => wanted.every((word) => one.words.includes(word)));
    return ranked(
      wanted,
      names,
      (one) => handicapOf(one) + (one.words.at(-1) === wanted.at(-1) ? 0 : PENALTY.otherKind),
    );
  };
  const meant = (otherMeanings.get(words.join(" ")) ?? []).map((id) => foodById(id)!);
  const [best = [], ...rest] = [words, ...words.toReversed().map((word) => [word])].map(holding);
  return firstOfEach([
    ...best.slice(0, 1),
    ...meant.map((food) => ({ name: food.name, food })),
    ...best,
    ...rest.flat(),
  ]);
}

const isTelling = (word: string) => /\p{L}{2}/u.test(word) && !isAmountWord(word) && word !== "and" && word !== "with";

/** Ways to finish what is being typed: the patient's own foods, and then the table's. */
export function completionsOf(typed: string, ownFoods: readonly Searchable[], count: number) {
  const names = [...searchAmong(typed, ownFoods).slice(0, count + 1), ...searchFoods(typed).slice(0, 2 * count)];
  const seen = new Set([foodKey(typed)]);
  const isNew = (name: string) => !seen.has(foodKey(name)) && seen.add(foodKey(name));
  return names
    .map(({ name }) => name)
    .filter(isNew)
    .slice(0, count);
}
