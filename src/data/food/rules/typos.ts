import { distance } from "fastest-levenshtein";

const LETTERS_FOR_ONE_SLIP = 5;
const LETTERS_FOR_TWO_SLIPS = 8;

const sortedLetters = (word: string) => [...word].sort().join("");

/** How many slips turn one word into the other, or Infinity if more than its length allows. A swap is one slip. */
export function slipsBetween(typed: string, word: string) {
  if (typed[0] !== word[0]) return Infinity;
  const allowed = Number(typed.length >= LETTERS_FOR_ONE_SLIP) + Number(typed.length >= LETTERS_FOR_TWO_SLIPS);
  if (Math.abs(typed.length - word.length) > allowed) return Infinity;
  const edits = distance(typed, word);
  const slips = edits === 2 && sortedLetters(typed) === sortedLetters(word) ? 1 : edits;
  return slips <= allowed ? slips : Infinity;
}

/** The first of the nearest words, if any is near. */
export function nearestWord(typed: string, words: Iterable<string>) {
  let nearest: string | undefined;
  let fewest = Infinity;
  for (const word of words) {
    const slips = slipsBetween(typed, word);
    if (slips < fewest) [nearest, fewest] = [word, slips];
  }
  return nearest;
}
