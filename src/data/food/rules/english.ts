import { FOODS } from "../table/foods";
import { OTHER_MEANINGS } from "../table/words";
import type { FoodName, Lexicon, Sense } from "./lexicon";
import { NAME_WORDS, SENSES, VOCABULARY, type ListName } from "./phrases.precomputed";
import { isAmountWord } from "./portions";
import { phraseKey, spelt } from "./spelling";
import { nearestWord } from "./typos";

const names: FoodName[] = [];
for (const food of FOODS) {
  for (const name of food.names) names.push({ name, words: NAME_WORDS[names.length]!, food });
}

const senses = new Map<string, number | ListName>(SENSES);
const vocabulary = new Set(VOCABULARY);

function listedSense(words: readonly string[]): Sense | undefined {
  const sense = senses.get(phraseKey(words));
  if (typeof sense !== "number") return sense && { is: sense };
  const { name, food, words: listed } = names[sense]!;
  // Spaces do not matter in a name, but "jam on" is no jamón.
  if (words.length > listed.length && words.some((word) => senses.get(word) === "joiner")) return undefined;
  return { is: "food", food, ambiguous: food.ambiguousNames.includes(name) };
}

const isFamiliar = (word: string) => vocabulary.has(word) || isAmountWord(word);

const SHORTEST_MISSPELT_MEDICINE = 7;

/** A short brand is too near to ordinary words: "total" is no slip for "Togal". */
const respellings = VOCABULARY.filter(
  (word) => word.length >= SHORTEST_MISSPELT_MEDICINE || senses.get(word) !== "medicine",
);

export const ENGLISH: Lexicon = {
  language: "en",
  spelt,
  searchWords: spelt,
  // Its words are spelt as their stems.
  stemOf: (word) => word,
  listedSense,
  isFamiliar,
  withoutTypo: (word) => (isFamiliar(word) ? word : (nearestWord(word, respellings) ?? word)),
  names: () => names,
  otherMeanings: OTHER_MEANINGS,
  hasCompounds: false,
};
