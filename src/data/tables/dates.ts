export const DATE_ORDERS = ["dmy", "mdy", "ymd"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date as written. Its readings are midnights on a UTC clock, NaN where there is no such day. */
export interface WrittenDate extends Record<DateOrder, number> {
  /** The year comes first or the month has a name, so all three readings agree. */
  isCertain: boolean;
  isDotted: boolean;
}

const MONTH_LOCALES = [
  ...["en", "en-GB", "de", "de-AT", "fr", "es", "it", "nl", "pt", "sv"],
  ...["da", "nb", "fi", "pl", "cs", "hu", "ro", "tr", "el", "ru", "uk"],
];
let monthsByName: Map<string, number> | undefined;

export function monthNamed(word: string) {
  monthsByName ??= new Map(
    MONTH_LOCALES.flatMap((locale) =>
      (["long", "short"] as const).flatMap((month) => {
        const format = new Intl.DateTimeFormat(locale, { day: "numeric", month, timeZone: "UTC" });
        return Array.from({ length: 12 }, (_, index) => {
          const name = format.formatToParts(Date.UTC(2000, index)).find((part) => part.type === "month");
          return [name?.value.toLowerCase().replace(".", "") ?? "", index + 1] as const;
        });
      }),
    ),
  ).set("mrz", 3);
  return monthsByName.get(word);
}

export function midnightMs(year: number, month: number, day: number) {
  const fullYear = year < 100 ? 2000 + year : year;
  const ms = Date.UTC(fullYear, month - 1, day);
  const exists = month >= 1 && month <= 12 && new Date(ms).getUTCDate() === day && day <= 31;
  return exists && fullYear >= 1900 && fullYear < 2200 ? ms : NaN;
}

export const certainDate = (ms: number): WrittenDate => ({
  dmy: ms,
  mdy: ms,
  ymd: ms,
  isCertain: true,
  isDotted: false,
});

// A weekday may come first. Any other word could be an unknown "PM", and makes the date unreadable.
const NUMERIC = /^(?:\p{L}+\.?,? )?(\d{1,4}) ?([-/. 年년]) ?(\d\d?) ?[-/. 月월] ?(\d{1,4})(?:[.日일]| ?[гр]\.?)?$/u;
const COMPACT = /^(\d{4})()(\d\d)(\d\d)$/;
const DAY_THEN_NAME =
  /^(?:\p{L}+\.?,? )?(\d{1,4})(?:st|nd|rd|th)?[-/. ]*(?:de )?(\p{L}+)[-/., ]*(?:de )?(\d{1,4})(?:\.| ?[гр]\.?)?$/u;
const NAME_THEN_DAY = /^(?:\p{L}+\.?,? )?(\p{L}+)[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/u;

/** Reads a date in lower case, with single spaces. */
export function parseDate(text: string): WrittenDate | null {
  const [, first = "", mark, second = "", third = ""] = NUMERIC.exec(text) ?? COMPACT.exec(text) ?? [];
  if (mark === undefined) return parseNamedDate(text);
  const [a, b, c] = [Number(first), Number(second), Number(third)];
  if (first.length === 4) return certainDate(midnightMs(a, b, c));
  if (third.length === 3) return null;
  const lastAsYear = third.length === 1 ? NaN : c;
  return {
    dmy: midnightMs(lastAsYear, b, a),
    mdy: midnightMs(lastAsYear, a, b),
    ymd: first.length === 2 ? midnightMs(a, b, c) : NaN,
    isCertain: false,
    isDotted: mark === ".",
  };
}

function parseNamedDate(text: string) {
  const dayFirst = DAY_THEN_NAME.exec(text);
  const [, first = "", second = "", last = ""] = dayFirst ?? NAME_THEN_DAY.exec(text) ?? [];
  const [number, name] = dayFirst ? [first, second] : [second, first];
  const month = name && monthNamed(name);
  if (!month) return null;
  const [year, day] = number.length === 4 ? [number, last] : [last, number];
  return certainDate(midnightMs(Number(year), month, Number(day)));
}
