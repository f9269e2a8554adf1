import { LINK } from "../spelling";

/** "head" can end a compound whose beginning is unknown. "part" can stand anywhere in one that is known throughout. */
export type PartOf = (letters: string) => "head" | "part" | undefined;

/** Nearly any word has two letters that are a word, so "Ei" and "Öl" count only in listed compounds. */
const SHORTEST_PART = 3;
const SHORTEST_HEAD_OF_UNKNOWN = 4;
const LONGEST_COMPOUND = 48;

/** The fewest parts that make up the word. Of two such ways, the one with the longer last part. */
export function knownParts(word: string, isPart: (letters: string) => unknown, shortest = SHORTEST_PART) {
  if (word.length > LONGEST_COMPOUND) return undefined;
  const best: (string[] | undefined)[] = [[]];
  for (let end = shortest; end <= word.length; end++) {
    for (let start = 0; start <= end - shortest; start++) {
      const before = best[start];
      if (!before || before.length + 1 >= (best[end]?.length ?? Infinity)) continue;
      const part = word.slice(start, end);
      if (isPart(part)) best[end] = [...before, part];
    }
  }
  return best[word.length];
}

/** The last part says what a thing is: any "…suppe" is a soup, but a "Nuss…" need be no nut. */
function knownHead(word: string, partOf: PartOf) {
  for (
    let start = Math.max(SHORTEST_PART, word.length - LONGEST_COMPOUND);
    start <= word.length - SHORTEST_HEAD_OF_UNKNOWN;
    start++
  ) {
    if (partOf(word.slice(start)) === "head") return [word.slice(0, start), word.slice(start)];
  }
}

/** The parts of a compound with links between them, or the word alone if it is none. */
export function splitCompound(word: string, partOf: PartOf) {
  const parts = knownParts(word, partOf) ?? knownHead(word, partOf);
  return parts?.flatMap((part) => [LINK, part]).slice(1) ?? [word];
}
