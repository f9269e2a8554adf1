import { getLocale, type Locale } from "#language";

/** The settings of a phone in Germany, for each language of the app. */
export const LOCALES = { English: "en-DE", German: "de-DE" };

/** For what is no message: what a patient types, a lesson's text, or a spelling that a test must not get from the app. */
export const byLanguage = <T>(choices: Record<Locale, T>) => choices[getLocale()];

/** Matches a control whose name goes on after this text. */
export const startingWith = (text: string) => new RegExp(`^${text.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&")}`);
