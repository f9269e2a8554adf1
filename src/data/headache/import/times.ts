// Dates, times of day and lengths, as people write them in a diary.
import { certainDate, midnightMs, monthNamed, type WrittenDate } from "../../tables/dates";
import { parseDay, parseNumericTime, parseTimestamp } from "../../tables/timestamps";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time/calendar";
import { LENGTH_UNITS, type LengthUnit } from "./result";
import { DURATION_UNITS, plain } from "./words";

/** What a title, a sheet's name or a heading says about the rows below it. */
export interface YearAndMonth {
  year?: number;
  month?: number;
}

export interface Moment {
  date: WrittenDate;
  clockMs?: number;
  offsetMin?: number;
  /** Its year is that of a heading. */
  isCompleted?: boolean;
}

/** A file in a Windows code page has lost its umlauts, and those in German months' names are all "ä". */
const tidy = (cell: string) => cell.toLowerCase().replaceAll("\uFFFD", "ä").replace(/\s+/g, " ").trim();

const MAX_LENGTH = 80;

export function yearAndMonthIn(text: string): YearAndMonth {
  const start = tidy(text.slice(0, MAX_LENGTH));
  const [year, otherYear] = new Set(start.match(/(?<!\d)20\d\d(?!\d)/g));
  const numbered = /^(?:(\d\d?)[./-]20\d\d|20\d\d[./-](\d\d?)(?:-01 00:00:00)?)$/.exec(start);
  const named = (start.match(/\p{L}{3,}/gu) ?? []).flatMap((word) => monthNamed(word) ?? []);
  const month = numbered ? Number(numbered[1] ?? numbered[2]) : named.length === 1 ? named[0] : undefined;
  return {
    ...(year && !otherYear && !/20\d\d ?[/-] ?[2-9]\d\b/.test(start) && { year: Number(year) }),
    ...(month && { month }),
  };
}

function withYear(text: string, { year, month }: YearAndMonth) {
  if (!year) return null;
  const [, day] = /^(?:\p{L}{2,10}\.?,? )?(\d\d?)\.?$/u.exec(text) ?? [];
  const named = parseDay(`${text} ${year}`);
  if (named?.isCertain) return named;
  if (day) return month ? certainDate(midnightMs(year, month, Number(day))) : null;
  const [, mark] = /\d([./])\d\d?\.?$/.exec(text) ?? [];
  return mark ? parseDay(`${text.replace(/\.$/, "")}${mark}${year}`) : null;
}

function parseMoment(text: string, heading: YearAndMonth): Moment | null {
  // Such as "(Fr)" or "in the evening".
  const bare = text.replace(/(?<=\d\.?)[ ,]+\(?\p{L}[\p{L} .]*\)?$/u, "");
  const whole = parseTimestamp(text.replace(/ (\d\d?) uhr$/, " $1:00"));
  const date = parseDay(text) ?? parseDay(bare);
  if (date ?? whole) return date ? { date } : whole;
  const completed = withYear(text, heading);
  return completed && { date: completed, isCompleted: true };
}

const UNTIL =
  / ?(?:[–—]|\b(?:bis|to|until)\b) ?| - |(?<=\d\.|[./]\d{2,4}|:\d\d)-(?=\d+[./:])|(?<=\d\.)\/|(?<=^\d\d?)-(?=\d\d?[./ ])/;

/** A date, perhaps with a time, or a stretch such as "13.–15.03.2026" or "13.03.2026 22:00–02:00". */
export function parseWhen(cell: string, heading: YearAndMonth = {}) {
  if (cell.length > MAX_LENGTH || !/\d/.test(cell)) return null;
  const text = tidy(cell);
  const [first = "", second] =
    parseTimestamp(text)?.offsetMin === undefined || !/t\d|\d\d:\d\d:\d\d/.test(text) ? text.split(UNTIL) : [];
  const end = second ? parseMoment(second, heading) : null;
  if (end) {
    // What the first date leaves out is the second's.
    const rest = second!.split(/(?<=[./ ])/).slice(first.split(/[./ ]/).filter(Boolean).length);
    const mark = /[./ ]/.exec(second!)?.[0] ?? "";
    const start = parseMoment(first, {}) ?? parseMoment(`${first.replace(/\.$/, "")}${mark}${rest.join("")}`, heading);
    return start && { start, end };
  }
  const endClockMs = second ? parseClock(second) : undefined;
  const timed = endClockMs === undefined ? null : parseMoment(first, heading);
  if (timed?.clockMs !== undefined) return { start: timed, endClockMs };
  const start = parseMoment(text, heading);
  return start && { start };
}

