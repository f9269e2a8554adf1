import { memoize } from "../memoize";
import { DAY_MS } from "../time/calendar";
import { certainDate, parseDate, type WrittenDate } from "./dates";

export interface Timestamp {
  date: WrittenDate;
  clockMs: number;
  offsetMin?: number;
}

const AM = String.raw`a\.? ?m\.?|vorm\.|π\.?μ\.?|öö|上午|凌晨|清晨|早上|午前|오전`;
const PM = String.raw`p\.? ?m\.?|nachm\.|μ\.?μ\.?|ös|下午|中午|晚上|午後|오후`;
const HALF = `${AM}|${PM}`;
const CLOCK = String.raw`(?:(${HALF}) ?)?(\d\d?)(?:[:.]| ?h ?)(\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)? ?(?:(${HALF})|uhr|h)?`;
const OFFSET = String.raw`(z|utc|gmt)? ?(?:([+-])(\d\d?):?(\d\d)?)?`;
const JOINER = String.raw`(?:[t_-]|,? (?:(?:at|um|om|à|às|alle(?: ore)?|a las|la|v|в|о|στις|kl\.?|klo|-) )?|, ?)`;

const DATE_THEN_CLOCK = new RegExp(String.raw`^'?(.{6,}?)${JOINER}${CLOCK} ?${OFFSET}(?: ?[([].+[)\]])?$`);
const CLOCK_THEN_DATE = new RegExp(String.raw`^(\d\d?:\d\d(?::\d\d)?(?: ?(?:${HALF}))?),? (.{6,})$`);
const COMPACT_CLOCK = /^(\d{8})[t ](\d\d)(\d\d)(\d\d)?/;
const CLOCK_ALONE = new RegExp(`^${CLOCK} ?${OFFSET}$`);
const HALF_ALONE = new RegExp(`^(?:${HALF})$`);
const IS_PM = new RegExp(`^(?:${PM})$`);
const MAX_LENGTH = 80;

/** Lower case with single plain spaces, and without the direction marks that some systems put in dates. */
function tidy(cell: string) {
  if (cell.length > MAX_LENGTH) return "";
  if (!/[^ -~]| {2}/.test(cell)) return cell.toLowerCase();
  const plain = cell
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[‐–−]/g, "-");
  return plain.replace(/\s+/g, " ").trim().toLowerCase();
}

const withMinutes = (text: string) => text.replace(/(^| )(\d\d?) ?([ap]m)$/, "$1$2:00 $3");

export const parseDay = (cell: string) => parseDate(tidy(cell));

export const isDate = (cell: string) => parseDay(cell) !== null;

export const isClock = (cell: string) => CLOCK_ALONE.test(withMinutes(tidy(cell)));

export const isHalfOfDay = (cell: string) => HALF_ALONE.test(tidy(cell));

/** Reads a date with a time of day. */
export function parseTimestamp(cell: string): Timestamp | null {
  const text = withMinutes(tidy(cell));
  const match =
    DATE_THEN_CLOCK.exec(text) ??
    DATE_THEN_CLOCK.exec(text.replace(CLOCK_THEN_DATE, "$2 $1").replace(COMPACT_CLOCK, "$1 $2:$3:$4"));
  if (!match) return null;
  const { 1: dateText = "", 2: halfBefore, 3: hours, 4: minutes, 5: seconds, 6: fraction, 7: halfAfter } = match;

  const date = parseDate(dateText);
  const hour = hourOfDay(Number(hours), halfBefore ?? halfAfter);
  const minute = Number(minutes);
  const second = Number(fraction ? `${seconds}.${fraction}` : (seconds ?? 0));
  if (!date || hour > 23 || minute > 59 || second >= 60) return null;
  const clockMs = Math.round(((hour * 60 + minute) * 60 + second) * 1000);

  const { 8: utc, 9: sign, 10: offsetHours, 11: offsetMinutes = 0 } = match;
  if (!sign) return { date, clockMs, offsetMin: utc ? 0 : undefined };
  const offsetMin = Number(offsetHours) * 60 + Number(offsetMinutes);
  return offsetMin > 14 * 60 ? null : { date, clockMs, offsetMin: sign === "-" ? -offsetMin : offsetMin };
}

/** The date of a cell that has a time of day after it. */
export const dateTextOf = (cell: string) => (isDate(cell) ? undefined : DATE_THEN_CLOCK.exec(tidy(cell))?.[1]);

/** Reads `UTC`, `GMT+2` and `-05:00`. */
export const parseOffsetMin = (cell: string) =>
  /^(z|utc|gmt|[+-])/i.test(cell) ? parseTimestamp(`2000-01-01 00:00 ${cell}`)?.offsetMin : undefined;

/** A quicker `parseTimestamp` for the rows of one file, which repeat few dates and few times of day. */
export function timestampParser() {
  const dateOf = memoize(parseDay);
  const clockOf = memoize((text: string) => parseTimestamp(`2000-01-01 ${text}`));
  return (cell: string): Timestamp | null => {
    const joint = cell.search(/[ T]/);
    const date = joint > 0 && dateOf(cell.slice(0, joint));
    const clock = date && clockOf(cell.slice(joint + 1));
    return clock ? { date, clockMs: clock.clockMs, offsetMin: clock.offsetMin } : parseTimestamp(cell);
  };
}

function hourOfDay(hour: number, half: string | undefined) {
  if (!half) return hour;
  if (IS_PM.test(half)) return hour < 12 ? hour + 12 : hour;
  return hour > 12 ? Infinity : hour % 12;
}

const SPREADSHEET_DAY_OF_1970 = 25_569;

/** Reads a time from about 2001 on that is a number: Unix seconds or milliseconds, or a spreadsheet's count of days. */
export function parseNumericTime(cell: string): Timestamp | null {
  const number = Number(cell.replace(",", "."));
  const at = (ms: number, offsetMin?: number) => ({
    date: certainDate(ms - (ms % DAY_MS)),
    clockMs: ms % DAY_MS,
    offsetMin,
  });
  if (/^[1-3]\d{9}(\.\d+)?$/.test(cell)) return at(Math.round(number * 1000), 0);
  if (/^[1-3]\d{12}(\.0+)?$/.test(cell)) return at(number, 0);
  if (!/^\d{5}([.,]\d+)?$/.test(cell) || number < 37_000 || number > 73_000) return null;
  return at(Math.round(((number - SPREADSHEET_DAY_OF_1970) * DAY_MS) / 1000) * 1000);
}
