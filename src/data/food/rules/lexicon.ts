import { FOODS } from "../table/foods";
import { GENERIC_ENDINGS, LONGEST_PHRASE, NAME_WORDS, SENSES, VOCABULARY, type ListName } from "./phrases.precomputed";
import { isAmountWord } from "./portions";
import { phraseKey } from "./spelling";
import type { Food } from "./types";
import { nearestWord } from "./typos";

/** "unlisted" is a name of which the patient has said that it is none of the table's foods. */
export type Sense =
  { is: "food"; food: Food; ambiguous: boolean } | { is: ListName | "amount" | "unknown" | "unlisted" };

/** One word, or several that belong together, and what they stand for. */
export type Term = Sense & { words: readonly string[] };

export const FOOD_NAMES: { name: string; words: readonly string[]; food: Food }[] = [];
for (const food of FOODS) {
  for (const name of food.names) FOOD_NAMES.push({ name, words: NAME_WORDS[FOOD_NAMES.length]!, food });
}

const senses = new Map<string, number | ListName>(SENSES);
const vocabulary = new Set(VOCABULARY);
const genericEnding = new RegExp(`.(${GENERIC_ENDINGS})$`);

function listedSense(words: readonly string[]): Sense | undefined {
  const sense = senses.get(phraseKey(words));
  if (typeof sense !== "number") return sense && { is: sense };
  const { name, food, words: listed } = FOOD_NAMES[sense]!;
  // Spaces do not matter in a name, but "jam on" is no jamón.
  if (words.length > listed.length && words.some((word) => senses.get(word) === "joiner")) return undefined;
  return { is: "food", food, ambiguous: food.ambiguousNames.includes(name) };
}

function senseOf(words: readonly string[]): Sense | undefined {
  const listed = listedSense(words);
  if (listed || words.length > 1) return listed;
  if (isAmountWord(words[0]!)) return { is: "amount" };
  return { is: genericEnding.test(words[0]!) ? "medicine" : "unknown" };
}

const costOf = (sense: Sense) => (sense.is === "unknown" ? 3 : 1);

/** A patient's own meanings, by their words with spaces between. They hold before the table's. */
export function ownPhrases(senses: ReadonlyMap<string, Sense>) {
  return { senses, longest: Math.max(LONGEST_PHRASE, ...Array.from(senses.keys(), (key) => key.split(" ").length)) };
}

export type OwnPhrases = ReturnType<typeof ownPhrases>;

const NO_PHRASES = ownPhrases(new Map());

/** The reading with the fewest terms and unknown words. Of two such, the one whose last term is longer. */
export function termsOf(words: readonly string[], own = NO_PHRASES): Term[] {
  const best = [{ cost: 0, terms: [] as Term[] }];
  for (let end = 1; end <= words.length; end++) {
    for (let start = Math.max(0, end - own.longest); start < end; start++) {
      const phrase = words.slice(start, end);
      const sense = (own.senses.size > 0 && own.senses.get(phrase.join(" "))) || senseOf(phrase);
      if (!sense) continue;
      const cost = best[start]!.cost + costOf(sense);
      if (cost < (best[end]?.cost ?? Infinity))
        best[end] = { cost, terms: [...best[start]!.terms, { ...sense, words: phrase }] };
    }
  }
  return best.at(-1)!.terms;
}

/** The food that has just these words in one of its names: "yoghurt Greek". */
export function foodInAnyOrder(words: readonly string[]): Term | undefined {
  if (!words.every(isFamiliar)) return undefined;
  const holdsJustThese = (own: readonly string[]) =>
    own.length === words.length &&
    words.every((word) => own.includes(word)) &&
    own.every((word) => words.includes(word));
  const found = FOOD_NAMES.find((one) => holdsJustThese(one.words));
  const sense = found && listedSense(found.words);
  return sense && { ...sense, words };
}

/** Whether the word occurs in any name or list, as "wholemeal" and "brown" do. */
export const isFamiliar = (word: string) => vocabulary.has(word) || isAmountWord(word);

const SHORTEST_MISSPELT_MEDICINE = 7;

/** A short brand is too near to ordinary words: "total" is no slip for "Togal". */
const respellings = VOCABULARY.filter(
  (word) => word.length >= SHORTEST_MISSPELT_MEDICINE || senses.get(word) !== "medicine",
);

export const withoutTypo = (word: string) => (isFamiliar(word) ? word : (nearestWord(word, respellings) ?? word));