export type When = { start: Moment; end?: Moment; endClockMs?: number };

/** Also a spreadsheet's count of days and Unix time, which only their column tells from other numbers. */
export function parseDateCell(cell: string, heading: YearAndMonth): When | null {
  const start = parseNumericTime(cell);
  return start ? { start } : parseWhen(cell, heading);
}

/** Whether most of the days follow each other, as in a calendar. */
export function runsDaily(timesMs: number[]) {
  const days = new Set(timesMs.map((ms) => Math.floor(ms / DAY_MS)).filter(Number.isFinite));
  return days.size > 2 && [...days].filter((day) => days.has(day + 1)).length >= 0.7 * (days.size - 1);
}

const ROUGHLY = /^(ca\.?|circa|etwa|about|approx\.?|around|gegen|um|ab|at|~) ?/;

export function parseClock(cell: string) {
  const text = tidy(cell)
    .replace(ROUGHLY, "")
    .replace(/^(\d\d?)(?= ?(uhr|h|[ap]\.?m\.?)?$)/, "$1:00");
  return /^24[:.]00/.test(text) ? DAY_MS : parseTimestamp(`2000-01-01 ${text}`)?.clockMs;
}

/** The start and perhaps the end, of "14:00" or "14–18 Uhr". */
export const parseClocks = (cell: string) =>
  tidy(cell)
    .split(/ ?(?:[-–—]|bis|to) ?(?=\d)/, 2)
    .map(parseClock);

const UNIT_MS: Record<LengthUnit, number> = { minutes: MINUTE_MS, hours: HOUR_MS, days: DAY_MS };

const unitNamed = (word: string) => LENGTH_UNITS.find((unit) => DURATION_UNITS[unit].test(word));

export function unitInHeader(name: string) {
  const [unit, other] = new Set(
    plain(name)
      .split(/\P{L}+/u)
      .flatMap((word) => unitNamed(word) ?? []),
  );
  return other ? undefined : unit;
}

/** A workbook holds a length of over a day as a date, counted from its day zero. */
const WORKBOOK_LENGTH = /^(1899|190[04])-\d\d-\d\d \d\d:\d\d:\d\d$/;

/** Of a range, the lower end. `unitOfNumber` is asked only for a number that has none. */
export function parseLength(cell: string, unitOfNumber: () => LengthUnit) {
  if (WORKBOOK_LENGTH.test(cell)) {
    const dayZero = cell.startsWith("1904") ? "1904-01-01" : "1899-12-30";
    return { ms: Date.parse(`${cell.replace(" ", "T")}Z`) - Date.parse(dayZero), isExact: true };
  }
  const written = plain(cell.slice(0, MAX_LENGTH).replace(/ ?½/, ".5")).replace(ROUGHLY, "");
  const text = written.replace(/^([<>]|over|under|uber|unter|mehr als) ?| ?(?:[-–]|bis|to) ?\d+([.,]\d+)?|\+/g, "");
  const clock = /^(\d+):(\d\d)(?::\d\d)?(?: ?(?:h|std\.?))?$/.exec(text) ?? /^(\d+) ?h ?(\d\d)$/.exec(text);
  const terms = clock ? [] : [...text.matchAll(/(\d*[.,]?\d+) ?(\p{L}*)\.?(?:,| and| und)? ?/gu)];
  if (!clock && (terms.length === 0 || terms.map(([term]) => term).join("") !== text)) return null;
  const ms = terms.reduce(
    (sum, [, digits = "", word]) => {
      const [amount, isBare] = [Number(digits.replace(",", ".")), !word && terms.length === 1];
      const unit = isBare ? (amount === 0 ? "hours" : unitOfNumber()) : unitNamed(word!);
      return sum + amount * (unit ? UNIT_MS[unit] : NaN);
    },
    clock ? Number(clock[1]) * HOUR_MS + Number(clock[2]) * MINUTE_MS : 0,
  );
  if (Number.isNaN(ms)) return null;
  const beyondMs = /^(<|un)/.test(written) ? -MINUTE_MS : /^(>|over|uber|mehr)/.test(written) ? MINUTE_MS : 0;
  return { ms: Math.max(0, Math.round(ms) + beyondMs), isExact: text === written };
}
