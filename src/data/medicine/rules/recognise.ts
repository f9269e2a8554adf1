import { distance } from "fastest-levenshtein";
import { MEDICINE_CLASSES, type MedicineClass } from "../../schema/headacheVocabulary";
import { CAFFEINE, DESCRIPTIONS, JOINERS, NEGATIONS } from "./descriptions";
import { ENDINGS, NAMES, PREVENTIVES_AND_SUPPLEMENTS } from "./names";
import { classByNumbers } from "./numbers";

type Sense = MedicineClass | "caffeine" | "description" | "joiner" | "negation" | "unlisted";

const LONGEST_NAME_WORDS = 6;
/** Shorter names of different medicines can be one letter apart. */
const LETTERS_FOR_A_SLIP = 7;

/** What a name can hold beside a class, and still be counted under it. */
const COMPANIONS: Partial<Record<MedicineClass, Sense[]>> = {
  triptan: ["simple", "caffeine", "other", "unknown", "unlisted"],
  ergot: ["simple", "caffeine", "other", "unlisted"],
  combination: ["simple", "opioid", "caffeine", "other", "unknown"],
  gepant: ["other"],
  ditan: ["other"],
};

const wordsOf = (text: string): string[] =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, "")
    .replaceAll("&", " and ")
    .match(/\p{L}+|\d+|\+/gu) ?? [];

/** The same for "co codamol" and "Co-codamol", "Migräne" and "Migraene", "codeine" and "Codein". */
const keyOf = (words: string[]) => words.map((word) => word.replace(/(?<=a)e|(?<=\p{L}{4})e$/gu, "")).join("");

const keyed = (sense: Sense, names: string[]) => names.map((name) => [keyOf(wordsOf(name)), sense] as const);

const substances = [...MEDICINE_CLASSES.flatMap((one) => keyed(one, NAMES[one])), ...keyed("caffeine", CAFFEINE)];
const senses = new Map([
  ...substances,
  ...keyed("description", DESCRIPTIONS),
  ...keyed("joiner", JOINERS),
  ...keyed("negation", NEGATIONS),
]);

/** By its ending, as a name run together with its maker's ("IbuHexal"), or as a slip for names of one class. */
function senseOfUnlisted(word: string): Sense {
  if (/^\d+$/.test(word)) return "description";
  const byEnding = MEDICINE_CLASSES.find((one) => ENDINGS[one] && new RegExp(`.(${ENDINGS[one]})$`).test(word));
  const key = keyOf([word]);
  const isMeant = ([name]: (typeof substances)[number]) =>
    (key.startsWith(name) && key.length > name.length + 2 && senses.get(key.slice(name.length)) === "description") ||
    (name.length >= LETTERS_FOR_A_SLIP && name[0] === key[0] && distance(key, name) === 1);
  const [meant = "unlisted", rival] = new Set(substances.filter(isMeant).map(([, sense]) => sense));
  return byEnding ?? (rival ? "unlisted" : meant);
}

function sensesIn(words: string[]) {
  const found: Sense[] = [];
  for (let start = 0, length; start < words.length; start += length) {
    const listed = (count: number) => senses.get(keyOf(words.slice(start, start + count)));
    length = Math.min(LONGEST_NAME_WORDS, words.length - start);
    while (length > 1 && !listed(length)) length -= 1;
    found.push(listed(length) ?? senseOfUnlisted(words[start]!));
  }
  return found.filter((sense) => sense !== "description");
}

/**
 * The class that a typed name is counted under. A wrong class is worse than a question, so a painkiller's is "unknown"
 * unless every word is understood: "Advil PM" and "Nurofen +" need not be what "Advil" and "Nurofen" are.
 */
export function recogniseMedicine(name: string): MedicineClass {
  const found = sensesIn(wordsOf(name.replace(/\bno\W*(?=\d)|\bnr\b|\bnumber\b/gi, "#")));
  const held = new Set(found.filter((sense) => sense !== "joiner"));
  const holdsOnly = (...allowed: Sense[]) => [...held].every((sense) => allowed.includes(sense));
  if (held.size === 0 || held.has("negation")) return "unknown";

  const leading = MEDICINE_CLASSES.find((one) => held.has(one) && COMPANIONS[one]);
  if (leading) return holdsOnly(leading, ...COMPANIONS[leading]!) ? leading : "unknown";
  if (held.size > 1) return holdsOnly("simple", "opioid", "caffeine") ? "combination" : "unknown";
  if (found.at(-1) === "joiner") return "unknown";
  if (held.has("simple")) return classByNumbers(name);
  // "Hydrocodone 5/325" has paracetamol in it.
  if (held.has("opioid")) return /\/\s*(300|325|500)\b/.test(name) ? "combination" : "opioid";
  return held.has("other") ? "other" : "unknown";
}

const dailyKeys = new Set(PREVENTIVES_AND_SUPPLEMENTS.map((name) => keyOf(wordsOf(name))));

export const isPreventiveOrSupplement = (name: string) =>
  wordsOf(name).some((word) => dailyKeys.has(keyOf([word]))) && recogniseMedicine(name) === "other";
