import pluralize from "pluralize";
import foodWords from "./foodWords.json";
import type { DietType } from "./vocabulary";

export interface Restrictions {
  allergies: readonly string[];
  dietType: DietType;
}

interface WordList {
  words: string[];
  except: string[];
}

// "Sweets" must not match "sweet potato", and a cookie is no "cooky".
pluralize.addUncountableRule("sweets");
pluralize.addSingularRule(/(cook|brown|blond|smooth|slush|vegg|twink)ies$/i, "$1ie");
pluralize.addSingularRule(/(mouss|quich|brioch)es$/i, "$1e");

/** Lower-case singular words without accents or punctuation. */
function wordsOf(text: string) {
  const plain = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]s\b/g, "")
    .replaceAll("&", " and ");
  return (plain.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).map((word) => pluralize.singular(word));
}

/** Spaces at both ends make `includes` match whole words only: "ginger" is no gin. */
const phraseOf = (text: string) => ` ${wordsOf(text).join(" ")} `;

const listPhrases = new Map<string[], string[]>();

function phrasesOf(list: string[]) {
  if (!listPhrases.has(list)) listPhrases.set(list, list.map(phraseOf));
  return listPhrases.get(list)!;
}

const holdsAny = (phrase: string, list: string[]) => phrasesOf(list).some((entry) => phrase.includes(entry));

function matches(phrase: string, { words, except }: WordList) {
  const rest = phrasesOf(except).reduce((left, harmless) => left.replaceAll(harmless, " - "), phrase);
  return holdsAny(rest, words);
}

const { meat, fish, shellfish, dairy, egg } = foodWords.families;

const AGAINST_DIET: Record<DietType, WordList[]> = {
  omnivore: [],
  pescatarian: [meat],
  vegetarian: [meat, fish, shellfish],
  vegan: [meat, fish, shellfish, dairy, egg],
};

/** What is left of a name once its plant-based parts, such as "veggie burger" or "vegan cheese", are taken out. */
function withoutPlantBased(phrase: string) {
  return phrasesOf(foodWords.plantBased).reduce((left, marker) => {
    const isDish = matches(marker, meat) && !marker.includes("free");
    return left.replace(new RegExp(isDish ? marker : `${marker}\\S+ `, "g"), " - ");
  }, phrase);
}

/** Chinese, Japanese and Thai put no spaces between words, so there a part of a word must count. */
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u;

function holdsAllergen(phrase: string, allergy: string) {
  const named = wordsOf(allergy).filter((word) => !holdsAny(` ${word} `, foodWords.allergyFillers));
  const families = Object.values(foodWords.families);
  return named.some(
    (word) =>
      phrase.includes(UNSPACED_SCRIPT.test(word) ? word : ` ${word} `) ||
      families.some((family) => holdsAny(` ${word} `, family.namedBy) && matches(phrase, family)),
  );
}

export function mayPrefer(food: string, { allergies, dietType }: Restrictions) {
  const phrase = phraseOf(food);
  const animalParts = withoutPlantBased(phrase);
  return !(
    Object.values(foodWords.neverPrefer).some((list) => matches(phrase, list)) ||
    AGAINST_DIET[dietType].some((list) => matches(animalParts, list)) ||
    allergies.some((allergy) => holdsAllergen(phrase, allergy))
  );
}

/** Anything but plain water: "a glass of sparkling water" is water, "coconut water" is not. */
export function mayLimit(food: string) {
  const words = wordsOf(food.replace(/\b\d+([.,]\d+)?/g, " ")).map((word) => ` ${word} `);
  const named = words.filter((word) => !holdsAny(word, foodWords.waterQualifiers));
  return named.length === 0 || !named.every((word) => holdsAny(word, foodWords.water));
}
