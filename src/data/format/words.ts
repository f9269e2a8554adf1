import { formatter } from "./locale";
import { formatNumber } from "./numbers";

const plurals = formatter((locale) => new Intl.PluralRules(locale));

export const plural = (count: number, one: string, many = `${one}s`) =>
  plurals().select(count) === "one" ? one : many;

export const counted = (count: number, one: string, many?: string) =>
  `${formatNumber(count)} ${plural(count, one, many)}`;

export const timesOf = (count: number) => ["once", "twice"][count - 1] ?? `${count} times`;

export const capitalised = (text: string) => text.replace(/^./u, (first) => first.toUpperCase());

/** Each word under its own capitalised form, as the options of a choice. */
export const labelled = <T extends string>(words: readonly T[]) =>
  Object.fromEntries(words.map((word) => [word, capitalised(word)])) as Record<T, string>;
