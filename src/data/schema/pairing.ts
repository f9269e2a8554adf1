import { nameOf, type Element } from "./parts";

/** Which element of the second list each element of the first one is. */
type Pairs = Map<Element, Element>;

/** `isSamePlace`: both stand after the same element, among those that have been paired so far. */
type Likeness = (a: Element, b: Element, isSamePlace: boolean) => boolean;

function placesOf(elements: Element[], pairedAs: (element: Element) => Element | undefined) {
  let last: Element | undefined;
  return elements.map((element) => (last = pairedAs(element) ?? last));
}

/** Finds the same elements in two versions of a list. The surest likeness comes first, and the next gets what is left. */
export function pairUp(first: Element[], second: Element[], likenesses: Likeness[]) {
  const pairs: Pairs = new Map();
  const taken = new Set<Element>();
  for (const isAlike of likenesses) {
    const firstPlaces = placesOf(first, (a) => pairs.get(a));
    const secondPlaces = placesOf(second, (b) => (taken.has(b) ? b : undefined));
    for (const [index, a] of first.entries()) {
      if (pairs.has(a)) continue;
      const match = second.find((b, at) => !taken.has(b) && isAlike(a, b, firstPlaces[index] === secondPlaces[at]));
      if (!match) continue;
      pairs.set(a, match);
      taken.add(match);
    }
  }
  return pairs;
}

export const haveSameName = (a: Element, b: Element) => nameOf(a) === nameOf(b);

/** As in "50 mg" or "2x". The 2 of "B2" is none. */
const AMOUNT = /\b\d[\d.,]*\s*(mg|g|ml|mcg|µg|iu|ie|x)?\b/gu;

const wordsByElement = new WeakMap<Element, Set<string>>();

function wordsOf(element: Element) {
  const words =
    wordsByElement.get(element) ??
    new Set(
      nameOf(element)
        .toLowerCase()
        .replace(AMOUNT, " ")
        .match(/[\p{L}\d]+/gu),
    );
  wordsByElement.set(element, words);
  return words;
}

/** "Soup" and "Tomato soup", or one medicine in two doses. Not "Apple juice" and "Orange juice". */
export function haveSimilarNames(a: Element, b: Element) {
  const [fewer, more] = [wordsOf(a), wordsOf(b)].sort((one, other) => one.size - other.size);
  return fewer!.size > 0 && [...fewer!].every((word) => more!.has(word));
}
