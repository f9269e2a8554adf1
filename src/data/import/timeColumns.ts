import { toInstant } from "../time/calendar";
import { cellAt, columnHolds } from "./rows";
import {
  isClock,
  isDate,
  isHalfOfDay,
  parseNumericTime,
  parseTimestamp,
  timestampParser,
  type Timestamp,
} from "./timestamps";

export interface TimeColumns {
  textOf(cells: string[]): string;
  parse(text: string): Timestamp | null;
}

/** When a record was made or changed, which can be hours after the reading. */
const BOOKKEEPING = /creat|updat|modif|upload|sync|export|birth/i;
/** Only such a header tells a time from other numbers: 46094 from a serial number, or 5.40 from a value. */
const NAMES_A_TIME = /time|dat[aeou]|day|epoch|zeit|fecha|ora|heure|tij?d|aika|klo|^ts$/i;
const HEADER_OFFSET = /(?<![a-z])(?:utc|gmt)(?![a-z])(?: ?[+-]\d\d?(?::?\d\d)?)?/i;

/** Spreadsheets give a bare date a time of midnight, or write it as a count of days. */
function bareDate(cell: string) {
  const counted = /^\d{5}$/.test(cell) && parseNumericTime(cell);
  return counted ? toInstant(counted.date.ymd).slice(0, 10) : cell.replace(/[ T](0?0:00(:00)?|12:00:00 AM)$/, "");
}

/** The first column with date and time, or the first with a date together with the nearest time of day. */
export function findTimeColumns(header: string[], examples: string[][]): TimeColumns | undefined {
  const holds = (column: number, test: (cell: string) => unknown) => columnHolds(examples, column, test);
  const isNamed = (column: number) => NAMES_A_TIME.test(cellAt(header, column));
  const holdsClock = (column: number) =>
    holds(column, (cell) => isClock(cell) && (cell.includes(":") || isNamed(column)));

  function timeStartingAt(column: number) {
    const holdsDate = holds(column, (cell) => isDate(isNamed(column) || cell.length > 5 ? bareDate(cell) : cell));
    const clock = holdsDate
      ? [column + 1, column - 1, ...header.keys()].find((at) => at !== column && holdsClock(at))
      : undefined;
    if (clock !== undefined) return [column, clock];
    const isCounted = (cell: string) => isNamed(column) && cell.length > 5 && parseNumericTime(cell);
    return holds(column, (cell) => parseTimestamp(cell) ?? isCounted(cell)) ? [column] : undefined;
  }

  const isBookkeeping = (column: number) => Number(BOOKKEEPING.test(cellAt(header, column)));
  const candidates = [...header.keys()].sort((a, b) => isBookkeeping(a) - isBookkeeping(b));
  const columns = candidates.map(timeStartingAt).find(Boolean);
  if (!columns) return undefined;

  const [first = 0, clock] = columns;
  const half = holds((clock ?? first) + 1, isHalfOfDay) ? (clock ?? first) + 1 : undefined;
  const [zoneInHeader] = HEADER_OFFSET.exec(columns.map((column) => cellAt(header, column)).join(" ")) ?? [];
  const headerOffsetMin = zoneInHeader ? parseTimestamp(`2000-01-01 00:00 ${zoneInHeader}`)?.offsetMin : undefined;
  const parseWritten = timestampParser();
  return {
    textOf(cells) {
      const text =
        clock === undefined ? cellAt(cells, first) : `${bareDate(cellAt(cells, first))} ${cellAt(cells, clock)}`;
      return half === undefined ? text : `${text} ${cellAt(cells, half)}`;
    },
    parse(text) {
      const time = parseWritten(text) ?? parseNumericTime(text);
      if (time) time.offsetMin ??= headerOffsetMin;
      return time;
    },
  };
}
