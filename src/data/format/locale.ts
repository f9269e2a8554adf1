import { getLocale } from "#language";
import { memoize } from "../memoize";

/** The British form puts the day before the month, and no comma before "and". */
const FORMATS: Record<string, string> = { en: "en-GB" };

/** A formatter takes milliseconds to build, so each is built at its first use in a language and then kept. */
export function formatter<T>(build: (locale: string) => T) {
  const built = memoize(build);
  return () => built(FORMATS[getLocale()] ?? getLocale());
}
