import { formatter } from "./locale";

const all = formatter((locale) => new Intl.ListFormat(locale));
const any = formatter((locale) => new Intl.ListFormat(locale, { type: "disjunction" }));

/** Such as "a, b and c". */
export const listed = (names: readonly string[]) => all().format(names);

/** Such as "a, b or c". */
export const listedWithOr = (names: readonly string[]) => any().format(names);
