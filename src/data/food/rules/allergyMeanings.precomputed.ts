import { ALLERGY_FILLERS, ALLERGY_WORDS, NOT_FOODS } from "../table/allergyWords";
import { commaSeparated, rowsOf } from "../table/cells";
import { NO_FOOD } from "./allergens";
import { recipeOf } from "./contents";
import { FOOD_NAMES } from "./lexicon";
import { phraseKey, spelt } from "./spelling";

/** The food and its main ingredient all the way down, so cheddar means milk, and walnuts mean all tree nuts. */
function withMainIngredients(id: string): string[] {
  const main = recipeOf(id)?.usually[0];
  return main && recipeOf(main) ? [id, ...withMainIngredients(main)] : [id];
}

const keyOf = (phrase: string) => phraseKey(spelt(phrase));

/** The ids that each phrase rules out, with spaces between them. Of two phrases that are alike, the later holds. */
export const ALLERGY_MEANINGS: (readonly [key: string, ids: string])[] = [
  ...FOOD_NAMES.map(({ words, food }) => [phraseKey(words), withMainIngredients(food.id).join(" ")] as const),
  ...commaSeparated(ALLERGY_FILLERS).map((phrase) => [keyOf(phrase), ""] as const),
  ...commaSeparated(NOT_FOODS).map((phrase) => [keyOf(phrase), NO_FOOD] as const),
  ...rowsOf(ALLERGY_WORDS).flatMap(([ids = "", phrases = ""]) =>
    commaSeparated(phrases).map((phrase) => [keyOf(phrase), ids] as const),
  ),
];
