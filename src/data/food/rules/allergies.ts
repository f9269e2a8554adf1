import { spaced } from "../table/cells";
import { isGroup } from "../table/ingredients";
import { explained, NO_FOOD, NOT_A_FOOD, UNLISTED_FOOD } from "./allergens";
import { ALLERGY_MEANINGS } from "./allergyMeanings.precomputed";
import { ENGLISH } from "./english";
import { tokensOf } from "./foodName";
import { readGermanAllergy } from "./german/allergies";
import { termsOf } from "./lexicon";
import { phraseKey, spelt } from "./spelling";
import { nearestWord } from "./typos";

export interface Allergy {
  /** The foods, ingredients and groups that it rules out. */
  ids: readonly string[];
  /** Its words that the table does not know. A name that holds one is ruled out too. */
  strangeWords: readonly string[];
  /** It is, or may be, to a food. */
  toFood: boolean;
  clear: boolean;
}

const LONGEST_PHRASE = 4;
/** Only a long word is taken for a typo unasked: a short one may be another language's word for something else. */
const LETTERS_FOR_A_SURE_TYPO = 7;
/** German, Dutch and the Nordic languages write "nut allergy" as one word. */
const JOINED_FILLER = /(allergi|allergien|unvertraglichkeit|intoleranz|intoleranti|intoleran)$/;

const meanings = new Map(ALLERGY_MEANINGS);

function meaningOf(words: readonly string[]) {
  const ids = meanings.get(phraseKey(words));
  return ids === undefined ? undefined : spaced(ids);
}

function readWords(words: readonly string[]) {
  const ids: string[] = [];
  const strangeWords: string[] = [];
  for (let start = 0; start < words.length;) {
    const phrase = words.slice(start, start + LONGEST_PHRASE);
    while (phrase.length > 1 && !meaningOf(phrase)) phrase.pop();
    const word = phrase[0]!;
    const found = meaningOf(phrase) ?? meaningOf(spelt(word.replace(JOINED_FILLER, "")));
    // People list allergies without commas, so "egg and milk" or "soy milk" rules out each food that it names.
    const each = phrase.map((one) => (one === "and" ? [] : meaningOf([one])));
    const kind = termsOf([word], ENGLISH)[0]!.is;
    if (found)
      // The last word of "kiwi fruit" or "sesame seeds" is no allergy of its own.
      ids.push(...found, ...(each.every((one) => one !== undefined) ? each.flat().filter((id) => !isGroup(id)) : []));
    else if (kind === "medicine" || kind === "medicineForm") ids.push(NO_FOOD);
    else if (kind === "unknown" && /\p{L}/u.test(word)) strangeWords.push(word);
    start += phrase.length;
  }
  return { ids, strangeWords };
}

/** An allergy holds in both languages, whichever the app is in. A word that no English food has may be German. */
function readText(text: string) {
  const [typed, words] = [tokensOf(text), spelt(text)];
  const english = readWords(words);
  const isStrange = (word: string) => english.strangeWords.includes(word);
  // "Eis" is no plural of "Ei".
  const isFalsePlural = (word: string, at: number) => word === `${words[at]}s` && !ENGLISH.isFamiliar(words[at]!);
  const foreign = typed.filter((word, at) => isStrange(words[at]!) || isFalsePlural(word, at));
  const german = readGermanAllergy(typed, foreign);
  return {
    ids: [...english.ids, ...german.ids],
    strangeWords: words.filter((word, at) => isStrange(word) && !german.understood.has(typed[at]!)),
  };
}

const saidToBe = (allergy: string, meaning: string) => allergy.endsWith(explained("", meaning));

function withoutTypo(word: string) {
  const nearest = word.length >= LETTERS_FOR_A_SURE_TYPO ? nearestWord(word, meanings.keys()) : undefined;
  return nearest ?? word;
}

function read(allergy: string): Allergy {
  const [, own = allergy, bracket = ""] = /^(.*)\(([^()]*)\)$/s.exec(allergy) ?? [];
  const answered = saidToBe(allergy, NOT_A_FOOD) || saidToBe(allergy, UNLISTED_FOOD);
  const named = readText(own);
  const explanation = readText(answered ? "" : bracket);
  const strangeWords = [...named.strangeWords, ...explanation.strangeWords];
  const mended = readWords(strangeWords.map(withoutTypo));
  const understood = [...named.ids, ...explanation.ids, ...mended.ids];
  const ids = understood.filter((id) => id !== NO_FOOD);
  const isExplained =
    answered || (explanation.ids.some((id) => id !== NO_FOOD) && explanation.strangeWords.length === 0);
  const clear = isExplained || (mended.strangeWords.length === 0 && (understood.length > 0 || !/\p{L}/u.test(allergy)));
  return { ids, strangeWords, clear, toFood: ids.length > 0 || !clear || saidToBe(allergy, UNLISTED_FOOD) };
}

const allergyByText = new Map<string, Allergy>();

/** What one entry of a history's allergies means: "allergic to nuts", "lactose intolerant", "Nüsse", "penicillin". */
export function readAllergy(allergy: string) {
  if (!allergyByText.has(allergy)) allergyByText.set(allergy, read(allergy.trim()));
  return allergyByText.get(allergy)!;
}

/** Those that the patient is asked about. Until she has answered, no food is suggested. */
export const unclearAllergies = (allergies: readonly string[]) => allergies.filter((one) => !readAllergy(one).clear);
