import type { FoodCorrection, Meaning } from "../../schema/foodCorrection";
import { commaSeparated } from "../table/cells";
import { foodById } from "../table/foods";
import { ABOUT_MEDICINES as ABOUT_IN_GERMAN } from "../table/german/words";
import { ABOUT_MEDICINES } from "../table/medicines";
import { foodKey } from "./foodName";
import { ownKey, ownPhrases, type Lexicon, type Sense } from "./lexicon";
import { lexiconOf } from "./lexicons";
import { isAmountWord } from "./portions";
import { readName, type OwnWords } from "./readName";
import type { FoodContext, TypedName } from "./types";

const SHORTEST_MEDICINE_NAME = 3;

/** A correction of "2 zorblats" holds for "zorblat" too. */
export function correctionKey(typed: TypedName, lexicon = lexiconOf(typed)) {
  const telling = lexicon
    .spelt(typed.name)
    .filter((word, index, words) => !(isAmountWord(word) && words[index + 1] !== "%") && !/^([,()x]|of)$/.test(word));
  return ownKey(telling, lexicon) || foodKey(typed.name);
}

/** A food's word in the list stays a food: whoever takes "ginger extract" may still cook with ginger. */
function medicineWords(medicines: readonly string[], { spelt, isFamiliar }: Lexicon) {
  const strange = medicines.flatMap(spelt).filter((word) => word.length >= SHORTEST_MEDICINE_NAME && !isFamiliar(word));
  const about = strange.length > 0 ? commaSeparated(`${ABOUT_MEDICINES},${ABOUT_IN_GERMAN}`).flatMap(spelt) : [];
  return new Set(strange.filter((word) => !about.includes(word)));
}

function senseOf(meaning: Meaning): Sense {
  if (meaning.is !== "food") return meaning;
  // A newer version's table may have a food that this one lacks.
  const food = foodById(meaning.food);
  return food ? { is: "food", food, ambiguous: false } : { is: "unlisted" };
}

/**
 * Those that hold for lines in this language, the weightiest last. One from the other language holds for a name that is
 * not known in this one: for "Omas Auflauf", but what "chips" are says nothing of German Chips.
 */
export function correctionsIn<C extends FoodCorrection>(lexicon: Lexicon, corrections: readonly C[]) {
  const table = { lexicon, medicines: new Set<string>(), phrases: ownPhrases(new Map()) };
  const isOwn = (correction: C) => lexiconOf(correction) === lexicon;
  const isKnown = ({ name }: C) => readName(name, table).every(({ sure }) => sure);
  return [...corrections.filter((one) => !isOwn(one) && !isKnown(one)), ...corrections.filter(isOwn)];
}

export function ownWordsOf(lexicon: Lexicon, { medicines, corrections }: FoodContext): OwnWords {
  const senses = correctionsIn(lexicon, corrections).map(
    (correction) => [correctionKey(correction, lexicon), senseOf(correction.meaning)] as const,
  );
  return { lexicon, medicines: medicineWords(medicines, lexicon), phrases: ownPhrases(new Map(senses)) };
}
