import { ALLERGY_FILLERS, ALLERGY_WORDS, NOT_FOODS } from "../table/allergyWords";
import { commaSeparated, rowsOf } from "../table/cells";
import { NO_FOOD } from "./allergens";
import { withMainIngredients } from "./contents";
import { ENGLISH } from "./english";
import { phraseKey, spelt } from "./spelling";

const keyOf = (phrase: string) => phraseKey(spelt(phrase));

/** The ids that each phrase rules out, with spaces between them. Of two phrases that are alike, the later holds. */
export const ALLERGY_MEANINGS: (readonly [key: string, ids: string])[] = [
  ...ENGLISH.names().map(({ words, food }) => [phraseKey(words), withMainIngredients(food.id).join(" ")] as const),
  ...commaSeparated(ALLERGY_FILLERS).map((phrase) => [keyOf(phrase), ""] as const),
  ...commaSeparated(NOT_FOODS).map((phrase) => [keyOf(phrase), NO_FOOD] as const),
  ...rowsOf(ALLERGY_WORDS).flatMap(([ids = "", phrases = ""]) =>
    commaSeparated(phrases).map((phrase) => [keyOf(phrase), ids] as const),
  ),
];
