import { commaSeparated, spaced } from "../table/cells";
import { SPELLINGS } from "../table/words";
import { wordsOf } from "./foodName";

const spellings = new Map(commaSeparated(SPELLINGS).map((pair) => spaced(pair).flatMap(wordsOf) as [string, string]));

/** Stands between the parts of a compound. */
export const LINK = "-";

/** The words of a text, each in the table's spelling. */
export const spelt = (text: string) => wordsOf(text).map((word) => spellings.get(word) ?? word);

/** Without spaces, as people write both "corn flakes" and "cornflakes". "Mac with cheese" is "mac and cheese". */
export const phraseKey = (words: readonly string[]) => words.map((word) => (word === "with" ? "and" : word)).join("");
