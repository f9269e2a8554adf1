import { columnsOf, filledCells, holdsDate, isDated, spread, type Column } from "../../tables/columns";
import { MAX_COLUMNS } from "../../tables/limits";
import { cellAt, firstRows, rowsFrom, type Row, type Rows } from "../../tables/rows";
import { isClock, isDate } from "../../tables/timestamps";
import { withOmittedDates } from "./omittedDates";
import { isUnit, parseValue } from "./values";
import { TIME_HEADING } from "./words";

/** A header and the rows below it, before anything is known of what they hold. */
export interface Frame {
  /** Empty if the file has none. */
  header: string[];
  /** The cells above the header, without rows that have a date. */
  titles: string[];
  body: Rows;
  /** Rows from all over the body. */
  examples: string[][];
  columns: Column[];
}

const START_ROWS = 100;
const EXAMPLE_ROWS = 1000;
const MAX_HEADERS_TRIED = 10;
/** A title may have a date and a number. More such rows above a header are a table of their own. */
const MAX_DATED_TITLES = 3;

const examplesOf = (body: Rows) => spread(body.count, EXAMPLE_ROWS).map((index) => body.at(index).cells);

/** Among that many names, a number is a stray one. */
const NAMES_PER_NUMBER = 5;

/** Two or more names, and no date or time. Beside the name of a time, numbers are names too, as in "Time,0,30,60". */
export function looksLikeHeader(cells: string[]) {
  const filled = filledCells(cells);
  const names = filled.filter((cell) => !parseValue(cell));
  if (filled.length < 2 || filled.some((cell) => holdsDate(cell) || (cell.includes(":") && isClock(cell))))
    return false;
  return (
    names.length >= (filled.length - names.length) * NAMES_PER_NUMBER || names.some((name) => TIME_HEADING.test(name))
  );
}

const isDatedNumber = (row: Row) => isDated(row) && filledCells(row.cells).some(parseValue);

const DECIMALS_WITH_UNIT = /^\d\d?\s*mmol/i;

/**
 * Between commas, `5,3mmol/L` without quotes falls into two cells and moves all later ones, and a spreadsheet saves it so.
 * The sign is that no value with a unit has decimals, and that a small number stands before it.
 */
function withDecimalsJoined(body: Rows): Rows {
  const hasDecimalsAfter = (cells: string[], at: number) => DECIMALS_WITH_UNIT.test(cellAt(cells, at + 1));
  const start = firstRows(body, START_ROWS).map(({ cells }) => cells);
  const at = start
    .map((cells) => cells.findIndex((_, at) => hasDecimalsAfter(cells, at) && Number(cellAt(cells, at) || NaN) < 100))
    .find((at) => at >= 0);
  if (at === undefined || start.flat().some((cell) => /\d[.,]\d{1,20}\s?mmol/i.test(cell))) return body;
  return {
    ...body,
    at(index) {
      const { line, cells, width } = body.at(index);
      if (!hasDecimalsAfter(cells, at)) return { line, cells, width };
      cells.splice(at, 2, `${cellAt(cells, at)},${cellAt(cells, at + 1)}`);
      return { line, cells, width: width - 1 };
    },
  };
}

function frameOf(header: string[], rows: Rows, above: string[][] = []): Frame {
  const [dayHeading] =
    above.findLast((cells) => cells.length > 0)?.filter((cell, _, all) => all.length === 1 && isDate(cell)) ?? [];
  const titles = above.filter((cells) => !cells.some(holdsDate)).flat();
  const body = withOmittedDates(withDecimalsJoined(rows), header, dayHeading);
  const examples = examplesOf(body);
  return { header, titles, body, examples, columns: columnsOf(header, examples) };
}

const cellsAbove = (rows: Rows, index: number) => firstRows(rows, index).map(({ cells }) => filledCells(cells));

/** Samsung Health puts the name of the table before each column's. */
const TABLE_PREFIX = /^com\.samsung\.[\w.]+\./;

/** A row of units right below the names is part of the header. */
function frameBelow(rows: Rows, index: number) {
  const { cells, width } = rows.at(index);
  const names = Array.from({ length: Math.min(width, MAX_COLUMNS) }, (_, column) =>
    cellAt(cells, column).replace(TABLE_PREFIX, ""),
  );
  const above = cellsAbove(rows, index);
  const below = index + 1 < rows.count ? rows.at(index + 1).cells : [];
  if (!filledCells(below).some(isUnit) || /\d/.test(below.join()))
    return frameOf(names, rowsFrom(rows, index + 1), above);
  const withUnits = names.map((name, column) => `${name} ${cellAt(below, column)}`.trim());
  return frameOf(withUnits, rowsFrom(rows, index + 2), above);
}

/**
 * Finds the header below any titles. Titles can look like one too, so it is the first that `namesGlucose`, else the
 * nearest above the dated numbers. Without either, the file has none.
 */
export function findFrame(rows: Rows, namesGlucose: (frame: Frame) => boolean): Frame {
  const headers: { index: number; hasData: boolean; datedAbove: number }[] = [];
  let datedAbove = 0;
  firstRows(rows, START_ROWS).forEach((row, index) => {
    const latest = headers.at(-1);
    if (looksLikeHeader(row.cells)) headers.push({ index, hasData: false, datedAbove });
    else if (isDatedNumber(row)) {
      datedAbove += 1;
      if (latest) latest.hasData = true;
    }
  });
  headers.sort((a, b) => Number(b.hasData) - Number(a.hasData));

  for (const { index } of headers.slice(0, MAX_HEADERS_TRIED)) {
    const frame = frameBelow(rows, index);
    if (namesGlucose(frame)) return frame;
  }
  const unknown = headers.findLast(({ hasData, datedAbove }) => hasData && datedAbove <= MAX_DATED_TITLES);
  if (unknown) return frameBelow(rows, unknown.index);
  const start = Math.max(0, firstRows(rows, START_ROWS).findIndex(isDatedNumber));
  return frameOf([], rowsFrom(rows, start), cellsAbove(rows, start));
}
