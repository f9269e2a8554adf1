import { getLocale, type Locale } from "#language";
import { ENGLISH } from "./english";
import { GERMAN } from "./german/lexicon";
import type { Lexicon } from "./lexicon";

const LEXICONS: Record<Locale, Lexicon> = { en: ENGLISH, de: GERMAN };

/** What was stored without a language is English. */
export const lexiconOf = ({ language = "en" }: { language?: Locale }) => LEXICONS[language];

/** For searches only. What is stored is read in its own language. */
export const appLexicon = () => LEXICONS[getLocale()];
