import pluralize from "pluralize";
import type { DietType } from "../schema/vocabulary";
import foodWords from "./foodWords.json";

export interface Restrictions {
  allergies: readonly string[];
  dietType: DietType;
}

interface WordList {
  words: string[];
  except: string[];
}

// "Sweets" must not match "sweet potato", nor "meds" a "med apple".
pluralize.addUncountableRule(/^(sweets|meds)$/i);

/** The same for singular and plural, also where the library guesses wrong: "daiquiris", "quiches", "cookies". */
const stemOf = (word: string) =>
  pluralize
    .singular(word)
    .replace(/([aiu])s$|(ch|ss)e$/, "$1$2")
    .replace(/(ie|y)$/, "i");

/** Stands between words that must not be read as one phrase: "oats, milk" is no oat milk. */
const BREAK = ",";

/** Lower-case stems without accents, and the breaks between them. A number or an emoji is a word of its own. */
function wordsOf(text: string) {
  const plain = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\p{Default_Ignorable_Code_Point}]|['’]s\b/gu, "")
    .replaceAll("&", " and ")
    .replace(/[;+/\n]|\s-\s/g, BREAK);
  const words = plain.match(/[\p{L}\p{M}]+|\p{N}+|\p{Extended_Pictographic}|,/gu) ?? [];
  return words.map(stemOf);
}

/** Spaces at both ends make `includes` match whole words only: "ginger" is no gin. */
const phraseOf = (text: string) => ` ${wordsOf(text).join(" ")} `;

const listPhrases = new Map<string[], string[]>();

function phrasesOf(list: string[]) {
  if (!listPhrases.has(list)) listPhrases.set(list, list.map(phraseOf));
  return listPhrases.get(list)!;
}

const holdsAny = (phrase: string, list: string[]) => phrasesOf(list).some((entry) => phrase.includes(entry));

/** Repeats because two neighbours share the space between them, so one pass finds only every other one. */
function without(phrase: string, list: string[]): string {
  const found = phrasesOf(list).find((entry) => phrase.includes(entry));
  return found ? without(phrase.replaceAll(found, ` ${BREAK} `), list) : phrase;
}

const matches = (phrase: string, { words, except }: WordList) => holdsAny(without(phrase, except), words);

const { meat, fish, shellfish, dairy, egg } = foodWords.families;

const AGAINST_DIET: Record<DietType, (WordList & { imitatedBy: string[] })[]> = {
  omnivore: [],
  pescatarian: [meat],
  vegetarian: [meat, fish, shellfish],
  vegan: [meat, fish, shellfish, dairy, egg],
};

/** "Vegan cheese" is no cheese. Each family has its own markers, since a "meatless pizza" still has cheese on it. */
const withoutImitations = (phrase: string, markers: string[]) =>
  phrasesOf(markers).reduce((left, marker) => left.replace(new RegExp(`${marker}\\S+`, "g"), ` ${BREAK}`), phrase);

/** Chinese, Japanese and Thai put no spaces between words, so there a part of a word must count. */
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

/** An allergen this long also counts at the start of a word ("almondmilk"). A shorter one would block "eggplant". */
const LETTERS_FOR_A_COMPOUND = 6;

/** The words, and each pair of them joined: people write both "blue berries" and "blueberries". */
const spellingsOf = (words: string[]) => [...words, ...words.slice(1).map((word, index) => words[index] + word)];

function namesAllergen(word: string, allergen: string) {
  if (UNSPACED_SCRIPT.test(allergen)) return word.includes(allergen);
  return allergen.length >= LETTERS_FOR_A_COMPOUND ? word.startsWith(allergen) : word === allergen;
}

/** Errs towards blocking, "gluten-free bread" included: a missed tip costs little, and a name is no ingredient list. */
function holdsAllergen(phrase: string, allergy: string) {
  const allergyPhrase = phraseOf(allergy);
  const named = without(allergyPhrase, foodWords.allergyFillers).match(/[^\s,\p{N}]+/gu) ?? [];
  const allergens = spellingsOf(named);
  return (
    spellingsOf(phrase.trim().split(" ")).some((word) => allergens.some((one) => namesAllergen(word, one))) ||
    Object.values(foodWords.families).some(
      (family) => holdsAny(allergyPhrase, family.namedBy) && matches(phrase, family),
    )
  );
}

export function mayPrefer(food: string, { allergies, dietType }: Restrictions) {
  const phrase = phraseOf(food);
  return !(
    Object.values(foodWords.neverPrefer).some((list) => matches(phrase, list)) ||
    AGAINST_DIET[dietType].some((family) => matches(withoutImitations(phrase, family.imitatedBy), family)) ||
    allergies.some((allergy) => holdsAllergen(phrase, allergy))
  );
}

/** Anything but plain water: "a glass of sparkling water" is water, "coconut water" is not. */
export function mayLimit(food: string) {
  const phrase = phraseOf(food);
  const rest = without(without(phrase, foodWords.water), foodWords.waterQualifiers);
  return !holdsAny(phrase, foodWords.water) || /[^\s,\p{N}]/u.test(rest);
}
