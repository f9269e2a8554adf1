import { memoize } from "../../memoize";
import { rowsOf, spaced } from "../table/cells";
import { foodById, FOODS } from "../table/foods";
import { foodKey, typedIn } from "./foodName";
import type { Lexicon } from "./lexicon";
import { appLexicon, lexiconOf } from "./lexicons";
import { isAmountWord } from "./portions";
import { shownName } from "./shownName";
import type { Food, TypedName } from "./types";
import { slipsBetween } from "./typos";

export interface Searchable extends TypedName {
  words: readonly string[];
}

export const searchable = (names: readonly TypedName[]): Searchable[] =>
  names.map((typed) => ({ ...typed, words: appLexicon().searchWords(typed.name) }));

/** What counts against a match. A typo outweighs all the rest, so that names spelt as typed come first. */
const PENALTY = {
  unfinished: 1,
  insideWord: 2.5,
  /** For each letter that a compound has beyond those typed: Müsli comes before Müsliriegel. */
  untypedLetter: 0.05,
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

const SHORTEST_INSIDE_WORD = 4;

function penaltiesFor(typed: string, { hasCompounds }: Lexicon) {
  const penaltyOf = memoize((word: string) => penaltyFor(typed, word));
  const mayBeInside = hasCompounds && typed.length >= SHORTEST_INSIDE_WORD;
  return (word: string) => {
    const forLength = hasCompounds ? PENALTY.untypedLetter * Math.max(0, word.length - typed.length) : 0;
    if (mayBeInside && word.indexOf(typed) > 0) return PENALTY.insideWord + forLength;
    return typed[0] === word[0] ? penaltyOf(word) + forLength : Infinity;
  };
}

/** Those that hold every typed word, best first. Equals keep their order. */
function ranked<T extends Searchable>(
  typed: readonly string[],
  candidates: readonly T[],
  lexicon: Lexicon,
  handicap?: (one: T) => number,
) {
  const penalties = typed.map((word) => penaltiesFor(word, lexicon));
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
  ranked(appLexicon().searchWords(typed), candidates, appLexicon());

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
  (name === food.name || name === food.germanName ? 0 : PENALTY.otherName) +
  PENALTY.rareFood * Math.max(0, 1 - (recipeCounts.get(food.id) ?? 0) / RECIPES_OF_A_STAPLE);

/** Foods of the table, each once, for a name that may be unfinished or misspelt. */
export function searchFoods(typed: string) {
  const lexicon = appLexicon();
  return firstOfEach(ranked(lexicon.searchWords(typed), lexicon.names(), lexicon, handicapOf));
}

function otherMeaningsOf(words: readonly string[], { otherMeanings, spelt }: Lexicon) {
  const [, ids = ""] = rowsOf(otherMeanings).find(([name = ""]) => spelt(name).join() === words.join()) ?? [];
  return spaced(ids).map((id) => foodById(id)!);
}

/** What a finished name might stand for, beginning with its last word, which says what kind of thing it is. */
export function foodsLike(typed: TypedName) {
  const lexicon = lexiconOf(typed);
  const words = lexicon.spelt(typed.name).filter(isTelling).map(lexicon.withoutTypo);
  const isIn = (listed: string, word: string) => (lexicon.hasCompounds ? listed.includes(word) : listed === word);
  const holding = (some: string[]) => {
    const wanted = some.map((word) => (lexicon.hasCompounds ? lexicon.searchWords(word).join("") : word));
    const names = lexicon.names().filter((one) => wanted.every((word) => one.words.some((own) => isIn(own, word))));
    const isSameKind = ({ words }: Searchable) => words.at(-1)!.endsWith(wanted.at(-1)!);
    return ranked(wanted, names, lexicon, (one) => handicapOf(one) + (isSameKind(one) ? 0 : PENALTY.otherKind));
  };
  const meant = otherMeaningsOf(words, lexicon).map((food) => ({ name: shownName(food), food }));
  const [best = [], ...rest] = [words, ...words.toReversed().map((word) => [word])].map(holding);
  return firstOfEach([...best.slice(0, 1), ...meant, ...best, ...rest.flat()]);
}

const isTelling = (word: string) => /\p{L}{2}/u.test(word) && !isAmountWord(word) && word !== "and" && word !== "with";

/** Ways to finish what is being typed: the patient's own foods, and then the table's. */
export function completionsOf(typed: string, ownFoods: readonly Searchable[], count: number) {
  const inTable = searchFoods(typed)
    .slice(0, 2 * count)
    .map(({ name }) => ({ name, ...typedIn(appLexicon().language) }));
  const names: TypedName[] = [...searchAmong(typed, ownFoods).slice(0, count + 1), ...inTable];
  const seen = new Set([foodKey(typed)]);
  const isNew = ({ name }: TypedName) => !seen.has(foodKey(name)) && seen.add(foodKey(name));
  return names.filter(isNew).slice(0, count);
}
