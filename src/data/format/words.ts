/** The app is in English. The British form puts the day before the month, and no comma before "and". */
export const LOCALE = "en-GB";

/** A formatter takes milliseconds to build, so each is built at its first use and then kept. */
export function once<T>(build: () => T) {
  let built: T | undefined;
  return () => (built ??= build());
}

const numbers = once(() => new Intl.NumberFormat(LOCALE));
const plurals = once(() => new Intl.PluralRules(LOCALE));
const lists = once(() => new Intl.ListFormat(LOCALE));

export const formatNumber = (value: number) => numbers().format(value);

export const plural = (count: number, one: string, many = `${one}s`) =>
  plurals().select(count) === "one" ? one : many;

export const counted = (count: number, one: string, many?: string) =>
  `${formatNumber(count)} ${plural(count, one, many)}`;

export const timesOf = (count: number) => ["once", "twice"][count - 1] ?? `${count} times`;

export const listed = (names: readonly string[]) => lists().format(names);

export const capitalised = (text: string) => text.replace(/^./u, (first) => first.toUpperCase());

/** Each word under its own capitalised form, as the options of a choice. */
export const labelled = <T extends string>(words: readonly T[]) =>
  Object.fromEntries(words.map((word) => [word, capitalised(word)])) as Record<T, string>;
