import { formatter } from "./locale";
import { formatNumber } from "./numbers";

const plurals = formatter((locale) => new Intl.PluralRules(locale));

export const plural = (count: number, one: string, many = `${one}s`) =>
  plurals().select(count) === "one" ? one : many;

export const counted = (count: number, one: string, many?: string) =>
  `${formatNumber(count)} ${plural(count, one, many)}`;

export const capitalised = (text: string) => text.replace(/^./u, (first) => first.toUpperCase());
