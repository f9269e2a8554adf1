import { ENGLISH } from "../../../food/rules/english";
import { termsOf } from "../../../food/rules/lexicon";
import { spelt } from "../../../food/rules/spelling";
import { foodById } from "../../../food/table/foods";

const plainWords = (text) => spelt(text.replaceAll(/’s?/g, "").replaceAll(/[.\n]/g, ", "));

/** The foods that a text names, as a meal's line would be read, and that are neither among `ids` nor `harmless` words. */
export function otherFoodsIn(text, ids, harmless = "") {
  const allowed = new Set([...ids.flatMap((id) => foodById(id).names), harmless].flatMap(spelt));
  return termsOf(plainWords(text), ENGLISH)
    .filter(({ is, words }) => is === "food" && !words.every((word) => allowed.has(word)))
    .map(({ words }) => words.join(" "));
}

/** A cook who has the list of ingredients needs no such word to know which is meant. */
const QUALIFIERS =
  spelt(`tinned wholemeal wholewheat multigrain plain firm gluten-free smoked ground dried Greek brown red
  pearl olive rapeseed breast thigh fillet minced cherry vegetable new black white kidney butternut corn soba`);

export function names(text, id) {
  const words = spelt(foodById(id).name.replace("butter beans", "beans"));
  const telling = words.filter((word, index) =>
    index === words.length - 1 ? !["breast", "thigh", "fillet"].includes(word) : !QUALIFIERS.includes(word),
  );
  return plainWords(text).join(" ").includes(telling.join(" "));
}
