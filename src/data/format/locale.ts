import { baseLocale, getLocale, isLocale, locales, setLocale, type Locale } from "#language";
import { memoize } from "../memoize";
import type { Unit } from "../schema/units";

/** The regions whose dates and numbers each language can have. The first is for a phone from anywhere else. */
const REGIONS: Record<Locale, string[]> = { en: ["GB", "US"], de: ["DE", "AT", "CH"] };

let appLanguage: Locale = baseLocale;
let phoneRegion: string | undefined;

/** The country in the phone's settings, such as `AT`, whichever language the app is in. */
export const region = () => phoneRegion;

const MMOL_REGIONS = ["CH", "GB", "IE", "CA", "AU", "NZ"];

/** Until the patient has chosen a unit, typed a reading or imported a file. Germany uses both, and mostly mg/dL. */
export const usualUnit = (): Unit => (MMOL_REGIONS.includes(phoneRegion ?? "") ? "mmol" : "mgdl");

const wordIn = (language: Locale) => void setLocale(language, { reload: false });

export function setLanguage(language: Locale, region: string | undefined) {
  [appLanguage, phoneRegion] = [language, region];
  wordIn(language);
}

/** True for an English PDF from the German app too, as the patient answered its questions in German. */
export const isTranslated = () => appLanguage !== baseLocale || getLocale() !== baseLocale;

/** What a phone asks for with tags such as `de-AT`, in the order of its preference. */
export function preferredOf(tags: readonly string[]) {
  return {
    language: tags.map((tag) => tag.split("-")[0]).find(isLocale) ?? baseLocale,
    region: tags.map((tag) => /-([A-Z]{2})\b/.exec(tag.toUpperCase())?.[1]).find(Boolean),
  };
}

export const otherLanguage = () => locales.find((language) => language !== getLocale())!;

/** Words all that `word` does in `language`. It must not wait for anything. */
export function inLanguage<T>(language: Locale, word: () => T) {
  const before = getLocale();
  wordIn(language);
  try {
    return word();
  } finally {
    wordIn(before);
  }
}

/** Such as `de-CH`, for Intl. */
export function formatLocale() {
  const regions = REGIONS[getLocale()];
  return `${getLocale()}-${regions.find((one) => one === phoneRegion) ?? regions[0]}`;
}

/** A formatter takes milliseconds to build, so each is built at its first use in a language and then kept. */
export function formatter<T>(build: (locale: string) => T) {
  const built = memoize(build);
  return () => built(formatLocale());
}
