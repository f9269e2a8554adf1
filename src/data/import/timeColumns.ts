import type { WrittenDate } from "./dates";
import { cellAt } from "./rows";
import { isClock, isDate, isHalfOfDay, parseNumericTime, parseTimestamp, type Timestamp } from "./timestamps";

export interface TimeColumns {
  textOf(cells: string[]): string;
  parse(text: string): Timestamp | null;
}

/** When a record was made or changed, which can be hours after the reading. */
const BOOKKEEPING = /creat|updat|modif|upload|sync|export|birth/i;
const NAMES_A_TIME = /time|dat[eua]|epoch|zeit|fecha|hor[ao]|tijd|^ts$/i;
const HEADER_OFFSET = /(?:^|[^a-z])(utc|gmt)(?![a-z])( ?[+-]\d\d?(?::?\d\d)?)?/i;

/** Whether a third of a column's filled cells pass the test. That leaves room for many bad rows. */
export function columnHolds(examples: string[][], column: number, test: (cell: string) => unknown) {
  const filled = examples.map((cells) => cellAt(cells, column)).filter(Boolean);
  return filled.length > 0 && filled.filter((cell) => test(cell)).length >= filled.length / 3;
}

/** The first column with date and time, or the first date column with the time of day next to it. */
export function findTimeColumns(header: string[], examples: string[][]): TimeColumns | undefined {
  const holds = (column: number, test: (cell: string) => unknown) => columnHolds(examples, column, test);
  function timeStartingAt(column: number) {
    if (holds(column, parseTimestamp)) return [column];
    if (!holds(column, isDate)) return undefined;
    const clock = [column + 1, column - 1, ...header.keys()].find(
      // Further away, 5.40 is more likely a value than a time of day.
      (other) =>
        holds(other, (cell) => isClock(cell) && (cell.includes(":") || NAMES_A_CLOCK.test(cellAt(header, other)))),
    );
    return clock === undefined ? undefined : [column, clock];
  }

  const isBookkeeping = (column: number) => Number(BOOKKEEPING.test(cellAt(header, column)));
  const candidates = [...header.keys()].sort((a, b) => isBookkeeping(a) - isBookkeeping(b));
  const written = candidates.map(timeStartingAt).find(Boolean);
  const numeric = candidates.find(
    (column) => NAMES_A_TIME.test(cellAt(header, column)) && holds(column, parseNumericTime),
  );
  const columns = written ?? (numeric === undefined ? undefined : [numeric]);
  if (!columns) return undefined;

  const next = Math.max(...columns) + 1;
  if (holds(next, isHalfOfDay)) columns.push(next);

  const [, base, shift = ""] = HEADER_OFFSET.exec(columns.map((column) => cellAt(header, column)).join(" ")) ?? [];
  const headerOffsetMin = base && parseTimestamp(`2000-01-01 00:00 ${base}${shift}`)?.offsetMin;
  const knownDates = new Map<string, WrittenDate | null>();
  return {
    textOf: (cells) => columns.map((column) => cellAt(cells, column)).join(" "),
    parse(text) {
      const time = written ? parseTimestamp(text, knownDates) : parseNumericTime(text);
      if (time && typeof headerOffsetMin === "number") time.offsetMin ??= headerOffsetMin;
      return time;
    },
  };
}

const NAMES_A_CLOCK = /time|zeit|aika|kl|tid|ora|heure|tijd|waktu/i;
