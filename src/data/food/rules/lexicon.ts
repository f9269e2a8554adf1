import type { Locale } from "#language";
import { GENERIC_ENDINGS, LONGEST_PHRASE, type ListName } from "./phrases.precomputed";
import { isAmountWord } from "./portions";
import { LINK } from "./spelling";
import type { Food } from "./types";

/** "unlisted" is a name of which the patient has said that it is none of the table's foods. */
export type Sense =
  { is: "food"; food: Food; ambiguous: boolean } | { is: ListName | "amount" | "link" | "unknown" | "unlisted" };

/** One word, or several that belong together, and what they stand for. */
export type Term = Sense & { words: readonly string[] };

export interface FoodName {
  name: string;
  /** As it is searched for. */
  words: readonly string[];
  food: Food;
}

/** What the words of one language stand for. The rules that put them together are the same for all. */
export interface Lexicon {
  language: Locale;
  /** The words of a text. Amounts and joiners are English, and the parts of a compound have links between them. */
  spelt: (text: string) => string[];
  /** The words of a text that may be unfinished. */
  searchWords: (text: string) => string[];
  /** The same for all forms of a word. */
  stemOf: (word: string) => string;
  listedSense: (words: readonly string[]) => Sense | undefined;
  /** Whether the word occurs in any name or list, as "wholemeal" and "brown" do. */
  isFamiliar: (word: string) => boolean;
  withoutTypo: (word: string) => string;
  names: () => readonly FoodName[];
  /** What else ambiguous names may mean, as rows of `name | ids`. */
  otherMeanings: string;
  /** Whether a word is also looked for inside others. */
  hasCompounds: boolean;
}

const genericEnding = new RegExp(`.(${GENERIC_ENDINGS})$`);

function senseOf(words: readonly string[], lexicon: Lexicon): Sense | undefined {
  const listed = lexicon.listedSense(words);
  if (listed || words.length > 1) return listed;
  if (isAmountWord(words[0]!)) return { is: "amount" };
  return { is: genericEnding.test(words[0]!) ? "medicine" : "unknown" };
}

const costOf = (sense: Sense) => (sense.is === "unknown" ? 3 : 1);

/** What a patient's own meaning of these words is kept under. */
export const ownKey = (words: readonly string[], { stemOf }: Lexicon) =>
  words
    .filter((word) => word !== LINK)
    .map((word) => stemOf(word))
    .join(" ");

/** A patient's own meanings, by their keys. They hold before the table's. */
export function ownPhrases(senses: ReadonlyMap<string, Sense>) {
  // A link may stand between any two words.
  const lengths = Array.from(senses.keys(), (key) => 2 * key.split(" ").length - 1);
  return { senses, longest: Math.max(LONGEST_PHRASE, ...lengths) };
}

export type OwnPhrases = ReturnType<typeof ownPhrases>;

const NO_PHRASES = ownPhrases(new Map());

/** The reading with the fewest terms and unknown words. Of two such, the one whose last term is longer. */
export function termsOf(words: readonly string[], lexicon: Lexicon, own = NO_PHRASES): Term[] {
  function meaningOf(phrase: readonly string[]): Sense | undefined {
    if (phrase[0] === LINK || phrase.at(-1) === LINK) return phrase.length === 1 ? { is: "link" } : undefined;
    return (own.senses.size > 0 && own.senses.get(ownKey(phrase, lexicon))) || senseOf(phrase, lexicon);
  }
  const best = [{ cost: 0, terms: [] as Term[] }];
  for (let end = 1; end <= words.length; end++) {
    for (let start = Math.max(0, end - own.longest); start < end; start++) {
      const phrase = words.slice(start, end);
      const sense = meaningOf(phrase);
      if (!sense) continue;
      const cost = best[start]!.cost + costOf(sense);
      if (cost < (best[end]?.cost ?? Infinity))
        best[end] = { cost, terms: [...best[start]!.terms, { ...sense, words: phrase }] };
    }
  }
  return best.at(-1)!.terms;
}

/** The food that has just these words in one of its names: "yoghurt Greek". */
export function foodInAnyOrder(words: readonly string[], lexicon: Lexicon): Term | undefined {
  if (words.length < 2 || !words.every(lexicon.isFamiliar)) return undefined;
  const typed = words.map((word) => lexicon.stemOf(word));
  function holdsJustThese(name: FoodName) {
    const own = name.words.length === typed.length ? name.words.map((word) => lexicon.stemOf(word)) : [];
    return typed.every((word) => own.includes(word)) && own.every((word) => typed.includes(word));
  }
  const found = lexicon.names().find(holdsJustThese);
  const sense = found && lexicon.listedSense(lexicon.spelt(found.name));
  return sense && { ...sense, words };
}
