import { explained, NOT_A_FOOD, UNLISTED_FOOD } from "./allergens";
import { recipeOf } from "./contents";
import { commaSeparated, FOOD_NAMES, phraseKey, spelt, termsOf } from "./lexicon";
import { rowsOf, spaced } from "./table";
import { ALLERGY_FILLERS, ALLERGY_WORDS, NOT_FOODS } from "./table/allergyWords";
import { GROUPS } from "./table/ingredients";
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

/** The food and its main ingredient all the way down, so cheddar means milk, and walnuts mean all tree nuts. */
function withMainIngredients(id: string): string[] {
  const main = recipeOf(id)?.usually[0];
  return main && recipeOf(main) ? [id, ...withMainIngredients(main)] : [id];
}

/** Stands among the ids for "pollen", "penicillin" or "none": it is understood, and rules out nothing. */
const NO_FOOD = "";

/** The last word of "kiwi fruit" or "sesame seeds" is no allergy of its own. */
const isGroup = (id: string) => spaced(GROUPS).includes(id);

const keyOf = (phrase: string) => phraseKey(spelt(phrase));

function buildMeanings() {
  return new Map<string, readonly string[]>([
    ...FOOD_NAMES.map(({ words, food }) => [phraseKey(words), withMainIngredients(food.id)] as const),
    ...commaSeparated(ALLERGY_FILLERS).map((phrase) => [keyOf(phrase), []] as const),
    ...commaSeparated(NOT_FOODS).map((phrase) => [keyOf(phrase), [NO_FOOD]] as const),
    ...rowsOf(ALLERGY_WORDS).flatMap(([ids = "", phrases = ""]) =>
      commaSeparated(phrases).map((phrase) => [keyOf(phrase), spaced(ids)] as const),
    ),
  ]);
}

// Most patients have no allergy, and never wait for this.
let meanings: ReturnType<typeof buildMeanings> | undefined;

const allMeanings = () => (meanings ??= buildMeanings());
const meaningOf = (words: readonly string[]) => allMeanings().get(phraseKey(words));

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
    const kind = termsOf([word])[0]!.is;
    if (found)
      ids.push(...found, ...(each.every((one) => one !== undefined) ? each.flat().filter((id) => !isGroup(id)) : []));
    else if (kind === "medicine" || kind === "medicineForm") ids.push(NO_FOOD);
    else if (kind === "unknown" && /\p{L}/u.test(word)) strangeWords.push(word);
    start += phrase.length;
  }
  return { ids, strangeWords };
}

const saidToBe = (allergy: string, meaning: string) => allergy.endsWith(explained("", meaning));

function withoutTypo(word: string) {
  const nearest = word.length >= LETTERS_FOR_A_SURE_TYPO ? nearestWord(word, allMeanings().keys()) : undefined;
  return nearest ?? word;
}

function read(allergy: string): Allergy {
  const [, own = allergy, bracket = ""] = /^(.*)\(([^()]*)\)$/s.exec(allergy) ?? [];
  const answered = saidToBe(allergy, NOT_A_FOOD) || saidToBe(allergy, UNLISTED_FOOD);
  const named = readWords(spelt(own));
  const explanation = readWords(answered ? [] : spelt(bracket));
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
