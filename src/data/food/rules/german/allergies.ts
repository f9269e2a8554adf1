import { commaSeparated, rowsOf, spaced } from "../../table/cells";
import { ALLERGY_FILLERS, ALLERGY_WORDS, NOT_FOODS } from "../../table/german/allergyWords";
import { isGroup } from "../../table/ingredients";
import { NO_FOOD } from "../allergens";
import { possibleContents, withMainIngredients } from "../contents";
import { tokensOf } from "../foodName";
import { termsOf, type Sense } from "../lexicon";
import { knownParts } from "./compounds";
import { GERMAN, germanSense, lazily } from "./lexicon";
import { stemOf, translated } from "./spelling";

/** Other parts this short would be found in any word. */
const SHORT_PARTS = ["ei", "eis", "ol", "oel", "tee"];
const SHORT_UP_TO = 3;
const SHORTEST_PART = 2;

const listed = lazily(() => {
  const rows = [["", ALLERGY_FILLERS], [NO_FOOD, NOT_FOODS], ...rowsOf(ALLERGY_WORDS)];
  return new Map(
    rows.flatMap(([ids = "", words = ""]) =>
      commaSeparated(words).map((word) => [stemOf(tokensOf(word)[0]!), spaced(ids)] as const),
    ),
  );
});

function idsOf(sense: Sense | undefined) {
  if (sense?.is === "food") return sense.ambiguous ? undefined : withMainIngredients(sense.food.id);
  return sense && (sense.is === "medicineForm" ? [NO_FOOD] : []);
}

const meaningOf = (word: string) => listed().get(stemOf(word)) ?? idsOf(germanSense([word]));

const isPart = (letters: string) =>
  (letters.length > SHORT_UP_TO || SHORT_PARTS.includes(letters)) && meaningOf(letters);

/** Whoever names Nussschokolade may mean its nuts, but Leberkäse holds no cheese. */
function namedInside(word: string, id: string) {
  const parts = knownParts(word, (letters) => letters !== word && isPart(letters)) ?? [];
  return parts.flatMap((part) => meaningOf(part)!).filter((one) => possibleContents(id).has(one) && !isGroup(one));
}

function wordMeaning(word: string) {
  if (translated(word) !== word) return [];
  const parts = knownParts(word, isPart, SHORTEST_PART);
  return parts?.flatMap((part) => {
    const ids = meaningOf(part)!;
    return ids[0] && !listed().has(stemOf(part)) ? [...ids, ...namedInside(part, ids[0])] : ids;
  });
}

/** What the `foreign` words of an allergy rule out if they are German, and which of them are understood. */
export function readGermanAllergy(words: readonly string[], foreign: readonly string[]) {
  const phrases = (foreign.length > 0 ? termsOf(words.map(translated), GERMAN) : [])
    .filter((term) => term.words.length > 1 && term.words.some((word) => foreign.includes(word)))
    .map((term) => ({ words: term.words, ids: idsOf(germanSense(term.words)) }));
  const alone = foreign.map((word) => ({ words: [word], ids: wordMeaning(word) ?? meaningOf(word) }));
  const read = [...phrases, ...alone].filter(({ ids }) => ids);
  return { ids: read.flatMap(({ ids }) => ids!), understood: new Set(read.flatMap((one) => one.words)) };
}
