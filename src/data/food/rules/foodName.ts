import type { Locale } from "#language";
import type { TypedName } from "./types";

import pluralize from "pluralize";
import { memoize } from "../../memoize";

// Each of these is another thing in the singular: sweet potato, green tea, mint sauce, crisp lettuce, a med apple.
pluralize.addUncountableRule(/^(sweets|greens|mints|crisps|meds)$/i);

/** The same for singular and plural, also where the library guesses wrong: "daiquiris", "quiches", "cookies". */
const stemOf = memoize((word: string) =>
  (/.s$/.test(word) ? pluralize.singular(word) : word)
    .replace(/(..[aiu])s$|(ch|ss)e$/, "$1$2")
    .replace(/(.)(ie|y)$/, "$1i"),
);

/** Nine names in ten are such, and need none of the slower work. */
const ONLY_LETTERS = /^[a-z]+([ -][a-z]+)*$/i;

const WORD = /\d*[.,]?\d+(\/\d+)?|[\p{L}\p{M}]+|\p{Extended_Pictographic}|[%,+()]/gu;

/** Lower-case words without accents, numbers, and the marks `%,+()`. Every other mark that parts foods becomes a comma. */
export function tokensOf(text: string): string[] {
  if (ONLY_LETTERS.test(text)) return text.toLowerCase().split(/[ -]/);
  const plain = text
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\p{Default_Ignorable_Code_Point}'’`]/gu, "")
    .replaceAll("ß", "ss")
    .replaceAll("&", " and ")
    .replace(/\bw\/o\b/g, " without ")
    .replace(/\bw\//g, " with ")
    .replace(/[;:\n]|\s[-–]\s|(?<!\d)[/,]|[/,](?!\d)/g, " , ")
    .replaceAll("⁄", "/");
  return plain.match(WORD) ?? [];
}

/** The same, as English stems. */
export const wordsOf = (text: string) => tokensOf(text).map(stemOf);

/** What is kept of the language in which a name is typed. */
export const typedIn = (language: Locale): Pick<TypedName, "language"> => (language === "en" ? {} : { language });

/** A name as it reads inside a sentence. */
export const plainName = (name: string) => name.normalize("NFKC").trim().replace(/\s+/g, " ").toLowerCase();

/** The same for two names of one food: "Tomato soup" and "tomato soups". It is for comparing, and is never shown. */
export const foodKey = memoize((name: string) => wordsOf(name).join(" ") || plainName(name));
