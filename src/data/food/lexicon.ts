import { wordsOf } from "./foodName";
import { isAmountWord } from "./portions";
import { FOODS, spaced } from "./table";
import { DOSE_UNITS, GENERIC_ENDING, MEDICINE_FORMS, MEDICINES } from "./table/medicines";
import { HARMLESS, JOINERS, NEGATIONS, SPELLINGS, VEGAN, VEGETARIAN, WITHOUT_SUGAR } from "./table/words";
import type { Food } from "./types";
import { nearestWord } from "./typos";

const LISTS = {
  harmless: HARMLESS,
  joiner: JOINERS,
  negation: NEGATIONS,
  free: "free",
  withoutSugar: WITHOUT_SUGAR,
  vegan: VEGAN,
  vegetarian: VEGETARIAN,
  medicine: `${MEDICINES},${DOSE_UNITS}`,
  medicineForm: MEDICINE_FORMS,
};

type Sense = { is: "food"; food: Food; ambiguous: boolean } | { is: keyof typeof LISTS | "amount" | "unknown" };

/** One word, or several that belong together, and what they stand for. */
export type Term = Sense & { words: readonly string[] };

export const commaSeparated = (list: string) => list.split(",").map((entry) => entry.trim());

const spellings = new Map(commaSeparated(SPELLINGS).map((pair) => spaced(pair).flatMap(wordsOf) as [string, string]));

/** The words of a text, each in the table's spelling. */
export const spelt = (text: string) => wordsOf(text).map((word) => spellings.get(word) ?? word);

/** Without spaces, as people write both "corn flakes" and "cornflakes". "Mac with cheese" is "mac and cheese". */
export const phraseKey = (words: readonly string[]) => words.map((word) => (word === "with" ? "and" : word)).join("");

const phrases = new Map<string, Sense>();
const vocabulary = new Set<string>();
let longestPhrase = 1;

function learn(words: readonly string[], sense: Sense) {
  phrases.set(phraseKey(words), sense);
  for (const word of words) vocabulary.add(word);
  longestPhrase = Math.max(longestPhrase, words.length);
}

export const FOOD_NAMES = FOODS.flatMap((food) => food.names.map((name) => ({ name, words: spelt(name), food })));

for (const { name, words, food } of FOOD_NAMES) {
  learn(words, { is: "food", food, ambiguous: food.ambiguousNames.includes(name) });
}
for (const [is, list] of Object.entries(LISTS)) {
  for (const phrase of commaSeparated(list)) learn(spelt(phrase), { is: is as keyof typeof LISTS });
}

function senseOf(words: readonly string[]): Sense | undefined {
  const listed = phrases.get(phraseKey(words));
  if (listed || words.length > 1) return listed;
  if (isAmountWord(words[0]!)) return { is: "amount" };
  return { is: GENERIC_ENDING.test(words[0]!) ? "medicine" : "unknown" };
}

const costOf = (sense: Sense) => (sense.is === "unknown" ? 3 : 1);

/** The reading with the fewest terms and unknown words. Of two such, the one whose last term is longer. */
export function termsOf(words: readonly string[]): Term[] {
  const best = [{ cost: 0, terms: [] as Term[] }];
  for (let end = 1; end <= words.length; end++) {
    for (let start = Math.max(0, end - longestPhrase); start < end; start++) {
      const phrase = words.slice(start, end);
      const sense = senseOf(phrase);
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
  const sense = found && phrases.get(phraseKey(found.words));
  return sense && { ...sense, words };
}

/** Whether the word occurs in any name or list, as "wholemeal" and "brown" do. */
export const isFamiliar = (word: string) => vocabulary.has(word) || isAmountWord(word);

export const withoutTypo = (word: string) => (isFamiliar(word) ? word : (nearestWord(word, vocabulary) ?? word));
