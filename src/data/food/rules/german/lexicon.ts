import { memoize } from "../../../memoize";
import { commaSeparated } from "../../table/cells";
import { foodById } from "../../table/foods";
import { ALSO_ADJECTIVES, AMOUNT_PARTS, HARMLESS_PARTS, OTHER_MEANINGS } from "../../table/german/words";
import { ENGLISH } from "../english";
import type { Lexicon, Sense } from "../lexicon";
import { LINK } from "../spelling";
import { nearestWord } from "../typos";
import { knownParts, splitCompound, type PartOf } from "./compounds";
import { FOOD_PHRASES, LIST_PHRASES } from "./phrases.precomputed";
import { keysOf, linkedWords, searchWords, stemOf, translated } from "./spelling";

/** Built at its first use, which an English diary may never come to. */
export const lazily = <T>(build: () => T) => memoize<void, [], T>(build);

const senses = lazily(() => {
  const [exact, loose] = [new Map<string, Sense>(), new Map<string, Sense>()];
  for (const [id, phrases, ambiguous] of FOOD_PHRASES) {
    for (const [name, exactKey, looseKey] of phrases) {
      const sense = { is: "food", food: foodById(id)!, ambiguous: ambiguous.includes(name) } as const;
      if (!exact.has(exactKey)) exact.set(exactKey, sense);
      if (!loose.has(looseKey)) loose.set(looseKey, sense);
    }
  }
  for (const [is, phrases] of LIST_PHRASES) {
    for (const [, exactKey, looseKey] of phrases) {
      exact.set(exactKey, { is });
      loose.set(looseKey, { is });
    }
  }
  loose.delete("");
  return { exact, loose };
});

const names = lazily(() =>
  FOOD_PHRASES.flatMap(([id, phrases]) =>
    phrases.map(([name]) => ({ name, words: searchWords(name), food: foodById(id)! })),
  ),
);

const vocabulary = lazily(() => {
  const listed = LIST_PHRASES.flatMap(([, phrases]) => phrases.flatMap(([entry]) => searchWords(entry)));
  return [...new Set([...names().flatMap(({ words }) => words), ...listed])];
});

/** The words that stand only in longer names, as "gefüllt" does. */
const stemsInPhrases = lazily(
  () => new Set([...senses().loose.keys()].flatMap((key) => (key.includes(" ") ? key.split(" ") : []))),
);

/** Süppchen, Supperl, Süppli. */
const DIMINUTIVE = /(?<=.{4})(chen|lein|erl|e?li)$/;

/** `asIs` is asked before any ending is taken off: "beer" is no stem of Beeren. */
function senseAmongGerman(words: readonly string[], asIs?: () => Sense | undefined) {
  const { exact, loose } = senses();
  const keys = keysOf(words);
  return (
    exact.get(keys.exact) ??
    asIs?.() ??
    exact.get(keys.exact.replace(/(?<=.{3})[ns]$/, "")) ??
    loose.get(keys.loose) ??
    loose.get(keys.exact.replace(DIMINUTIVE, ""))
  );
}

export const germanSense = (words: readonly string[]) => senseAmongGerman(words);

const inEnglish = memoize((word: string) => ENGLISH.spelt(word));

const adjectives = commaSeparated(ALSO_ADJECTIVES).flatMap(searchWords);

/** It stays a guess, as "Hamburger Pommes" may be a list. */
function afterAdjective([first = "", ...rest]: readonly string[]): Sense | undefined {
  const isAdjective = rest.length > 0 && rest[0] !== LINK && adjectives.includes(searchWords(first).join());
  const sense = isAdjective ? germanSense(rest) : undefined;
  return sense?.is === "food" ? { ...sense, ambiguous: true } : undefined;
}

const listedSense = (words: readonly string[]) =>
  senseAmongGerman(words, () => ENGLISH.listedSense(words.flatMap(inEnglish))) ?? afterAdjective(words);

const otherParts = lazily(
  () => new Set(commaSeparated(`${HARMLESS_PARTS},${AMOUNT_PARTS}`).flatMap(searchWords).map(stemOf)),
);

const partOf: PartOf = (letters) => {
  const is = germanSense([letters])?.is;
  if (is === "food" || is === "medicineForm") return "head";
  const isPart = is === "free" || is === "vegetarian" || otherParts().has(stemOf(letters));
  return isPart ? "part" : undefined;
};

const standsAlone = (word: string) =>
  word === LINK || germanSense([word]) !== undefined || inEnglish(word).every(ENGLISH.isFamiliar);

const isFamiliar = (word: string) => standsAlone(word) || stemsInPhrases().has(stemOf(word));

const toWords = memoize((word: string) => {
  const isWhole = standsAlone(word) || translated(word) !== word || (isFamiliar(word) && !knownParts(word, partOf));
  return (isWhole ? [word] : splitCompound(word, partOf)).map(translated);
});

/** German first. What it lacks is read as English, as are "Overnight Oats" and the names of medicines. */
export const GERMAN: Lexicon = {
  language: "de",
  spelt: (text) => linkedWords(text).flatMap((word) => toWords(word)),
  searchWords,
  stemOf,
  listedSense,
  isFamiliar,
  withoutTypo: (word) => (isFamiliar(word) ? word : (nearestWord(word, vocabulary()) ?? ENGLISH.withoutTypo(word))),
  names,
  otherMeanings: OTHER_MEANINGS,
  hasCompounds: true,
};
