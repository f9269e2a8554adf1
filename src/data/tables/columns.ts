import { MAX_COLUMNS } from "./limits";
import { cellAt, type Row } from "./rows";
import { isDate, parseNumericTime, parseTimestamp } from "./timestamps";

export interface Column {
  index: number;
  /** Empty if the header gives none. */
  name: string;
  /** The filled cells among the examples. */
  cells: string[];
}

const CELLS_TESTED = 100;

/** The first twenty indexes, so that the step cannot miss a kind of row that alternates with others, then about `count` more. */
export function spread(length: number, count: number) {
  const step = Math.ceil(length / count);
  const indexes: number[] = [];
  for (let index = 0; index < length; index += index < 20 ? 1 : step) indexes.push(index);
  return indexes;
}

/** Whether a third of a column's filled cells pass the test. That leaves room for many bad rows. */
export function holds({ cells }: Column, test: (cell: string) => unknown) {
  const tested = spread(cells.length, CELLS_TESTED);
  return tested.length > 0 && tested.filter((index) => test(cells[index] ?? "")).length >= tested.length / 3;
}

export function columnsOf(header: string[], examples: string[][]): Column[] {
  const width = Math.min(MAX_COLUMNS, Math.max(header.length, ...examples.map((cells) => cells.length)));
  return Array.from({ length: width }, (_, index) => ({
    index,
    name: header[index] ?? "",
    cells: examples.map((cells) => cellAt(cells, index)).filter(Boolean),
  }));
}

export const holdsDate = (cell: string) =>
  parseTimestamp(cell) !== null || isDate(cell) || parseNumericTime(cell) !== null;

export const filledCells = (cells: string[]) =>
  cells
    .slice(0, MAX_COLUMNS)
    .map((_, column) => cellAt(cells, column))
    .filter(Boolean);

export const namesOf = (cells: string[]) => cells.join("").replace(/[\s"]/g, "").toLowerCase();

export const isDated = ({ cells, width }: Row) => width > 1 && filledCells(cells).some(holdsDate);
