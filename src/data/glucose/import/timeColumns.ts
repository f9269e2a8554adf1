import { memoize } from "../../memoize";
import { holds, spread, type Column } from "../../tables/columns";
import { DATE_ORDERS } from "../../tables/dates";
import { cellAt } from "../../tables/rows";
import {
  dateTextOf,
  isClock,
  isDate,
  isHalfOfDay,
  parseNumericTime,
  parseOffsetMin,
  parseTimestamp,
  timestampParser,
  type Timestamp,
} from "../../tables/timestamps";
import { MINUTE_MS, toInstant } from "../../time/calendar";
import { BOOKKEEPING, DURATION, MEASURED, OFFSET, TIME, ZONE } from "./words";

/** One column with date and time, or one with the date and one with the time of day. */
export interface TimeColumns {
  columns: Column[];
  textOf(cells: string[]): string;
  parse(text: string): Timestamp | null;
}

const HEADER_OFFSET = /(?<![a-z])(?:utc|gmt|zulu)(?![a-z])(?: ?[+-]\d\d?(?::?\d\d)?)?/i;
const MIDNIGHT = /[ T](0?0:00(:00(\.0+)?)?|12:00:00 AM)$/;
const MAX_CANDIDATES = 12;
const ROWS_COMPARED = 50;

/** Spreadsheets give a bare date a time of midnight, or write it as a count of days. */
function bareDate(cell: string) {
  const counted = /^\d{5}$/.test(cell) && parseNumericTime(cell);
  return counted ? toInstant(counted.date.ymd).slice(0, 10) : cell.replace(MIDNIGHT, "");
}

function timeIn(columns: Column[], half: Column | undefined): TimeColumns {
  const [first = 0, clock] = columns.map(({ index }) => index);
  const [zoneInHeader = ""] = HEADER_OFFSET.exec(columns.map(({ name }) => name).join(" ")) ?? [];
  const headerOffsetMin = parseOffsetMin(zoneInHeader.replace(/zulu/i, "utc"));
  const parseWritten = timestampParser();
  const dateIn = memoize((cell: string) => dateTextOf(cell) ?? bareDate(cell));
  return {
    columns,
    textOf(cells) {
      const text =
        clock === undefined ? cellAt(cells, first) : `${dateIn(cellAt(cells, first))} ${cellAt(cells, clock)}`;
      return half ? `${text} ${cellAt(cells, half.index)}` : text;
    },
    parse(text) {
      const time = parseWritten(text) ?? parseNumericTime(text);
      if (time) time.offsetMin ??= headerOffsetMin;
      return time;
    },
  };
}

/** "UTC date" and "UTC time" belong together. */
const subjectOf = ({ name }: Column) => name.toLowerCase().replace(/date|time|datum|(uhr)?zeit|[^\p{L}]/gu, "");

/** Every way to read a time from these columns, whose cells are those of the rows with a reading. */
export function timeCandidates(columns: Column[]): TimeColumns[] {
  const isNamed = ({ name }: Column) => TIME.test(name);
  const dates = columns.filter((column) =>
    holds(column, (cell) => isDate(isNamed(column) || cell.length > 5 ? bareDate(cell) : cell)),
  );
  const clocks = columns.filter(
    (column) =>
      ![DURATION, ZONE, OFFSET].some((words) => words.test(column.name)) &&
      holds(column, (cell) => isClock(cell) && (cell.includes(":") || isNamed(column))),
  );
  const stamps = columns.filter((column) => {
    const isCounted = (cell: string) => (isNamed(column) || !column.name) && cell.length > 5 && parseNumericTime(cell);
    const isBareDate = dates.includes(column) && clocks.length > 0;
    return !isBareDate && holds(column, (cell) => parseTimestamp(cell) ?? isCounted(cell));
  });

  // A form stamps each row when it is sent, and may ask only for the time of day of the reading.
  const pairs = (dates.length > 0 ? dates : stamps).flatMap((date) => {
    const partners = clocks.filter((clock) => dates.length > 1 && subjectOf(clock) === subjectOf(date));
    return (partners.length > 0 ? partners : clocks).map((clock) => [date, clock]);
  });
  const halves = columns.filter((column) => holds(column, isHalfOfDay));
  return [...stamps.map((stamp) => [stamp]), ...pairs].slice(0, MAX_CANDIDATES).map((parts) => {
    const beside = halves.find(({ index }) => index === (parts.at(-1)?.index ?? 0) + 1);
    return timeIn(parts, beside ?? halves[0]);
  });
}

