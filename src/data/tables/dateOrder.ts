import * as m from "#messages";
import { DAY_MS, toInstant } from "../time/calendar";
import { midnightMs, type DateOrder, type WrittenDate } from "./dates";
import { ImportError } from "./importError";

export interface DatedRow {
  line: number;
  date: WrittenDate;
}

/** Up to one row in this many may contradict the file's order, as a typing mistake would. It is then skipped. */
const ROWS_PER_MISTAKE = 100;
const YEAR_MS = 365 * DAY_MS;

function extent(midnights: number[]) {
  const days = midnights.filter((ms) => !Number.isNaN(ms));
  return {
    from: days.reduce((a, b) => Math.min(a, b), Infinity),
    to: days.reduce((a, b) => Math.max(a, b), -Infinity),
  };
}

function spanMs(midnights: number[]) {
  const { from, to } = extent(midnights);
  return to < from ? Infinity : to - from;
}

const readAs = (rows: DatedRow[], order: DateOrder) => rows.map(({ date }) => date[order]);

export function dateRange(rows: DatedRow[], order: DateOrder) {
  const { from, to } = extent(readAs(rows, order));
  return { order, from: toInstant(from).slice(0, 10), to: toInstant(to).slice(0, 10) };
}

/** The orders in which all dates of a file can be read. With more than one, the file leaves it open. */
export function possibleDateOrders(rows: DatedRow[]): DateOrder[] {
  const open = rows.filter(({ date }) => !date.isCertain);
  if (open.length === 0) return ["ymd"];
  if (startsWithShortYear(open)) return ["ymd"];
  const yearLast = yearLastOrders(rows, open);
  return mayStartWithShortYear(open, yearLast) ? [...yearLast, "ymd"] : yearLast;
}

function yearLastOrders(rows: DatedRow[], open: DatedRow[]): DateOrder[] {
  const dayFirst = open.filter(({ date }) => !Number.isNaN(date.dmy) && (date.isDotted || Number.isNaN(date.mdy)));
  const monthFirst = open.filter(({ date }) => !Number.isNaN(date.mdy) && Number.isNaN(date.dmy));
  const fewer = Math.min(dayFirst.length, monthFirst.length);
  if (fewer === 0 && dayFirst.length === monthFirst.length) {
    return open.every(({ date }) => Object.is(date.dmy, date.mdy)) ? ["dmy"] : ["dmy", "mdy"];
  }
  if (dayFirst.length === monthFirst.length || fewer > Math.ceil(open.length / ROWS_PER_MISTAKE)) {
    throw new ImportError(
      m.import_error_dates_disagree({ dayFirstLine: dayFirst[0]!.line, monthFirstLine: monthFirst[0]!.line }),
    );
  }
  const order = dayFirst.length > monthFirst.length ? "dmy" : "mdy";
  if (open.length < rows.length) refuseHalfConverted(rows, readAs(open, order));
  return [order];
}

/**
 * 26-03-13 alone is a day of 2026 or of 2013. 13/03/26 is no day of 2013, as that reading is ten years older than the
 * other. Dotted dates are day first, unless the other reading is more recent.
 */
function mayStartWithShortYear(rows: DatedRow[], yearLast: DateOrder[]) {
  const yearFirst = readAs(rows, "ymd");
  if (yearFirst.some(Number.isNaN)) return false;
  if (yearLast.some((order) => rows.every(({ date }) => date[order] === date.ymd))) return false;
  if (rows.every(({ date }) => date.isDotted && date.dmy > date.ymd)) return false;
  if (yearLast.some((order) => rows.every(({ date }) => date[order] - date.ymd >= 10 * YEAR_MS))) return false;
  return yearLast.every((order) => spanMs(yearFirst) <= spanMs(readAs(rows, order)) + YEAR_MS / 2);
}

/** 26-03-13, 26-03-14 and 26-03-15 are three days in a row, not one day in each of three years. */
function startsWithShortYear(rows: DatedRow[]) {
  const yearFirst = readAs(
    rows.filter(({ date }) => !Number.isNaN(date.ymd)),
    "ymd",
  );
  if (rows.length - yearFirst.length > rows.length / ROWS_PER_MISTAKE) return false;
  const yearFirstSpanMs = spanMs(yearFirst);
  const fitsWorse = (order: DateOrder) => {
    const other = readAs(rows, order).filter((ms) => !Number.isNaN(ms));
    const losesDates = other.length < yearFirst.length && yearFirstSpanMs < YEAR_MS;
    return losesDates || spanMs(other) > yearFirstSpanMs + YEAR_MS / 2;
  };
  return rows.length > 1 && fitsWorse("dmy") && fitsWorse("mdy");
}

/**
 * A spreadsheet set to the other order converts days 1 to 12, swapping day and month, and leaves the rest as text.
 * The sign is that swapping them back brings the dates closer together.
 */
function refuseHalfConverted(rows: DatedRow[], unconverted: number[]) {
  const converted = rows.filter(({ date }) => date.isCertain && !Number.isNaN(date.ymd));
  const swapped = converted.map(({ date }) => {
    const day = new Date(date.ymd);
    return midnightMs(day.getUTCFullYear(), day.getUTCDate(), day.getUTCMonth() + 1);
  });
  if (converted.length === 0 || swapped.some(Number.isNaN)) return;
  if (spanMs(swapped.concat(unconverted)) < spanMs(readAs(converted, "ymd").concat(unconverted))) {
    throw new ImportError(m.import_error_dates_swapped({ line: converted[0]!.line }));
  }
}
