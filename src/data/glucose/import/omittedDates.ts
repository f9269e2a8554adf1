import { cellAt, firstRows, type Rows } from "../../tables/rows";
import { dateTextOf, isClock, isDate, parseNumericTime, parseTimestamp } from "../../tables/timestamps";
import { TIME } from "./words";

const START_ROWS = 100;
const DITTO = /^["“”„〃'-]*$/;

function dateIn(cell: string) {
  if (isDate(cell) || (/^\d{5}$/.test(cell) && parseNumericTime(cell))) return cell;
  return parseTimestamp(cell) ? dateTextOf(cell) : undefined;
}

/**
 * People write a date once: in the day's first row, or as a heading above it. The rows below get it as long as their
 * times run on. One that turns back may lie past midnight, and stays without a date.
 */
export function withOmittedDates(body: Rows, header: string[], dateAbove: string | undefined): Rows {
  const start = firstRows(body, START_ROWS).map(({ cells }) => cells);
  const firstColumnWith = (test: (cell: string, column: number) => unknown) =>
    start.map((cells) => cells.findIndex((_, at) => test(cellAt(cells, at), at))).find((column) => column >= 0);
  const clockColumn = firstColumnWith(
    (cell, at) => (cell.includes(":") || TIME.test(header[at] ?? "")) && isClock(cell),
  );
  if (clockColumn === undefined) return body;
  const dateColumn = firstColumnWith(dateIn) ?? clockColumn;
  const lacksDate = (cells: string[]) =>
    isClock(cellAt(cells, clockColumn)) && (dateColumn === clockColumn || DITTO.test(cellAt(cells, dateColumn)));
  if (!start.some(lacksDate)) return body;

  const days: { date?: string; rows: { index: number; clockMs: number }[] }[] = [{ date: dateAbove, rows: [] }];
  for (let index = 0; index < body.count; index += 1) {
    const { cells } = body.at(index);
    const [dateCell, clockCell] = [cellAt(cells, dateColumn), cellAt(cells, clockColumn)];
    // Whatever else stands in a date's place begins a day that is not known.
    if (dateCell && dateCell !== header[dateColumn] && !lacksDate(cells))
      days.push({ date: dateIn(dateCell), rows: [] });
    const clockMs = (parseTimestamp(`2000-01-01 ${clockCell}`) ?? parseTimestamp(clockCell))?.clockMs;
    if (clockMs !== undefined) days.at(-1)?.rows.push({ index, clockMs });
  }

  const stepsOf = ({ rows }: (typeof days)[number]) =>
    rows.map(({ clockMs }, place) => Math.sign(clockMs - (rows[place - 1]?.clockMs ?? clockMs)));
  const backwards = days.flatMap(stepsOf).reduce((sum, step) => sum + step, 0) < -1 ? 1 : -1;
  const dates = new Map<number, string | undefined>();
  for (const day of days) {
    const turn = stepsOf(day).indexOf(backwards);
    for (const { index } of turn < 0 ? day.rows : day.rows.slice(0, turn)) dates.set(index, day.date);
  }

  return {
    ...body,
    at(index) {
      const row = body.at(index);
      const date = dates.get(index);
      if (!date || !lacksDate(row.cells)) return row;
      const cells = [...row.cells];
      cells[dateColumn] = dateColumn === clockColumn ? `${date} ${cellAt(cells, clockColumn)}` : date;
      return { ...row, cells };
    },
  };
}
