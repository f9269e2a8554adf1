import { formatter } from "./locale";
import { formatNumber } from "./numbers";

const plurals = formatter((locale) => new Intl.PluralRules(locale));

const plural = (count: number, one: string, many = `${one}s`) => (plurals().select(count) === "one" ? one : many);

export const counted = (count: number, one: string, many?: string) =>
  `${formatNumber(count)} ${plural(count, one, many)}`;