const ZONE_STEP_MS = 15 * MINUTE_MS;
const MAX_OFFSET_MS = 14 * 60 * MINUTE_MS + MINUTE_MS;

/** Whether two cells can mean one moment. A time without an offset may lie a zone's distance from one with. */
function agree(a: Timestamp, b: Timestamp) {
  const isOneLocal = (a.offsetMin === undefined) !== (b.offsetMin === undefined);
  const msIn = ({ date, clockMs, offsetMin = 0 }: Timestamp) =>
    DATE_ORDERS.map((order) => date[order] + clockMs - offsetMin * MINUTE_MS);
  const gapsMs = msIn(a).flatMap((aMs) => msIn(b).map((bMs) => Math.abs(aMs - bMs)));
  return gapsMs.some((gapMs) =>
    isOneLocal ? gapMs <= MAX_OFFSET_MS && (gapMs + MINUTE_MS) % ZONE_STEP_MS < 2 * MINUTE_MS : gapMs < MINUTE_MS,
  );
}

function preferring<T>(list: T[], test: (item: T) => boolean) {
  const preferred = list.filter(test);
  return preferred.length > 0 ? preferred : list;
}

/** Whether a column of bare dates gives some reading another day, as when a form was filled in later. */
function isContradicted(time: TimeColumns, columns: Column[], rows: string[][]) {
  const dates =
    time.columns.length > 1 ? [] : columns.filter((column) => !BOOKKEEPING.test(column.name) && holds(column, isDate));
  return dates.some(({ index }) =>
    rows.some((cells) => {
      const [stamp, day] = [time.parse(time.textOf(cells)), parseTimestamp(`${cellAt(cells, index)} 00:00`)];
      return stamp && day && stamp.offsetMin === undefined && !agree({ ...stamp, clockMs: 0 }, day);
    }),
  );
}

/** The time at which the readings were taken, or undefined if the file leaves open which that is. */
export function settleTime(candidates: TimeColumns[], columns: Column[], readingRows: string[][]) {
  const rows = spread(readingRows.length, ROWS_COMPARED).map((index) => readingRows[index] ?? []);
  const all = candidates.map((time) => {
    const stamps = rows.map((cells) => time.parse(time.textOf(cells)));
    const filled = stamps.filter((stamp) => stamp !== null);
    return {
      time,
      stamps,
      count: filled.length,
      name: time.columns.map(({ name }) => name).join(" "),
      hasOffsets: filled.every(({ offsetMin }) => offsetMin !== undefined),
      varies: new Set(rows.map((cells) => time.textOf(cells))).size > 1,
    };
  });
  const fullest = Math.max(...all.map(({ count }) => count));
  const filled = all.filter(({ count }) => count > fullest / 2);
  const rivals = preferring(
    preferring(filled, ({ name }) => !BOOKKEEPING.test(name)),
    ({ varies }) => varies,
  );

  const measured = preferring(rivals, ({ name }) => MEASURED.test(name));
  const byMerit = (list: typeof all) =>
    preferring(list, ({ hasOffsets }) => hasOffsets).sort((a, b) => b.count - a.count);
  const [anchor] = byMerit(measured);
  if (!anchor) return candidates[0];
  const agreeing = rivals.filter(({ stamps }) =>
    stamps.every((stamp, row) => !stamp || agree(stamp, anchor.stamps[row] ?? stamp)),
  );
  const { time } = byMerit(agreeing)[0] ?? anchor;
  const isSettled = measured.every((rival) => rival === anchor || agreeing.includes(rival));
  return isSettled && !isContradicted(time, columns, rows) ? time : undefined;
}
