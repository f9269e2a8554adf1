import { memoize } from "../../../memoize";
import { commaSeparated, rowsOf } from "../../table/cells";
import { IN_ENGLISH, VARIANTS } from "../../table/german/words";
import { tokensOf, wordsOf } from "../foodName";
import { isAmountWord } from "../portions";
import { LINK } from "../spelling";

/** "Müsli", "Muesli" and "Musli" are one word. Both sides of a comparison lose the "e", so "Sauerkraut" may as well. */
const withoutUmlauts = (word: string) => word.replace(/([aou])e(?!i)/g, "$1");

const variants = rowsOf(VARIANTS);
const variant = new RegExp(variants.map(([, others = ""]) => `(${commaSeparated(others).join("|")})`).join("|"), "g");
const usual = (_found: string, ...groups: unknown[]) => variants[groups.findIndex(Boolean)]![0]!;

/** The same for all spellings of a word, and for its regional variants. */
const keyOf = (word: string) => withoutUmlauts(word).replace(variant, usual);

/** Without the ending of a plural or a case. An "s" stays, as Eis is no plural of Ei. */
const withoutEnding = (key: string) => key.replace(/(?<=.{3})(e[mnrs]?|ern|(?<=[lr])n)$/, "");

export const stemOf = memoize((word: string) => withoutEnding(keyOf(word)));

const english = new Map(
  rowsOf(IN_ENGLISH).flatMap(([meaning = "", words = ""]) =>
    commaSeparated(words).map((word) => [stemOf(tokensOf(word)[0]!), wordsOf(meaning)[0]!] as const),
  ),
);

/** An amount or a joiner as its English word, and any other word as it is. */
export const translated = (word: string) => english.get(stemOf(word)) ?? wordsOf(word).find(isAmountWord) ?? word;

/** "1.000" is a thousand, "ein paar Nüsse" are no pair, and the eggs that a Rührei is made of are its amount, not a second food. */
const plainly = (text: string) =>
  text
    .replace(/\b([1-9])\.(?=\d{3}(?!\d))/g, "$1")
    .replace(/\bein paar\b|\bein\p{L}* (?=halb|viertel)/giu, "")
    .replace(/(r(?:ü|ue?)hrei) (?:aus|von) (\S+) ei(?:ern?)?\b/giu, "$2 $1");

/** The words of a text, with a link for each hyphen between two of them. */
export const linkedWords = (text: string) =>
  plainly(text)
    .split(/(?<=\p{L})-(?=\p{L})/u)
    .flatMap((part, index) => [...(index > 0 ? [LINK] : []), ...tokensOf(part)]);

/** For words that may be unfinished, and so are neither split nor translated. */
export const searchWords = (text: string) => tokensOf(text).map(withoutUmlauts);

/** What a phrase is listed under: as it is spelt, and whatever the endings of its words. */
export function keysOf(phrase: readonly string[]) {
  const words = phrase.filter((word) => word !== LINK).map((word) => (word === "with" ? "and" : word));
  const exact = keyOf(words.join(""));
  const isOneWord = words.length === 1 || phrase.length === 2 * words.length - 1;
  return { exact, loose: isOneWord ? withoutEnding(exact) : words.map(stemOf).join(" ") };
}
