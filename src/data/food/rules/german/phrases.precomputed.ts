import { commaSeparated } from "../../table/cells";
import { GERMAN_NAMES } from "../../table/german/names";
import * as WORDS from "../../table/german/words";
import type { ListName } from "../phrases.precomputed";
import { keysOf, linkedWords, translated } from "./spelling";

const LISTS = {
  harmless: [WORDS.HARMLESS, WORDS.HARMLESS_PARTS].join(","),
  negation: WORDS.NEGATIONS,
  free: "frei",
  withoutSugar: WORDS.WITHOUT_SUGAR,
  vegan: WORDS.VEGAN,
  vegetarian: WORDS.VEGETARIAN,
  medicineForm: WORDS.MEDICINE_FORMS,
} satisfies Partial<Record<ListName, string>>;

/** Such a noun has no other form but with an "n" or "s", and its stem is another word: Helles, Wiener, Kräuter. */
const isUnchanging = (name: string) => /^\S+e[rs]$/.test(name);

/** A name and its two keys. */
function toPhrase(name: string, hasOtherForms = true) {
  const { exact, loose } = keysOf(linkedWords(name).map(translated));
  return [name, exact, hasOtherForms ? loose : ""] as const;
}

/** Each food's id, its names with their keys, and those that are ambiguous. */
export const FOOD_PHRASES = Array.from(
  GERMAN_NAMES,
  ([id, { names, ambiguousNames }]) =>
    [id, names.map((name) => toPhrase(name, !isUnchanging(name))), ambiguousNames] as const,
);

export const LIST_PHRASES = Object.entries(LISTS).map(
  ([list, entries]) => [list as ListName, commaSeparated(entries).map((entry) => toPhrase(entry))] as const,
);
