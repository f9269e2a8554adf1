import type { Column } from "../../tables/columns";
import { cellAt } from "../../tables/rows";
import { MINUTE_MS } from "../../time/calendar";
import { parseValue } from "./values";
import { AFTER, BEFORE, HOURS, MINUTES, OTHER_QUANTITY } from "./words";

/** A value in a row, and how long after the row's time it was measured. That is NaN if the row does not say. */
interface DelayedValue {
  column: number;
  delayMin: number;
}

/** What a log says about readings that may have been taken later than the time in their row. */
export interface Delays {
  columns: Column[];
  valuesIn(cells: string[]): DelayedValue[];
}

const MAX_DELAY_MIN = 360;
const DURATION = new RegExp(
  String.raw`(?<![\d.,:])(\d{1,3}(?:[.,]\d+)?)[ _-]?(?:(${HOURS.source})(?: ?(\d\d))?|${MINUTES.source}|['′])`,
  "iu",
);
/** "60", "+60" or "T60". */
const BARE_MINUTES = /^\D{0,20}(?<![a-z]{3})(\d{2,3})(?: ?[([].*)?$/i;

const SMALL_NUMBER = /(?<!\p{L})(?:(one|eine[rn]?)|(two|zwei)|three|drei)(?!\p{L})/iu;

/** Reads "After 1h", "zwei Std. danach", "30 min before" and "+60". */
export function delayMinIn(text: string) {
  const inDigits = text.replace(SMALL_NUMBER, (_, one, two) => (one ? "1" : two ? "2" : "3"));
  const [, amount, hours, minutes = 0] = DURATION.exec(inDigits) ?? [];
  const bare = Number(BARE_MINUTES.exec(text)?.[1]);
  if (amount === undefined && bare % 15 !== 0) return undefined;
  const delayMin = amount === undefined ? bare : Number(amount.replace(",", ".")) * (hours ? 60 : 1) + Number(minutes);
  if (delayMin > MAX_DELAY_MIN) return undefined;
  return BEFORE.test(text) || /^[-−]/.test(text) ? -delayMin : delayMin;
}

/** "Minutes after meal" holds minutes, and "After 60 minutes" does not. */
export const namesDuration = ({ name }: Column) =>
  (HOURS.test(name) || MINUTES.test(name)) && delayMinIn(name) === undefined;

export const saysDuration = (text: string) => DURATION.test(text);

/** A row has several readings, as under "Before", "After 1h" and "After 2h". */
export function delaysInHeader(value: Column, alike: Column[]): Delays | undefined {
  const columns = [value, ...alike].filter(({ name }) => delayMinIn(name) !== undefined);
  if (columns.length === 0) return undefined;
  const values = [...new Set([value, ...columns])]
    .map(({ index, name }) => ({ column: index, delayMin: delayMinIn(name) ?? 0 }))
    .sort((a, b) => a.delayMin - b.delayMin);
  return { columns, valuesIn: (cells) => values.filter(({ column }) => cellAt(cells, column)) };
}

function delayMinUnder({ name }: Column, cell: string) {
  const [, hours, minutes] = /^\+?0?(\d):(\d\d)$/.exec(cell) ?? [];
  if (hours) return Number(hours) * 60 + Number(minutes);
  const amount = parseValue(cell)?.amount;
  if (amount !== undefined) return HOURS.test(name) && !MINUTES.test(name) ? amount * 60 : amount;
  return delayMinIn(cell) ?? (/^-?$/.test(cell) || BEFORE.test(cell) ? 0 : NaN);
}

/** Each row has one reading, and a column such as "Minutes after meal". `timesMs` are those of the rows. */
export function delaysInColumn(value: Column, others: Column[], rows: string[][], timesMs: number[]) {
  const countOf = (list: number[]) => new Set(list.filter((atMs) => !Number.isNaN(atMs))).size;
  const times = countOf(timesMs);
  const column = others.find((column) => {
    const delaysMin = rows.map((cells) => delayMinUnder(column, cellAt(cells, column.index)));
    const timesIfMoved = (sign: number) =>
      countOf(timesMs.map((atMs, row) => atMs + sign * (delaysMin[row] || 0) * MINUTE_MS));
    // 08:00 after 0 minutes and 08:45 after 45 are the times of readings already.
    if (!delaysMin.some(Boolean) || timesIfMoved(-1) < times || OTHER_QUANTITY.test(column.name)) return false;
    if (namesDuration(column) && AFTER.test(column.name)) return true;
    // Whatever its name, it tells apart readings that share a time.
    return (
      timesIfMoved(1) >= times * 1.5 &&
      (namesDuration(column) || delaysMin.includes(0) || column.cells.some(saysDuration))
    );
  });
  if (!column) return undefined;
  return {
    columns: [column],
    valuesIn: (cells) =>
      cellAt(cells, value.index)
        ? [{ column: value.index, delayMin: delayMinUnder(column, cellAt(cells, column.index)) }]
        : [],
  } satisfies Delays;
}
